import { count, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Category, Memory, MemoryOverview } from '../../types/memory';
import type { Page } from '../../types/page';
import type { Connection } from './database';
import { selectPage } from './paging';
import { memories, reminders } from './schema';

const ITEM_COUNT = sql<number>`(SELECT count(*) FROM items WHERE items.memoryId = memories.id)`;
const DONE_ITEM_COUNT = sql<number>`(
  SELECT count(*) FROM items WHERE items.memoryId = memories.id AND items.done = 1)`;
const NEXT_REMINDER_ID = sql`(
  SELECT id FROM reminders AS candidate
  WHERE candidate.memoryId = memories.id AND candidate.state = 'scheduled'
  ORDER BY candidate.fireAt LIMIT 1)`;

/** Selects memories newest first. A null `category` selects all of them. */
export async function selectMemoryOverviews(
  connection: Connection,
  category: Category | null,
  offset: number,
): Promise<Page<MemoryOverview>> {
  const query = connection
    .select({
      memory: memories,
      itemCount: ITEM_COUNT,
      doneItemCount: DONE_ITEM_COUNT,
      fireAt: reminders.fireAt,
      repeat: reminders.repeat,
    })
    .from(memories)
    .leftJoin(reminders, eq(reminders.id, NEXT_REMINDER_ID))
    .where(category ? eq(memories.category, category) : undefined)
    .orderBy(desc(memories.createdAt), desc(sql`memories.rowid`));
  const page = await selectPage(query, offset);
  const rows = page.rows.map(({ fireAt, repeat, ...overview }) => ({
    ...overview,
    nextReminder: fireAt ? { fireAt, isRepeating: repeat !== null } : null,
  }));
  return { ...page, rows };
}

export async function countUnsortedMemories(connection: Connection): Promise<number> {
  const [row] = await connection
    .select({ memoryCount: count() })
    .from(memories)
    .where(isNull(memories.organisedBy));
  return row?.memoryCount ?? 0;
}

export async function selectUnsortedMemoryIds(connection: Connection): Promise<string[]> {
  const rows = await connection
    .select({ id: memories.id })
    .from(memories)
    .where(isNull(memories.organisedBy))
    .orderBy(desc(memories.createdAt));
  return rows.map((row) => row.id);
}

export function selectNewestUnsortedMemories(
  connection: Connection,
  rowLimit: number,
): Promise<Memory[]> {
  return connection
    .select()
    .from(memories)
    .where(isNull(memories.organisedBy))
    .orderBy(desc(memories.createdAt))
    .limit(rowLimit);
}
