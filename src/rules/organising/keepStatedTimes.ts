import type { ReadReminder } from '../../types/reading';
import type { MemoryRecord } from '../../types/record';
import type { Reminder } from '../../types/reminder';
import { hasPlainTimeWording } from '../reading/findPlainTime';
import { readMemory } from '../sorting/readMemory';
import { isValidLocalDate } from '../time/calendar';
import { resolveProposedTime } from '../time/proposedTime';
import { toLocalDate } from '../time/zones';

function hasStatedTime({ fireAt, isTimeAssumed }: ReadReminder): boolean {
  return !isTimeAssumed && !isValidLocalDate(fireAt);
}

/**
 * Returns the reminders of `merged`, with those restored that an AI reply moved away from a day or
 * time that the note plainly states and that the user saw being set.
 */
export function keepStatedTimes(
  previous: MemoryRecord,
  merged: MemoryRecord,
  languageTag: string,
): Reminder[] {
  const { memory } = previous;
  if (!hasPlainTimeWording(memory.rawText)) return merged.reminders;
  const readReminders = readMemory(memory, languageTag)?.reminders ?? [];

  function isContradicted({ origin, proposedAt }: Reminder, replacement: Reminder): boolean {
    const readReminder = readReminders.find(
      (candidate) => resolveProposedTime(candidate, memory) === proposedAt,
    );
    if (origin !== 'device' || !readReminder?.isClear) return false;
    if (!proposedAt || !replacement.proposedAt) return false;
    if (hasStatedTime(readReminder)) return replacement.proposedAt !== proposedAt;
    const timeZone = memory.capturedTimeZone;
    return toLocalDate(replacement.proposedAt, timeZone) !== toLocalDate(proposedAt, timeZone);
  }

  return merged.reminders.map((reminder) => {
    const original = previous.reminders.find(({ id }) => id === reminder.id);
    return original && isContradicted(original, reminder) ? original : reminder;
  });
}
