import { DENTIST_NOTE } from '../../standIns/aiProviderReplies';
import { buildCompletionResponse, FAILURE_RESPONSES } from '../../standIns/aiProviderResponses';
import { connectProvider } from '../../support/aiServer';
import { startWithProvider } from './fixture';

/** Saves the dentist note and keeps its request in flight until `deliverReply` is called. */
async function startRequest() {
  const fixture = await startWithProvider();
  const releaseResponses = fixture.server.holdResponses();
  const memoryId = await fixture.app.saveThought(DENTIST_NOTE);
  await fixture.waitForRequests(1);
  function deliverReply() {
    releaseResponses();
    return fixture.app.services.aiQueue.runPendingJobsNow();
  }
  return { ...fixture, memoryId, deliverReply };
}

test('promise 3: a late reply fills only the fields that the user has not edited', async () => {
  const { app, memoryId, deliverReply, getMemory } = await startRequest();

  await app.services.memories.updateMemory(memoryId, { title: 'My title' });
  await deliverReply();

  expect(await getMemory(memoryId)).toMatchObject({ title: 'My title', category: 'medical' });
});

test('promise 3: a reply to text that has since changed is replaced by a new request', async () => {
  const { app, memoryId, deliverReply, listSentTexts } = await startRequest();

  await app.services.memories.updateMemory(memoryId, { rawText: 'ideas for the garden' });
  await deliverReply();

  expect(listSentTexts()).toEqual([DENTIST_NOTE, 'ideas for the garden']);
  expect(await app.getRecord(memoryId)).toMatchObject({
    memory: { aiStatus: 'done' },
    items: [],
    reminders: [],
  });
});

test.each([
  ['Delete', (services, memoryId) => services.memories.deleteMemory(memoryId)],
  ['Delete all', (services) => services.deletion.deleteAllData()],
])('promise 3: a reply after %s stores and arms nothing', async (_action, deleteData) => {
  const { app, memoryId, deliverReply } = await startRequest();

  await deleteData(app.services, memoryId);
  await deliverReply();

  expect(await app.services.memories.getRecord(memoryId)).toBeNull();
  expect(await app.listArmedNotifications()).toEqual([]);
});

test('promise 3: a 401 after Delete all leaves the fresh settings alone', async () => {
  const { app, server, deliverReply, getSettings } = await startRequest();
  server.setBehaviour('401');

  await app.services.deletion.deleteAllData();
  await deliverReply();

  expect(await getSettings()).toMatchObject({ keyStatus: 'untested', aiPauseReason: null });
});

test('promise 3: a reply from before Reprocess is discarded', async () => {
  const { app, server, memoryId, deliverReply } = await startRequest();
  const [firstRequest] = server.requests;
  server.setResponder((request) => (request === firstRequest ? null : FAILURE_RESPONSES.prose()));

  await app.services.aiQueue.reprocessMemory(memoryId);
  await deliverReply();

  expect(await app.getRecord(memoryId)).toMatchObject({
    memory: { aiStatus: 'failed', category: 'general' },
    items: [],
  });
});

test('promise 3: a failure from before Reprocess does not fail the new job', async () => {
  const { app, server, memoryId, deliverReply, getMemory } = await startRequest();
  const [firstRequest] = server.requests;
  server.setResponder((request) => (request === firstRequest ? buildCompletionResponse('') : null));

  await app.services.aiQueue.reprocessMemory(memoryId);
  await deliverReply();

  expect(await getMemory(memoryId)).toMatchObject({ aiStatus: 'done', category: 'medical' });
});

test('promise 3: a reply after AI was switched off changes nothing', async () => {
  const { app, memoryId, deliverReply } = await startRequest();

  await app.services.settings.updateSettings({ aiEnabled: false });
  await deliverReply();

  expect(await app.getRecord(memoryId)).toMatchObject({
    memory: { aiStatus: 'pending', category: 'general' },
    items: [],
    reminders: [{ origin: 'device' }],
  });
});

test('promise 3: a reply after Keep from AI changes nothing', async () => {
  const { app, memoryId, deliverReply, listJobs } = await startRequest();

  await app.services.aiQueue.setMemoryKeptFromAi(memoryId, true);
  await deliverReply();

  expect(await app.getRecord(memoryId)).toMatchObject({
    memory: { aiStatus: 'off', category: 'general' },
    items: [],
  });
  expect(await listJobs()).toEqual([]);
});

test('promise 4: the 401 of a replaced key does not invalidate the new key', async () => {
  const { app, server, memoryId, deliverReply, getSettings, getMemory } = await startRequest();
  const newKey = `${server.connection.key}-new`;
  server.state.key = newKey;

  await connectProvider(app, server, { key: newKey });
  await deliverReply();

  expect(await getSettings()).toMatchObject({ keyStatus: 'valid', aiPauseReason: null });
  expect(await getMemory(memoryId)).toMatchObject({ aiStatus: 'done' });
});
