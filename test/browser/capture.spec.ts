import {
  captureThought,
  getButton,
  getCard,
  getField,
  getVisibleText,
  openHome,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openSampleHousehold, setDiskFull, shareTextIntoApp } from './support/preview';

test.beforeEach(({ page }) => openHome(page));

async function typeThought(page, text) {
  await getButton(page, 'Capture a thought').click();
  await getField(page, 'Thought').fill(text);
}

test('blank text cannot be saved', async ({ page }) => {
  await typeThought(page, '  \n ');

  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('promise 1: a double tap on Save makes one memory', async ({ page }) => {
  await typeThought(page, 'a single note');

  await getButton(page, 'Save').evaluate((button) => [button.click(), button.click()]);

  await expect(getCard(page, 'AI unavailable')).toHaveCount(1);
});

test('promise 13: a failed save keeps the text and names the cause', async ({ page }) => {
  await typeThought(page, 'the safe code is 4711');
  await setDiskFull(page, true);

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('out of storage');
  await expect(getField(page, 'Thought')).toHaveValue('the safe code is 4711');
});

test('a draft returns after the app is killed', async ({ page }) => {
  await typeThought(page, 'half a no');

  await page.goto('/');
  await getButton(page, 'Capture a thought').click();

  await expect(getField(page, 'Thought')).toHaveValue('half a no');
});

test('Capture is empty again after a save', async ({ page }) => {
  await captureThought(page, 'first note');

  await getButton(page, 'Capture a thought').click();

  await expect(getField(page, 'Thought')).toHaveValue('');
});

test('a new card is in view even if Home was scrolled', async ({ page }) => {
  await openSampleHousehold(page);
  await page.getByTestId('memory-card').nth(5).scrollIntoViewIfNeeded();

  await captureThought(page, 'the newest note');

  await expect(getCard(page, 'the newest note')).toBeInViewport();
});

test('text over 5,000 characters is blocked with a counter', async ({ page }) => {
  await typeThought(page, 'a'.repeat(5001));

  await expect(getVisibleText(page, '5001 / 5000')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('over-long text can be split at paragraphs', async ({ page }) => {
  await typeThought(page, `First ${'word '.repeat(600)}\n\nSecond ${'word '.repeat(600)}`);

  await page.getByRole('button', { name: 'Split at paragraphs' }).click();

  await expect(page.getByTestId('memory-card')).toHaveText([/^First word/, /^Second word/]);
});

test('a link fills Capture in and saves nothing', async ({ page }) => {
  await page.goto(`/capture?text=${encodeURIComponent('50% off <b>tea</b> & cake')}`);
  await expect(getField(page, 'Thought')).toHaveValue('50% off <b>tea</b> & cake');

  await getButton(page, 'Close').click();

  await expect(getVisibleText(page, /^Nothing captured yet/)).toBeVisible();
});

test('a link cannot start the microphone', async ({ page }) => {
  await page.goto('/capture?startsListening=true&text=hello');

  await expect(getField(page, 'Thought')).toHaveValue('hello');
  await expect(getButton(page, 'Start dictation')).toBeVisible();
});

test('text shared by another app does not overwrite a draft', async ({ page }) => {
  await typeThought(page, 'my draft');
  await getButton(page, 'Close').click();

  await shareTextIntoApp(page, 'a school letter');

  await expect(getField(page, 'Thought')).toHaveValue('my draft\n\na school letter');
});

test('a thought can be kept from the AI', async ({ page }) => {
  await typeThought(page, 'private matter');

  await page.getByRole('switch', { name: 'Keep from AI' }).click();
  await getButton(page, 'Save').click();

  await expect(getCard(page, 'private matter')).toContainText('Kept from AI');
});
