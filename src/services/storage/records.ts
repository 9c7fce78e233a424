import { desc, eq, inArray, sql } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';
import type { MemoryRecord } from '../../types/record';
import { groupBy } from '../../utils/collections';
import type { Connection } from './database';
import { insertRows } from './insertRows';
import { items, memories, occurrenceLog, reminders } from './schema';

const RECENT_LOG_LIMIT = 100;
const NO_LIMIT = Number.MAX_SAFE_INTEGER;

type RecordTable = typeof memories | typeof items | typeof reminders | typeof occurrenceLog;

async function selectRecords(
  connection: Connection,
  memoryIds: string[],
  logLimit: number,
  logCondition = inArray(occurrenceLog.memoryId, memoryIds),
): Promise<MemoryRecord[]> {
  const memoryRows = await connection
    .select()
    .from(memories)
    .where(inArray(memories.id, memoryIds));
  const itemRows = await connection
    .select()
    .from(items)
    .where(inArray(items.memoryId, memoryIds))
    .orderBy(items.position);
  const reminderRows = await connection
    .select()
    .from(reminders)
    .where(inArray(reminders.memoryId, memoryIds))
    .orderBy(reminders.fireAt, reminders.id);
  const logRows = await connection
    .select()
    .from(occurrenceLog)
    .where(logCondition)
    .orderBy(desc(occurrenceLog.recordedAt), desc(sql`rowid`))
    .limit(logLimit);

  const memoriesById = new Map(memoryRows.map((memory) => [memory.id, memory]));
  const itemsByMemory = groupBy(itemRows, (item) => item.memoryId);
  const remindersByMemory = groupBy(reminderRows, (reminder) => reminder.memoryId);
  const logByMemory = groupBy(logRows, (entry) => entry.memoryId);
  return memoryIds
    .flatMap((id) => memoriesById.get(id) ?? [])
    .map((memory) => ({
      memory,
      items: itemsByMemory.get(memory.id) ?? [],
      reminders: remindersByMemory.get(memory.id) ?? [],
      log: logByMemory.get(memory.id) ?? [],
    }));
}

/** Loads one record with its most recent log entries. */
export async function selectRecord(
  connection: Connection,
  memoryId: string,
): Promise<MemoryRecord | null> {
  const [record] = await selectRecords(connection, [memoryId], RECENT_LOG_LIMIT);
  return record ?? null;
}

/** Loads records with their whole log, in the order of `memoryIds`. Unknown ids are omitted. */
export function selectCompleteRecords(
  connection: Connection,
  memoryIds: string[],
): Promise<MemoryRecord[]> {
  return selectRecords(connection, memoryIds, NO_LIMIT);
}

/**
 * Like `selectCompleteRecords`, for reading only. The log holds just the latest entry of each action
 * on each reminder, so a record stays small after years of a daily repeat.
 */
export function selectCondensedRecords(
  connection: Connection,
  memoryIds: string[],
): Promise<MemoryRecord[]> {
  const latestRowIds = connection
    .select({ rowId: sql`max(rowid)` })
    .from(occurrenceLog)
    .where(inArray(occurrenceLog.memoryId, memoryIds))
    .groupBy(occurrenceLog.reminderId, occurrenceLog.itemId, occurrenceLog.action);
  return selectRecords(connection, memoryIds, NO_LIMIT, inArray(sql`rowid`, latestRowIds));
}

export async function insertRecords(
  transaction: Connection,
  records: MemoryRecord[],
): Promise<void> {
  const memoryRows = records.map((record) => record.memory);
  const itemRows = records.flatMap((record) => record.items);
  const reminderRows = records.flatMap((record) => record.reminders);
  // Oldest first, because rowid orders entries that have the same `recordedAt`.
  const logRows = records.flatMap((record) => record.log).reverse();
  await insertRows(transaction, memories, memoryRows);
  await insertRows(transaction, items, itemRows);
  await insertRows(transaction, reminders, reminderRows);
  await insertRows(transaction, occurrenceLog, logRows);
}

async function writeRowChanges(
  transaction: Connection,
  table: RecordTable,
  previousRows: RecordTable['$inferSelect'][],
  nextRows: RecordTable['$inferSelect'][],
) {
  const previousRowsById = new Map(previousRows.map((row) => [row.id, row]));
  const nextIds = new Set(nextRows.map((row) => row.id));

  const removedIds = [...previousRowsById.keys()].filter((id) => !nextIds.has(id));
  if (removedIds.length > 0) await transaction.delete(table).where(inArray(table.id, removedIds));

  const addedRows = nextRows.filter((row) => !previousRowsById.has(row.id));
  await insertRows(transaction, table, addedRows);

  for (const row of nextRows) {
    const previousRow = previousRowsById.get(row.id);
    if (previousRow && !isDeepEqual(previousRow, row)) {
      await transaction.update(table).set(row).where(eq(table.id, row.id));
    }
  }
}

/** Writes the rows in which `next` differs from `previous`. It does not move `updatedAt`. */
export async function writeRecordChanges(
  transaction: Connection,
  previous: MemoryRecord,
  next: MemoryRecord,
): Promise<void> {
  await writeRowChanges(transaction, memories, [previous.memory], [next.memory]);
  await writeRowChanges(transaction, items, previous.items, next.items);
  await writeRowChanges(transaction, reminders, previous.reminders, next.reminders);
  await writeRowChanges(transaction, occurrenceLog, previous.log, next.log);
}

/** Foreign keys cascade the deletion to items, reminders, log entries and jobs. */
export async function deleteRecords(transaction: Connection, memoryIds: string[]): Promise<void> {
  await transaction.delete(memories).where(inArray(memories.id, memoryIds));
}
