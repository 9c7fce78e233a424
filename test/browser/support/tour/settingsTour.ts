import { readFile } from 'node:fs/promises';
import { openSampleHousehold, setNotificationPermission } from '../preview';
import type { TourContext } from './tourContext';

async function pickBackup({ page, pressButton }: TourContext, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton('backup.restore.open');
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

async function visitAiSettings(context: TourContext) {
  const { t, pressButton, pressRow, inspectScreen, inspectDialog } = context;
  await pressRow(t('settings.sorting.ai'));
  await pressButton('ai.form.save');
  await inspectScreen('AI form with errors', t('ai.fieldErrors.addressEmpty'));
  await context.fillProviderForm();
  await pressButton('common.back');
  await inspectDialog(t('ai.unsavedKey.title'));
  await pressButton('ai.models.open');
  await inspectDialog(t('ai.models.title'));
  await pressButton('ai.test.run');
  await inspectScreen('AI test result', t('ai.test.passedUnsaved'));
  await pressButton('ai.form.save');
  await pressButton('ai.removal.open');
  await inspectDialog(t('ai.removal.title'));
  await pressButton('common.back');
}

export async function tourSettings(context: TourContext) {
  const { page, t, pressButton, pressRow, inspectScreen, inspectDialog } = context;
  await openSampleHousehold(page);
  await setNotificationPermission(page, 'denied');
  await pressButton('home.settings');
  await inspectScreen('settings', t('reminders.access.denied'));
  await pressRow(t('settings.appearance.language'));
  await inspectDialog(t('settings.appearance.language'));
  await visitAiSettings(context);

  await pickBackup(context, await readFile('test/fixtures/export-v1.json'));
  await inspectDialog(t('backup.preview.title'));
  await pickBackup(context, Buffer.from('{}'));
  await inspectDialog(t('backup.restore.errorTitle'));
  await pressButton('backup.deletion.open');
  await inspectDialog(t('backup.deletion.title'));

  await pressRow(t('settings.aboutHint'));
  await inspectScreen('about', t('about.privacyHeading'));
}
