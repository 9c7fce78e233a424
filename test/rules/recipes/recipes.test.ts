import { listIngredientChoices } from '../../../src/rules/recipes/ingredientChoices';
import {
  joinRecipeLines,
  splitOffAmount,
  splitRecipeLines,
} from '../../../src/rules/recipes/recipeLines';
import { buildShoppingList } from '../../support/shopping';

test('pasted lines lose their markers and keep their amounts', () => {
  const lines = splitRecipeLines('1. Boil the stock.\r\n\r\n- 2 eggs\n1.5 l stock\n');
  expect(lines).toEqual(['Boil the stock.', '2 eggs', '1.5 l stock']);
});

test('a method that is saved unchanged keeps its steps', () => {
  const steps = ['Heat the oven to 180. Line a tin.', '2 minutes later, stir.'];
  expect(splitRecipeLines(joinRecipeLines('methodSteps', steps))).toEqual(steps);
});

test.each([
  ['200g plain flour', '200g ', 'plain flour'],
  ['mince 500g', '', 'mince 500g'],
  ['salt', '', 'salt'],
])('the leading amount of "%s" is "%s"', (ingredient, amount, remainder) => {
  expect(splitOffAmount(ingredient)).toEqual({ amount, remainder });
});

test.each([
  ['1 onion, finely chopped', '1 onion'],
  ['salt, to taste', 'salt'],
  ['sale q.b.', 'sale'],
  ['100g butter, unsalted', '100g butter, unsalted'],
  ['100g butter, melted, plus 20g for the tin', '100g butter, melted, plus 20g for the tin'],
])('"%s" is bought as "%s"', (ingredient, expected) => {
  expect(listIngredientChoices([ingredient], buildShoppingList([]))[0].itemText).toBe(expected);
});

test('a group heading is not something to buy', () => {
  expect(listIngredientChoices(['For the icing:'], buildShoppingList([]))).toEqual([]);
});

test('each choice says whether its product is on the list or in the basket', () => {
  const list = buildShoppingList(['lemons'], ['6 eggs']);
  expect(listIngredientChoices(['1 lemon, zested', '3 eggs', 'flour'], list)).toMatchObject([
    { listedRow: { done: false } },
    { listedRow: { done: true } },
    { listedRow: null },
  ]);
});

test.each([
  ['200ml boiling water', []],
  ['200ml coconut water', ['200ml coconut water']],
  ['salt and pepper, to taste', ['Salt', 'Black pepper']],
])('"%s" offers the products %j', (ingredient, expected) => {
  const choices = listIngredientChoices([ingredient], buildShoppingList([]));
  expect(choices.map((choice) => choice.itemText)).toEqual(expected);
});
