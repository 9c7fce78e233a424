import { classifyProduct } from '../../../src/rules/shopping/buildList';
import { rankPurchases, suggestProducts } from '../../../src/rules/shopping/suggestions';
import { buildShoppingList } from '../../support/shopping';

const PURCHASES = rankPurchases(
  ['bread', '2 l milk', 'oat milk', 'Milk', 'salami'].map(classifyProduct),
);

function listSuggestions(partialText, list = buildShoppingList([])) {
  return suggestProducts(PURCHASES, list, partialText).map(({ itemText }) => itemText);
}

test('the product bought most often comes first, without its quantity', () => {
  expect(listSuggestions('')).toEqual(['Milk', 'Bread', 'Oat milk', 'Salami']);
});

test('products on the list or in the basket are not suggested', () => {
  expect(listSuggestions('', buildShoppingList(['milk'], ['bread']))).toEqual([
    'Oat milk',
    'Salami',
  ]);
});

test('typed text matches the start of any word', () => {
  expect(listSuggestions('MI')).toEqual(['Milk', 'Oat milk']);
});

test('typed text also matches what has just been bought', () => {
  expect(listSuggestions('te', buildShoppingList([], ['tea']))).toEqual(['Tea']);
});

test('a suggestion keeps the quantity typed before it', () => {
  expect(listSuggestions('2 pints of oa')).toEqual(['2 pints of Oat milk']);
});
