import {
  captureThought,
  getButton,
  getCard,
  getField,
  getVisibleText,
  goBack,
  openHome,
  openMemory,
} from '../support/actions';
import { expect } from '../support/fixtures';
import {
  listPresentedNotifications,
  listScheduledNotifications,
  respondToNotification,
  setNotificationPermission,
  setOffline,
} from '../support/preview';
import { connectProvider, test } from '../support/provider';
import { enterTime } from '../support/timePicker';

test.beforeEach(async ({ page, aiServer }) => {
  await openHome(page);
  await setNotificationPermission(page, 'granted');
  await connectProvider(page, aiServer);
});

async function captureOrganisedThoughts(page, texts) {
  for (const text of texts) await captureThought(page, text);
  const organisedCards = page
    .getByTestId('memory-card')
    .filter({ hasNotText: /Pending|Organising/ });
  await expect(organisedCards).toHaveCount(texts.length);
}

async function askQuestion(page, question) {
  await getButton(page, 'Ask your memories').click();
  await getField(page, 'Question').fill(question);
  await getButton(page, 'Send').click();
}

test('acceptance 4: a ticked item shows as 1/3 and under completed tasks', async ({ page }) => {
  await captureOrganisedThoughts(page, ['buy milk, eggs and bread']);
  await openMemory(page, '0/3');

  await page.getByRole('checkbox', { name: 'Eggs' }).click();

  await goBack(page);
  await expect(getCard(page, '1/3')).toBeVisible();
  await getButton(page, 'Open tasks').click();
  await page.getByRole('switch', { name: 'Show completed' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Eggs');
});

test('acceptance 5: an empty category shows the empty message and no memory', async ({ page }) => {
  await captureOrganisedThoughts(page, ['buy milk and eggs']);

  await getButton(page, 'Medical').click();

  await expect(
    getVisibleText(page, 'Nothing captured yet – tap the mic or type a thought.'),
  ).toBeVisible();
  await expect(page.getByTestId('memory-card')).toHaveCount(0);
});

test('acceptance 6: the groceries answer lists open items and links both sources', async ({
  page,
}) => {
  await captureOrganisedThoughts(page, ['buy milk and eggs', 'buy apples and rice']);

  await askQuestion(page, 'What groceries do I need?');

  const answer = getVisibleText(page, /^Still on your list/);
  for (const item of ['Milk', 'Eggs', 'Apples', 'Rice']) await expect(answer).toContainText(item);
  await expect(page.getByTestId('source-card')).toHaveCount(2);
  await page.getByTestId('source-card').filter({ hasText: 'apples' }).click();
  await expect(page).toHaveURL(/\/memory\//);
  await expect(page.getByRole('checkbox', { name: 'Rice' })).toBeVisible();
});

test('acceptance 7: Ask offline shows keyword matches under the notice', async ({
  page,
  aiServer,
}) => {
  await captureOrganisedThoughts(page, ['the passports are in the blue box', 'buy milk']);
  await setOffline(page, true);

  await askQuestion(page, 'passport');

  await expect(getVisibleText(page, 'AI unavailable – showing keyword matches')).toBeVisible();
  await expect(page.getByTestId('source-card')).toHaveText([/blue box/]);
  expect(aiServer.listAskRequests()).toEqual([]);
});

test('acceptance 10: the briefing notification opens all four sections', async ({ page }) => {
  await captureOrganisedThoughts(page, [
    'fix the gate',
    'urgent: call the bank today at 4pm',
    'buy apples',
    'swimming lesson today at 5pm',
  ]);
  await page.clock.setSystemTime('2027-01-07T11:00:00Z');
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: 'Briefing time' }).click();
  await enterTime(page, 11, 1);
  await expect
    .poll(async () => (await listScheduledNotifications(page))[0].fireAt)
    .toBe('2027-01-07T11:01:00.000Z');

  await page.clock.fastForward('01:00');
  await expect.poll(() => listPresentedNotifications(page)).toHaveLength(1);
  await respondToNotification(page, 'briefing', 'open');

  const getRows = (name) => page.getByRole('region', { name }).getByRole('button');
  await expect(getRows('Pending tasks')).toHaveText([/bank/, /gate/, /Apples/]);
  await expect(getRows('High-priority reminders')).toHaveText([/bank.*16:00/]);
  await expect(getRows('Shopping items')).toHaveText([/Apples/]);
  await expect(getRows('Family activities')).toHaveText([/Swimming.*17:00/]);
});
