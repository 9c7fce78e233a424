import { ValidationError } from '../../types/errors';
import type { MemoryRecord } from '../../types/record';
import type { ReminderFields } from '../../types/reminder';
import type { CurrentTime, Instant } from '../../types/time';
import { editReminder } from './editReminders';
import { listNextOccurrences } from './occurrences';

const PREVIEW_COUNT = 3;
const PREVIEW_ID = 'preview';

/** Lists the next times that saving `schedule` would give. Returns null if it would be refused. */
export function previewNextTimes(
  record: MemoryRecord,
  reminderId: string | null,
  schedule: Pick<ReminderFields, 'fireAt' | 'repeat'>,
  time: CurrentTime,
): Instant[] | null {
  const id = reminderId ?? PREVIEW_ID;
  const fields = { ...schedule, label: record.memory.title, itemId: null, advanceNotices: [] };
  try {
    const { reminders } = editReminder(record, id, fields, { ...time, generateId: () => id });
    return reminders
      .filter((reminder) => reminder.id === id)
      .flatMap((reminder) => listNextOccurrences(reminder, PREVIEW_COUNT, time))
      .map((occurrence) => occurrence.fireAt);
  } catch (error) {
    if (error instanceof ValidationError) return null;
    throw error;
  }
}
