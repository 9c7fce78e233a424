import { deleteRecords, insertRecords } from '../../../src/services/storage/records';
import { buildEditContext, buildItem, buildRecord } from '../../support/builders';
import { waitUntil } from '../../support/waitUntil';
import { findSourceIds, setUpApp } from './support';

let app;
setUpApp((startedApp) => (app = startedApp));

async function insertNotes(noteCount) {
  const context = buildEditContext({ timeZone: 'UTC' });
  const records = Array.from({ length: noteCount }, (_, index) =>
    buildRecord(`parcel ${index}`, context),
  );
  await app.services.database.write((transaction) => insertRecords(transaction, records));
  return records.map((record) => record.memory.id);
}

test.each([
  ['title', { title: 'Quokka', rawText: 'note' }],
  ['summary', { summary: 'A quokka.' }],
  ['original text', { rawText: 'saw a quokka' }],
  ['items', { items: [buildItem('Feed the quokka')] }],
])('covers the %s', async (_, fields) => {
  const { memory } = await app.addOrganisedMemory(fields);
  expect(await findSourceIds(app, 'quokka')).toEqual([memory.id]);
});

test('the build starts after start-up, without a query', async () => {
  await app.saveThought('descale the kettle');
  await app.restart();
  expect(await app.services.ask.listLiveMatches('kettle')).toEqual([]);
  app.device.clock.advanceBy(1000);
  await waitUntil(async () => (await app.services.ask.listLiveMatches('kettle')).length === 1);
});

test('a question waits for the oldest memory to be indexed', async () => {
  const [oldestId] = await insertNotes(450);
  expect(await findSourceIds(app, '0')).toEqual([oldestId]);
});

test('follows an edit', async () => {
  const id = await app.saveThought('kettle');
  await app.services.search.waitForIndex();
  await app.services.memories.updateMemory(id, { title: 'toaster', rawText: 'toaster' });
  expect(await findSourceIds(app, 'kettle')).toEqual([]);
  expect(await findSourceIds(app, 'toaster')).toEqual([id]);
});

test('promise 10: follows a deletion and its Undo', async () => {
  const id = await app.saveThought('kettle');
  await app.services.search.waitForIndex();
  const undo = await app.services.memories.deleteMemory(id);
  expect((await app.services.search.rankMemories('kettle')).hits).toEqual([]);
  await undo();
  expect(await findSourceIds(app, 'kettle')).toEqual([id]);
});

test('follows a deletion that commits during the build', async () => {
  const ids = await insertNotes(900);
  const { memories, search } = app.services;
  const build = search.waitForIndex();
  await waitUntil(async () => (await search.rankIndexedMemories('899', {})).hits.length === 1);
  await memories.deleteMemory(ids[899]);
  await build;
  expect((await search.rankMemories('899')).hits).toEqual([]);
});

test('follows commits of more than 1,000 memories', async () => {
  const { database, search } = app.services;
  await search.waitForIndex();
  const ids = await insertNotes(1100);
  expect(await findSourceIds(app, '7')).toEqual([ids[7]]);
  await database.write((transaction) => deleteRecords(transaction, ids));
  expect((await search.rankMemories('parcel')).hits).toEqual([]);
});
