import { gt, inArray } from 'drizzle-orm';
import type { MemoryRecord } from '../../types/record';
import type { Instant } from '../../types/time';
import { splitIntoBatches } from '../../utils/collections';
import type { Connection } from './database';
import { aisleOverrides, items, memories, occurrenceLog, reminders, settings } from './schema';

const BATCH_SIZE = 1000;
const CHILD_TABLES = [
  ['items', items],
  ['reminders', reminders],
  ['log', occurrenceLog],
] as const;

/** Whether at least `minimumCount` memories exist. It reads no more than that many. */
export async function hasMemories(
  connection: Connection,
  minimumCount = 1,
  createdAfter: Instant | null = null,
): Promise<boolean> {
  const rows = await connection
    .select({ createdAt: memories.createdAt })
    .from(memories)
    .where(createdAfter ? gt(memories.createdAt, createdAfter) : undefined)
    .limit(1)
    .offset(minimumCount - 1);
  return rows.length > 0;
}

/** Maps each stored id among `memoryIds` to its memory's `updatedAt`. */
export async function selectUpdateTimes(
  connection: Connection,
  memoryIds: string[],
): Promise<Map<string, Instant>> {
  const rows = await connection
    .select({ id: memories.id, updatedAt: memories.updatedAt })
    .from(memories)
    .where(inArray(memories.id, memoryIds));
  return new Map(rows.map((row) => [row.id, row.updatedAt]));
}

/** Whether an item, reminder or log entry of `records` has the id of another memory's row. */
export async function hasConflictingIds(
  connection: Connection,
  records: MemoryRecord[],
): Promise<boolean> {
  for (const [field, table] of CHILD_TABLES) {
    const memoryIdsByRowId = new Map(
      records.flatMap((record) => record[field].map((row) => [row.id, row.memoryId] as const)),
    );
    for (const rowIds of splitIntoBatches([...memoryIdsByRowId.keys()], BATCH_SIZE)) {
      const storedRows = await connection
        .select({ id: table.id, memoryId: table.memoryId })
        .from(table)
        .where(inArray(table.id, rowIds));
      if (storedRows.some((row) => row.memoryId !== memoryIdsByRowId.get(row.id))) return true;
    }
  }
  return false;
}

/** A product that already has an override keeps it. */
export async function insertMissingAisleOverrides(
  transaction: Connection,
  overrides: (typeof aisleOverrides.$inferInsert)[],
): Promise<void> {
  for (const batch of splitIntoBatches(overrides, BATCH_SIZE)) {
    await transaction.insert(aisleOverrides).values(batch).onConflictDoNothing();
  }
}

/** Foreign keys cascade the deletion to the remaining tables. */
export async function deleteAllRows(transaction: Connection): Promise<void> {
  for (const table of [memories, aisleOverrides, settings]) await transaction.delete(table);
}
