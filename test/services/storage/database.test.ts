import { inspect } from 'node:util';
import { openDatabase } from '../../../src/services/storage/database';
import { deleteRecords, insertRecords } from '../../../src/services/storage/records';
import { memories } from '../../../src/services/storage/schema';
import { yieldToEventLoop } from '../../../src/utils/async';
import { createDatabaseFileStandIn } from '../../standIns/databaseFile';
import { buildRecord } from '../../support/builders';
import { damagePageWithText, garbleText } from '../../support/databaseBytes';

let file;
let database;
beforeEach(async () => {
  file = createDatabaseFileStandIn();
  database = await openDatabase(file);
});

function insertRecord(record) {
  return database.write((transaction) => insertRecords(transaction, [record]));
}

function insertAndFail(record) {
  return database.write(async (transaction) => {
    await insertRecords(transaction, [record]);
    await yieldToEventLoop();
    throw new Error('The operation failed');
  });
}

async function listTexts() {
  const rows = await database.read((connection) => connection.select().from(memories));
  return rows.map((row) => row.rawText);
}

test('a failing transaction does not affect one that overlaps it', async () => {
  await Promise.allSettled([insertAndFail(buildRecord('lost')), insertRecord(buildRecord('kept'))]);

  expect(await listTexts()).toEqual(['kept']);
});

test('a read does not see the rows of an open transaction', async () => {
  const [, read] = await Promise.allSettled([insertAndFail(buildRecord('lost')), listTexts()]);

  expect(read.value).toEqual([]);
});

test('each commit reports the memories that it changed, and a rollback reports nothing', async () => {
  const record = buildRecord('kept');
  const commits = [];
  database.subscribeToCommits((commit) => commits.push(commit));

  await insertRecord(record);
  await insertAndFail(buildRecord('lost')).catch(() => undefined);
  await database.write((transaction) => deleteRecords(transaction, [record.memory.id]));

  expect(commits).toEqual([{ memoryIds: [record.memory.id] }, { memoryIds: [record.memory.id] }]);
});

test('promise 13: a write to a full disk names the cause and can be repeated', async () => {
  const record = buildRecord('x'.repeat(5000));
  file.setDiskFull(true);
  await expect(insertRecord(record)).rejects.toMatchObject({ code: 'diskFull' });

  file.setDiskFull(false);
  await insertRecord(record);

  expect(await listTexts()).toHaveLength(1);
});

test('the error of a failed query holds no user text', async () => {
  const record = buildRecord('Safe code 4711');
  await insertRecord(record);

  const error = await insertRecord(record).catch((caughtError) => caughtError);

  expect(error.code).toBe('queryFailed');
  expect(inspect(error, { depth: null })).not.toContain('Safe code');
});

test.each([
  ['page', (bytes) => damagePageWithText(bytes, 'buy milk')],
  ['JSON column', (bytes) => garbleText(bytes, '{"category"')],
])('a damaged %s that a read finds marks the database as corrupted', async (_name, damageBytes) => {
  await insertRecord(buildRecord('buy milk'));
  file.writeBytes(damageBytes(file.readBytes()));
  database = await openDatabase(file);
  const listener = jest.fn();
  database.subscribeToCorruption(listener);

  await expect(listTexts()).rejects.toMatchObject({ code: 'corrupted' });

  expect(database.isCorrupted()).toBe(true);
  expect(listener).toHaveBeenCalled();
});
