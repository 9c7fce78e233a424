import { buildErrorResponse } from '../../standIns/aiProviderResponses';
import { connectProvider, WRONG_KEY } from '../../support/aiServer';
import { startWithoutProvider, startWithProvider } from './fixture';

function testSavedProvider(app, server) {
  return app.services.provider.testProvider({ ...server.connection, key: '' });
}

test('Test marks a saved key valid', async () => {
  const { app, server, getSettings } = await startWithProvider();

  expect(await testSavedProvider(app, server)).toEqual({ errorCode: null });
  expect(await getSettings()).toMatchObject({ keyStatus: 'valid' });
});

test('Test marks a saved wrong key invalid', async () => {
  const { app, server, getSettings } = await startWithoutProvider();
  await connectProvider(app, server, { key: WRONG_KEY });

  expect(await testSavedProvider(app, server)).toEqual({ errorCode: 'invalidKey' });
  expect(await getSettings()).toMatchObject({ keyStatus: 'invalid' });
});

test('testing a typed wrong key leaves the saved key in use', async () => {
  const { app, server } = await startWithProvider();

  const result = await app.services.provider.testProvider({ ...server.connection, key: WRONG_KEY });

  expect(result).toEqual({ errorCode: 'invalidKey' });
  expect(await app.services.provider.getAvailability()).toBe('ready');
});

test('testing before saving stores no key and sends no waiting note', async () => {
  const { app, server, listSentTexts } = await startWithoutProvider();
  await app.saveThought('a private note');

  await app.services.provider.testProvider(server.connection);
  await app.services.aiQueue.runPendingJobsNow();

  expect(listSentTexts()).toEqual([expect.stringContaining('library books')]);
  expect(app.device.secretStore.state.secret).toBeNull();
});

test('a key keeps the result of the test that it had before it was saved', async () => {
  const { app, server, getSettings } = await startWithoutProvider();
  const testResult = await app.services.provider.testProvider(server.connection);

  await connectProvider(app, server, { testResult });

  expect(await getSettings()).toMatchObject({ keyStatus: 'valid' });
});

test('Test names the cause when the provider lists models but chat gives 404', async () => {
  const { app, server } = await startWithProvider();
  server.setResponder(({ body }) => body && buildErrorResponse(404, 'Not found'));

  expect(await app.services.provider.listModels(server.connection)).toMatchObject({
    reply: ['stand-in-large', 'stand-in-small'],
  });
  expect(await testSavedProvider(app, server)).toEqual({ errorCode: 'endpointNotFound' });
});

test('a server error during Test does not mark the key invalid', async () => {
  const { app, server, getSettings } = await startWithProvider();
  server.setBehaviour('500');

  await testSavedProvider(app, server);

  expect(await getSettings()).toMatchObject({ keyStatus: 'untested', aiPauseReason: null });
});

test.each([
  ['a passing Test', testSavedProvider],
  ['saving a key', connectProvider],
])('%s resumes a paused queue', async (_action, resumeQueue) => {
  const { app, server, saveAndWait, waitForMemory, getSettings } = await startWithProvider();
  server.setBehaviour('401');
  const memoryId = await saveAndWait('buy milk', { aiError: 'invalidKey' });
  server.setBehaviour('success');

  await resumeQueue(app, server);
  await waitForMemory(memoryId, { aiStatus: 'done' });

  expect(await getSettings()).toMatchObject({ keyStatus: 'valid', aiPauseReason: null });
});

test('a 401 in reply to a question marks the key invalid', async () => {
  const { app, server, getSettings } = await startWithProvider();
  server.setBehaviour('401');

  const request = app.services.provider.ask({ question: 'Why?', memories: [] });

  await expect(request).rejects.toMatchObject({ code: 'invalidKey' });
  expect(await getSettings()).toMatchObject({ keyStatus: 'invalid', aiPauseReason: 'invalidKey' });
});
