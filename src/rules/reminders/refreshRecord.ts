import type { MemoryRecord } from '../../types/record';
import type { Reminder } from '../../types/reminder';
import type { CurrentTime, Instant } from '../../types/time';
import { getTodayRange, toLocalDate } from '../time/zones';
import { refreshReminder } from './refreshReminder';

/**
 * Returns the time of the occurrence for which an item completed at `doneAt` is due again, if any.
 * That is from the start of the occurrence's day, or from its time after a completion on that day.
 */
export function findReopeningTime(
  reminder: Reminder,
  doneAt: Instant | null,
  time: CurrentTime,
): Instant | null {
  const { repeat, state, fireAt, missedAt } = reminder;
  if (!repeat || !doneAt) return null;
  if (missedAt && missedAt > doneAt) return missedAt;
  const today = getTodayRange(time);
  return state === 'scheduled' && fireAt < today.end && doneAt < today.start ? fireAt : null;
}

/** Brings a record's reminders up to the clock, and reopens the items of repeating chores. */
export function refreshRecord(record: MemoryRecord, time: CurrentTime): MemoryRecord {
  const reminders = record.reminders.map((reminder) => refreshReminder(reminder, time));
  const items = record.items.map((item) => {
    const [dueAt] = reminders
      .filter((reminder) => reminder.itemId === item.id)
      .flatMap((reminder) => findReopeningTime(reminder, item.doneAt, time) ?? []);
    if (!dueAt) return item;
    const dueDate = item.dueDate && toLocalDate(dueAt, time.timeZone);
    return { ...item, done: false, doneAt: null, dueDate };
  });
  return { ...record, items, reminders };
}
