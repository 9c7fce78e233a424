import type { SuggestedQuestion } from '../../types/answer';
import type { MemoryRecord } from '../../types/record';
import { countCodePoints } from '../../utils/text';

const MAX_SUBJECT_LENGTH = 32;
const LOCATION_NOTE =
  /^(?:the |our |my )?([\p{L} -]{3,30}?) (is|are) (?:now )?(?:in|under|behind|inside|on top of) (?:the|our|my)\b/iu;

function isShort(subject: string): boolean {
  return countCodePoints(subject) <= MAX_SUBJECT_LENGTH;
}

function suggestLocation({ memory }: MemoryRecord): SuggestedQuestion[] {
  const [, subject, verb] = LOCATION_NOTE.exec(memory.rawText.toLowerCase()) ?? [];
  return subject ? [{ type: verb === 'is' ? 'whereIs' : 'whereAre', subject }] : [];
}

/** Suggests at most one question of each kind that `records` can answer. */
export function suggestFactQuestions(records: MemoryRecord[]): SuggestedQuestion[] {
  const reminder = records
    .flatMap((record) => record.reminders)
    .find(({ state, label }) => state === 'scheduled' && isShort(label));
  const item = records
    .flatMap((record) => record.items)
    .find(({ done, kind, text }) => done && kind === 'task' && isShort(text));
  const title = records.map(({ memory }) => memory.title).find(isShort);

  const questions = records.flatMap(suggestLocation).slice(0, 1);
  if (reminder) questions.push({ type: 'nextDue', subject: reminder.label });
  if (item) questions.push({ type: 'lastDone', subject: item.text });
  if (title && questions.length === 0) questions.push({ type: 'about', subject: title });
  return questions;
}
