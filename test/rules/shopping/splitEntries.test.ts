import { splitIntoItemTexts, splitOffLastEntry } from '../../../src/rules/shopping/splitEntries';

test.each([
  ['milk, eggs and bread', ['Milk', 'Eggs', 'Bread']],
  ['we need milk eggs bread', ['Milk', 'Eggs', 'Bread']],
  ['salt and vinegar crisps', ['Salt and vinegar crisps']],
  ['milk,2 lemons;rice\r\n\r\ntea, ', ['Milk', '2 lemons', 'Rice', 'Tea']],
  ['1,5 l latte, uova e pane', ['1,5 l latte', 'Uova', 'Pane']],
  ['bread and milk chocolate', ['Bread', 'Milk chocolate']],
  ['onion bagels, honey ham', ['Onion bagels', 'Honey ham']],
  ['honey mustard chicken, rice', ['Honey mustard chicken', 'Rice']],
  ['eggs - 12', ['Eggs - 12']],
  ['one and a half kilos of rice', ['One and a half kilos of rice']],
  ['vitamin e cream', ['Vitamin e cream']],
  ['card (blue, not pink), tape', ['Card (blue, not pink)', 'Tape']],
  ['牛奶，鸡蛋、面包', ['牛奶', '鸡蛋', '面包']],
  ['حليب، خبز', ['حليب', 'خبز']],
  [' , ,', []],
])('typed, %j is split into %j', (text, expected) => {
  expect(splitIntoItemTexts(text, 'text')).toEqual(expected);
});

test('two dictated products need no separator', () => {
  expect(splitIntoItemTexts('2 pints of milk 6 eggs', 'voice')).toEqual([
    '2 pints of milk',
    '6 eggs',
  ]);
});

test('an entry keeps the words that qualify it', () => {
  const text = 'Cheese from the market if it is cheap';
  expect(splitIntoItemTexts(text, 'text')).toEqual([text]);
});

test('the entry being typed is the text after the last separator', () => {
  expect(splitOffLastEntry('eggs, 2 mi')).toEqual({ earlierText: 'eggs', lastEntry: '2 mi' });
});
