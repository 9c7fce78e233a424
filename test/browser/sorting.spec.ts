import {
  captureThought,
  getButton,
  getCard,
  getField,
  openHome,
  openMemory,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => openHome(page));

test('a reminder chip starts out added and an item chip does not', async ({ page }) => {
  await getButton(page, 'Capture a thought').click();

  await getField(page, 'Thought').fill('dentist Tuesday 3pm, buy milk');

  await expect(getButton(page, 'Tue 12 Jan, 15:00')).toHaveAttribute('aria-pressed', 'true');
  await expect(getButton(page, 'Milk')).toHaveAttribute('aria-pressed', 'false');
});

test('the saved memory follows the chips', async ({ page }) => {
  await getButton(page, 'Capture a thought').click();
  await getField(page, 'Thought').fill('dentist Tuesday 3pm, buy milk');
  await getButton(page, 'Tue 12 Jan, 15:00').click();
  await getButton(page, 'Milk').click();

  await getButton(page, 'Save').click();

  await expect(getCard(page, 'dentist')).toContainText('0/1');
  await expect(getCard(page, 'dentist')).not.toContainText('15:00');
});

test('Apply sorts a card, which then stops asking for a key', async ({ page }) => {
  await captureThought(page, 'buy milk and eggs');
  await expect(getCard(page, 'milk')).toContainText('Shopping · Milk, Eggs');

  await getButton(page, 'Apply').click();

  await expect(getCard(page, 'milk')).toContainText(/Shopping.*0\/2.*Sorted on this phone/);
  await expect(getButton(page, 'Add a key in Settings')).toBeHidden();
});

test('Apply also works in the detail', async ({ page }) => {
  await captureThought(page, 'buy milk and eggs');
  await openMemory(page, 'buy milk and eggs');

  await getButton(page, 'Apply').click();

  await expect(page.getByRole('checkbox', { name: 'Eggs' })).toBeVisible();
});

test('after the first Apply, sorting at Save can be switched on', async ({ page }) => {
  await captureThought(page, 'buy milk and eggs');
  await getButton(page, 'Apply').click();

  await getButton(page, 'Sort on this phone').click();
  await captureThought(page, 'buy bread');

  await expect(getCard(page, 'bread')).toContainText('Sorted on this phone');
});

test('a backlog is sorted with one tap', async ({ page }) => {
  await captureThought(page, 'buy milk and eggs');
  await captureThought(page, 'fix the gate');

  await getButton(page, 'Sort them on this phone').click();

  await expect(getCard(page, 'Sorted on this phone')).toHaveCount(2);
});
