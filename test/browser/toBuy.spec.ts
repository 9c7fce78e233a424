import { DAY_MS, MINUTE_MS } from '../../src/constants/durations';
import {
  captureThought,
  getButton,
  getField,
  getVisibleText,
  goBack,
  openHome,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { listSharedTexts, setDictationPhrase, setDiskFull } from './support/preview';
import { addToList, expectListOutline, getCheckbox } from './support/shopping';

const INITIAL_OUTLINE = ['Fruit & vegetables', 'Apples', 'Lemons', 'Dairy & eggs', 'Milk'];

test.beforeEach(async ({ page }) => {
  await openHome(page);
  await getButton(page, 'To buy').click();
  await addToList(page, '1 l milk, apples and two lemons, 2 litres of milk');
  await expectListOutline(page, INITIAL_OUTLINE);
});

test('ticked rows move to the basket only after the ticking pauses', async ({ page }) => {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE_MS);
  for (const name of ['Apples', 'Lemons']) {
    await getCheckbox(page, name).click();
    await page.clock.runFor(1500);
    await expect(getCheckbox(page, name)).toBeChecked();
  }
  await expectListOutline(page, INITIAL_OUTLINE);

  await page.clock.resume();
  await expectListOutline(page, ['Dairy & eggs', 'Milk', 'In the basket', 'Lemons', 'Apples']);
});

test('a row comes back from the basket', async ({ page }) => {
  await getCheckbox(page, 'Milk').click();
  await expect(getVisibleText(page, 'In the basket')).toBeVisible();
  await getCheckbox(page, 'Milk').click();
  await expectListOutline(page, INITIAL_OUTLINE);
  await expect(getVisibleText(page, '3 l')).toBeVisible();
});

test('a tick that cannot be stored is taken back', async ({ page }) => {
  await setDiskFull(page, true);
  await getCheckbox(page, 'Milk').click();
  await expect(getVisibleText(page, /out of storage/)).toBeVisible();
  await expect(getCheckbox(page, 'Milk')).not.toBeChecked();
});

test('promise 13: an addition that cannot be stored stays in the field', async ({ page }) => {
  await setDiskFull(page, true);
  await addToList(page, 'bread, rice');
  await expect(page.getByRole('alert')).toContainText('out of storage');
  await expect(getField(page, 'Add something')).toHaveValue('bread, rice');
});

test('several spoken items are added at once', async ({ page }) => {
  await setDictationPhrase(page, 'butter and six eggs');
  await getButton(page, 'Start dictation').click();
  await expect(getField(page, 'Add something')).toHaveValue(/butter and six eggs/i);
  await getButton(page, 'Add').click();
  await expect(getCheckbox(page, 'Butter')).toBeVisible();
  await expect(getCheckbox(page, 'Eggs')).toBeVisible();
});

test('what was bought on an earlier trip is suggested', async ({ page }) => {
  await getCheckbox(page, 'Milk').click();
  await expect(getVisibleText(page, 'In the basket')).toBeVisible();
  await goBack(page);
  await page.clock.fastForward(DAY_MS);
  await getButton(page, 'To buy').click();
  await getButton(page, 'Add Milk').click();
  await expectListOutline(page, INITIAL_OUTLINE);
});

test('a corrected aisle moves its row', async ({ page }) => {
  await getVisibleText(page, 'Milk').click();
  await getButton(page, 'Aisle: Dairy & eggs').click();
  await page.getByRole('radio', { name: 'Drinks' }).click();
  await expectListOutline(page, ['Fruit & vegetables', 'Apples', 'Lemons', 'Drinks', 'Milk']);
});

test('aisles can be put in the order of the shop', async ({ page }) => {
  await getButton(page, 'Aisle order').click();
  for (let step = 0; step < 3; step += 1) await getButton(page, 'Move up: Dairy & eggs').click();
  await getButton(page, 'Save').click();
  await expectListOutline(page, ['Dairy & eggs', 'Milk', 'Fruit & vegetables', 'Apples', 'Lemons']);
});

test('a row leads to its memory', async ({ page }) => {
  await getVisibleText(page, 'Lemons').click();
  await page.getByRole('button', { name: 'Two lemons' }).click();
  await expect(getCheckbox(page, '2 litres of milk')).toBeVisible();
});

test('Share sends the open rows', async ({ page }) => {
  await getCheckbox(page, 'Apples').click();
  await expect(getVisibleText(page, 'In the basket')).toBeVisible();
  await getButton(page, 'Share').click();
  await expect
    .poll(() => listSharedTexts(page))
    .toEqual(['To buy\n\nFruit & vegetables\n• Lemons (2)\n\nDairy & eggs\n• Milk (3 l)']);
});

test('Back asks before it discards the text in the composer', async ({ page }) => {
  await getField(page, 'Add something').fill('rice');
  await goBack(page);
  await getButton(page, 'Cancel').click();
  await expect(getField(page, 'Add something')).toHaveValue('rice');
  await goBack(page);
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Capture a thought')).toBeVisible();
});

test('an unsorted note’s items to buy join the list with one tap', async ({ page }) => {
  await goBack(page);
  await captureThought(page, 'we’re out of rice');
  await getButton(page, 'To buy').click();
  await getButton(page, 'Sort it on this phone').click();
  await expect(getCheckbox(page, 'Rice')).toBeVisible();
  await expect(getButton(page, 'Sort it on this phone')).toBeHidden();
});
