import type { MemoryMatch } from '../../types/answer';
import type { MemoryRecord } from '../../types/record';
import type { Concept } from '../../types/search';
import { separateCorrections } from '../corrections/correctionLines';
import { buildExcerpt } from '../search/excerpt';
import { getDatePart } from '../time/calendar';

export function describeMatch(
  { memory, items, reminders }: MemoryRecord,
  concepts: Concept[],
): MemoryMatch {
  const { id, title, category } = memory;
  const { originalText, corrections } = separateCorrections(memory.rawText);
  // The first of equally good sentences is quoted, and an edited summary supersedes the original.
  const isSummaryEdited = memory.editedFields.includes('summary');
  const texts = [
    ...(isSummaryEdited ? [memory.summary, originalText] : [originalText, memory.summary]),
    ...items.map((item) => item.text),
    ...reminders.map((reminder) => reminder.label),
    ...memory.ingredients,
    ...memory.methodSteps,
    title,
    ...corrections,
  ];
  return {
    id,
    title,
    category,
    savedOn: getDatePart(memory.capturedLocalTime),
    openItemCount: items.filter((item) => !item.done).length,
    excerpt: buildExcerpt(texts, concepts),
    correction: corrections.at(-1) ?? null,
  };
}

export function getExcerptText({ excerpt }: MemoryMatch): string {
  return excerpt.map((part) => part.text).join('');
}
