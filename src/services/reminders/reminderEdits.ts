import {
  completeOccurrence,
  moveOccurrence,
  restoreOccurrence,
  skipOccurrence,
  snoozeOccurrence,
} from '../../rules/reminders/editOccurrences';
import {
  addReminder,
  editReminder,
  removeReminder,
  resumeReminder,
} from '../../rules/reminders/editReminders';
import type { EditContext, MemoryRecord, Undo } from '../../types/record';
import type {
  ListedOccurrence,
  OccurrenceReference,
  ReminderFields,
  ReminderReference,
} from '../../types/reminder';
import type { Instant } from '../../types/time';
import type { BaseDependencies } from '../baseServices';

type OccurrenceTransform = (
  record: MemoryRecord,
  reference: OccurrenceReference,
  context: EditContext,
) => MemoryRecord;

export function createReminderEdits({ editor, settings }: BaseDependencies) {
  function editOccurrences(
    occurrences: ListedOccurrence[],
    transform: OccurrenceTransform,
  ): Promise<Undo> {
    return editor.editRecords(
      occurrences.map(({ reminder, occurrence }) => ({
        memoryId: reminder.memoryId,
        transform: (record, context) =>
          transform(record, { reminderId: reminder.id, occurrenceKey: occurrence.key }, context),
      })),
    );
  }

  return {
    addReminder: (memoryId: string, fields: ReminderFields) =>
      editor.editRecord(memoryId, (record, context) => addReminder(record, fields, context)),

    updateReminder: ({ id, memoryId }: ReminderReference, fields: ReminderFields) =>
      editor.editRecord(memoryId, (record, context) => editReminder(record, id, fields, context)),

    resumeReminder: ({ id, memoryId }: ReminderReference) =>
      editor.editRecord(memoryId, (record, context) => resumeReminder(record, id, context)),

    deleteReminder: ({ id, memoryId }: ReminderReference) =>
      editor.editRecord(memoryId, (record) => removeReminder(record, id)),

    completeOccurrence: (listed: ListedOccurrence) => editOccurrences([listed], completeOccurrence),

    skipOccurrences: (occurrences: ListedOccurrence[]) =>
      editOccurrences(occurrences, skipOccurrence),

    restoreOccurrence: (listed: ListedOccurrence) => editOccurrences([listed], restoreOccurrence),

    moveOccurrence: (listed: ListedOccurrence, fireAt: Instant) =>
      editOccurrences([listed], (record, reference, context) =>
        moveOccurrence(record, reference, fireAt, context),
      ),

    async snoozeOccurrence(listed: ListedOccurrence) {
      const { snoozeMinutes } = await settings.getSettings();
      return editOccurrences([listed], (record, reference, context) =>
        snoozeOccurrence(record, reference, snoozeMinutes, context),
      );
    },
  };
}
