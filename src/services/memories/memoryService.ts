import { editFields } from '../../rules/memories/editFields';
import type { MemoryChanges } from '../../rules/memories/editFields';
import { applyEditedText } from '../../rules/sorting/applyEditedText';
import type { Category } from '../../types/memory';
import type { MemoryRecord, Undo } from '../../types/record';
import type { ServiceContext } from '../context';
import type { NotificationScheduler } from '../reminders/notificationScheduler';
import { replaceJob } from '../storage/aiJobs';
import { selectMemoryOverviews } from '../storage/memories';
import {
  deleteRecords,
  insertRecords,
  selectCompleteRecords,
  selectRecord,
} from '../storage/records';
import type { RecordEditor } from './recordEditor';

interface Dependencies extends ServiceContext {
  editor: RecordEditor;
  notifications: NotificationScheduler;
}

export function createMemoryService(dependencies: Dependencies) {
  const { database, editor, getEditContext, notifications, systemSettings } = dependencies;

  function listOverviews(category: Category | null, offset = 0) {
    return database.read((connection) => selectMemoryOverviews(connection, category, offset));
  }

  function getRecord(memoryId: string): Promise<MemoryRecord | null> {
    return database.read((connection) => selectRecord(connection, memoryId));
  }

  function updateMemory(memoryId: string, changes: MemoryChanges): Promise<Undo> {
    return editor.editRecord(memoryId, (record, context) => {
      const edited = editFields(record, changes);
      if (edited.memory.rawText === record.memory.rawText) return edited;
      return applyEditedText(edited, systemSettings.getLocale().languageTag, context);
    });
  }

  function reinsertRecord(record: MemoryRecord): Promise<void> {
    const { memory } = record;
    const hadJob = memory.aiStatus === 'pending' || memory.aiStatus === 'processing';
    const aiStatus = hadJob ? 'pending' : memory.aiStatus;
    return database.write(async (transaction) => {
      await insertRecords(transaction, [{ ...record, memory: { ...memory, aiStatus } }]);
      if (hadJob) await replaceJob(transaction, memory.id, getEditContext());
    });
  }

  /** Deletes at once. The returned `Undo` holds the only remaining copy of the record. */
  async function deleteMemory(memoryId: string): Promise<Undo> {
    const [deletedRecord] = await notifications.cancelBeforeDeletion(memoryId, () =>
      database.write(async (transaction) => {
        const records = await selectCompleteRecords(transaction, [memoryId]);
        await deleteRecords(transaction, [memoryId]);
        return records;
      }),
    );
    return async () => {
      if (deletedRecord) await reinsertRecord(deletedRecord);
    };
  }

  return { listOverviews, getRecord, updateMemory, deleteMemory };
}
