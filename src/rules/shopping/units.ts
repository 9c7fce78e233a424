import { unitsOfMeasure } from 'parse-ingredient';
import type { UnitOfMeasure, UnitOfMeasureDefinitions } from 'parse-ingredient';

// Singular and plural pairs that parse-ingredient lacks: British packaging, then Italian.
const WORD_UNITS = `
  bar:bars block:blocks bottle:bottles case:cases crate:crates handful:handfuls jar:jars
  knob:knobs loaf:loaves packet:packets pair:pairs pot:pots pouch:pouches punnet:punnets
  rasher:rashers roll:rolls sachet:sachets sack:sacks sheet:sheets slice:slices tin:tins
  tray:trays tub:tubs tube:tubes
  barattolo:barattoli bicchiere:bicchieri bottiglia:bottiglie busta:buste bustina:bustine
  confezione:confezioni cucchiaino:cucchiaini cucchiaio:cucchiai etto:etti fetta:fette
  lattina:lattine mazzo:mazzi pacchetto:pacchetti pacco:pacchi pizzico:pizzichi rotolo:rotoli
  scatola:scatole spicchio:spicchi vasetto:vasetti`;

function defineWordUnit(pair: string): [string, UnitOfMeasure] {
  const [singular = '', plural = ''] = pair.split(':');
  return [singular, { short: singular, plural, alternates: [], type: 'count' }];
}

function defineSpellings(short: string, plural: string, spellings: string): UnitOfMeasure {
  return { short, plural, alternates: spellings.split(' ') };
}

export const ADDITIONAL_UNITS: UnitOfMeasureDefinitions = {
  ...Object.fromEntries(WORD_UNITS.trim().split(/\s+/).map(defineWordUnit)),
  gram: defineSpellings('g', 'grams', 'gr gr. gm gms gramme grammes grammo grammi'),
  kilogram: defineSpellings('kg', 'kilograms', 'kgs kilo kilos chilo chilogrammi'),
  liter: defineSpellings('l', 'liters', 'lt ltr ltrs litre litres litro litri'),
  centiliter: defineSpellings('cl', 'centiliters', 'centilitre centilitres'),
  milliliter: defineSpellings('ml', 'milliliters', 'mls millilitre millilitres millilitri'),
  dozen: defineSpellings('dz', 'dozen', 'doz dozzina dozzine'),
};

const UNITS: UnitOfMeasureDefinitions = { ...unitsOfMeasure, ...ADDITIONAL_UNITS };

// Only metric units convert: the size of a pint or a cup depends on the country.
const METRIC_UNITS = new Map([
  ['gram', { baseUnit: 'gram', factor: 1 }],
  ['kilogram', { baseUnit: 'gram', factor: 1000 }],
  ['milliliter', { baseUnit: 'milliliter', factor: 1 }],
  ['centiliter', { baseUnit: 'milliliter', factor: 10 }],
  ['deciliter', { baseUnit: 'milliliter', factor: 100 }],
  ['liter', { baseUnit: 'milliliter', factor: 1000 }],
]);

const ABBREVIATED_UNITS = new Set(['ounce', 'fluid ounce', 'pound', 'teaspoon', 'tablespoon']);

export function isMetricUnit(unit: string | null): boolean {
  return unit !== null && METRIC_UNITS.has(unit);
}

export function isPackagingUnit(unit: string | null): boolean {
  return UNITS[unit ?? '']?.type === 'count';
}

/** Amounts can be added when their `baseUnit` is equal. `factor` converts an amount to it. */
export function getUnitScale(unit: string | null): { baseUnit: string | null; factor: number } {
  return METRIC_UNITS.get(unit ?? '') ?? { baseUnit: unit, factor: 1 };
}

export function getUnitLabel(unit: string, amount: number): string {
  const definition = UNITS[unit];
  if (!definition) throw new RangeError(`Unknown unit ${unit}`);
  if (isMetricUnit(unit) || ABBREVIATED_UNITS.has(unit)) return definition.short;
  return amount > 1 ? definition.plural : unit;
}
