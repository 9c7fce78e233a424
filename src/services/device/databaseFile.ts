import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile, SqlDriver, SqlValue } from '../ports/database';

const DATABASE_NAME = 'homewren.db';

async function openDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    async execute(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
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
