import type { SqlDriver } from '../ports/database';

export async function runTransaction<Result>(
  driver: Pick<SqlDriver, 'execute'>,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await driver.execute('BEGIN IMMEDIATE');
    const result = await operation();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after SQLITE_FULL, and ROLLBACK would then hide `error`.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
