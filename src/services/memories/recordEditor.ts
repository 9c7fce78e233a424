import isDeepEqual from 'fast-deep-equal';
import { revertChange } from '../../rules/memories/revertChange';
import type { RecordChange } from '../../rules/memories/revertChange';
import { ValidationError } from '../../types/errors';
import type { EditContext, MemoryRecord, RecordTransform, Undo } from '../../types/record';
import type { ServiceContext } from '../context';
import type { Connection } from '../storage/database';
import { selectRecord, writeRecordChanges } from '../storage/records';

export interface RecordEdit {
  memoryId: string;
  transform: RecordTransform;
}

function unlinkRemovedItems(record: MemoryRecord): MemoryRecord {
  const itemIds = new Set<string | null>(record.items.map((item) => item.id));
  const reminders = record.reminders.map((reminder) =>
    itemIds.has(reminder.itemId) ? reminder : { ...reminder, itemId: null },
  );
  return { ...record, reminders };
}

/** Transforms a loaded record and writes the difference. Any change moves `updatedAt`. */
export async function writeTransformedRecord(
  transaction: Connection,
  before: MemoryRecord,
  transform: RecordTransform,
  context: EditContext,
): Promise<RecordChange> {
  const transformed = unlinkRemovedItems(transform(before, context));
  if (isDeepEqual(before, transformed)) return { before, after: before };

  const after = { ...transformed, memory: { ...transformed.memory, updatedAt: context.now } };
  await writeRecordChanges(transaction, before, after);
  return { before, after };
}

/** Loads a record and applies `writeTransformedRecord` to it. */
export async function transformRecord(
  transaction: Connection,
  { memoryId, transform }: RecordEdit,
  context: EditContext,
): Promise<RecordChange> {
  const record = await selectRecord(transaction, memoryId);
  if (!record) throw new ValidationError('memoryNotFound');
  return writeTransformedRecord(transaction, record, transform, context);
}

function markAsUserEdit({ memoryId, transform }: RecordEdit): RecordEdit {
  return {
    memoryId,
    transform(record, context) {
      const edited = transform(record, context);
      if (isDeepEqual(record, edited)) return record;
      return { ...edited, memory: { ...edited.memory, userEdited: true } };
    },
  };
}

export type RecordEditor = ReturnType<typeof createRecordEditor>;

/** Applies manual edits. Each call is one transaction and returns its `Undo`. */
export function createRecordEditor({ database, getEditContext }: ServiceContext) {
  function commitEdits(edits: RecordEdit[]): Promise<RecordChange[]> {
    return database.write(async (transaction) => {
      const context = getEditContext();
      const changes: RecordChange[] = [];
      for (const edit of edits) changes.push(await transformRecord(transaction, edit, context));
      return changes;
    });
  }

  async function editRecords(edits: RecordEdit[]): Promise<Undo> {
    const changes = await commitEdits(edits.map(markAsUserEdit));
    const reverts = changes.reverse().map((change): RecordEdit => ({
      memoryId: change.before.memory.id,
      transform: (record) => revertChange(record, change),
    }));
    return async () => {
      await commitEdits(reverts);
    };
  }

  function editRecord(memoryId: string, transform: RecordTransform): Promise<Undo> {
    return editRecords([{ memoryId, transform }]);
  }

  return { editRecord, editRecords };
}
