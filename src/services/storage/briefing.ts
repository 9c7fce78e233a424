import { and, desc, eq, gt, isNull, lte, notInArray, sql } from 'drizzle-orm';
import { addDays } from '../../rules/time/calendar';
import type { BriefingItems } from '../../types/briefing';
import type { LocalDate } from '../../types/time';
import type { Connection } from './database';
import { buildListedItemQuery } from './items';
import { items } from './schema';

const MAX_PENDING_TASKS = 10;
const MAX_DUE_ITEMS = 20;
const MAX_SHOPPING_ITEMS = 40;

const IS_OPEN = eq(items.done, false);
// An open item has no `doneAt`. Stating it lets the index on `kind` supply the rowid order.
const IS_OPEN_PURCHASE = and(eq(items.kind, 'buy'), IS_OPEN, isNull(items.doneAt));

async function selectPendingTasks(connection: Connection, today: LocalDate) {
  const openCount = await connection.$count(items, IS_OPEN);
  const futureCount = await connection.$count(items, and(IS_OPEN, gt(items.dueDate, today)));
  return {
    totalCount: openCount - futureCount,
    items: await buildListedItemQuery(connection)
      .where(and(IS_OPEN, sql`coalesce(${items.dueDate}, ${today}) <= ${today}`))
      .orderBy(items.priority, items.createdAt, items.position)
      .limit(MAX_PENDING_TASKS),
  };
}

async function selectShoppingItems(connection: Connection) {
  const newestItems = await buildListedItemQuery(connection)
    .where(IS_OPEN_PURCHASE)
    .orderBy(desc(sql`items.rowid`))
    .limit(MAX_SHOPPING_ITEMS);
  return {
    totalCount: await connection.$count(items, IS_OPEN_PURCHASE),
    items: newestItems.reverse(),
  };
}

export async function selectBriefingItems(
  connection: Connection,
  today: LocalDate,
): Promise<BriefingItems> {
  const pendingTasks = await selectPendingTasks(connection, today);
  const pendingIds = pendingTasks.items.map((item) => item.id);
  return {
    pendingTasks,
    otherDueItems: await buildListedItemQuery(connection)
      .where(and(IS_OPEN, lte(items.dueDate, today), notInArray(items.id, pendingIds)))
      .orderBy(desc(items.dueDate))
      .limit(MAX_DUE_ITEMS),
    shoppingItems: await selectShoppingItems(connection),
    itemsDueTomorrow: await buildListedItemQuery(connection)
      .where(and(IS_OPEN, eq(items.dueDate, addDays(today, 1))))
      .limit(MAX_DUE_ITEMS),
  };
}
