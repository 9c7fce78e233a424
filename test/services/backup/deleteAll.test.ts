import { sql } from 'drizzle-orm';
import { DEFAULT_SETTINGS } from '../../../src/constants/defaults';
import { aisleOverrides } from '../../../src/services/storage/schema';
import { listAllRecords } from '../../support/backup';
import { COURSE_NOTE, DENTIST_NOTE } from '../../support/backupHousehold';
import { findTextOffset } from '../../support/databaseBytes';
import { startTestApp } from '../../support/testApp';

const CONNECTION = { address: 'https://private.invalid/v1', model: 'small', key: 'key-4c1f' };

let app;
beforeEach(async () => {
  app = await startTestApp();
  const { database, drafts, provider, settings } = app.services;
  app.device.network.setOnline(false);
  await provider.saveProvider({ ...CONNECTION, sendsWaitingNotes: true });
  await settings.updateSettings({ theme: 'dark', language: 'it' });
  await app.addOrganisedMemory(DENTIST_NOTE);
  await app.addOrganisedMemory(COURSE_NOTE);
  // Longer than a page, so that part of it is stored on overflow pages.
  await app.saveThought('Safe code 4711. '.repeat(300));
  await drafts.storeDraft(drafts.createDraft('half a thought'));
  await database.write((transaction) =>
    transaction.insert(aisleOverrides).values({ productKey: 'kombucha', aisle: 'dairy' }),
  );
});

function listTablesWithRows() {
  return app.services.database.read(async (connection) => {
    const tables = await connection.values(
      sql`SELECT name FROM sqlite_master WHERE type = 'table'`,
    );
    const tableNames = [];
    for (const [name] of tables) {
      const rows = await connection.values(sql`SELECT 1 FROM ${sql.identifier(name)} LIMIT 1`);
      if (rows.length > 0) tableNames.push(name);
    }
    return tableNames;
  });
}

test('Delete all leaves no row outside the settings table', async () => {
  await app.services.deletion.deleteAllData();

  expect(await listTablesWithRows()).toEqual(['settings']);
});

test('Delete all applies the default settings and keeps the first run completed', async () => {
  await app.services.deletion.deleteAllData();

  const expected = { ...DEFAULT_SETTINGS, isFirstRunComplete: true };
  expect(await app.services.settings.getSettings()).toEqual(expected);
  expect(app.services.i18n.language).toBe('en');
});

test('promise 10: Delete all leaves no text in the database file', async () => {
  const texts = ['Safe code', 'referral letter', 'Amoxicillin', 'kombucha', 'private.invalid'];
  const listStoredTexts = () =>
    texts.filter((text) => findTextOffset(app.device.databaseFile.readBytes(), text) >= 0);
  expect(listStoredTexts()).toEqual(texts);
  await app.restart();

  await app.services.deletion.deleteAllData();

  expect(listStoredTexts()).toEqual([]);
});

test('promise 10: deleting one memory leaves none of its text in the database file', async () => {
  const longRecord = (await listAllRecords(app)).at(-1);

  await app.services.memories.deleteMemory(longRecord.memory.id);

  expect(findTextOffset(app.device.databaseFile.readBytes(), 'Safe code')).toBe(-1);
});

test('promise 10: Delete all removes the key, drafts, exports and picked copies', async () => {
  const { filePicker, keyValueStore, secretStore, shareSheet } = app.device;
  await app.services.backup.exportAll();
  filePicker.state.pickedCopyCount = 1;

  await app.services.deletion.deleteAllData();

  expect(secretStore.state.secret).toBeNull();
  expect([...keyValueStore.values]).toEqual([['theme', 'system']]);
  expect(shareSheet.state.sharedFiles).toEqual([]);
  expect(filePicker.state.pickedCopyCount).toBe(0);
});

test('promise 10: Delete all removes scheduled and delivered notifications', async () => {
  const { notificationDriver } = app.device;
  const [firstDose] = await app.listArmedNotifications();
  notificationDriver.deliverRequest(firstDose);

  await app.services.deletion.deleteAllData();

  expect(notificationDriver.state.presented).toEqual([]);
  expect(await app.listArmedNotifications()).toEqual([]);
});

test('a Delete all that cannot commit keeps the memories, the key and the draft', async () => {
  app.device.databaseFile.setStatementInterceptor((statement) => {
    if (statement === 'COMMIT') throw new Error('disk I/O error');
  });
  const result = app.services.deletion.deleteAllData();
  await expect(result).rejects.toMatchObject({ code: 'queryFailed' });
  app.device.databaseFile.setStatementInterceptor(null);

  await app.restart();

  expect(await listAllRecords(app)).toHaveLength(3);
  expect(await app.services.provider.getMaskedKey()).not.toBeNull();
  expect((await app.services.drafts.loadDraft()).text).toBe('half a thought');
});
