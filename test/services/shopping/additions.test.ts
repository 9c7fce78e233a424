import { DAY_MS } from '../../../src/constants/durations';
import { splitIntoItemTexts } from '../../../src/rules/shopping/splitEntries';
import { aiJobs } from '../../../src/services/storage/schema';
import { startTestApp } from '../../support/testApp';

let app;

beforeEach(async () => {
  app = await startTestApp();
});
afterEach(() => app.kill());

function addText(rawText) {
  const itemTexts = splitIntoItemTexts(rawText, 'text');
  return app.services.shopping.addItems({ rawText, itemTexts, source: 'text' });
}

/** Oldest first. */
async function listMemories() {
  const { rows } = await app.services.memories.listOverviews(null);
  return rows.map(({ memory, itemCount }) => ({ ...memory, itemCount })).reverse();
}

test('the additions of one day join one sorted Shopping memory', async () => {
  await addText('milk and eggs');
  await addText('bread');
  expect(await listMemories()).toMatchObject([
    {
      title: 'Shopping, 7 January',
      category: 'shopping',
      organisedBy: 'device',
      rawText: 'milk and eggs\nbread',
      itemCount: 3,
    },
  ]);
});

test('an addition queues no AI job', async () => {
  await addText('milk');
  const jobs = await app.services.database.read((connection) => connection.select().from(aiJobs));
  expect(jobs).toEqual([]);
});

test('the next day starts another memory', async () => {
  await addText('milk');
  app.device.clock.advanceBy(DAY_MS);
  await addText('bread');
  expect(await listMemories()).toMatchObject([{ rawText: 'milk' }, { rawText: 'bread' }]);
});

test('what is added while AI is off joins no memory that may be sent', async () => {
  await addText('milk');
  await app.services.settings.updateSettings({ aiEnabled: false });
  await addText('plasters');
  expect(await listMemories()).toMatchObject([
    { rawText: 'milk', hasAiConsent: true },
    { rawText: 'plasters', hasAiConsent: false },
  ]);
});

test('text that would overfill the memory starts another, uncut', async () => {
  const texts = ['a', 'b'].map((letter) => Array(20).fill(letter.repeat(150)).join(', '));
  for (const text of texts) await addText(text);
  expect((await listMemories()).map((memory) => memory.rawText)).toEqual(texts);
});

test('an entry that is too long refuses the whole addition', async () => {
  await expect(addText(`milk, ${'x'.repeat(201)}`)).rejects.toMatchObject({ code: 'textTooLong' });
  expect(await listMemories()).toEqual([]);
});

test('separators alone are refused as empty', async () => {
  await expect(addText(', ,')).rejects.toMatchObject({ code: 'emptyText' });
});

test('adding one product twice at once makes one item', async () => {
  expect(await Promise.all([addText('Milk'), addText('milk')])).toEqual([['Milk'], []]);
});

test('a quantity is added to a product that is already listed', async () => {
  await addText('milk');
  expect(await addText('2 l milk')).toEqual(['2 l milk']);
});
