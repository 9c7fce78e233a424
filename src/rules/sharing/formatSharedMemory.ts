import type { ChecklistItem } from '../../types/memory';
import type { MemoryRecord } from '../../types/record';
import type { Reminder } from '../../types/reminder';
import { collapseWhitespace, foldText, joinDetails } from '../../utils/text';
import { describeRepeat } from '../reminders/describeRepeat';
import type { Wording } from '../reminders/describeRepeat';
import { formatSharedText } from './formatSharedText';

/** Whether the title is the start of the text and no other field holds the remainder. */
function isOnlyExcerpt({ memory, items, reminders }: MemoryRecord): boolean {
  const contents = [memory.summary, memory.ingredients, memory.methodSteps, items, reminders];
  return (
    contents.every((content) => content.length === 0) &&
    foldText(collapseWhitespace(memory.rawText)).startsWith(foldText(memory.title))
  );
}

/** A title that is only the start of the text, as an unsorted memory's is, gives way to the text. */
function getHeader(record: MemoryRecord) {
  const { title, summary, rawText, organisedBy, editedFields } = record.memory;
  const needsRawText = organisedBy === null || (organisedBy === 'device' && isOnlyExcerpt(record));
  if (!needsRawText) return { title, subtitle: summary, body: '' };
  if (editedFields.includes('title')) return { title, subtitle: summary, body: rawText };
  return { title: rawText, subtitle: '', body: summary };
}

export function formatSharedMemory(record: MemoryRecord, wording: Wording): string {
  const { t, dates } = wording;
  const { memory, items, reminders } = record;
  const { title, subtitle, body } = getHeader(record);

  function formatItem({ text, done, dueDate }: ChecklistItem) {
    return joinDetails([
      `${done ? '☑' : '☐'} ${text}`,
      !done && dueDate && t('memory.item.dueOn', { date: dates.formatDate(dueDate) }),
    ]);
  }

  function formatReminder({ label, fireAt, repeat }: Reminder) {
    return joinDetails([
      dates.formatDateTime(fireAt),
      label,
      repeat && describeRepeat(repeat, wording),
    ]);
  }

  return formatSharedText({
    title,
    subtitle,
    sections: [
      { lines: [body], lineStyle: 'paragraph' },
      { heading: t('recipes.ingredients.title'), lines: memory.ingredients },
      { heading: t('recipes.methodSteps.title'), lines: memory.methodSteps, lineStyle: 'numbered' },
      { heading: t('memory.checklist'), lines: items.map(formatItem), lineStyle: 'paragraph' },
      {
        heading: t('sharing.reminders'),
        lines: reminders.filter(({ state }) => state !== 'cancelled').map(formatReminder),
      },
    ],
  });
}
