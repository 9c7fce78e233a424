import { MINUTE_MS } from '../../../src/constants/durations';
import { DENTIST_NOTE } from '../../standIns/aiProviderReplies';
import { buildErrorResponse, buildJsonResponse } from '../../standIns/aiProviderResponses';
import { connectProvider } from '../../support/aiServer';
import { startWithoutProvider, startWithProvider } from './fixture';

/** Saves a key while `noteCount` notes wait, and waits until the queue stops. */
async function releaseBacklog(noteCount, behaviour) {
  const fixture = await startWithoutProvider();
  const memoryIds = await fixture.saveNumberedThoughts(noteCount);
  fixture.server.setBehaviour(behaviour);
  await connectProvider(fixture.app, fixture.server);
  await fixture.waitForIdleQueue();
  return { ...fixture, oldestMemoryId: memoryIds[0] };
}

test('a job is retried after 1, 5 and 30 minutes, and then fails', async () => {
  const { app, server, ...fixture } = await releaseBacklog(1, '500');
  const retryTimes = [];

  for (let jobs = await fixture.listJobs(); jobs.length > 0; jobs = await fixture.listJobs()) {
    retryTimes.push(jobs[0].nextTryAt.slice(11, 16));
    app.device.clock.advanceTo(jobs[0].nextTryAt);
    await fixture.waitForRequests(retryTimes.length + 1);
    await fixture.waitForIdleQueue();
  }

  expect(retryTimes).toEqual(['10:01', '10:06', '10:36']);
  expect(server.requests).toHaveLength(4);
  expect(await fixture.getMemory(fixture.oldestMemoryId)).toMatchObject({
    aiStatus: 'failed',
    aiError: 'serverError',
  });
});

test('a timeout spends an attempt', async () => {
  const { app, server, ...fixture } = await startWithProvider();
  server.setBehaviour('timeout');
  const memoryId = await app.saveThought('buy milk');
  await fixture.waitForRequests(1);

  app.device.clock.advanceBy(30_000);
  await fixture.waitForMemory(memoryId, { aiStatus: 'pending', aiError: 'timeout' });

  expect(await fixture.listJobs()).toMatchObject([
    { attempts: 1, nextTryAt: '2027-01-07T10:01:30.000Z' },
  ]);
});

test.each([
  ['5', '2027-01-07T10:01:00.000Z'],
  ['600', '2027-01-07T10:10:00.000Z'],
  ['1e30', '2027-01-08T10:00:00.000Z'],
])('with Retry-After %s the next try is at %s', async (header, expectedTime) => {
  const { server, saveAndWait, listJobs } = await startWithProvider();
  server.setResponder(() => buildJsonResponse({}, 429, { 'Retry-After': header }));

  await saveAndWait('buy milk', { aiError: 'rateLimited' });

  expect(await listJobs()).toMatchObject([{ nextTryAt: expectedTime }]);
});

test.each(['runPendingJobsNow', 'retryMemory'])('%s skips the retry delay', async (methodName) => {
  const { app, server, oldestMemoryId, waitForMemory } = await releaseBacklog(1, '500');
  server.setBehaviour('success');

  await app.services.aiQueue[methodName](oldestMemoryId);
  await waitForMemory(oldestMemoryId, { aiStatus: 'done', aiError: null });

  expect(server.requests).toHaveLength(2);
});

test('a 429 for the first of 50 waiting notes holds the whole queue', async () => {
  const { app, server } = await releaseBacklog(50, '429');

  expect(server.requests).toHaveLength(1);
  expect(await app.services.aiQueue.getRateLimitEnd()).toBe('2027-01-07T10:01:00.000Z');
});

test('the hold after a 429 survives a restart', async () => {
  const { app, server, waitForIdleQueue } = await releaseBacklog(3, '429');

  await app.restart();
  await waitForIdleQueue();

  expect(server.requests).toHaveLength(1);
});

test('the queue continues by itself when the hold ends', async () => {
  const { app, server, ...fixture } = await releaseBacklog(3, '429');
  server.setBehaviour('success');

  app.device.clock.advanceBy(MINUTE_MS);
  await fixture.waitForMemory(fixture.oldestMemoryId, { aiStatus: 'done' });

  expect(await fixture.listJobs()).toEqual([]);
});

