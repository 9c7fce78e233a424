import { connectProvider, startAiServer } from '../../support/aiServer';
import { buildItem, buildProposedReminder } from '../../support/builders';
import { waitUntil } from '../../support/waitUntil';
import { findSourceIds, setUpApp } from './support';

let app;
let server;
setUpApp(async (startedApp) => {
  app = startedApp;
  server = await startAiServer();
  await connectProvider(app, server);
});
afterEach(() => server.close());

async function askAi(question) {
  const { aiAnswer } = await app.services.ask.prepareAnswer(question);
  return aiAnswer.status === 'waiting'
    ? app.services.ask.requestAiAnswer(aiAnswer.request)
    : aiAnswer;
}

async function addBoilerMemories(memoryCount, fields = {}) {
  for (let index = 0; index < memoryCount; index += 1) {
    await app.addOrganisedMemory({ title: 'Boiler', ...fields });
  }
}

test('promise 12: ticked items, original text, private and unselected memories are not sent', async () => {
  const { memory, items } = await app.addOrganisedMemory({
    title: 'Boiler',
    summary: 'Service it.',
    rawText: 'boiler MARKEDORIGINAL',
    items: [buildItem('MARKEDTICKED'), buildItem('Call Sam')],
    reminders: [buildProposedReminder('MARKEDREMINDER', '2027-01-12T15:00')],
  });
  await app.services.items.setItemDone(items[0], true);
  await app.saveThought('boiler MARKEDPRIVATE', { keptFromAi: true });
  await app.services.settings.updateSettings({ aiEnabled: false });
  await app.saveThought('boiler MARKEDWITHOUTCONSENT');
  await app.services.settings.updateSettings({ aiEnabled: true });
  await app.addOrganisedMemory({ title: 'MARKEDUNSELECTED' });

  await askAi('what about the boiler?');

  expect(JSON.stringify(server.requests)).not.toMatch(/MARKED/i);
  expect(server.listAskRequests()).toEqual([
    {
      question: 'what about the boiler?',
      memories: [
        { id: memory.id, title: 'Boiler', summary: 'Service it.', openItems: ['Call Sam'] },
      ],
    },
  ]);
});

test('a question about something never saved sends nothing', async () => {
  await addBoilerMemories(1);
  expect(await askAi('where is the tent?')).toEqual({ status: 'noMatch' });
  expect(server.requests).toEqual([]);
});

test('a private match is found on the phone and sends nothing', async () => {
  const id = await app.saveThought('the safe code is 1234', { keptFromAi: true });
  expect(await askAi('safe code')).toEqual({ status: 'withheld' });
  expect(await findSourceIds(app, 'safe code')).toEqual([id]);
  expect(server.requests).toEqual([]);
});

test('sends at most 40 memories', async () => {
  await addBoilerMemories(45);
  expect((await askAi('boiler')).request.memories).toHaveLength(40);
});

test('sends at most 8 KB, counted in bytes', async () => {
  await addBoilerMemories(12, { summary: '锅'.repeat(300) });
  await askAi('boiler');
  const byteCount = Buffer.byteLength(JSON.stringify(server.listAskRequests()[0]));
  expect(byteCount).toBeGreaterThan(7000);
  expect(byteCount).toBeLessThanOrEqual(8000);
});

test('drops cited ids that were not sent or are no longer stored', async () => {
  const [kept, deleted, unsent] = await Promise.all(
    ['Boiler', 'Boiler', 'Tent'].map(
      async (title) => (await app.addOrganisedMemory({ title })).memory.id,
    ),
  );
  server.setReply('boiler', {
    answer: 'Yes.',
    citedIds: [unsent, deleted, 'invented', kept, kept],
  });
  const releaseResponses = server.holdResponses();
  const answer = askAi('boiler');
  await waitUntil(() => server.requests.length === 1);
  await app.services.memories.deleteMemory(deleted);
  releaseResponses();
  expect((await answer).reply.citedIds).toEqual([kept]);
});

test('a provider error is returned with its cause', async () => {
  await addBoilerMemories(1);
  server.setBehaviour('429');
  expect(await askAi('boiler')).toMatchObject({ status: 'failed', errorCode: 'rateLimited' });
});

test('promise 11: a question is not stored', async () => {
  await addBoilerMemories(1);
  expect((await askAi('boiler MARKEDQUESTION')).status).toBe('answered');
  const databaseText = Buffer.from(app.device.databaseFile.readBytes()).toString('latin1');
  expect(databaseText).toContain('Boiler');
  expect(databaseText + JSON.stringify([...app.device.keyValueStore.values])).not.toMatch(
    /MARKEDQUESTION/i,
  );
});
