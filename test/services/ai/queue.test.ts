import { DAY_MS, MINUTE_MS } from '../../../src/constants/durations';
import { DENTIST_NOTE } from '../../standIns/aiProviderReplies';
import { connectProvider } from '../../support/aiServer';
import { startWithoutProvider, startWithProvider } from './fixture';

test('a saved thought is organised and its reminder is armed', async () => {
  const { app, saveAndWait, listJobs } = await startWithProvider();

  const memoryId = await saveAndWait(DENTIST_NOTE);

  expect(await app.getRecord(memoryId)).toMatchObject({
    memory: { category: 'medical', priority: 'high', isEvent: true, organisedBy: 'ai' },
    items: [{ text: 'Milk', kind: 'buy' }],
  });
  expect(await app.listArmedNotifications()).toMatchObject([
    { fireAt: '2027-01-12T15:00:00.000Z' },
  ]);
  expect(await listJobs()).toEqual([]);
});

test('a memory is processing while its request is in flight', async () => {
  const { app, server, getMemory, waitForRequests } = await startWithProvider();
  server.holdResponses();

  const memoryId = await app.saveThought('buy milk');
  await waitForRequests(1);

  expect(await getMemory(memoryId)).toMatchObject({ aiStatus: 'processing' });
});

test('nothing is sent while the device is offline', async () => {
  const { app, server, getMemory } = await startWithProvider();
  app.device.network.setOnline(false);

  const memoryId = await app.saveThought('buy milk');
  await app.services.aiQueue.runPendingJobsNow();

  expect(server.requests).toEqual([]);
  expect(await getMemory(memoryId)).toMatchObject({ aiStatus: 'pending' });
});

test('a job that runs on regained network uses the day and zone of capture', async () => {
  const { app, server, waitForMemory } = await startWithProvider();
  app.device.network.setOnline(false);
  const memoryId = await app.saveThought('bins tomorrow');
  app.device.clock.advanceBy(3 * DAY_MS);
  app.device.clock.setTimeZone('Asia/Tokyo');

  app.device.network.setOnline(true);
  await waitForMemory(memoryId, { aiStatus: 'done' });

  expect(server.listOrganiseRequests()).toEqual([
    { rawText: 'bins tomorrow', today: '2027-01-07', timezone: 'Europe/London' },
  ]);
});

test('promise 2: opening, refreshing and Retry at once make one request', async () => {
  const { app, server, saveAndWait, waitForMemory, waitForIdleQueue } = await startWithProvider();
  server.setBehaviour('malformed');
  const memoryId = await saveAndWait('buy milk', { aiStatus: 'failed' });
  server.setBehaviour('success');

  const { aiQueue } = app.services;
  app.device.lifecycle.enterForeground();
  await Promise.all([
    aiQueue.retryMemory(memoryId),
    aiQueue.runPendingJobsNow(),
    aiQueue.retryMemory(memoryId),
  ]);
  await waitForMemory(memoryId, { aiStatus: 'done' });
  await waitForIdleQueue();

  expect(server.requests).toHaveLength(2);
});

test('promise 2: Retry during a request makes no second one', async () => {
  const { app, server, waitForRequests } = await startWithProvider();
  const releaseResponses = server.holdResponses();
  const memoryId = await app.saveThought('buy milk');
  await waitForRequests(1);

  await app.services.aiQueue.retryMemory(memoryId);
  releaseResponses();
  await app.services.aiQueue.runPendingJobsNow();

  expect(server.requests).toHaveLength(1);
});

test('promise 2: a new capture goes ahead of a backlog', async () => {
  const { app, server, ...fixture } = await startWithoutProvider();
  await fixture.saveNumberedThoughts(3);
  const releaseResponses = server.holdResponses();
  await connectProvider(app, server);
  await fixture.waitForRequests(1);

  await app.saveThought('new capture');
  releaseResponses();
  await app.services.aiQueue.runPendingJobsNow();

  expect(fixture.listSentTexts()).toEqual(['note 3', 'new capture', 'note 2', 'note 1']);
});

test('promise 6: a kill during processing leaves a pending job', async () => {
  const { app, server, ...fixture } = await startWithProvider();
  server.holdResponses();
  const memoryId = await app.saveThought('buy milk');
  await fixture.waitForRequests(1);
  app.device.network.setOnline(false);

  await app.restart();
  await fixture.waitForMemory(memoryId, { aiStatus: 'pending' });

  expect(await fixture.listJobs()).toMatchObject([{ memoryId, attempts: 0 }]);
});

test('a job that a kill interrupted runs at the next start', async () => {
  const { app, server, waitForRequests, waitForMemory } = await startWithProvider();
  const releaseResponses = server.holdResponses();
  const memoryId = await app.saveThought('buy milk');
  await waitForRequests(1);

  await app.restart();
  releaseResponses();
  await waitForMemory(memoryId, { aiStatus: 'done' });

  expect(server.requests).toHaveLength(2);
});

test('pull to refresh ends after three seconds while a request is still in flight', async () => {
  const { app, server, getMemory, waitForRequests } = await startWithProvider();
  server.holdResponses();
  const memoryId = await app.saveThought('buy milk');
  const refresh = app.services.aiQueue.runPendingJobsNow();
  await waitForRequests(1);

  app.device.clock.advanceBy(3000);
  await refresh;

  expect(await getMemory(memoryId)).toMatchObject({ aiStatus: 'processing' });
});

test('a keyless queue commits nothing when it is woken', async () => {
  const { app, saveNumberedThoughts, waitForIdleQueue } = await startWithoutProvider();
  await saveNumberedThoughts(3);
  await waitForIdleQueue();
  const commitListener = jest.fn();
  app.services.database.subscribeToCommits(commitListener);

  app.device.clock.advanceBy(MINUTE_MS);
  await app.services.aiQueue.runPendingJobsNow();

  expect(commitListener).not.toHaveBeenCalled();
});
