import { aiJobs } from '../../src/services/storage/schema';
import { startTestApp } from '../support/testApp';

let app;
beforeEach(async () => {
  app = await startTestApp();
});

async function listMemories() {
  const { rows } = await app.services.memories.listOverviews(null);
  return rows.map(({ memory }) => memory);
}

function listJobs() {
  return app.services.database.read((connection) => connection.select().from(aiJobs));
}

test('a saved thought is pending, general and titled by its first 60 characters', async () => {
  await app.saveThought('x'.repeat(100));

  expect(await listMemories()).toMatchObject([
    { title: 'x'.repeat(60), category: 'general', aiStatus: 'pending', userEdited: false },
  ]);
});

test('promise 1: saving one draft twice stores one memory', async () => {
  const draft = app.services.drafts.createDraft('buy milk');

  await Promise.all([app.services.capture.saveDraft(draft), app.services.capture.saveDraft(draft)]);

  expect(await listMemories()).toHaveLength(1);
  expect(await listJobs()).toHaveLength(1);
});

test('promise 1: a memory is not stored when its job cannot be', async () => {
  app.device.databaseFile.setStatementInterceptor((sql) => {
    if (sql.startsWith('insert into "aiJobs"')) throw new Error('database or disk is full');
  });

  await expect(app.saveThought('buy milk')).rejects.toMatchObject({ code: 'diskFull' });

  expect(await listMemories()).toEqual([]);
});

test('a thought saved with AI switched off has the status off and no job', async () => {
  await app.services.settings.updateSettings({ aiEnabled: false });

  await app.saveThought('buy milk');

  expect(await listMemories()).toMatchObject([{ aiStatus: 'off', hasAiConsent: false }]);
  expect(await listJobs()).toEqual([]);
});

test('a thought kept from the AI has no job', async () => {
  await app.saveThought('test results', { keptFromAi: true });

  expect(await listJobs()).toEqual([]);
});

test.each(['', ' \n\t '])('the blank text %j is refused', async (text) => {
  await expect(app.saveThought(text)).rejects.toMatchObject({ code: 'emptyText' });
});

test('5,000 emoji fit, because the limit counts code points', async () => {
  const memoryId = await app.saveThought('🥛'.repeat(5000));

  expect((await app.getRecord(memoryId)).memory.rawText).toBe('🥛'.repeat(5000));
});

test('5,001 characters are refused', async () => {
  await expect(app.saveThought('x'.repeat(5001))).rejects.toMatchObject({ code: 'textTooLong' });
});

test('a draft returns after a kill', async () => {
  const draft = app.services.drafts.createDraft('half a no');
  await app.services.drafts.storeDraft(draft);

  await app.restart();

  expect(await app.services.drafts.loadDraft()).toEqual(draft);
});

test('a draft that was saved just before a kill does not return', async () => {
  const draft = app.services.drafts.createDraft('buy milk');
  await app.services.drafts.storeDraft(draft);
  await app.services.capture.saveDraft(draft);

  await app.restart();

  expect(await app.services.drafts.loadDraft()).toMatchObject({ text: '' });
});
