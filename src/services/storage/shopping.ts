import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import type { Memory } from '../../types/memory';
import type { ShoppingItem } from '../../types/shopping';
import type { Instant, InstantRange } from '../../types/time';
import type { Connection } from './database';
import { aisleOverrides, items, memories } from './schema';

const IS_OPEN = and(eq(items.kind, 'buy'), eq(items.done, false));
const IS_BOUGHT = and(eq(items.kind, 'buy'), eq(items.done, true));

function buildShoppingItemQuery(connection: Connection) {
  const { id, memoryId, text, doneAt } = items;
  return connection
    .select({ id, memoryId, text, doneAt, memoryTitle: memories.title })
    .from(items)
    .innerJoin(memories, eq(memories.id, items.memoryId));
}

/** Selects every open `buy` item in insertion order. It is not paged, because totals need all. */
export function selectOpenShoppingItems(connection: Connection): Promise<ShoppingItem[]> {
  return buildShoppingItemQuery(connection)
    .where(IS_OPEN)
    .orderBy(items.doneAt, sql`items.rowid`);
}

/**
 * Selects the latest `buy` items completed since `start`, in order of completion. The result
 * exceeds `itemLimit` only to include every item that has the same `doneAt` as the oldest one.
 */
export async function selectBasketItems(
  connection: Connection,
  start: Instant,
  itemLimit: number,
): Promise<ShoppingItem[]> {
  const buildQuery = (earliest: Instant) =>
    buildShoppingItemQuery(connection)
      .where(and(IS_BOUGHT, gte(items.doneAt, earliest)))
      .orderBy(desc(items.doneAt));
  const rows = await buildQuery(start).limit(itemLimit);
  const cutoff = rows[itemLimit - 1]?.doneAt;
  return (cutoff ? await buildQuery(cutoff) : rows).reverse();
}

/** Selects the texts of the most recently completed `buy` items, latest first. */
export function selectPurchases(
  connection: Connection,
  itemLimit: number,
): Promise<{ text: string }[]> {
  return connection
    .select({ text: items.text })
    .from(items)
    .where(IS_BOUGHT)
    .orderBy(desc(items.doneAt))
    .limit(itemLimit);
}

/** Selects the latest memory that `createDailyRecord` made within `day` with the given fields. */
export async function selectDailyMemory(
  connection: Connection,
  day: InstantRange,
  { title, hasAiConsent }: Pick<Memory, 'title' | 'hasAiConsent'>,
): Promise<Pick<Memory, 'id' | 'rawText'> | null> {
  const [memory] = await connection
    .select({ id: memories.id, rawText: memories.rawText })
    .from(memories)
    .where(
      and(
        eq(memories.category, 'shopping'),
        gte(memories.createdAt, day.start),
        lt(memories.createdAt, day.end),
        eq(memories.title, title),
        eq(memories.hasAiConsent, hasAiConsent),
        eq(memories.aiStatus, 'off'),
      ),
    )
    .orderBy(desc(memories.createdAt), desc(sql`rowid`))
    .limit(1);
  return memory ?? null;
}

/** Returns aisle ids by product key. */
export async function selectAisleOverrides(connection: Connection): Promise<Map<string, string>> {
  const rows = await connection.select().from(aisleOverrides);
  return new Map(rows.map((row) => [row.productKey, row.aisle]));
}

export async function writeAisleOverride(
  transaction: Connection,
  productKey: string,
  aisle: string,
): Promise<void> {
  await transaction
    .insert(aisleOverrides)
    .values({ productKey, aisle })
    .onConflictDoUpdate({ target: aisleOverrides.productKey, set: { aisle } });
}
