import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteStatement } from 'expo-sqlite';
import type { DatabaseFile, SqlDriver, SqlValue } from '../ports/database';

const DATABASE_NAME = 'homewren.db';
const MAX_IDLE_STATEMENT_COUNT = 64;

/** On iOS, expo-sqlite binds text as a C string and would drop everything after a NUL character. */
function replaceNulCharacters(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value;
}

async function readRows(statement: SQLiteStatement, parameters: SqlValue[]): Promise<SqlValue[][]> {
  const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(
    parameters.map(replaceNulCharacters),
  );
  return result.getAllAsync();
}

async function openDriver(): Promise<SqlDriver> {
  // By default, drivers that overlap share one connection, with its transaction and temporary tables.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  // Preparing and finalising are a round trip each, so statements are reused. The map holds those
  // that are not executing, least recently used first.
  const idleStatements = new Map<string, SQLiteStatement>();

  async function takeStatement(sql: string): Promise<SQLiteStatement> {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement ?? database.prepareAsync(sql);
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement) {
    if (idleStatements.has(sql)) return statement.finalizeAsync();
    idleStatements.set(sql, statement);
    await trimIdleStatements(MAX_IDLE_STATEMENT_COUNT);
  }

  async function trimIdleStatements(maxCount: number) {
    for (const [sql, statement] of idleStatements) {
      if (idleStatements.size <= maxCount) return;
      idleStatements.delete(sql);
      await statement.finalizeAsync();
    }
  }

  return {
    async execute(sql, parameters = []) {
      const statement = await takeStatement(sql);
      const rows = await readRows(statement, parameters).catch(async (error: unknown) => {
        // After a failed step, this rejects with the same SQLite message as the step.
        await statement.finalizeAsync();
        throw error;
      });
      await releaseStatement(sql, statement);
      return rows;
    },
    async close() {
      await trimIdleStatements(0);
      await database.closeAsync();
    },
  };
}

export const databaseFile: DatabaseFile = {
  open: openDriver,
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};
