import { readFile } from 'node:fs/promises';
import {
  captureThought,
  getButton,
  getField,
  getVisibleText,
  goBack,
  openHome,
  openMemory,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  enableExactAlarmSetting,
  getNotificationPermission,
  listOpenedSystemPages,
  listScheduledNotifications,
  respondToNotification,
  setNotificationPermission,
  simulateAppSwitch,
} from './support/preview';

const getRow = (page, name) => page.getByRole('button', { name });
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

async function openEditor(page, thought) {
  await captureThought(page, thought);
  await openMemory(page, thought);
  await getButton(page, 'Add a reminder').click();
}

/** Starts on Home and ends on the new memory. */
async function addReminder(page, thought, chipNames = []) {
  await openEditor(page, thought);
  for (const name of chipNames) await getButton(page, name).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function listFireTimes(page, title) {
  const notifications = await listScheduledNotifications(page);
  return notifications
    .filter((entry) => entry.title === title)
    .map(({ fireAt }) => fireAt.slice(0, 16));
}

test.beforeEach(({ page }) => openHome(page));

test('the editor says a repeat in words and shows its next three times', async ({ page }) => {
  await openEditor(page, 'Book club');

  await getButton(page, 'Monthly').click();
  await getButton(page, 'The last Friday').click();

  await expect(page.getByRole('dialog').getByRole('status')).toHaveText(
    /Every month on the last Friday.*29 Jan.*26 Feb.*26 Mar/,
  );
});

test('the editor explains an invalid interval and refuses to save it', async ({ page }) => {
  await openEditor(page, 'Book club');
  await getButton(page, 'Custom').click();

  await getField(page, 'Every').fill('0');

  await expect(getVisibleText(page, 'Enter a whole number from 1 to 999.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a course shows its dose number and when the last was given', async ({ page }) => {
  await addReminder(page, 'Amoxicillin', ['Medicine course']);

  await getRow(page, /Dose 1 of 21/).click();
  await getButton(page, 'Mark as done').click();
  await getButton(page, 'Yes, it was given').click();

  await expect(getRow(page, /Dose 2 of 21 · Last dose given: Today 10:0/)).toBeVisible();
  await expect(getHeading(page, 'Done before')).toBeVisible();
});

test('a dose that is not nearly due stays open unless the user confirms it', async ({ page }) => {
  await addReminder(page, 'Amoxicillin', ['Medicine course']);
  await getRow(page, /Dose 1 of 21/).click();

  await getButton(page, 'Mark as done').click();
  await expect(page.getByRole('dialog')).toContainText('It isn’t due until Thu 7 Jan, 14:00.');
  await getButton(page, 'Cancel').click();

  await expect(getRow(page, /Dose 1 of 21/)).toBeVisible();
});

test('Snooze names its time for an occurrence that is not due', async ({ page }) => {
  await addReminder(page, 'Book club');
  await getRow(page, /Fri 8 Jan, 09:00/).click();

  await getButton(page, 'Snooze until Fri 8 Jan, 09:10').click();

  await expect.poll(() => listFireTimes(page, 'Book club')).toEqual(['2027-01-08T09:10']);
});

test('Home explains denied notifications after each new reminder', async ({ page }) => {
  const banner = page.getByRole('status').filter({ hasText: 'Notifications are off' });
  await setNotificationPermission(page, 'denied');
  await captureThought(page, 'oven in 10 minutes');
  await getButton(banner, 'Dismiss').click();
  await expect(banner).toBeHidden();

  await captureThought(page, 'call the plumber tomorrow at 3pm');

  await expect(banner).toBeVisible();
});

test('a reminder is changed, removed and restored with Undo', async ({ page }) => {
  await addReminder(page, 'Book club');
  await getRow(page, /Fri 8 Jan, 09:00/).click();
  await getButton(page, 'Edit reminder').click();
  await getButton(page, 'This evening').click();
  await getButton(page, 'Save').click();

  await getRow(page, /Thu 7 Jan, 19:00/).click();
  await getButton(page, 'Remove reminder').click();
  await expect.poll(() => listFireTimes(page, 'Book club')).toEqual([]);
  await getButton(page, 'Undo').click();

  await expect.poll(() => listFireTimes(page, 'Book club')).toEqual(['2027-01-07T19:00']);
});

test('an event leaves as an .ics file with its repeat', async ({ page }) => {
  await addReminder(page, 'Book club', ['Weekly']);
  await getRow(page, /Every Friday/).click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Share as a calendar event').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'RRULE:FREQ=WEEKLY;BYDAY=FR',
  );
});

test('a tapped notification opens its memory from a cold start', async ({ page }) => {
  await addReminder(page, 'Book club');

  await respondToNotification(page, 'Book club', 'open', { isColdStart: true });

  await expect(getRow(page, /Fri 8 Jan, 09:00/)).toBeVisible();
  await expect(page).toHaveURL(/\/memory\//);
});

test('the briefing notification opens Briefing from a cold start and on the second day', async ({
  page,
}) => {
  await respondToNotification(page, 'briefing', 'open', { isColdStart: true });
  await expect(page).toHaveURL('/briefing');
  await goBack(page);
  await expect(page).toHaveURL('/');

  await page.clock.fastForward('24:00:00');
  await respondToNotification(page, 'briefing', 'open');

  await expect(page).toHaveURL('/briefing');
});

test('an unanswered reminder is missed on Home until Done is pressed on it', async ({ page }) => {
  await setNotificationPermission(page, 'granted');
  await addReminder(page, 'Book club');
  await goBack(page);
  await expect.poll(() => listFireTimes(page, 'Book club')).toHaveLength(1);
  await page.clock.fastForward('24:00:00');
  await expect(getHeading(page, 'Missed')).toBeVisible();

  await respondToNotification(page, 'Book club', 'done');

  await expect(getVisibleText(page, 'Done: Book club')).toBeVisible();
  await expect(getHeading(page, 'Missed')).toBeHidden();
});

test('the first reminder leads to the permission and to exact alarms', async ({ page }) => {
  await enableExactAlarmSetting(page);
  await addReminder(page, 'Oven', ['In an hour']);

  await expect.poll(() => getNotificationPermission(page)).toBe('granted');
  await getButton(page, 'Ring on time').click();

  await expect(getButton(page, 'Ring on time')).toBeHidden();
  expect(await listOpenedSystemPages(page)).toEqual(['exactAlarms']);
});

test('Settings explains denied notifications until they are granted', async ({ page }) => {
  await setNotificationPermission(page, 'denied');
  await page.goto('/settings');
  await getButton(page, 'Open system settings').click();

  await setNotificationPermission(page, 'granted');
  await simulateAppSwitch(page);

  await expect(getButton(page, 'Open system settings')).toBeHidden();
  expect(await listOpenedSystemPages(page)).toEqual(['app']);
});

test('Calendar marks the days of a repeat and moves one occurrence', async ({ page }) => {
  await addReminder(page, 'Book club', ['Weekly']);
  await goBack(page);
  await getButton(page, 'Calendar').click();
  await getButton(page, 'Friday 15 January, has plans').click();

  await getRow(page, /Book club/).click();
  await getButton(page, 'Move').click();
  await getButton(page, 'In a week').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Thursday 14 January, has plans')).toBeVisible();
  await expect(getButton(page, 'Friday 15 January')).toBeVisible();
  await expect(getButton(page, 'Friday 22 January, has plans')).toBeVisible();
});
