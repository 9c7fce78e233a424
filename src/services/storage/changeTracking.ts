import type { SqlDriver } from '../ports/database';

// Temporary objects belong to the connection and are never written to the database file.
const TRACKING_STATEMENTS = [
  'CREATE TEMP TABLE changedMemories (id TEXT NOT NULL)',
  `CREATE TEMP TRIGGER trackInsert AFTER INSERT ON memories
    BEGIN INSERT INTO changedMemories VALUES (NEW.id); END`,
  `CREATE TEMP TRIGGER trackUpdate AFTER UPDATE ON memories
    BEGIN INSERT INTO changedMemories VALUES (NEW.id); END`,
  `CREATE TEMP TRIGGER trackDelete AFTER DELETE ON memories
    BEGIN INSERT INTO changedMemories VALUES (OLD.id); END`,
];

export async function installChangeTracking(driver: SqlDriver): Promise<void> {
  for (const statement of TRACKING_STATEMENTS) await driver.execute(statement);
}

/** Returns and clears the ids of the memories inserted, updated or deleted since the last call. */
export async function takeChangedMemoryIds(driver: Pick<SqlDriver, 'execute'>): Promise<string[]> {
  const rows = await driver.execute('DELETE FROM changedMemories RETURNING id');
  return [...new Set(rows.map(([id]) => String(id)))];
}
