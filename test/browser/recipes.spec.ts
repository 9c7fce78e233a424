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
import { listSharedTexts } from './support/preview';
import { addToList, expectListOutline, getCheckbox } from './support/shopping';

async function enterLines(page, buttonName, fieldName, text) {
  await getButton(page, buttonName).click();
  await getField(page, fieldName).fill(text);
  await getButton(page, 'Save').click();
  await expect(getField(page, fieldName)).toBeHidden();
}

/** Starts on Home and ends on the recipe. */
async function writeRecipe(page) {
  await captureThought(page, 'Pancakes');
  await openMemory(page, 'Pancakes');
  await page.getByRole('button', { name: 'Category:' }).click();
  await page.getByRole('radio', { name: 'Recipes' }).click();
  await enterLines(
    page,
    'Add ingredients',
    'Ingredients',
    '100g flour\n2 eggs, beaten\n300ml milk',
  );
}

test.beforeEach(({ page }) => openHome(page));

test('a recipe is shared as it was edited', async ({ page }) => {
  await writeRecipe(page);
  await enterLines(page, 'Add the method', 'Method', '1. Whisk.\n\n2. Fry.');
  await expect(page.getByRole('listitem')).toHaveText(['1Whisk.', '2Fry.']);
  await getButton(page, 'Share').click();
  await expect
    .poll(() => listSharedTexts(page))
    .toEqual([
      'Pancakes\n\nIngredients\n• 100g flour\n• 2 eggs, beaten\n• 300ml milk\n\nMethod\n1. Whisk.\n2. Fry.',
    ]);
});

test('Add to the list adds only what is missing', async ({ page }) => {
  await getButton(page, 'To buy').click();
  await addToList(page, '1 l milk');
  await expect(getCheckbox(page, 'Milk')).toBeVisible();
  await goBack(page);
  await writeRecipe(page);

  await getButton(page, 'Add to the list').click();
  await expect(getVisibleText(page, 'Already on the list · 1 l')).toBeVisible();
  await getCheckbox(page, '100g flour').click();
  await getButton(page, 'Add 1 ingredient').click();
  await goBack(page);
  await getButton(page, 'To buy').click();
  await expectListOutline(page, ['Dairy & eggs', 'Eggs', 'Milk']);
  await expect(getVisibleText(page, '1 l')).toBeVisible();
});
