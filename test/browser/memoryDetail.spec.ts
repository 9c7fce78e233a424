import {
  captureThought,
  getButton,
  getCard,
  getField,
  getVisibleText,
  goBack,
  openHome,
  openMemory,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function addItem(page, text) {
  await getButton(page, 'Add an item').click();
  await getField(page, 'Item').fill(text);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: text })).toBeVisible();
}

function listItemNames(page) {
  return page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));
}

test.beforeEach(async ({ page }) => {
  await openHome(page);
  await captureThought(page, 'ideas for the garden');
  await openMemory(page, 'ideas for the garden');
});

test('an edited title shows on the card and survives a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Edit title' }).click();
  await getField(page, 'Title').fill('Garden plans');
  await getButton(page, 'Save').click();
  await goBack(page);
  await expect(getCard(page, 'Garden plans')).toBeVisible();

  await page.reload();

  await expect(getCard(page, 'Garden plans')).toBeVisible();
});

test('a title over 80 characters is refused with its length', async ({ page }) => {
  await page.getByRole('button', { name: 'Edit title' }).click();
  await getField(page, 'Title').fill('a'.repeat(81));

  await expect(getVisibleText(page, 'Too long: 81 of 80 characters.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('the category and priority can be changed', async ({ page }) => {
  await getButton(page, 'Category: General Notes').click();
  await page.getByRole('radio', { name: 'Recipes' }).click();
  await getButton(page, 'Priority: Medium').click();
  await page.getByRole('radio', { name: 'High' }).click();
  await goBack(page);

  await expect(getCard(page, 'ideas for the garden')).toContainText(/High.*Recipes/);
});

test('the original text expands and can be edited', async ({ page }) => {
  await getButton(page, 'Original text').click();
  await getButton(page, 'Edit the text').click();
  await getField(page, 'Original text').fill('ideas for the allotment');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, 'ideas for the allotment').last()).toBeVisible();
});

test('an item takes a due date and a priority', async ({ page }) => {
  await addItem(page, 'Order bulbs');
  await getButton(page, 'Order bulbs').click();
  await page.getByRole('radio', { name: 'High' }).click();
  await getButton(page, 'Due date: None').click();
  await getButton(page, 'Monday 11 January').click();
  await getButton(page, 'OK').click();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Due Mon 11 Jan · High priority')).toBeVisible();
});

test('items can be reordered', async ({ page }) => {
  await addItem(page, 'Dig');
  await addItem(page, 'Plant');

  await getButton(page, 'Reorder items').click();
  await getButton(page, 'Move up: Plant').click();
  await getButton(page, 'Finish reordering').click();

  await expect.poll(() => listItemNames(page)).toEqual(['Plant', 'Dig']);
});

test('a removed item returns to its position on Undo', async ({ page }) => {
  await addItem(page, 'Dig');
  await addItem(page, 'Plant');
  await getButton(page, 'Dig').click();
  await getButton(page, 'Remove item').click();
  await expect.poll(() => listItemNames(page)).toEqual(['Plant']);

  await getButton(page, 'Undo').click();

  await expect.poll(() => listItemNames(page)).toEqual(['Dig', 'Plant']);
});

test('a deleted memory returns on Undo', async ({ page }) => {
  await getButton(page, 'Delete memory').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, /^Nothing captured yet/)).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getCard(page, 'ideas for the garden')).toBeVisible();
});

test('a link to an unknown memory says that it does not exist', async ({ page }) => {
  await page.goto('/memory/unknown');

  await expect(getVisibleText(page, 'This memory no longer exists.')).toBeVisible();
});
