import type { EntryChange } from '../../types/correction';
import type { EditContext, MemoryRecord } from '../../types/record';
import type { Reminder } from '../../types/reminder';
import type { LocalDate } from '../../types/time';
import { setItemDone } from '../items/completeItem';
import { editItem, removeItem } from '../items/editItems';
import { completeOccurrence, moveOccurrence, skipOccurrence } from '../reminders/editOccurrences';
import { cancelReminder } from '../reminders/editReminders';
import { toLocalDate } from '../time/zones';

export function getChangedMemoryId(change: EntryChange): string {
  return 'item' in change ? change.item.memoryId : change.listed.memory.id;
}

function replaceDueDate(record: MemoryRecord, itemId: string | null, dueDate: LocalDate | null) {
  const item = record.items.find(({ id }) => id === itemId);
  return item?.dueDate ? editItem(record, item.id, { ...item, dueDate }) : record;
}

/** The due date of a one-off reminder's item follows the reminder. */
function updateLinkedItem(record: MemoryRecord, reminder: Reminder, dueDate: LocalDate | null) {
  return reminder.repeat ? record : replaceDueDate(record, reminder.itemId, dueDate);
}

export function applyChange(
  record: MemoryRecord,
  change: EntryChange,
  context: EditContext,
): MemoryRecord {
  if (change.type === 'tickItem') return setItemDone(record, change.item.id, true, context);
  if (change.type === 'removeItem') return removeItem(record, change.item.id);
  if (change.type === 'moveItem') return replaceDueDate(record, change.item.id, change.dueDate);

  const { reminder, occurrence } = change.listed;
  const reference = { reminderId: reminder.id, occurrenceKey: occurrence.key };
  switch (change.type) {
    case 'tickOccurrence':
      return completeOccurrence(record, reference, context);
    case 'cancelRepeat':
      return cancelReminder(record, reminder.id);
    case 'cancelOccurrence':
      return updateLinkedItem(skipOccurrence(record, reference, context), reminder, null);
    case 'moveOccurrence': {
      const moved = moveOccurrence(record, reference, change.fireAt, context);
      return updateLinkedItem(moved, reminder, toLocalDate(change.fireAt, context.timeZone));
    }
  }
}
