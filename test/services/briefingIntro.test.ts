import { DAY_MS } from '../../src/constants/durations';
import { connectProvider, startAiServer } from '../support/aiServer';
import { buildItem } from '../support/builders';
import { startTestApp } from '../support/testApp';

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
