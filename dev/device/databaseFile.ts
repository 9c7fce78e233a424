import { databaseFile } from '../../src/services/device/databaseFile';
import type { DatabaseFile, SqlValue } from '../../src/services/ports/database';
import { MIGRATIONS } from '../../src/services/storage/migrations';
import type { DatabaseFault, DeviceStore } from './deviceState';

const VERSION_QUERY = 'PRAGMA user_version';

/** Each interceptor throws, returns substitute rows, or returns null to let `sql` execute. */
const FAULT_INTERCEPTORS: Record<DatabaseFault, (sql: string) => SqlValue[][] | null> = {
  damaged() {
    throw new Error('database disk image is malformed');
  },
  newerVersion: (sql) => (sql === VERSION_QUERY ? [[MIGRATIONS.length + 1]] : null),
  unmigratable(sql) {
    if (/^\s*CREATE\b/i.test(sql)) throw new Error('disk I/O error');
    return sql === VERSION_QUERY || /count\(\*\) FROM sqlite_master/i.test(sql) ? [[0]] : null;
  },
};

/** The real expo-sqlite adapter with injectable faults. No fault changes the stored data. */
export function createBrowserDatabaseFile(store: DeviceStore): DatabaseFile {
  return {
    async open() {
      const { databaseFault } = store.getState();
      const driver = await databaseFile.open();
      return {
        close: driver.close,
        async execute(sql, parameters) {
          if (store.getState().isDiskFull && /^\s*(INSERT|UPDATE)\b/i.test(sql)) {
            throw new Error('database or disk is full');
          }
          const substituteRows = databaseFault && FAULT_INTERCEPTORS[databaseFault](sql);
          return substituteRows ?? driver.execute(sql, parameters);
        },
      };
    },
    async delete() {
      await databaseFile.delete();
      store.updateState({ databaseFault: null });
    },
  };
}
