import { and, between, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { OpenItemFilter } from '../../types/answer';
import type { ItemReference } from '../../types/memory';
import type { SearchDocument } from '../../types/search';
import type { Connection } from './database';
import { items, memories } from './schema';

const ROW_ID = sql<number>`memories.rowid`;
const NEWEST_FIRST = [desc(memories.createdAt), desc(ROW_ID)];

// A provisional title is a prefix of the original text, and may end in the middle of a word.
const SEARCHABLE_TEXT = sql<string>`
  iif(instr(memories.rawText, memories.title) = 1, '', memories.title)
  || char(10) || memories.summary
  || char(10) || coalesce((SELECT group_concat(text, char(10)) FROM items
    WHERE items.memoryId = memories.id), '')
  || char(10) || coalesce((SELECT group_concat(label, char(10)) FROM reminders
    WHERE reminders.memoryId = memories.id), '')
  || char(10) || memories.ingredients || memories.methodSteps
  || char(10) || memories.rawText`;

const HAS_OPEN_ENTRIES = sql`(
  EXISTS (SELECT 1 FROM items WHERE items.memoryId = memories.id AND items.done = 0)
  OR EXISTS (SELECT 1 FROM reminders WHERE reminders.memoryId = memories.id
    AND (reminders.state = 'scheduled' OR reminders.missedAt IS NOT NULL)))`;

export interface StoredDocument extends SearchDocument {
  rowId: number;
}

export type DocumentCursor = Pick<StoredDocument, 'createdAt' | 'rowId'>;

function buildDocumentQuery(connection: Connection) {
  return connection
    .select({
      id: memories.id,
      rowId: ROW_ID,
      createdAt: memories.createdAt,
      category: memories.category,
      text: SEARCHABLE_TEXT,
      isUnsorted: isNull(memories.organisedBy).mapWith(Boolean),
      hasOpenEntries: HAS_OPEN_ENTRIES.mapWith(Boolean),
    })
    .from(memories);
}

export function selectDocuments(
  connection: Connection,
  memoryIds: string[],
): Promise<StoredDocument[]> {
  return buildDocumentQuery(connection).where(inArray(memories.id, memoryIds));
}

/** Selects the documents that are older than `cursor`, newest first. */
export function selectDocumentPage(
  connection: Connection,
  cursor: DocumentCursor | null,
  rowLimit: number,
): Promise<StoredDocument[]> {
  const isOlder = cursor
    ? sql`(${memories.createdAt}, ${ROW_ID}) < (${cursor.createdAt}, ${cursor.rowId})`
    : undefined;
  return buildDocumentQuery(connection)
    .where(isOlder)
    .orderBy(...NEWEST_FIRST)
    .limit(rowLimit);
}

export async function selectNewestMemoryIds(
  connection: Connection,
  scope: 'all' | 'unsorted',
  rowLimit: number,
): Promise<string[]> {
  const rows = await connection
    .select({ id: memories.id })
    .from(memories)
    .where(scope === 'unsorted' ? isNull(memories.organisedBy) : undefined)
    .orderBy(...NEWEST_FIRST)
    .limit(rowLimit);
  return rows.map((row) => row.id);
}

function buildOpenItemQuery(connection: Connection, { kind, category, dueDates }: OpenItemFilter) {
  return connection
    .select({ id: items.id, memoryId: items.memoryId })
    .from(items)
    .where(
      and(
        eq(items.done, false),
        kind && eq(items.kind, kind),
        category &&
          sql`(SELECT category FROM memories WHERE memories.id = items.memoryId) = ${category}`,
        dueDates && between(items.dueDate, dueDates.firstDate, dueDates.lastDate),
      ),
    );
}

export async function hasOpenItem(
  connection: Connection,
  filter: OpenItemFilter,
): Promise<boolean> {
  const rows = await buildOpenItemQuery(connection, filter).limit(1);
  return rows.length > 0;
}

/** Selects open items by due date if `filter` has due dates, and otherwise most urgent first. */
export function selectOpenItemReferences(
  connection: Connection,
  filter: OpenItemFilter,
  rowLimit: number,
): Promise<ItemReference[]> {
  const { priority, dueDate, createdAt, position } = items;
  const urgency = [priority, isNull(dueDate), dueDate, desc(createdAt), position];
  return buildOpenItemQuery(connection, filter)
    .orderBy(...(filter.dueDates ? [dueDate] : urgency))
    .limit(rowLimit);
}
