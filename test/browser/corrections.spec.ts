import type { Page } from '@playwright/test';
import { getButton, getCard, getField, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';
import { listScheduledNotifications, openSampleHousehold } from './support/preview';

const OLD_ALARM = '2027-01-12T15:00:00.000Z';
const NEW_ALARM = '2027-01-11T16:00:00.000Z';

async function acceptCorrection(page: Page, text: string) {
  await openSampleHousehold(page);
  await getButton(page, 'Capture a thought').click();
  await getField(page, 'Thought').fill(text);
  await page.getByTestId('correction-offer').getByRole('button').click();
}

async function listDentistAlarms(page: Page) {
  const fireTimes = (await listScheduledNotifications(page)).map(({ fireAt }) => fireAt);
  return fireTimes.filter((fireAt) => fireAt === OLD_ALARM || fireAt === NEW_ALARM);
}

test('one tap moves the alarm and closes Capture, and Undo moves it back', async ({ page }) => {
  await acceptCorrection(page, 'dentist moved to Monday 4pm');
  await expect(getField(page, 'Thought')).toBeHidden();
  await expect(getCard(page, 'Dentist for Maya')).toContainText(/moved to Mon,? 11 Jan, 16:00/);
  await expect.poll(() => listDentistAlarms(page)).toEqual([NEW_ALARM]);
  await getButton(page, 'Undo').click();
  await expect.poll(() => listDentistAlarms(page)).toEqual([OLD_ALARM]);
});

test('Capture keeps a text that holds more than the correction', async ({ page }) => {
  const text = 'Swimming is cancelled. Ask about a refund';
  await acceptCorrection(page, text);
  await expect(getVisibleText(page, 'Leo’s swimming is cancelled.')).toBeVisible();
  await expect(page.getByTestId('correction-offer')).toBeHidden();
  await expect(getField(page, 'Thought')).toHaveValue(text);
});

test('saving the rest of the text does not set the moved alarm twice', async ({ page }) => {
  await acceptCorrection(page, 'Dentist moved to Monday 4pm. Bring the letter');
  await expect(getButton(page, 'Mon 11 Jan, 16:00')).toHaveAttribute('aria-pressed', 'false');
  await getButton(page, 'Save').click();
  await expect(getCard(page, 'Bring the letter')).toBeVisible();
  expect(await listDentistAlarms(page)).toEqual([NEW_ALARM]);
});
