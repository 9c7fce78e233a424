import { getTableColumns, getTableName } from 'drizzle-orm';
import { openDatabase } from '../../../src/services/storage/database';
import { MIGRATIONS } from '../../../src/services/storage/migrations';
import * as schema from '../../../src/services/storage/schema';
import { createDatabaseFileStandIn } from '../../standIns/databaseFile';
import {
  areBytesEqual,
  buildDatabaseBytes,
  damagePage,
  executeOnBytes,
  PAGE_BYTES,
} from '../../support/databaseBytes';

let migratedBytes;
beforeAll(async () => {
  migratedBytes = await buildDatabaseBytes(1);
});

const selectRows = async (sql) => (await executeOnBytes(migratedBytes, sql)).rows;
const changeBytes = async (sql) => (await executeOnBytes(migratedBytes, sql)).bytes;
const tablesByName = Object.values(schema).map((table) => [getTableName(table), table]);

test('a new database has the latest version', async () => {
  expect(await selectRows('PRAGMA user_version')).toEqual([[MIGRATIONS.length]]);
});

test('schema.ts declares exactly the migrated tables', async () => {
  const rows = await selectRows(`SELECT name FROM sqlite_master WHERE type = 'table'`);

  expect(rows.flat().sort()).toEqual(tablesByName.map(([name]) => name).sort());
});

test.each(tablesByName)('schema.ts agrees with the migrated columns of %s', async (name, table) => {
  const rows = await selectRows(
    `SELECT name, type, "notnull", pk FROM pragma_table_info('${name}')`,
  );

  const expectedRows = Object.values(getTableColumns(table)).map((column) => [
    column.name,
    column.getSQLType().toUpperCase(),
    Number(column.notNull),
    Number(column.primary),
  ]);
  expect(rows.sort()).toEqual(expectedRows.sort());
});

test.each([
  ['is newer', 'newerVersion', () => changeBytes('PRAGMA user_version = 99')],
  ['has tables but no version', 'corrupted', () => changeBytes('PRAGMA user_version = 0')],
  ['has a damaged header', 'corrupted', () => damagePage(migratedBytes, 0)],
  ['is cut short', 'corrupted', () => migratedBytes.slice(0, 2 * PAGE_BYTES)],
])(
  'promise 13: a database that %s is refused as %s and left unchanged',
  async (_name, code, buildBytes) => {
    const bytes = await buildBytes();
    const file = createDatabaseFileStandIn(bytes);

    await expect(openDatabase(file)).rejects.toMatchObject({ code });

    expect(areBytesEqual(file.readBytes(), bytes)).toBe(true);
  },
);

test('a migration that fails at its last statement leaves no table', async () => {
  const file = createDatabaseFileStandIn();
  file.setStatementInterceptor((sql) => {
    if (sql === MIGRATIONS.flat().at(-1)) throw new Error('disk I/O error');
  });

  await expect(openDatabase(file)).rejects.toMatchObject({ code: 'migrationFailed' });

  const { rows } = await executeOnBytes(file.readBytes(), 'SELECT name FROM sqlite_master');
  expect(rows).toEqual([]);
});

test('a migration on a full disk fails as diskFull and succeeds once there is space', async () => {
  const file = createDatabaseFileStandIn();
  file.setDiskFull(true);
  await expect(openDatabase(file)).rejects.toMatchObject({ code: 'diskFull' });

  file.setDiskFull(false);

  await expect(openDatabase(file)).resolves.toBeDefined();
});
