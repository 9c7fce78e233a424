import type { Page } from '@playwright/test';
import { getButton, getField, openHome, openMemory } from './support/actions';
import { expect, test } from './support/fixtures';
import { openSampleHousehold } from './support/preview';
import { enterTime } from './support/timePicker';

async function openNewItemDialog(page: Page) {
  await openSampleHousehold(page);
  await openMemory(page, 'Passports');
  await getButton(page, 'Add an item').press('Enter');
  await expect(getField(page, 'Item')).toBeFocused();
}

async function openBriefingTime(page: Page) {
  await openHome(page);
  await getButton(page, 'Settings').click();
  const timeRow = page.getByRole('button', { name: 'Briefing time' });
  await timeRow.click();
  return timeRow;
}

test('the screen behind a dialog is out of reach of the keyboard and the screen reader', async ({
  page,
}) => {
  await openNewItemDialog(page);

  await expect(getButton(page, 'Back')).toHaveCount(0);
  for (let pressCount = 0; pressCount < 14; pressCount++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('main :focus:not([role=dialog] *)').count()).toBe(0);
  }
});

test('Escape closes one dialog at a time and returns the focus to its button', async ({ page }) => {
  await openNewItemDialog(page);
  await getButton(page, 'Due date: None').press('Enter');
  await expect(page.getByRole('dialog', { name: 'Choose a date' })).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Due date: None')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Add an item')).toBeFocused();
});

test('a tap on the backdrop asks before it discards typed text', async ({ page }) => {
  await openNewItemDialog(page);
  await getField(page, 'Item').fill('Renew the passports');

  await page.mouse.click(4, 4);
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Item')).toHaveValue('Renew the passports');
});

test('the date dialog reaches another year through its list of months', async ({ page }) => {
  await openNewItemDialog(page);
  await getButton(page, 'Due date: None').click();

  for (const name of ['January 2027', 'Next year', 'February 2028', 'Tuesday 29 February', 'OK']) {
    await getButton(page, name).click();
  }

  await expect(getButton(page, 'Due date: 29 Feb 2028')).toBeVisible();
});

test('the time dialog refuses hour 25 with a message', async ({ page }) => {
  const timeRow = await openBriefingTime(page);

  await enterTime(page, 25, 0);

  await expect(page.getByRole('alert')).toContainText('Enter an hour from 0 to 23.');
  await getButton(page, 'Cancel').click();
  await expect(timeRow).toContainText('07:30');
});

test.describe('on a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('the time dialog sets an evening time without the keyboard', async ({ page }) => {
    const timeRow = await openBriefingTime(page);

    await getButton(page, 'An hour later').click();
    await page.getByRole('radio', { name: 'PM' }).click();
    await getButton(page, 'OK').click();

    await expect(timeRow).toContainText(/8:30\sPM/);
  });
});
