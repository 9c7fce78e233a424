import { desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { ListedItem } from '../../types/memory';
import type { Page } from '../../types/page';
import type { Connection } from './database';
import { selectPage } from './paging';
import { items, memories } from './schema';

/** Starts a query whose rows are `ListedItem`s. */
export function buildListedItemQuery(connection: Connection) {
  return connection
    .select({ ...getTableColumns(items), memoryTitle: memories.title })
    .from(items)
    .innerJoin(memories, eq(memories.id, items.memoryId));
}

/** Selects open items by priority and then by due date, with undated items last. */
export function selectOpenItems(connection: Connection, offset: number): Promise<Page<ListedItem>> {
  const query = buildListedItemQuery(connection)
    .where(eq(items.done, false))
    .orderBy(items.priority, isNull(items.dueDate), items.dueDate, items.createdAt, items.position);
  return selectPage(query, offset);
}

/** Selects completed items, most recently completed first. */
export function selectCompletedItems(
  connection: Connection,
  offset: number,
): Promise<Page<ListedItem>> {
  const query = buildListedItemQuery(connection)
    .where(eq(items.done, true))
    .orderBy(desc(items.doneAt));
  return selectPage(query, offset);
}
