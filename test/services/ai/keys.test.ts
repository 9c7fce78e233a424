import { buildErrorResponse } from '../../standIns/aiProviderResponses';
import { connectProvider } from '../../support/aiServer';
import { createTestDevice } from '../../support/testDevice';
import { waitUntil } from '../../support/waitUntil';
import { startServer, startWithoutProvider, startWithProvider } from './fixture';

/** Returns the text of every store except the secret store. It closes the database. */
function readPlainStores({ databaseFile, keyValueStore }) {
  return Buffer.from(databaseFile.readBytes()).toString() + [...keyValueStore.values].join();
}

test('a pasted key is trimmed', async () => {
  const { app, server, saveAndWait, getSettings } = await startWithoutProvider();
  await connectProvider(app, server, { key: ` ${server.connection.key}\n` });

  await saveAndWait('buy milk');

  expect(await getSettings()).toMatchObject({ keyStatus: 'valid' });
});

test('a home server works without a key', async () => {
  const { app, server, saveAndWait } = await startWithoutProvider();
  server.state.key = null;
  await connectProvider(app, server, { key: '' });

  await saveAndWait('buy milk');

  expect(server.requests[0].headers).not.toHaveProperty('authorization');
});

test('only the last four characters of a saved key are displayed', async () => {
  const { app, server } = await startWithProvider();

  expect(await app.services.provider.getMaskedKey()).toBe(
    `••••••••${server.connection.key.slice(-4)}`,
  );
});

test('changing the model keeps the saved key', async () => {
  const { app, server, saveAndWait } = await startWithProvider();
  await connectProvider(app, server, { model: 'stand-in-large', key: '' });

  await saveAndWait('buy milk');

  expect(server.requests[0].body.model).toBe('stand-in-large');
});

test('promise 4: a saved key is not sent to an address with another origin', async () => {
  const { app } = await startWithProvider();
  const otherServer = await startServer();
  const input = { ...otherServer.connection, key: '' };

  await app.services.provider.listModels(input);
  await app.services.provider.testProvider(input);
  await connectProvider(app, otherServer, input);
  await app.saveThought('buy milk');
  await app.services.aiQueue.runPendingJobsNow();

  const credentials = otherServer.requests.map(({ headers }) => headers.authorization);
  expect(credentials).toEqual([undefined, undefined, undefined]);
});

test('promise 4: an address changed in the database receives nothing', async () => {
  const { app } = await startWithProvider();
  const otherServer = await startServer();

  await app.services.settings.updateSettings({ providerAddress: otherServer.address });
  await app.saveThought('buy milk');
  await app.services.aiQueue.runPendingJobsNow();

  expect(otherServer.requests).toEqual([]);
  expect(await app.services.provider.getAvailability()).toBe('notConfigured');
});

test('promise 11: the key is stored only in the secret store, even if an error quotes it', async () => {
  const { app, server, saveAndWait } = await startWithProvider();
  const { key } = server.connection;
  server.setResponder(() => buildErrorResponse(401, `Incorrect API key: ${key}`));

  await saveAndWait('buy milk', { aiError: 'invalidKey' });

  expect(app.device.secretStore.state.secret).toContain(key);
  expect(readPlainStores(app.device)).not.toContain(key);
});

test('promise 11: a question is not stored', async () => {
  const { app, server } = await startWithProvider();

  await app.services.provider.ask({ question: 'Where is the xylophone?', memories: [] });

  expect(server.listAskRequests()).toHaveLength(1);
  expect(readPlainStores(app.device)).not.toContain('xylophone');
});

test('removing the key deletes the secret and stops all requests', async () => {
  const { app, server } = await startWithProvider();

  await app.services.provider.removeKey();
  await app.saveThought('buy milk');
  await app.services.aiQueue.runPendingJobsNow();

  expect(app.device.secretStore.state.secret).toBeNull();
  expect(server.requests).toEqual([]);
});

test('a key left over from an earlier install is cleared at the first start', async () => {
  const earlierInstall = await startWithProvider();
  const device = createTestDevice();
  device.secretStore.state.secret = earlierInstall.app.device.secretStore.state.secret;

  const { app } = await startWithoutProvider(device);
  await waitUntil(() => device.secretStore.state.secret === null);

  expect(await app.services.provider.getAvailability()).toBe('notConfigured');
});

test('a database restored without its secret asks for a key again', async () => {
  const { app, server, getSettings } = await startWithProvider();
  app.device.secretStore.state.secret = null;

  await app.restart();
  await waitUntil(async () => (await app.services.provider.getAvailability()) === 'notConfigured');

  expect(await getSettings()).toMatchObject({ providerAddress: server.address });
});

test('a job waits while the secret store is locked, and runs after unlocking', async () => {
  const { app, server, waitForMemory } = await startWithProvider();
  app.device.secretStore.state.isLocked = true;
  await app.restart();
  const memoryId = await app.saveThought('buy milk');
  await app.services.aiQueue.runPendingJobsNow();
  expect(server.requests).toEqual([]);

  app.device.secretStore.state.isLocked = false;
  app.device.lifecycle.enterForeground();
  await waitForMemory(memoryId, { aiStatus: 'done' });

  expect(server.requests).toHaveLength(1);
});

test('a save that cannot be committed keeps the previous key', async () => {
  const { app, server } = await startWithProvider();
  const { secret } = app.device.secretStore.state;
  app.device.databaseFile.setStatementInterceptor((sql) => {
    if (sql.startsWith('insert into "settings"')) throw new Error('database or disk is full');
  });

  const saving = connectProvider(app, server, { key: `${server.connection.key}-new` });

  await expect(saving).rejects.toMatchObject({ code: 'diskFull' });
  expect(app.device.secretStore.state.secret).toBe(secret);
});
