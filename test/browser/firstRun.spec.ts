import type { Page } from '@playwright/test';
import { TEST_PROVIDER } from '../../dev/testProvider';
import { getButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { getNotificationPermission, getStoredSecret } from './support/preview';
import { fillProviderForm, getKeyField } from './support/provider';

function getProgress(page: Page, slideNumber: number) {
  return page.getByRole('img', { name: `Step ${slideNumber} of 3` });
}

async function openAiSlide(page: Page) {
  await page.goto('/');
  await getButton(page, 'Next').click();
  await expect(getProgress(page, 2)).toBeVisible();
  await getButton(page, 'Next').click();
}

test('the notification permission is requested on leaving the slide that explains it', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Next').click();
  await expect(getProgress(page, 2)).toBeVisible();
  expect(await getNotificationPermission(page)).toBe('undetermined');

  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(80, 300, { steps: 6 });
  await page.mouse.up();

  await expect(getProgress(page, 3)).toBeVisible();
  expect(await getNotificationPermission(page)).toBe('granted');
});

test('sorting on the phone is off until it is chosen in the first run', async ({ page }) => {
  const sortingSwitch = page.getByRole('switch', { name: 'Sort on this phone' });
  await openAiSlide(page);
  await expect(sortingSwitch).not.toBeChecked();

  await sortingSwitch.click();
  await getButton(page, 'Start without a key').click();
  await expect(getButton(page, 'Capture a thought')).toBeVisible();

  await page.goto('/settings');
  await expect(sortingSwitch).toBeChecked();
});

test('saving a key on the AI slide leads to Home', async ({ page }) => {
  await openAiSlide(page);

  await fillProviderForm(page, TEST_PROVIDER);
  await getButton(page, 'Save key').click();

  await expect(getButton(page, 'Capture a thought')).toBeVisible();
  expect(await getStoredSecret(page)).toContain(TEST_PROVIDER.key);
});

test('Skip asks before it discards a typed key', async ({ page }) => {
  await openAiSlide(page);
  await fillProviderForm(page, TEST_PROVIDER);

  await getButton(page, 'Skip').click();
  await getButton(page, 'Cancel').click();

  await expect(getKeyField(page)).toHaveValue(TEST_PROVIDER.key);
});
