// Reads a table whose file may be damaged. Seeking by rowid needs no index, and it visits only the
// pages on the path to a row, so a damaged page costs only the rows below it.
import { count, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Connection } from './database';

const BATCH_SIZE = 200;
// Every seek past a damaged last page fails too, so this many lost batches in a row end the scan.
const MAX_LOST_BATCH_COUNT = 200;
const MAX_ROW_ID = 2 ** 32;
const ROW_ID = sql<number>`rowid`;

/** A row whose columns are not validated yet. */
export interface ScannedRow extends Record<string, unknown> {
  rowId: number;
}

/** Resolves to null if the query fails. */
export function selectRows(
  connection: Connection,
  table: SQLiteTable,
  condition: SQL | undefined,
  rowLimit = Number.MAX_SAFE_INTEGER,
): Promise<ScannedRow[] | null> {
  return connection
    .select({ ...getTableColumns(table), rowId: ROW_ID })
    .from(table)
    .where(condition)
    .orderBy(ROW_ID)
    .limit(rowLimit)
    .catch(() => null);
}

/** SQLite counts the entries of an index, which usually outlives damage to its table. */
export async function countRows(
  connection: Connection,
  table: SQLiteTable,
): Promise<number | null> {
  const query = connection.select({ rowCount: count() }).from(table);
  const [row] = await query.catch(() => []);
  return row?.rowCount ?? null;
}

async function selectBatch(connection: Connection, table: SQLiteTable, afterRowId: number) {
  const rows = await selectRows(connection, table, gt(ROW_ID, afterRowId), BATCH_SIZE);
  // Damaged rowids could repeat rows or keep the scan from advancing.
  const hasValidRowIds = rows?.every(
    ({ rowId }, index) => rowId > (rows[index - 1]?.rowId ?? afterRowId) && rowId < MAX_ROW_ID,
  );
  return hasValidRowIds ? rows : null;
}

/** Reads a batch one row at a time. Within a long damaged range it tries only the last row. */
async function probeBatch(
  connection: Connection,
  table: SQLiteTable,
  afterRowId: number,
  followsLostBatch: boolean,
): Promise<ScannedRow[]> {
  const probeRow = (rowId: number) => selectRows(connection, table, eq(ROW_ID, rowId));
  const lastRowId = afterRowId + BATCH_SIZE;
  if (followsLostBatch && !(await probeRow(lastRowId))) return [];

  const rows: ScannedRow[] = [];
  for (let rowId = afterRowId + 1; rowId <= lastRowId; rowId += 1) {
    rows.push(...((await probeRow(rowId)) ?? []));
  }
  return rows;
}

/**
 * Passes each readable row of `table` to `handleRows`, in batches and in rowid order. Returns the
 * number of unreadable rows, or null if that cannot be known.
 */
export async function scanTable(
  connection: Connection,
  table: SQLiteTable,
  handleRows: (rows: ScannedRow[]) => unknown,
): Promise<number | null> {
  const isSchemaReadable = await selectRows(connection, table, undefined, 0);
  if (!isSchemaReadable) return null;

  let afterRowId = 0;
  let readRowCount = 0;
  let lostBatchCount = 0;
  let hasFailed = false;
  while (lostBatchCount < MAX_LOST_BATCH_COUNT) {
    const batch = await selectBatch(connection, table, afterRowId);
    if (batch?.length === 0) break;
    hasFailed ||= batch === null;
    const rows = batch ?? (await probeBatch(connection, table, afterRowId, lostBatchCount > 0));
    afterRowId = batch?.at(-1)?.rowId ?? afterRowId + BATCH_SIZE;
    lostBatchCount = rows.length > 0 ? 0 : lostBatchCount + 1;
    readRowCount += rows.length;
    if (rows.length > 0) await handleRows(rows);
  }

  const totalRowCount = await countRows(connection, table);
  if (totalRowCount !== null && totalRowCount >= readRowCount) return totalRowCount - readRowCount;
  return hasFailed ? null : 0;
}
