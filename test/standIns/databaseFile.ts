import initSqlJs from 'sql.js';
import type { Database } from 'sql.js';
import type { DatabaseFile, SqlDriver, SqlValue } from '../../src/services/ports/database';

type StatementInterceptor = (sql: string, parameters: SqlValue[]) => void | Promise<void>;

/** Real SQLite on an in-memory file that survives closing and reopening. */
export function createDatabaseFileStandIn(initialBytes?: Uint8Array) {
  let storedBytes = initialBytes;
  let openDatabase: Database | null = null;
  let interceptStatement: StatementInterceptor | null = null;

  /** Drops the connection as a kill does: an open transaction rolls back and its driver rejects. */
  function disconnect() {
    storedBytes = openDatabase?.export() ?? storedBytes;
    openDatabase?.close();
    openDatabase = null;
  }

  async function openDriver(): Promise<SqlDriver> {
    const sqlJs = await initSqlJs();
    disconnect();
    const database = new sqlJs.Database(storedBytes);
    openDatabase = database;
    return {
      async execute(sql, parameters = []) {
        await interceptStatement?.(sql, parameters);
        if (openDatabase !== database) throw new Error('The database connection is closed');
        const [result] = database.exec(sql, parameters);
        return (result?.values ?? []) as SqlValue[][];
      },
      async close() {
        if (openDatabase === database) disconnect();
      },
    };
  }

  const databaseFile: DatabaseFile = {
    open: openDriver,
    async delete() {
      if (openDatabase) throw new Error('Cannot delete a database that is open');
      storedBytes = undefined;
    },
  };

  return {
    ...databaseFile,
    disconnect,
    /** Disconnects and returns the content of the file. */
    readBytes(): Uint8Array {
      disconnect();
      return storedBytes ?? new Uint8Array();
    },
    writeBytes(bytes: Uint8Array) {
      disconnect();
      storedBytes = bytes;
    },
    /** `interceptor` runs before each statement. It may record it, delay it or throw. */
    setStatementInterceptor(interceptor: StatementInterceptor | null) {
      interceptStatement = interceptor;
    },
  };
}
