import { array, assert, constantFrom, integer, oneof, property, record, string } from 'fast-check';
import { formatQuantities } from '../../../src/rules/shopping/quantities';
import { buildShoppingList, listOpenRows } from '../../support/shopping';

const OPTIONS = { seed: 7, numRuns: 300 };

// An oracle that shares no table with the source: the dimension and size of each unit spelling.
const UNIT_SIZES = {
  '': ['count', 1],
  dozen: ['count', 12],
  g: ['mass', 1],
  grams: ['mass', 1],
  kg: ['mass', 1000],
  ml: ['volume', 1],
  cl: ['volume', 10],
  l: ['volume', 1000],
  litres: ['volume', 1000],
  pint: ['pint', 1],
  pints: ['pint', 1],
  tin: ['tin', 1],
  tins: ['tin', 1],
};
const SPELLINGS = [
  ['milk', 'MILK'],
  ['oat milk', 'Oat Milk'],
  ['tomato', 'Tomatoes'],
  ['crème fraîche', 'creme fraiche'],
  ['size 4 nappies', 'Size 4 nappy'],
];

const product = constantFrom(
  ...SPELLINGS.flatMap((names, productIndex) => names.map((name) => ({ name, productIndex }))),
);
const plainEntry = product.map((fields) => ({ ...fields, text: fields.name, measures: [] }));
const measuredEntry = record({
  product,
  quarterCount: integer({ min: 1, max: 2000 }),
  spread: constantFrom(0, 0, 1, 5),
  unit: constantFrom(...Object.keys(UNIT_SIZES)),
  decimalSeparator: constantFrom('.', ','),
}).map(({ product: { name, productIndex }, quarterCount, spread, unit, decimalSeparator }) => {
  const minimum = quarterCount / 4;
  const maximum = minimum + spread;
  const amount = (spread ? `${minimum}-${maximum}` : `${minimum}`).replaceAll(
    '.',
    decimalSeparator,
  );
  const text = unit ? `${amount} ${unit} of ${name}` : `${amount} ${name}`;
  return { productIndex, text, measures: [{ minimum, maximum, unit }] };
});

function readAmount(text) {
  return Number(text.replace('¼', '.25').replace('½', '.5').replace('¾', '.75'));
}

/** Reads a row back from the text that the user sees. */
function readRow({ name, quantities }) {
  const productIndex = SPELLINGS.findIndex((names) =>
    names.some((spelling) => spelling.toLowerCase() === name.toLowerCase()),
  );
  const measures = formatQuantities(quantities, '.')
    .split(' + ')
    .filter(Boolean)
    .map((text) => {
      const [range, unit = ''] = text.split(' ');
      const [minimum, maximum = minimum] = range.split('–').map(readAmount);
      return { minimum, maximum, unit };
    });
  return { productIndex, measures };
}

/** Sums thousandths of the smallest unit, by product and dimension. */
function sumMeasures(entries) {
  const totals = {};
  for (const { productIndex, measures } of entries) {
    for (const { minimum, maximum, unit } of measures) {
      const [dimension, size] = UNIT_SIZES[unit];
      const total = (totals[`${productIndex} ${dimension}`] ??= { minimum: 0, maximum: 0 });
      total.minimum += Math.round(minimum * size * 1000);
      total.maximum += Math.round(maximum * size * 1000);
    }
  }
  return totals;
}

test('merging never loses or invents a quantity', () => {
  assert(
    property(array(oneof(plainEntry, measuredEntry), { maxLength: 30, size: 'max' }), (entries) => {
      const rows = listOpenRows(buildShoppingList(entries.map(({ text }) => text)));
      expect(sumMeasures(rows.map(readRow))).toEqual(sumMeasures(entries));
    }),
    OPTIONS,
  );
});

test('every item is in exactly one row, whatever its text', () => {
  const text = oneof(
    string({ unit: 'grapheme' }),
    string({ unit: constantFrom(...'012 ,./-xgl½%(') }),
  );
  assert(
    property(array(text), (texts) => {
      const items = listOpenRows(buildShoppingList(texts)).flatMap((row) => row.items);
      expect(items.map((item) => item.text).sort()).toEqual([...texts].sort());
    }),
    OPTIONS,
  );
});
