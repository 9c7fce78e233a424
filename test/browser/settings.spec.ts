import { getButton, goBack, openHome } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  getNotificationPermission,
  listSpeechStartOptions,
  setSpeechSupport,
} from './support/preview';
import { enterTime } from './support/timePicker';

test.beforeEach(async ({ page }) => {
  await openHome(page);
  await getButton(page, 'Settings').click();
});

test('Italian applies at once and after a restart', async ({ page }) => {
  const italianTitle = page.getByRole('heading', { name: 'Impostazioni' });

  await getButton(page, 'Language System').click();
  await page.getByRole('radio', { name: 'Italiano' }).click();

  await expect(italianTitle).toBeVisible();
  await page.reload();
  await expect(italianTitle).toBeVisible();
});

test('the briefing returns at its chosen time after being switched off', async ({ page }) => {
  const briefingSwitch = page.getByRole('switch', { name: 'Daily briefing' });
  const timeRow = page.getByRole('button', { name: 'Briefing time' });
  await timeRow.click();
  await enterTime(page, 6, 30);
  await expect(timeRow).toContainText('06:30');

  await briefingSwitch.click();
  await expect(timeRow).toBeHidden();
  await briefingSwitch.click();

  await expect(timeRow).toContainText('06:30');
  expect(await getNotificationPermission(page)).toBe('granted');
});

test('the dictation settings reach the recogniser', async ({ page }) => {
  await setSpeechSupport(page, 'onlineOnly');
  await page.getByRole('button', { name: 'Dictation language' }).click();
  await page.getByRole('radio', { name: 'Italiano (IT)' }).click();
  await page.getByRole('switch', { name: 'Online dictation' }).click();
  await goBack(page);

  await getButton(page, 'Capture a thought').click();
  await getButton(page, 'Start dictation').click();

  await expect
    .poll(() => listSpeechStartOptions(page))
    .toEqual([{ languageTag: 'it-IT', isOnDevice: false }]);
});
