// The fixtures hold the same household, as version 1 wrote it. They never change.
import { readFileSync } from 'node:fs';
import { exportText, restoreText } from '../../support/backup';
import { startTestApp } from '../../support/testApp';
import { createTestDevice } from '../../support/testDevice';

const databaseBytes = readFileSync('test/fixtures/database-v1.sqlite');
const exportedText = readFileSync('test/fixtures/export-v1.json', 'utf8');
const { exportedAt, settings, aisleOverrides, memories } = JSON.parse(exportedText);

function openDatabaseFixture() {
  return startTestApp(createTestDevice({ now: exportedAt, databaseBytes }));
}

async function restoreExportFixture(text = exportedText) {
  const app = await startTestApp(createTestDevice({ now: exportedAt }));
  await restoreText(app, text);
  return app;
}

test('the version 1 database opens whole', async () => {
  const app = await openDatabaseFixture();

  expect(JSON.parse(await exportText(app))).toMatchObject({ settings, aisleOverrides, memories });
});

test('the version 1 export restores whole, apart from the state of AI jobs', async () => {
  const app = await restoreExportFixture();

  expect(JSON.parse(await exportText(app))).toMatchObject({
    settings,
    aisleOverrides,
    memories: memories.map(({ aiStatus, aiError, ...memory }) => memory),
  });
});

test('both fixtures schedule the same notifications', async () => {
  const expectedNotifications = await (await openDatabaseFixture()).listArmedNotifications();

  const notifications = await (await restoreExportFixture()).listArmedNotifications();

  expect(notifications.length).toBeGreaterThan(0);
  expect(notifications).toEqual(expectedNotifications);
});

test('the export schedules the same when its instants are spelled with an offset', async () => {
  const expectedNotifications = await (await restoreExportFixture()).listArmedNotifications();

  const app = await restoreExportFixture(exportedText.replaceAll('.000Z', '+00:00'));

  expect(await app.listArmedNotifications()).toEqual(expectedNotifications);
});
