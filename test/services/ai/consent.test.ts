import { mergeOrganisedNote } from '../../../src/rules/merging/mergeOrganisedNote';
import { connectProvider } from '../../support/aiServer';
import { buildNote } from '../../support/builders';
import { startWithoutProvider, startWithProvider } from './fixture';

const WITHHELD_FIELDS = { aiStatus: 'off', hasAiConsent: false };

/** A keyless app with one unsorted note and one that was sorted on the device. */
async function startWithWaitingNotes() {
  const fixture = await startWithoutProvider();
  const { app, server } = fixture;
  const unsortedId = await app.saveThought('unsorted');
  const sortedId = await app.saveThought('sorted on the device');
  await app.services.editor.editRecord(sortedId, (record, context) =>
    mergeOrganisedNote(record, buildNote(), 'device', context),
  );
  async function saveKey(sendsWaitingNotes) {
    await connectProvider(app, server, { sendsWaitingNotes });
    await app.services.aiQueue.runPendingJobsNow();
  }
  return { ...fixture, unsortedId, sortedId, saveKey };
}

test('only unsorted notes count as waiting', async () => {
  const { app } = await startWithWaitingNotes();
  await app.saveThought('private', { keptFromAi: true });

  expect(await app.services.provider.countWaitingNotes()).toBe(1);
});

test('saving a key sends the notes that the switch releases', async () => {
  const { saveKey, listSentTexts, getMemory, unsortedId } = await startWithWaitingNotes();

  await saveKey(true);

  expect(listSentTexts()).toEqual(['unsorted']);
  expect(await getMemory(unsortedId)).toMatchObject({ aiStatus: 'done', hasAiConsent: true });
});

test('saving a key withholds the notes that were sorted on the device', async () => {
  const { saveKey, getMemory, sortedId } = await startWithWaitingNotes();

  await saveKey(true);

  expect(await getMemory(sortedId)).toMatchObject({ aiStatus: 'off', isSentOnRequestOnly: true });
});

test('saving a key with the switch off withholds every waiting note', async () => {
  const { server, saveKey, getMemory, listJobs, unsortedId } = await startWithWaitingNotes();

  await saveKey(false);

  expect(server.requests).toEqual([]);
  expect(await listJobs()).toEqual([]);
  expect(await getMemory(unsortedId)).toMatchObject(WITHHELD_FIELDS);
});

test('a note captured with AI off is sent only after Reprocess', async () => {
  const { app, listSentTexts, waitForMemory } = await startWithProvider();
  await app.services.settings.updateSettings({ aiEnabled: false });
  const memoryId = await app.saveThought('buy milk');
  await app.services.settings.updateSettings({ aiEnabled: true });
  await app.services.aiQueue.runPendingJobsNow();
  expect(listSentTexts()).toEqual([]);

  await app.services.aiQueue.reprocessMemory(memoryId);
  await waitForMemory(memoryId, { aiStatus: 'done', hasAiConsent: true });

  expect(listSentTexts()).toEqual(['buy milk']);
});

test.each(['reprocessMemory', 'retryMemory'])(
  '%s does not send a memory that is kept from the AI',
  async (methodName) => {
    const { app, server } = await startWithProvider();
    const memoryId = await app.saveThought('test results', { keptFromAi: true });

    await app.services.aiQueue[methodName](memoryId);
    await app.services.aiQueue.runPendingJobsNow();

    expect(server.requests).toEqual([]);
  },
);

test('switching Keep from AI off gives no consent until Reprocess', async () => {
  const { app, getMemory, listJobs } = await startWithProvider();
  const memoryId = await app.saveThought('test results', { keptFromAi: true });

  await app.services.aiQueue.setMemoryKeptFromAi(memoryId, false);

  expect(await getMemory(memoryId)).toMatchObject({ ...WITHHELD_FIELDS, keptFromAi: false });
  expect(await listJobs()).toEqual([]);
});

test.each([
  ['AI is switched off', (app) => app.services.settings.updateSettings({ aiEnabled: false })],
  ['the key is removed', (app) => app.services.provider.removeKey()],
  ['the device is offline', (app) => app.device.network.setOnline(false)],
])('ask sends nothing when %s', async (_condition, applyCondition) => {
  const { app, server } = await startWithProvider();
  await applyCondition(app);

  await expect(app.services.provider.ask({ question: 'Why?', memories: [] })).rejects.toMatchObject(
    {
      code: 'unreachable',
    },
  );

  expect(server.requests).toEqual([]);
});
