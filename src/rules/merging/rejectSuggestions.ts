import type { Origin, RejectedSuggestions } from '../../types/memory';
import type { MemoryRecord } from '../../types/record';

function updateRejections(record: MemoryRecord, changes: Partial<RejectedSuggestions>) {
  const rejectedSuggestions = { ...record.memory.rejectedSuggestions, ...changes };
  return { ...record, memory: { ...record.memory, rejectedSuggestions } };
}

/** Records an item's text as rejected, if its origin is among `origins`. */
export function rejectItem(record: MemoryRecord, itemId: string, origins: Origin[]): MemoryRecord {
  const item = record.items.find(({ id }) => id === itemId);
  if (!item || !origins.includes(item.origin)) return record;
  const { itemTexts } = record.memory.rejectedSuggestions;
  return updateRejections(record, { itemTexts: [...itemTexts, item.text] });
}

/** Records that the user removed a reminder, if the device suggested it. */
export function rejectReminder(record: MemoryRecord, reminderId: string): MemoryRecord {
  const reminder = record.reminders.find(({ id }) => id === reminderId);
  if (reminder?.origin !== 'device' || !reminder.proposedAt) return record;
  const { reminderTimes } = record.memory.rejectedSuggestions;
  return updateRejections(record, { reminderTimes: [...reminderTimes, reminder.proposedAt] });
}
