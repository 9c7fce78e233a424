import { splitShoppingText } from '../../../src/rules/reading/splitShoppingText';
import { findProductAisle } from '../../../src/rules/vocabulary/products';
import { listItemTexts } from './support';

describe('things to buy', () => {
  test.each([
    ['buy 3 tins of tuna, rice and a melon', ['3 tins of tuna', 'Rice', 'Melon']],
    ['Lidl\n- kale\n2) tofu x2\n• kombu', ['Kale', 'Tofu x2', 'Kombu']],
    ['rice pears tomato soup two limes', ['Rice', 'Pears', 'Tomato soup', 'Two limes']],
    ['water, rice, paint, jam', ['Water', 'Rice', 'Paint', 'Jam']],
    ["the rice's nearly gone", ['Rice']],
    ['get mac and cheese and peas', ['Mac and cheese', 'Peas']],
    ["we're nearly out of foil", ['Foil']],
    ['last bag of flour, need more', ['Flour']],
    ['buy eggs, free range, and jam on the way home', ['Eggs, free range', 'Jam']],
    ['buy socks for Ola and Max', ['Socks for Ola and Max']],
    ['get plums no wait pears and jam', ['Pears', 'Jam']],
    ['get plums and jam no wait not plums', ['Jam']],
  ])('reads "%s"', (text, expected) => {
    expect(listItemTexts(text, 'buy')).toEqual(expected);
  });

  test.each([
    'get a haircut',
    'get the car washed',
    'pick up Ola from school',
    'batteries in the top drawer',
    "don't buy rice",
    'Picnic on Sunday. No nuts.',
  ])('finds nothing to buy in "%s"', (text) => {
    expect(listItemTexts(text, 'buy')).toEqual([]);
  });
});

describe('tasks', () => {
  test.each([
    ['can you remind me to ring Jo and Max', ['Ring Jo and Max']],
    [
      'sweep the yard feed the hens lock the gate',
      ['Sweep the yard', 'Feed the hens', 'Lock the gate'],
    ],
    ['wash and dry the towels', ['Wash and dry the towels']],
    ['pack hats and gloves', ['Pack hats', 'Pack gloves']],
    ['put tax return on my to do list', ['Tax return']],
    ['I need to creosote the fence', ['Creosote the fence']],
    ['turn the heating on tomorrow', ['Turn the heating on']],
  ])('reads "%s"', (text, expected) => {
    expect(listItemTexts(text, 'task')).toEqual(expected);
  });
});

describe('splitShoppingText', () => {
  test('splits unknown things at separators', () => {
    expect(splitShoppingText('we need kombu; 2 widgets & jam')).toEqual([
      'Kombu',
      '2 widgets',
      'Jam',
    ]);
  });

  test('returns nothing for blank text', () => {
    expect(splitShoppingText(' \n ')).toEqual([]);
  });
});

test.each([
  ['2 pints of Milk', 'dairy'],
  ['chicken stock', 'pantry'],
  ['salmon fillets', 'meat'],
  ['frozen berries', 'frozen'],
  ['tinned peaches', 'pantry'],
  ['cookies', 'snacks'],
  ['washing-up liquid', 'household'],
  ['lemons for the cake', 'produce'],
  ['widgets', null],
])('findProductAisle puts "%s" in %s', (name, expected) => {
  expect(findProductAisle(name)).toBe(expected);
});
