import { nativeDatabaseFile } from '../support/nativeSqlite';
import { databaseFile } from '../../../src/services/device/databaseFile';
import { openDatabase } from '../../../src/services/storage/database';
import { toStorageError } from '../../../src/services/storage/storageErrors';

async function openNotes(texts: string[]) {
  const driver = await databaseFile.open();
  await driver.execute('CREATE TABLE notes (text TEXT)');
  for (const text of texts) await driver.execute('INSERT INTO notes VALUES (?)', [text]);
  return driver;
}

beforeEach(() => nativeDatabaseFile.writeBytes(new Uint8Array()));

test('returns rows as arrays, up to a bound LIMIT', async () => {
  const driver = await openNotes(['a', 'b', 'c']);
  expect(await driver.execute('SELECT text FROM notes LIMIT ?', [2])).toEqual([['a'], ['b']]);
});

test('returns every row of DELETE RETURNING', async () => {
  const driver = await openNotes(['a', 'b']);
  expect(await driver.execute('DELETE FROM notes RETURNING text')).toEqual([['a'], ['b']]);
});

test('sets and reads a pragma', async () => {
  const driver = await databaseFile.open();
  await driver.execute('PRAGMA foreign_keys = ON');
  expect(await driver.execute('PRAGMA foreign_keys')).toEqual([[1]]);
});

test('keeps the text that follows a NUL character', async () => {
  const driver = await openNotes(['before\0after']);
  expect(await driver.execute('SELECT text FROM notes')).toEqual([['before\uFFFDafter']]);
});

test('reopens with its rows after a close', async () => {
  await (await openNotes(['a'])).close();
  const driver = await databaseFile.open();
  expect(await driver.execute('SELECT text FROM notes')).toEqual([['a']]);
});

test('reopens empty after a delete', async () => {
  await (await openNotes(['a'])).close();
  await databaseFile.delete();
  const driver = await databaseFile.open();
  expect(await driver.execute('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('a full disk is recognised although finalising also fails', async () => {
  const driver = await openNotes([]);
  await driver.execute('PRAGMA max_page_count = 2');
  const error = await driver
    .execute('INSERT INTO notes VALUES (?)', ['a'.repeat(50_000)])
    .catch((cause) => toStorageError(cause, 'queryFailed'));
  expect(error).toMatchObject({ code: 'diskFull' });
});

test('a statement that has failed can run again', async () => {
  const driver = await openNotes([]);
  await expect(driver.execute('SELECT json(?)', ['{'])).rejects.toThrow();
  expect(await driver.execute('SELECT json(?)', ['{}'])).toEqual([['{}']]);
});

test('overlapping executions of one statement return their own rows', async () => {
  const driver = await openNotes([]);
  const selectText = (text) => driver.execute('SELECT ?', [text]);
  await selectText('a');
  expect(await Promise.all([selectText('b'), selectText('c')])).toEqual([[['b']], [['c']]]);
});

test('a file that is no database is recognised as corrupted', async () => {
  nativeDatabaseFile.writeBytes(new Uint8Array(4096).fill(7));
  await expect(openDatabase(databaseFile)).rejects.toMatchObject({ code: 'corrupted' });
});
