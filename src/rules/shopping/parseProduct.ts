import { parseIngredient } from 'parse-ingredient';
import type { Ingredient, ParseIngredientOptions } from 'parse-ingredient';
import type { ParsedProduct, Quantity } from '../../types/shopping';
import { collapseWhitespace } from '../../utils/text';
import { findProducts } from '../reading/lists/nounPhrases';
import { tokeniseText } from '../reading/tokens';
import { NUMBERED_PRODUCTS } from '../vocabulary/shopping';
import { normaliseAmount } from './normaliseAmount';
import { getProductKey } from './productKey';
import { ADDITIONAL_UNITS, isPackagingUnit } from './units';

interface QuantifiedName {
  name: string;
  quantity: Quantity;
}

// Units that describe a product and do not count it: "500mg paracetamol", "30 cm ruler".
const SIZE_UNITS = 'mg milligram milligrams mm cm m meter in inch inches ft foot feet'.split(' ');
// Adjectives and letters that parse-ingredient reads as units: "6 large eggs", "4 C batteries".
const NON_UNITS = 'large medium small lg med md sm c t ear'.split(' ');

const PARSER_OPTIONS: ParseIngredientOptions = {
  additionalUOMs: ADDITIONAL_UNITS,
  ignoreUOMs: [...SIZE_UNITS, ...NON_UNITS],
  descriptionStripPrefixes: ['of', 'di', /d['’]/],
  rangeSeparators: ['or', 'to', 'o'],
  round: false,
};

const REQUEST_PREFIX =
  /^(?:(?:buy|get(?! well)|pick up|purchase|comprare|compra|prendere) )?(?:some )?(?:more )?/i;
const LEADING_AMOUNT = /^(?:[1-9¼-¾⅐-⅞]|0?\.\d)/;
const LEADING_YEAR = /^20[2-9]\d /;
// After one of these words the number belongs to the name: "7 up", "5 spice", "60 watt bulb".
const NAME_CONTINUATION = new RegExp(
  `^(?:${SIZE_UNITS.join('|')}|up|spice|ply|per ?cent|w|watt|v|volt|amp|tog|seater|year|months?|` +
    'for|cheese pizza|bean salad|formaggi|cereali|island)(?: |$)',
  'i',
);
// A volume is the capacity of these products: "50l bin bags".
const CONTAINER_NAME = /\b(?:bag|liner|sack|bin|bucket|box|pot|pan|bottle)(?:e?s)?$/i;

const TRAILING_COUNTS = [
  /^(.+?),? \(?[x×] ?(\d+)\)?$/i,
  /^(.+?),? (\d+) ?[x×]$/i,
  /^(.+?) \((\d{1,3})\)$/,
  /^(.+?)(?::| [-–]) (\d{1,3})$/,
];
const BARE_TRAILING_COUNT = /^(\D+) (\d{1,2})$/;
const TRAILING_MEASURE = /^(.+?)(?:[,:]| [-–])? \(?(\d[\d.,/–-]* ?\p{L}+)\)?$/u;

const DOZEN = 12;

function buildQuantity(minimum: number, maximum: number, unit: string | null): Quantity {
  if (unit === 'dozen') return buildQuantity(minimum * DOZEN, maximum * DOZEN, null);
  return { minimum, maximum, unit, packSize: null };
}

function isNumberPartOfName(text: string, { unitOfMeasureID: unit, description }: Ingredient) {
  if (unit === 'liter' || unit === 'milliliter') return CONTAINER_NAME.test(description);
  if (unit !== null) return false;
  const isJoinedToName = !text.endsWith(` ${description}`) || /^[%+]/.test(description);
  return isJoinedToName || NAME_CONTINUATION.test(description) || LEADING_YEAR.test(text);
}

function parseLeadingQuantity(text: string): QuantifiedName | null {
  const normalisedText = normaliseAmount(text);
  if (!LEADING_AMOUNT.test(normalisedText)) return null;
  const [ingredient] = parseIngredient(normalisedText, PARSER_OPTIONS);
  if (!ingredient?.quantity || isNumberPartOfName(normalisedText, ingredient)) return null;

  const { quantity: minimum, unitOfMeasureID: unit, unitOfMeasure: unitText } = ingredient;
  const maximum = ingredient.quantity2 ?? minimum;
  if (maximum < minimum) return null;
  const name = ingredient.description.replace(/^more /i, '');
  const quantity = buildQuantity(minimum, maximum, unit);
  if (!isPackagingUnit(unit) || unitText?.toLowerCase() !== unit) return { name, quantity };

  // "6 pack of cola" is one pack of six, unlike "6 packs of cola".
  if (unit === 'pack' && minimum > 1) {
    return { name, quantity: { ...buildQuantity(1, 1, null), packSize: quantity } };
  }
  // In "2 pot noodles" and "a can opener", the singular unit starts the name.
  const compoundName = `${unitText} ${name}`;
  const isCompound = text.endsWith(compoundName) && (minimum > 1 || /^an? /i.test(text));
  return isCompound
    ? { name: compoundName, quantity: { ...quantity, unit: null } }
    : { name, quantity };
}

function parseTrailingQuantity(text: string, pattern: RegExp): QuantifiedName | null {
  const [, name, amount] = pattern.exec(text) ?? [];
  if (!name) return null;
  const parsed = parseLeadingQuantity(`${amount} ${name}`);
  return parsed?.name === name ? parsed : null;
}

/** Moves the size out of the name of a counted product: "2 x 400g tomatoes". */
function extractPackSize(parsed: QuantifiedName): QuantifiedName {
  if (parsed.quantity.unit || parsed.quantity.packSize) return parsed;
  const content = parseLeadingQuantity(parsed.name);
  if (!content) return parsed;
  const packSize = content.quantity.packSize ?? content.quantity;
  return { name: content.name, quantity: { ...parsed.quantity, packSize } };
}

/** A bare number counts a known product ("eggs 12") unless it may be its size or grade ("nappies 4"). */
function endsWithBareCount(text: string): boolean {
  const name = tokeniseText(BARE_TRAILING_COUNT.exec(text)?.[1] ?? '');
  return findProducts(name).at(-1)?.endIndex === name.length && !NUMBERED_PRODUCTS.occursIn(name);
}

function parseQuantity(text: string): QuantifiedName | null {
  const countPattern = endsWithBareCount(text)
    ? BARE_TRAILING_COUNT
    : TRAILING_COUNTS.find((pattern) => pattern.test(text));
  const parsed = countPattern
    ? parseTrailingQuantity(text, countPattern)
    : (parseLeadingQuantity(text) ?? parseTrailingQuantity(text, TRAILING_MEASURE));
  return parsed && extractPackSize(parsed);
}

/** Separates an item's text into product and quantity. An ambiguous number stays in the name. */
export function parseProduct(itemText: string): ParsedProduct {
  const text = collapseWhitespace(itemText).replace(REQUEST_PREFIX, '');
  const { name, quantity } = parseQuantity(text) ?? { name: text, quantity: null };
  return { productKey: getProductKey(name), name, quantity };
}
