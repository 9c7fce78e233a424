import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import { StorageError } from '../../types/errors';
import { createEmitter } from '../../utils/emitter';
import type { Unsubscribe } from '../../utils/emitter';
import type { DatabaseFile, SqlDriver, SqlValue } from '../ports/database';
import { installChangeTracking, takeChangedMemoryIds } from './changeTracking';
import { migrateDatabase } from './migrate';
import { toStorageError } from './storageErrors';
import { runTransaction } from './transaction';

/** The query builder, and `execute` for statements that it would be too slow to build. */
export type Connection = SqliteRemoteDatabase & Pick<SqlDriver, 'execute'>;

export interface Commit {
  /** The memories that the transaction inserted, updated or deleted. */
  memoryIds: string[];
}

/**
 * Serialises all access to the single connection. Calling `read` or `write` from inside an
 * operation deadlocks: pass the operation's `Connection` to storage functions instead.
 */
export interface Database {
  read: <Result>(operation: (connection: Connection) => Promise<Result>) => Promise<Result>;
  /** Runs `operation` in a transaction and notifies subscribers after the commit. */
  write: <Result>(operation: (transaction: Connection) => Promise<Result>) => Promise<Result>;
  subscribeToCommits: (listener: (commit: Commit) => void) => Unsubscribe;
  /** Whether an operation has found damage in the file since it was opened. */
  isCorrupted: () => boolean;
  subscribeToCorruption: (listener: () => void) => Unsubscribe;
  close: () => Promise<void>;
}

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Deleted text must leave the disk. A write-ahead log would keep it until the next checkpoint.
  'PRAGMA secure_delete = ON',
  'PRAGMA journal_mode = DELETE',
  'PRAGMA temp_store = MEMORY',
  // At most 32 MB. With the default of 2 MB, a restore writes the same index pages many times.
  'PRAGMA cache_size = -32000',
];

const READ_ONLY_PRAGMAS = [
  'PRAGMA query_only = ON',
  // Without it, SQLite refuses the whole of a file that is cut short or has a damaged schema entry.
  'PRAGMA writable_schema = ON',
];

/** Builds a query builder over `execute`. Queries must be awaited as lists, not with `.get()`. */
function createConnection(execute: SqlDriver['execute']): Connection {
  const builder = drizzle(async (sql, parameters) => ({ rows: await execute(sql, parameters) }));
  return Object.assign(builder, { execute });
}

/** Replaces the query builder's errors, whose messages quote user text. */
function sanitiseError(error: unknown): unknown {
  if (error instanceof DrizzleQueryError) return error.cause;
  // Only a JSON column whose bytes are damaged fails to parse.
  return error instanceof SyntaxError ? new StorageError('corrupted') : error;
}

function createDatabase(driver: SqlDriver): Database {
  const limit = pLimit(1);
  const commits = createEmitter<Commit>();
  const corruptions = createEmitter();
  let isCorrupted = false;

  async function execute(sql: string, parameters?: SqlValue[]) {
    try {
      return await driver.execute(sql, parameters);
    } catch (error) {
      throw toStorageError(error, 'queryFailed');
    }
  }
  const connection = createConnection(execute);

  async function enqueueOperation<Result>(operation: () => Promise<Result>) {
    try {
      return await limit(operation);
    } catch (caughtError) {
      const error = sanitiseError(caughtError);
      if (error instanceof StorageError && error.code === 'corrupted') {
        isCorrupted = true;
        corruptions.emit();
      }
      throw error;
    }
  }

  return {
    read: (operation) => enqueueOperation(() => operation(connection)),
    async write(operation) {
      const { result, memoryIds } = await enqueueOperation(() =>
        runTransaction({ execute }, async () => ({
          result: await operation(connection),
          memoryIds: await takeChangedMemoryIds({ execute }),
        })),
      );
      commits.emit({ memoryIds });
      return result;
    },
    subscribeToCommits: commits.subscribe,
    isCorrupted: () => isCorrupted,
    subscribeToCorruption: corruptions.subscribe,
    close: () => enqueueOperation(() => driver.close()),
  };
}

/** Opens and migrates the database. On failure it throws a `StorageError` and leaves the file. */
export async function openDatabase(file: DatabaseFile): Promise<Database> {
  let driver: SqlDriver | undefined;
  try {
    driver = await file.open();
    for (const pragma of CONNECTION_PRAGMAS) await driver.execute(pragma);
    await migrateDatabase(driver);
    await installChangeTracking(driver);
    return createDatabase(driver);
  } catch (error) {
    await driver?.close().catch(() => undefined);
    throw toStorageError(error, 'queryFailed');
  }
}

/** Reads a database that `openDatabase` refused, without migrating it or writing to its file. */
export async function readUnopenedDatabase<Result>(
  file: DatabaseFile,
  operation: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const driver = await file.open().catch((error: unknown) => {
    throw toStorageError(error, 'queryFailed');
  });
  try {
    // A file that fails these fails `operation` too, which can say more about it.
    for (const pragma of READ_ONLY_PRAGMAS) await driver.execute(pragma).catch(() => undefined);
    return await createDatabase(driver).read(operation);
  } finally {
    await driver.close();
  }
}
