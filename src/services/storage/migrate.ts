import { StorageError } from '../../types/errors';
import type { SqlDriver } from '../ports/database';
import { MIGRATIONS } from './migrations';
import { toStorageError } from './storageErrors';
import { runTransaction } from './transaction';

async function selectNumber(driver: SqlDriver, sql: string): Promise<number> {
  const rows = await driver.execute(sql);
  return Number(rows[0]?.[0]);
}

/** Applies all pending migrations in one transaction. A database of unknown history is refused. */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const version = await selectNumber(driver, 'PRAGMA user_version');
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) throw new StorageError('newerVersion');

  const schemaObjectCount = await selectNumber(driver, 'SELECT count(*) FROM sqlite_master');
  if (version <= 0 && schemaObjectCount > 0) throw new StorageError('corrupted');

  try {
    await runTransaction(driver, async () => {
      for (const statement of MIGRATIONS.slice(version).flat()) await driver.execute(statement);
      await driver.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  } catch (error) {
    throw toStorageError(error, 'migrationFailed');
  }
}
