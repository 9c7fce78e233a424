import type { EditContext, MemoryRecord } from '../../types/record';
import { updateById } from '../../utils/collections';
import { setReminderSilenced } from '../reminders/editReminders';

/** Completes or reopens an item, and silences or restores the reminders linked to it. */
export function setItemDone(
  record: MemoryRecord,
  itemId: string,
  done: boolean,
  context: EditContext,
): MemoryRecord {
  if (!record.items.some((item) => item.id === itemId && item.done !== done)) return record;
  const doneAt = done ? context.now : null;
  return {
    ...record,
    items: updateById(record.items, itemId, (item) => ({ ...item, done, doneAt })),
    reminders: record.reminders.map((reminder) =>
      reminder.itemId === itemId ? setReminderSilenced(reminder, done, context) : reminder,
    ),
  };
}
