import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile, SqlDriver, SqlValue } from '../ports/database';

const DATABASE_NAME = 'homewren.db';

/** On iOS, expo-sqlite binds text as a C string and would drop everything after a NUL character. */
function replaceNulCharacters(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value;
}

async function openDriver(): Promise<SqlDriver> {
  // By default, drivers that overlap share one connection, with its transaction and temporary tables.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    async execute(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(
          parameters.map(replaceNulCharacters),
        );
        return await result.getAllAsync();
      } finally {
        // After a failed step, this rejects with the same SQLite message as the step.
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export const databaseFile: DatabaseFile = {
  open: openDriver,
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};
