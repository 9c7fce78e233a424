import { moveAisle, resolveAisleOrder } from '../../../src/rules/shopping/aisles';
import { formatQuantities } from '../../../src/rules/shopping/quantities';
import { AISLES } from '../../../src/rules/vocabulary/products';
import { buildShoppingList, describeRow, listOpenRows } from '../../support/shopping';

function describeList(texts) {
  return listOpenRows(buildShoppingList(texts)).map(describeRow);
}

test('"Milk" and "2 milk" are one row of 2, and "oat milk" is another', () => {
  expect(describeList(['Milk', '2 milk', 'oat milk'])).toEqual(['Milk · 2', 'Oat milk']);
});

test.each([
  [['1 l milk', '2 litres of milk'], 'Milk · 3 l'],
  [['500g mince', '1 kg mince'], 'Mince · 1.5 kg'],
  [['1 pint of milk', '2 pints milk'], 'Milk · 3 pints'],
  [['a dozen eggs', '3 eggs'], 'Eggs · 15'],
  [['1 lemon', '2-3 lemons'], 'Lemons · 3–4'],
  [['1/3 cup oil', '2/3 cup oil'], 'Oil · 1 cup'],
  [['2 x 400g beans', '400g beans x1'], 'Beans · 3 × 400 g'],
])('%j are added up as "%s"', (texts, expected) => {
  expect(describeList(texts)).toEqual([expected]);
});

test.each([
  [['2 pints of milk', '1 l milk'], 'Milk · 2 pints + 1 l'],
  [['3 onions', '1 kg onions', 'an onion'], 'Onions · 4 + 1 kg'],
  [['6 pack of cola', '2 packs of cola'], 'Cola · 1 × 6 pack + 2 packs'],
])('%j are listed side by side as "%s"', (texts, expected) => {
  expect(describeList(texts)).toEqual([expected]);
});

test('a product named twice without a quantity has none', () => {
  expect(describeList(['bread', 'Bread'])).toEqual(['Bread']);
});

test('a quantity uses the given decimal separator', () => {
  const [row] = listOpenRows(buildShoppingList(['1,5 l latte']));
  expect(formatQuantities(row.quantities, ',')).toBe('1,5 l');
});

test('rows are grouped by aisle, with unknown products last', () => {
  const { aisles } = buildShoppingList(['zorblat', 'milk', 'pears', 'apples']);
  expect(aisles.map(({ aisle, rows }) => [aisle, rows.map(describeRow)])).toEqual([
    ['produce', ['Apples', 'Pears']],
    ['dairy', ['Milk']],
    ['other', ['Zorblat']],
  ]);
});

test.each([
  ['1,5 l latte intero', 'dairy'],
  ['latte in polvere', 'baby'],
  ['un limone', 'produce'],
  ['succo di limone', 'drinks'],
])('the Italian "%s" is in the %s aisle', (text, expected) => {
  expect(buildShoppingList([text]).aisles[0].aisle).toBe(expected);
});

test('a stored order with unknown and repeated ids still holds each aisle once', () => {
  const order = resolveAisleOrder(['pets', 'garden', 'pets']);
  expect(order).toEqual(['pets', ...AISLES.filter((aisle) => aisle !== 'pets')]);
});

test('an aisle moves past its neighbour', () => {
  expect(moveAisle(['produce', 'bakery', 'meat'], 'produce', 'down')).toEqual([
    'bakery',
    'produce',
    'meat',
  ]);
});
