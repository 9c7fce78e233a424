import initSqlJs from 'sql.js';
import type { Database } from 'sql.js';
import type { DatabaseFile, SqlDriver, SqlValue } from '../../src/services/ports/database';

const MAX_PAGE_COUNT = 2 ** 30;

type StatementInterceptor = (sql: string, parameters: SqlValue[]) => void | Promise<void>;

/** Returns null for a file that SQLite cannot open, and therefore has not written to. */
function exportCommittedBytes(database: Database): Uint8Array | null {
  try {
    // `export` refuses an open transaction. The savepoint makes ROLLBACK valid without one.
    database.run('SAVEPOINT disconnection; ROLLBACK');
    return database.export();
  } catch {
    return null;
  }
}

/** Real SQLite on an in-memory file that survives closing and reopening. */
export function createDatabaseFileStandIn(initialBytes?: Uint8Array) {
  let storedBytes = initialBytes;
  let openDatabase: Database | null = null;
  let interceptStatement: StatementInterceptor | null = null;
  let isDiskFull = false;

  function applyPageLimit() {
    // SQLite raises a limit that is below the file's size to that size.
    openDatabase?.run(`PRAGMA max_page_count = ${isDiskFull ? 1 : MAX_PAGE_COUNT}`);
  }

  /** Drops the connection as a kill does: an open transaction rolls back and its driver rejects. */
  function disconnect() {
    storedBytes = (openDatabase && exportCommittedBytes(openDatabase)) ?? storedBytes;
    openDatabase?.close();
    openDatabase = null;
  }

  async function openDriver(): Promise<SqlDriver> {
    const sqlJs = await initSqlJs();
    disconnect();
    // sql.js would write into a `Buffer` that it was given, so it receives a copy.
    const database = new sqlJs.Database(storedBytes && new Uint8Array(storedBytes));
    openDatabase = database;
    if (isDiskFull) applyPageLimit();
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
    /** While it is true, a write that needs a larger file fails with SQLITE_FULL. */
    setDiskFull(value: boolean) {
      isDiskFull = value;
      applyPageLimit();
    },
    /** `interceptor` runs before each statement. It may record it, delay it or throw. */
    setStatementInterceptor(interceptor: StatementInterceptor | null) {
      interceptStatement = interceptor;
    },
  };
}
