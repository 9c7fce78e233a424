import {
  captureThought,
  getButton,
  getCard,
  getField,
  getVisibleText,
  goBack,
  openMemory,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  listScheduledNotifications,
  listSharedTexts,
  respondToNotification,
  setOffline,
} from './support/preview';
import { getCheckbox } from './support/shopping';

const GROCERY_NOTES = [
  'buy 2 pints of milk and bread',
  'we’re out of nappies',
  'need apples, rice and 2 lemons',
  'get 1 pint of milk',
  'Shopping\n- 6 eggs\n- washing up liquid',
];

const SCHOOL_LETTER = `Dear parents,
The museum trip is on Thursday 21 January. Please return the consent form by 15 January.
Parents' evening is on 26 January at 6pm. The school is closed on 1 February for staff training.`;

const RECIPE = `Lemon cake
Ingredients
200g flour
150g sugar
1 lemon
Method
Mix everything.
Bake for 40 minutes.`;

async function listFireTimes(page, titlePattern) {
  const notifications = await listScheduledNotifications(page);
  return notifications
    .filter(({ title }) => titlePattern.test(title))
    .map(({ fireAt }) => fireAt.slice(0, 'YYYY-MM-DDTHH:mm'.length));
}

test('household week', async ({ page }) => {
  test.slow();

  await test.step('first run, offline, with sorting on the phone', async () => {
    await page.goto('/');
    await setOffline(page, true);
    await getButton(page, 'Next').click();
    await getButton(page, 'Next').click();
    await page.getByRole('switch', { name: 'Sort on this phone' }).click();
    await getButton(page, 'Start without a key').click();
  });

  await test.step('five grocery notes', async () => {
    for (const text of GROCERY_NOTES) await captureThought(page, text);
    await expect(getCard(page, 'Shopping').filter({ hasText: 'Sorted on this phone' })).toHaveCount(
      5,
    );
  });

  await test.step('bins every Tuesday', async () => {
    await captureThought(page, 'put the bins out every Tuesday at 7pm');
    await expect
      .poll(async () => (await listFireTimes(page, /bins/)).slice(0, 2))
      .toEqual(['2027-01-12T19:00', '2027-01-19T19:00']);
  });

  await test.step('a course of antibiotics, without its name on the lock screen', async () => {
    await captureThought(page, 'Leo antibiotics 3 times a day for 7 days');
    await expect.poll(() => listFireTimes(page, /^You have a reminder$/)).toHaveLength(21);
  });

  await test.step('a pasted school letter', async () => {
    await captureThought(page, SCHOOL_LETTER);
    await expect
      .poll(() => listFireTimes(page, /consent form|museum|evening|closed/i))
      .toEqual(['2027-01-15T09:00', '2027-01-21T09:00', '2027-01-26T18:00', '2027-02-01T09:00']);
  });

  await test.step('a recipe feeds the list', async () => {
    await captureThought(page, RECIPE);
    await openMemory(page, 'Lemon cake');
    await getButton(page, 'Add to the list').click();
    await page.getByRole('dialog').getByRole('checkbox', { name: 'sugar' }).uncheck();
    await page.getByRole('dialog').getByRole('button', { name: /^Add/ }).click();
    await goBack(page);
  });

  await test.step('the dentist moves', async () => {
    await captureThought(page, 'dentist Tuesday 3pm');
    await getButton(page, 'Capture a thought').click();
    await getField(page, 'Thought').fill('dentist moved to Monday 4pm');
    await page.getByTestId('correction-offer').getByRole('button').click();
    await expect.poll(() => listFireTimes(page, /./)).toContain('2027-01-11T16:00');
    expect(await listFireTimes(page, /./)).not.toContain('2027-01-12T15:00');
  });

  await test.step('where the passports are', async () => {
    await captureThought(page, 'passports are in the blue box on the wardrobe');
    await getButton(page, 'Ask your memories').click();
    await getField(page, 'Question').fill('where did we put the passports?');
    await getButton(page, 'Send').click();
    await expect(getVisibleText(page, /you noted: “passports are in the blue box/)).toBeVisible();
    await goBack(page);
  });

  await test.step('on Saturday the list goes to a partner', async () => {
    await page.clock.fastForward('48:00:00');
    await getButton(page, 'To buy').click();
    await getButton(page, 'Share').click();
    await expect.poll(() => listSharedTexts(page)).toHaveLength(1);
    const [sharedList] = await listSharedTexts(page);
    expect(sharedList).toMatch(/Milk.*3 pints/);
    expect(sharedList).toMatch(/Flour/);
    expect(sharedList).not.toMatch(/sugar|antibiotics|passport/i);
  });

  await test.step('one shop empties the list', async () => {
    const products = ['Apples', 'Lemons', 'Bread', 'Milk', 'Eggs', 'Rice', 'Flour', 'Nappies'];
    for (const product of [...products, 'Washing up liquid']) {
      await getCheckbox(page, product).click();
    }
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['In the basket']);
    await goBack(page);
  });

  await test.step('on Tuesday the bins are done from their notification', async () => {
    await page.clock.setSystemTime('2027-01-12T18:59:00Z');
    await page.clock.fastForward('02:00');
    await respondToNotification(page, 'bins', 'done');
    await expect(getVisibleText(page, /^Done: Put the bins out/)).toBeVisible();
    await expect.poll(async () => (await listFireTimes(page, /bins/))[0]).toBe('2027-01-19T19:00');
  });
});