test('an unreachable provider costs a backlog one request and no attempt', async () => {
  const { server, listJobs } = await releaseBacklog(10, 'unreachable');

  expect(server.requests).toHaveLength(1);
  expect((await listJobs()).map((job) => job.attempts)).toEqual(Array(10).fill(0));
});

test('a new capture is tried although the provider was unreachable', async () => {
  const { saveAndWait, waitForIdleQueue, listSentTexts } = await releaseBacklog(3, 'unreachable');

  await saveAndWait('new capture', { aiStatus: 'pending', aiError: 'unreachable' });
  await waitForIdleQueue();

  expect(listSentTexts()).toEqual(['note 3', 'new capture']);
});

test.each([
  ['the next minute', (device) => device.clock.advanceBy(MINUTE_MS)],
  ['returning to the foreground', (device) => device.lifecycle.enterForeground()],
  ['regained network', (device) => device.network.setOnline(true)],
])('%s tries an unreachable provider again', async (_trigger, wakeQueue) => {
  const { app, server, ...fixture } = await releaseBacklog(3, 'unreachable');
  server.setBehaviour('success');

  wakeQueue(app.device);
  await fixture.waitForMemory(fixture.oldestMemoryId, { aiStatus: 'done' });

  expect(await fixture.listJobs()).toEqual([]);
});

test('an outage stops the queue after five failed requests', async () => {
  const { server } = await releaseBacklog(20, '500');

  expect(server.requests).toHaveLength(5);
});

test.each([
  ['invalidKey', () => buildErrorResponse(401, 'Incorrect key')],
  ['noCredit', () => buildErrorResponse(402, 'Payment required')],
  ['unknownModel', () => buildErrorResponse(404, 'Unknown model')],
  ['redirected', () => new Response(null, { status: 308, headers: { Location: '/v2' } })],
])('%s pauses the queue and spends no attempt', async (expectedCode, responder) => {
  const { app, server, ...fixture } = await startWithProvider();
  server.setResponder(responder);

  await fixture.saveAndWait('first', { aiStatus: 'pending', aiError: expectedCode });
  await app.saveThought('second');
  await app.services.aiQueue.runPendingJobsNow();

  expect(server.requests).toHaveLength(1);
  expect(await fixture.getSettings()).toMatchObject({ aiPauseReason: expectedCode });
  expect(await fixture.listJobs()).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);
});

test('a reply in prose fails the job at once, and the memory keeps all that it had', async () => {
  const { app, server, saveAndWait, waitForMemory, listJobs } = await startWithProvider();
  const memoryId = await saveAndWait(DENTIST_NOTE);
  await app.services.notifications.reconcileSchedule();
  const before = await app.getRecord(memoryId);
  server.setBehaviour('prose');

  await app.services.aiQueue.reprocessMemory(memoryId);
  await waitForMemory(memoryId, { aiStatus: 'failed' });

  expect(await app.getRecord(memoryId)).toEqual({
    ...before,
    memory: { ...before.memory, aiStatus: 'failed', aiError: 'invalidReply' },
  });
  expect(await listJobs()).toEqual([]);
});

test('a reply that cannot be stored spends an attempt', async () => {
  const { app, saveAndWait, listJobs } = await startWithProvider();
  app.device.databaseFile.setStatementInterceptor((sql) => {
    if (sql.startsWith('insert into "items"')) throw new Error('database or disk is full');
  });

  await saveAndWait(DENTIST_NOTE, { aiStatus: 'pending', aiError: 'replyNotSaved' });

  expect(await listJobs()).toMatchObject([{ attempts: 1 }]);
});

test('the queue does not repeat a request while it can store no result', async () => {
  const { app, server } = await startWithProvider();
  app.device.databaseFile.setStatementInterceptor((sql) => {
    if (/^(update|delete from) "aiJobs"/.test(sql) && server.requests.length > 0) {
      throw new Error('database or disk is full');
    }
  });
  await app.saveThought('buy milk');

  await app.services.aiQueue.runPendingJobsNow().catch(() => undefined);

  expect(server.requests).toHaveLength(1);
});
