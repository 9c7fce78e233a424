import { DENTIST_NOTE } from '../../standIns/aiProviderReplies';
import { WRONG_KEY } from '../../support/aiServer';
import {
  captureThought,
  getButton,
  getCard,
  getField,
  getVisibleText,
  openHome,
  openMemory,
} from '../support/actions';
import { expect } from '../support/fixtures';
import {
  listOpenedSystemPages,
  listPresentedNotifications,
  listScheduledNotifications,
  setMicrophonePermission,
  setNotificationPermission,
  setOffline,
} from '../support/preview';
import { connectProvider, fillProviderForm, test } from '../support/provider';

const DENTIST_TIME = '2027-01-12T15:00:00.000Z';

test.beforeEach(async ({ page }) => {
  await openHome(page);
  await setNotificationPermission(page, 'granted');
});

function excludeBriefing(notifications) {
  return notifications.filter(({ title }) => title !== 'Your daily briefing');
}

async function listReminderTimes(page) {
  return excludeBriefing(await listScheduledNotifications(page)).map(({ fireAt }) => fireAt);
}

/** Records each status that the first card displays, however briefly. */
function recordCardStatuses(page) {
  return page.evaluateHandle(() => {
    const statuses = new Set();
    new MutationObserver(() => {
      const cardText = document.querySelector('[data-testid="memory-card"]')?.textContent;
      if (cardText) statuses.add(cardText.match(/Pending|AI unavailable/)?.[0]);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return statuses;
  });
}

test('acceptance 1: with no key a note is pending, then AI unavailable, in General', async ({
  page,
}) => {
  const statuses = await recordCardStatuses(page);

  await captureThought(page, 'buy milk and eggs');

  await expect(getCard(page, 'buy milk and eggs')).toContainText(/General.*AI unavailable/);
  expect(await statuses.evaluate((values) => [...values])).toEqual(['Pending', 'AI unavailable']);
});

test('acceptance 2: with a key a note is organised and its reminder is set', async ({
  page,
  aiServer,
}) => {
  await connectProvider(page, aiServer);

  await captureThought(page, DENTIST_NOTE);

  const card = getCard(page, 'Dentist appointment');
  await expect(card).toContainText('Dentist on Tuesday 12 January at 15:00. Buy milk.');
  await expect(card).toContainText(/Medical.*0\/1.*Tue 15:00/);
  await expect.poll(() => listReminderTimes(page)).toEqual([DENTIST_TIME]);
});

test('acceptance 3: a note captured offline is organised after reconnecting', async ({
  page,
  aiServer,
}) => {
  await connectProvider(page, aiServer);
  await setOffline(page, true);
  await captureThought(page, DENTIST_NOTE);
  await expect(getCard(page, DENTIST_NOTE)).toContainText('AI unavailable');
  expect(aiServer.listOrganiseRequests()).toEqual([]);

  await setOffline(page, false);
  await page.reload();

  await expect(getCard(page, 'Dentist appointment')).toContainText('Medical');
  await expect(getCard(page, 'Dentist appointment')).not.toContainText(/Pending|Organising|AI /);
});

test('acceptance 8: Test marks an invalid key and no data is lost', async ({ page, aiServer }) => {
  await captureThought(page, 'buy milk and eggs');
  await getButton(page, 'Add a key in Settings').click();
  await fillProviderForm(page, { ...aiServer.connection, key: WRONG_KEY });

  await getButton(page, 'Test').click();

  await expect(getVisibleText(page, /Key invalid/)).toBeVisible();
  await page.goto('/');
  await expect(getCard(page, 'buy milk and eggs')).toBeVisible();
});

test('acceptance 9: a deleted memory disappears and never fires', async ({ page }) => {
  await captureThought(page, DENTIST_NOTE);
  await expect.poll(() => listReminderTimes(page)).toEqual([DENTIST_TIME]);
  await openMemory(page, DENTIST_NOTE);

  await getButton(page, 'Delete memory').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, /^Nothing captured yet/)).toBeVisible();
  expect(await listReminderTimes(page)).toEqual([]);
  await page.clock.pauseAt('2027-01-12T15:01:00Z');
  expect(excludeBriefing(await listPresentedNotifications(page))).toEqual([]);
});

test('acceptance 12: a denied microphone shows the banner and typing works', async ({ page }) => {
  await setMicrophonePermission(page, 'denied');

  await getButton(page, 'Speak a thought').click();

  await expect(page.getByRole('alert')).toContainText('permission to use the microphone');
  await getButton(page, 'Open system settings').click();
  await expect.poll(() => listOpenedSystemPages(page)).toHaveLength(1);
  await getField(page, 'Thought').fill('typed instead');
  await getButton(page, 'Save').click();
  await expect(getCard(page, 'typed instead')).toBeVisible();
});
