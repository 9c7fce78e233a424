import type { Page } from '@playwright/test';
import {
  captureThought,
  getButton,
  getCard,
  getField,
  getVisibleText,
  openHome,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  fireNotification,
  listPresentedNotifications,
  openSampleHousehold,
  setDictationPhrase,
} from './support/preview';

const APP_CONTROL_NAMES =
  /save|next|skip|test|send|settings|briefing|apply|restore|model|thought|question|calendar|all|to buy/i;

function getPanel(page: Page) {
  return page.getByRole('complementary', { name: 'Preview panel' });
}

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the stand-in AI receives a note only once the phone is back online', async ({ page }) => {
    await page.goto('/');
    await getButton(page, 'Connect the stand-in').click();
    await page.getByLabel('Network').selectOption('offline');
    await captureThought(page, 'dentist Tuesday 3pm, buy milk');
    await expect(getCard(page, 'dentist')).toContainText('AI unavailable');
    await expect(getPanel(page)).toContainText('0 since launch');

    await page.getByLabel('Network').selectOption('online');

    await expect(getCard(page, 'Dentist appointment')).toBeVisible();
    await page.getByText('Requests to the stand-in').click();
    await expect(getPanel(page)).toContainText('"rawText": "dentist Tuesday 3pm, buy milk"');
  });

  test('no control in the panel contains the name of a control in the app', async ({ page }) => {
    await page.goto('/');
    await expect(getPanel(page)).toBeVisible();
    const closedSections = page.locator('details:not([open]) > summary');
    while ((await closedSections.count()) > 0) await closedSections.first().click();
    await expect(getButton(page, 'Full disk')).toBeVisible();

    await expect(getPanel(page).getByRole('button', { name: APP_CONTROL_NAMES })).toHaveCount(0);
    await expect(getPanel(page).getByLabel(APP_CONTROL_NAMES)).toHaveCount(0);
  });
});

test('the panel behind the handle wipes the phone back to a fresh install', async ({ page }) => {
  await openSampleHousehold(page);
  page.once('dialog', (dialog) => dialog.accept());

  await getButton(page, 'Preview panel').click();
  await getButton(page, 'Wipe the phone').click();

  await getButton(page, 'Skip').click();
  await expect(getVisibleText(page, /^Nothing captured yet/)).toBeVisible();
});

test('a due notification shows a banner and stays in the tray after a reload', async ({ page }) => {
  await openSampleHousehold(page);

  await page.clock.setSystemTime('2027-01-07T17:00:05Z');

  await expect(page.getByRole('group', { name: 'Notification' })).toContainText('Leo’s swimming');
  await page.reload();
  expect(await listPresentedNotifications(page)).toContainEqual(
    expect.objectContaining({ title: 'Leo’s swimming' }),
  );
});

test('a notification that was fired early opens its memory from the tray', async ({ page }) => {
  await openSampleHousehold(page);
  await fireNotification(page, 'Bins out');

  await getButton(page, 'Preview panel').click();
  await page.getByText('Notification tray').click();
  await getButton(getPanel(page), 'Tap').click();
  await getButton(page, 'Hide panel').click();

  await expect(page.getByRole('heading', { name: 'Bins out' })).toBeVisible();
});

test('the scripted phrase streams in when the microphone starts', async ({ page }) => {
  await openHome(page);
  await setDictationPhrase(page, 'Water the ferns');

  await getButton(page, 'Capture a thought').click();
  await getButton(page, 'Start dictation').click();

  await expect(getField(page, 'Thought')).toHaveValue('Water the ferns');
});

test('a second tab waits for the database until the first tab closes', async ({
  page,
  context,
}) => {
  await openSampleHousehold(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(getVisibleText(secondPage, 'Homewren is open in another tab')).toBeVisible();

  await page.close();

  await expect(getCard(secondPage, 'Weekend groceries')).toBeVisible();
});
