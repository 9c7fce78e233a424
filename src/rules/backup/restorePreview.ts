import { BackupError } from '../../types/backup';
import type { MemoryRecord } from '../../types/record';
import type { Reminder } from '../../types/reminder';
import type { CurrentTime } from '../../types/time';
import { findNextOccurrence } from '../reminders/occurrences';
import { compareFireTimes } from '../reminders/series';
import type { NumberedEntry } from './backupParser';

const LISTED_REMINDER_COUNT = 5;

/** Accumulates what a file holds and which of its reminders will ring. */
export function createPreviewBuilder(time: CurrentTime) {
  const counts = { memoryCount: 0, itemCount: 0, reminderCount: 0, upcomingReminderCount: 0 };
  const usedIds = new Set<string>();
  let soonestReminders: Reminder[] = [];

  /** Throws a `BackupError` if an id occurs twice in the file. */
  function addEntries(entries: NumberedEntry[]) {
    for (const { entry, memoryNumber } of entries) {
      for (const { id } of [entry, ...entry.items, ...entry.reminders, ...entry.log]) {
        if (usedIds.has(id)) throw new BackupError('duplicateId', { memoryNumber });
        usedIds.add(id);
      }
      counts.memoryCount += 1;
      counts.itemCount += entry.items.length;
      counts.reminderCount += entry.reminders.length;
    }
  }

  function addRestoredRecords(records: MemoryRecord[]) {
    const upcomingReminders = records
      .flatMap((record) => record.reminders)
      .filter((reminder) => reminder.state === 'scheduled')
      .flatMap((reminder) => {
        const occurrence = findNextOccurrence(reminder, time);
        return occurrence ? { ...reminder, fireAt: occurrence.fireAt } : [];
      });
    counts.upcomingReminderCount += upcomingReminders.length;
    soonestReminders = [...soonestReminders, ...upcomingReminders]
      .sort(compareFireTimes)
      .slice(0, LISTED_REMINDER_COUNT);
  }

  return { addEntries, addRestoredRecords, getSummary: () => ({ ...counts, soonestReminders }) };
}
