import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoBatches } from '../../utils/collections';
import type { SqlValue } from '../ports/database';
import type { Connection } from './database';

// Keeps the widest table below SQLite's limit of 32,766 bound parameters.
const BATCH_SIZE = 200;

/** Writes the SQL itself: the query builder takes longer over each value than SQLite does. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Connection,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.values(getTableColumns<SQLiteTable>(table));
  const columnNames = columns.map((column) => `"${column.name}"`).join(',');
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;

  function listParameters(row: Record<string, unknown>): SqlValue[] {
    return columns.map((column) => {
      const value = row[column.name];
      return value === null ? null : (column.mapToDriverValue(value) as SqlValue);
    });
  }

  for (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
    const placeholders = batch.map(() => rowPlaceholders).join(',');
    await transaction.execute(
      `insert into "${getTableName(table)}" (${columnNames}) values ${placeholders}`,
      batch.flatMap(listParameters),
    );
  }
}
