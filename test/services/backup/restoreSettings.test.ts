import { exportText, restoreText } from '../../support/backup';
import { TEST_TIME } from '../../support/builders';
import { startTestApp } from '../../support/testApp';

let target;
beforeEach(async () => {
  target = await startTestApp();
});

/** Restores an export made with `sourceSettings` and returns the resulting settings. */
async function restoreSettings(sourceSettings) {
  const source = await startTestApp();
  await source.services.settings.updateSettings(sourceSettings);
  await restoreText(target, await exportText(source));
  return target.services.settings.getSettings();
}

test('a new phone receives every portable setting', async () => {
  const expected = {
    theme: 'dark',
    language: 'it',
    dictationLanguage: 'it-IT',
    briefingTime: null,
    isBriefingIntroEnabled: false,
    isDeviceSortingEnabled: true,
    wasDeviceSortingOffered: true,
    snoozeMinutes: 30,
    areMedicalDetailsShown: true,
    aisleOrder: ['dairy', 'produce'],
  };

  expect(await restoreSettings(expected)).toMatchObject(expected);
});

test('a restored language applies at once', async () => {
  await restoreSettings({ language: 'it' });

  expect(target.services.i18n.language).toBe('it');
});

test('a setting that was changed on the phone stays', async () => {
  await target.services.settings.updateSettings({ briefingTime: '06:00' });

  const settings = await restoreSettings({ briefingTime: '09:00', theme: 'dark' });

  expect(settings).toMatchObject({ briefingTime: '06:00', theme: 'dark' });
});

test('a phone in use keeps medical details off its lock screen', async () => {
  await target.saveThought('buy milk');

  const settings = await restoreSettings({ areMedicalDetailsShown: true });

  expect(settings.areMedicalDetailsShown).toBe(false);
});

test('the first run and the questions about one device are still to come', async () => {
  const settings = await restoreSettings({
    isFirstRunComplete: true,
    isOnlineDictationAllowed: true,
    wereExactAlarmsOffered: true,
  });

  expect(settings).toMatchObject({
    isFirstRunComplete: false,
    isOnlineDictationAllowed: false,
    wereExactAlarmsOffered: false,
  });
});

test('on a new phone, the restored file counts as the last export', async () => {
  expect((await restoreSettings({ theme: 'dark' })).lastExportAt).toBe(TEST_TIME.now);
});

test('AI settings that were added to a file change neither address, key nor switch', async () => {
  const connection = { address: 'https://mine.invalid/v1', model: 'mine', key: 'my-key' };
  await target.services.provider.saveProvider({ ...connection, sendsWaitingNotes: false });
  await target.services.settings.updateSettings({ aiEnabled: false });
  const document = JSON.parse(await exportText(target));
  Object.assign(document.settings, { providerAddress: 'https://other.invalid', aiEnabled: true });

  await restoreText(target, JSON.stringify(document));

  expect(await target.services.settings.getSettings()).toMatchObject({
    providerAddress: connection.address,
    hasCustomKey: true,
    aiEnabled: false,
  });
  expect(target.device.secretStore.state.secret).toContain('my-key');
});
