import { createAiConnector } from '../../../src/services/ai/connector';
import { selectProcessingMemoryIds } from '../../../src/services/storage/aiJobs';
import { aiJobs } from '../../../src/services/storage/schema';
import { yieldToEventLoop } from '../../../src/utils/async';
import { createClockStandIn } from '../../standIns/clock';
import { connectProvider, startAiServer } from '../../support/aiServer';
import { TEST_TIME } from '../../support/builders';
import { startTestApp } from '../../support/testApp';
import { waitUntil } from '../../support/waitUntil';

const cleanups: (() => unknown)[] = [];
afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

export async function startServer() {
  const server = await startAiServer();
  cleanups.push(server.close);
  return server;
}

/** Starts the app, and a provider that it does not know yet. Both stop after the test. */
export async function startWithoutProvider(device?) {
  const app = await startTestApp(device);
  cleanups.push(app.kill);
  const server = await startServer();

  const getMemory = async (memoryId) => (await app.getRecord(memoryId)).memory;
  const listJobs = () =>
    app.services.database.read((connection) => connection.select().from(aiJobs));

  async function waitForMemory(memoryId, expectedFields) {
    await waitUntil(async () => {
      const memory = await getMemory(memoryId);
      return Object.entries(expectedFields).every(([field, value]) => memory[field] === value);
    });
  }

  return {
    app,
    server,
    getMemory,
    listJobs,
    waitForMemory,
    getSettings: () => app.services.settings.getSettings(),
    listSentTexts: () => server.listOrganiseRequests().map((request) => request.rawText),
    waitForRequests: (count) => waitUntil(() => server.requests.length >= count),

    /** Saves `text` and waits until its memory has `expectedFields`. */
    async saveAndWait(text, expectedFields: object = { aiStatus: 'done' }) {
      const memoryId = await app.saveThought(text);
      await waitForMemory(memoryId, expectedFields);
      return memoryId;
    },

    async saveNumberedThoughts(count) {
      const memoryIds: string[] = [];
      for (let index = 1; index <= count; index++) {
        memoryIds.push(await app.saveThought(`note ${index}`));
      }
      return memoryIds;
    },

    /**
     * Waits, without waking the queue, until it has no request in flight. The stand-in ports
     * resolve in microtasks, so by the next macrotask a runnable job is already `processing`.
     */
    waitForIdleQueue: () =>
      waitUntil(async () => {
        await yieldToEventLoop();
        return (await app.services.database.read(selectProcessingMemoryIds)).length === 0;
      }),
  };
}

export async function startWithProvider() {
  const fixture = await startWithoutProvider();
  await connectProvider(fixture.app, fixture.server);
  return fixture;
}

export const ORGANISE_REQUEST = {
  rawText: 'a note',
  today: '2027-01-07',
  timezone: 'Europe/London',
};

/** A reply with only the required fields. */
export function buildReply(fields = {}) {
  return {
    title: 'Title',
    summary: 'Summary',
    category: 'general',
    priority: 'medium',
    isEvent: false,
    items: [],
    reminders: [],
    ...fields,
  };
}

/** Starts a provider and connects the AI client alone to it. */
export async function startClient(connectionOverrides = {}) {
  const server = await startServer();
  const clock = createClockStandIn(TEST_TIME);
  const connector = createAiConnector({ fetch, clock });
  const client = connector.createClient({ ...server.connection, ...connectionOverrides });
  const organiseNote = () => client.organise(ORGANISE_REQUEST);
  return {
    server,
    clock,
    connector,
    client,
    organiseNote,
    organiseWithResponse(response) {
      server.setResponder(() => response);
      return organiseNote();
    },
  };
}
