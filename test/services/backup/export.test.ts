import { DEFAULT_SETTINGS } from '../../../src/constants/defaults';
import { DAY_MS } from '../../../src/constants/durations';
import { exportText, getLastSharedText, listAllRecords } from '../../support/backup';
import { addNumberedMemories, DENTIST_NOTE } from '../../support/backupHousehold';
import { TEST_TIME } from '../../support/builders';
import { startTestApp } from '../../support/testApp';

let app;
beforeEach(async () => {
  app = await startTestApp();
});

test('an export is a dated, versioned JSON file of each memory with its rows', async () => {
  await app.addOrganisedMemory(DENTIST_NOTE);

  const document = JSON.parse(await exportText(app));

  expect(app.device.shareSheet.state.sharedFiles).toMatchObject([
    { name: 'homewren-2027-01-07.json', mimeType: 'application/json' },
  ]);
  expect(document).toMatchObject({
    format: 'homewren-backup',
    version: 1,
    exportedAt: TEST_TIME.now,
    memories: [
      {
        title: 'Dentist',
        items: [{ text: 'Find the referral letter' }],
        reminders: [{ fireAt: '2027-01-12T15:00:00.000Z' }],
      },
    ],
  });
});

test('promise 11: an export holds neither the key nor the provider', async () => {
  const connection = { address: 'https://private.invalid/v1', model: 'model-7', key: 'key-4c1f' };
  await app.services.provider.saveProvider({ ...connection, sendsWaitingNotes: false });
  await app.addOrganisedMemory(DENTIST_NOTE);

  expect(await exportText(app)).not.toMatch(/private\.invalid|model-7|key-4c1f/);
});

test('an export omits only the settings that belong to one device or to the AI', async () => {
  await app.services.settings.updateSettings({ theme: 'dark' });

  const { settings } = JSON.parse(await exportText(app));

  expect(Object.keys(DEFAULT_SETTINGS).filter((key) => !(key in settings))).toEqual([
    'isOnlineDictationAllowed',
    'aiEnabled',
    'hasCustomKey',
    'providerAddress',
    'model',
    'keyStatus',
    'aiPauseReason',
    'wereExactAlarmsOffered',
    'lastExportAt',
    'exportPromptDismissedAt',
    'isFirstRunComplete',
  ]);
});

test('a deletion during an export does not change the file', async () => {
  await addNumberedMemories(app, 250);
  const lastRecord = (await listAllRecords(app)).at(-1);
  let deletion;

  await app.services.backup.exportAll({
    onProgress: () => (deletion ??= app.services.memories.deleteMemory(lastRecord.memory.id)),
  });
  await deletion;

  expect(JSON.parse(getLastSharedText(app.device)).memories).toHaveLength(250);
  expect(await listAllRecords(app)).toHaveLength(249);
});

test('an export records its time', async () => {
  await app.services.backup.exportAll();

  expect((await app.services.settings.getSettings()).lastExportAt).toBe(TEST_TIME.now);
});

test('an export that cannot be written fails and records no time', async () => {
  app.device.shareSheet.shareFile = () => Promise.reject(new Error('ENOSPC'));

  await expect(app.services.backup.exportAll()).rejects.toMatchObject({ code: 'exportFailed' });

  expect((await app.services.settings.getSettings()).lastExportAt).toBeNull();
});

test('a cancelled export shares nothing', async () => {
  await app.addOrganisedMemory(DENTIST_NOTE);

  const result = app.services.backup.exportAll({ signal: AbortSignal.abort() });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(app.device.shareSheet.state.sharedFiles).toEqual([]);
});

test('a launch deletes earlier exports and picked copies', async () => {
  await app.services.backup.exportAll();
  app.device.filePicker.state.pickedCopyCount = 1;

  await app.restart();

  expect(app.device.shareSheet.state.sharedFiles).toEqual([]);
  expect(app.device.filePicker.state.pickedCopyCount).toBe(0);
});

describe('the export prompt', () => {
  const isPromptDue = () => app.services.backup.isExportPromptDue();

  test.each([
    [24, false],
    [25, true],
  ])('with %i memories and no export is due: %s', async (memoryCount, expected) => {
    await addNumberedMemories(app, memoryCount);

    expect(await isPromptDue()).toBe(expected);
  });

  test('ignores the memories that the last export holds', async () => {
    await addNumberedMemories(app, 25);
    await app.services.backup.exportAll();

    app.device.clock.advanceBy(365 * DAY_MS);

    expect(await isPromptDue()).toBe(false);
  });

  test.each([
    [29, false],
    [30, true],
  ])('%i days after a dismissal is due: %s', async (dayCount, expected) => {
    await addNumberedMemories(app, 25);
    await app.services.backup.dismissExportPrompt();

    app.device.clock.advanceBy(dayCount * DAY_MS);

    expect(await isPromptDue()).toBe(expected);
  });
});
