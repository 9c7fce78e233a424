import { parseProduct } from '../../../src/rules/shopping/parseProduct';
import { formatQuantities } from '../../../src/rules/shopping/quantities';

test.each([
  ['2 pints of milk', '2 pints', 'milk'],
  ['500g mince', '500 g', 'mince'],
  ['mince 500g', '500 g', 'mince'],
  ['milk (2 pints)', '2 pints', 'milk'],
  ['tomatoes x2', '2', 'tomatoes'],
  ['2x tomatoes', '2', 'tomatoes'],
  ['a dozen eggs', '12', 'eggs'],
  ['Half a dozen eggs', '6', 'eggs'],
  ['6 large eggs', '6', 'large eggs'],
  ['Two lemons', '2', 'lemons'],
  ['Buy 2 more lemons', '2', 'lemons'],
  ['2-3 apples', '2–3', 'apples'],
  ['two or three pears', '2–3', 'pears'],
  ['1 1/2 cups flour', '1½ cups', 'flour'],
  ['a loaf of bread', '1 loaf', 'bread'],
  ['2 x 400g chickpeas', '2 × 400 g', 'chickpeas'],
  ['6 pack of cola', '1 × 6 pack', 'cola'],
  ['2 packs of size 4 nappies', '2 packs', 'size 4 nappies'],
  ['2 7up', '2', '7up'],
  ['a can opener', '1', 'can opener'],
  ['2 pot noodles', '2', 'pot noodles'],
  ['1,000 napkins', '1000', 'napkins'],
  ['1,5 l latte', '1.5 l', 'latte'],
  ['1.000 g farina', '1000 g', 'farina'],
  ['1,250 kg farina', '1.25 kg', 'farina'],
  ['mezzo chilo di pane', '0.5 kg', 'pane'],
  ['due bottiglie d’acqua', '2 bottiglie', 'acqua'],
])('"%s" is %s of %s', (text, expectedQuantity, expectedName) => {
  const { name, quantity } = parseProduct(text);
  expect([formatQuantities([quantity], '.'), name]).toEqual([expectedQuantity, expectedName]);
});

test.each([
  '7up',
  '7 up',
  '2% milk',
  'size 4 nappies',
  'omega 3',
  'nappies 4',
  'sun cream 50',
  '00 flour',
  'five spice',
  '2 in 1 shampoo',
  '500mg paracetamol',
  'paracetamol 500 mg',
  '50l bin bags',
  '9v battery',
  '2027 calendar',
  'iPhone 15 case',
  'a few lemons',
])('"%s" is a name without a quantity', (text) => {
  expect(parseProduct(text)).toMatchObject({ name: text, quantity: null });
});

test.each([
  ['MILK', 'Buy some milk'],
  ['Crème fraîche', 'creme fraiche'],
  ['tomato', 'Tomatoes'],
  ['strawberry', 'strawberries'],
  ['chilli', 'chillies'],
  ['bay leaf', 'bay leaves'],
  ['washing-up liquid', 'washing up liquid'],
  ['un limone', 'limoni'],
])('"%s" and "%s" are one product', (first, second) => {
  expect(parseProduct(first).productKey).toBe(parseProduct(second).productKey);
});

test.each([
  ['milk', 'oat milk'],
  ['milk chocolate', 'chocolate milk'],
  ['ice', 'icing'],
  ['size 4 nappies', 'size 5 nappies'],
  ['pesca', 'pesce'],
  ['🍎', '🍌'],
])('"%s" and "%s" are different products', (first, second) => {
  expect(parseProduct(first).productKey).not.toBe(parseProduct(second).productKey);
});

test('a bare number after a known product is its count', () => {
  expect(parseProduct('eggs 12')).toEqual(parseProduct('12 eggs'));
});
