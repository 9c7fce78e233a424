import type { MemoryRecord } from '../../types/record';
import type { Reminder } from '../../types/reminder';
import type { CurrentTime, LocalDate } from '../../types/time';
import { editItem } from '../items/editItems';
import { toLocalDate } from '../time/zones';
import { findDisplayedOccurrence } from './occurrences';

function findDisplayedDate(reminder: Reminder, time: CurrentTime): LocalDate | null {
  const occurrence = findDisplayedOccurrence(reminder, time);
  return occurrence && toLocalDate(occurrence.fireAt, time.timeZone);
}

/**
 * Moves the due date of an open item with its reminder, which was `previous` before the change in
 * `record`. A due date on another day than a one-off reminder is a deadline of its own, and stays.
 */
export function updateLinkedDueDate(
  record: MemoryRecord,
  previous: Reminder,
  time: CurrentTime,
): MemoryRecord {
  const reminder = record.reminders.find(({ id }) => id === previous.id);
  const item = record.items.find(({ id }) => id === reminder?.itemId);
  if (!reminder || !item?.dueDate || item.done) return record;

  const previousDate = findDisplayedDate(previous, time);
  const dueDate = findDisplayedDate(reminder, time);
  if (!previousDate || dueDate === previousDate || dueDate === item.dueDate) return record;
  const followsReminder = reminder.repeat
    ? item.dueDate <= previousDate
    : item.dueDate === previousDate;
  return followsReminder ? editItem(record, item.id, { ...item, dueDate }) : record;
}
