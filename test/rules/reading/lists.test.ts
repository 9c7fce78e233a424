import { splitShoppingText } from '../../../src/rules/reading/splitShoppingText';
import { findProductAisle } from '../../../src/rules/vocabulary/products';
import { listItemTexts, readEnglishNote } from './support';

describe('items to buy', () => {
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
    ['get plums er no pears', ['Pears']],
    ['need plums and jam never mind the jam', ['Plums']],
    ["we haven't got any leeks or kale", ['Leeks', 'Kale']],
    ['the rice has run out and so has the jam', ['Rice', 'Jam']],
    ["the wok's broken, need a new one", ['Wok']],
    ['Lidl for rice then Ikea for candles', ['Rice', 'Candles']],
    ['buy jam and still water', ['Jam', 'Still water']],
    ['get him a gnomon', ['Gnomon']],
  ])('reads "%s"', (text, expected) => {
    expect(listItemTexts(text, 'buy')).toEqual(expected);
  });

  test.each([
    ['a quantity', 'buy a gnomon two plinths', ['Gnomon', 'Two plinths']],
    ['a plural', 'buy plinths finials', ['Plinths', 'Finials']],
    ['a brand', 'buy eggs walkers crisps', ['Eggs', 'Walkers crisps']],
    ['a trailing count', 'buy rice x2 kombu', ['Rice x2', 'Kombu']],
  ])('finds the boundary at %s in dictation', (_, text, expected) => {
    expect(listItemTexts(text, 'buy')).toEqual(expected);
  });

  test.each([
    'buy jam the old jar has gone mouldy',
    'buy jam, nothing too sweet',
    "buy jam, everyone's starving",
    "fairly sure we're out of jam",
    'need jam Ola ate it all',
    'would you mind getting jam',
    'Ola asked me to get jam',
    'if you pass a shop we could use jam',
    "we've got rice just need jam",
  ])('omits the comment in "%s"', (text) => {
    expect(listItemTexts(text, 'buy')).toEqual(['Jam']);
  });

  test.each([
    'get a haircut',
    'get the car washed',
    'pick up Ola from school',
    'batteries in the top drawer',
    "don't buy rice",
    "I don't think we need rice",
    "Ola's bringing rice and jam",
    'finished the puzzle',
    'Ola cooked rice and peas',
    'Picnic on Sunday. No nuts.',
  ])('finds nothing to buy in "%s"', (text) => {
    expect(listItemTexts(text, 'buy')).toEqual([]);
  });
});

describe('a request that names a list', () => {
  test.each([
    'add jam',
    'add jam to the groceries',
    "we're low on jam, can you add it",
    'could I have jam put on the list',
    'start a shopping list with jam',
    'swap the honey on my list for jam',
  ])('makes no item of its own wording in "%s"', (text) => {
    expect(readEnglishNote(text).items).toMatchObject([{ text: 'Jam', kind: 'buy' }]);
  });

  test('leaves an earlier instruction off the list', () => {
    expect(listItemTexts('put the bins out and add jam to the list', 'buy')).toEqual(['Jam']);
  });

  test('makes a task of a verb with an object', () => {
    expect(listItemTexts('put paint the gate on my list', 'task')).toEqual(['Paint the gate']);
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
  test('splits unknown items at separators', () => {
    expect(splitShoppingText('we need kombu; 2 widgets & jam')).toEqual([
      'Kombu',
      '2 widgets',
      'Jam',
    ]);
  });

  test.each([
    '1,5 l latte',
    'One and a half kilos of rice',
    'A pound and a half of mince',
    'Milk chocolate',
    'Onion bagels',
    'Sugar snap peas',
    'Sugar free jam',
  ])('keeps "%s" whole', (text) => {
    expect(splitShoppingText(text)).toEqual([text]);
  });

  test('splits before a half that counts the next product', () => {
    expect(splitShoppingText('jam and a half dozen eggs')).toEqual(['Jam', 'A half dozen eggs']);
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
