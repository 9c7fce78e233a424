import { DAY_MS } from '../../src/constants/durations';
import { connectProvider, startAiServer } from '../support/aiServer';
import { exportText, restoreText } from '../support/backup';
import { buildItem } from '../support/builders';
import { startTestApp } from '../support/testApp';
import { waitUntil } from '../support/waitUntil';

let app;
let server;
let tripRecord;
beforeEach(async () => {
  app = await startTestApp();
  server = await startAiServer();
  await connectProvider(app, server);
  tripRecord = await app.addOrganisedMemory({ title: 'Trip', items: [buildItem('Pay the trip')] });
});
afterEach(() => server.close());

async function getIntro() {
  return app.services.briefingIntro.getIntro(await app.services.briefing.getBriefing());
}

function listSentIds() {
  return server.listAskRequests().flatMap(({ memories }) => memories.map(({ id }) => id));
}

test('the intro is requested once a day, also across a restart', async () => {
  const intro = await getIntro();
  await app.restart();

  expect(intro).toEqual(expect.any(String));
  expect(await getIntro()).toBe(intro);
  expect(server.listAskRequests()).toHaveLength(1);
});

test('a new day gets a new request', async () => {
  await getIntro();
  app.device.clock.advanceBy(DAY_MS);

  await getIntro();

  expect(server.listAskRequests()).toHaveLength(2);
});

test("only the briefing's own memories are sent", async () => {
  await app.addOrganisedMemory({ title: 'Passports' });

  await getIntro();

  expect(listSentIds()).toEqual([tripRecord.memory.id]);
});

test('a memory that is kept from the AI is not sent', async () => {
  await app.services.aiQueue.setMemoryKeptFromAi(tripRecord.memory.id, true);

  expect(await getIntro()).toBeNull();
  expect(server.requests).toEqual([]);
});

test('a restored memory is not sent, because the user did not ask', async () => {
  const backupText = await exportText(app);
  await app.services.memories.deleteMemory(tripRecord.memory.id);
  await restoreText(app, backupText);

  expect(await getIntro()).toBeNull();
  expect(server.requests).toEqual([]);
});

test('promise 3: an intro that arrives after Delete all is not kept', async () => {
  const releaseResponses = server.holdResponses();
  const intro = getIntro();
  await waitUntil(() => server.requests.length === 1);
  await app.services.deletion.deleteAllData();

  releaseResponses();

  expect(await intro).toBeNull();
  expect([...app.device.keyValueStore.values.values()].join()).not.toContain('Trip');
});

test('nothing is sent while the intro is switched off', async () => {
  await app.services.settings.updateSettings({ isBriefingIntroEnabled: false });

  expect(await getIntro()).toBeNull();
  expect(server.requests).toEqual([]);
});

test('a failed request gives no intro', async () => {
  server.setBehaviour('429');

  expect(await getIntro()).toBeNull();
});

test('deleting a memory erases the intro that describes it', async () => {
  const { memory } = await app.addOrganisedMemory({ items: [buildItem('Collect the results')] });
  await getIntro();

  await app.services.memories.deleteMemory(memory.id);

  expect(await getIntro()).toBeNull();
});
