import type { Quantity } from '../../types/shopping';
import { groupBy } from '../../utils/collections';
import { getUnitLabel, getUnitScale, isMetricUnit } from './units';

const DECIMAL_PLACES = 6;
const FRACTION_GLYPHS = new Map([
  ['0.250', '¼'],
  ['0.333', '⅓'],
  ['0.500', '½'],
  ['0.667', '⅔'],
  ['0.750', '¾'],
]);

function getCompatibilityKey({ unit, packSize }: Quantity): string | null {
  return packSize ? JSON.stringify(packSize) : getUnitScale(unit).baseUnit;
}

/** The sum has the larger of the two units. */
function addQuantities(first: Quantity, second: Quantity): Quantity {
  const ratio = getUnitScale(second.unit).factor / getUnitScale(first.unit).factor;
  if (ratio > 1) return addQuantities(second, first);
  return {
    ...first,
    minimum: first.minimum + second.minimum * ratio,
    maximum: first.maximum + second.maximum * ratio,
  };
}

/** Adds the quantities whose units agree, and returns one total for each group. */
export function mergeQuantities(quantities: Quantity[]): Quantity[] {
  if (quantities.length < 2) return quantities;
  const groups = groupBy(quantities, getCompatibilityKey);
  return Array.from(groups.values(), (group) => group.reduce(addQuantities));
}

function formatAmount(amount: number, unit: string | null, decimalSeparator: string): string {
  const glyph = FRACTION_GLYPHS.get((amount % 1).toFixed(3));
  if (glyph && !isMetricUnit(unit)) return `${Math.floor(amount) || ''}${glyph}`;
  return String(Number(amount.toFixed(DECIMAL_PLACES))).replace('.', decimalSeparator);
}

function formatRange({ minimum, maximum, unit }: Quantity, decimalSeparator: string): string {
  const amounts = minimum === maximum ? [minimum] : [minimum, maximum];
  return amounts.map((amount) => formatAmount(amount, unit, decimalSeparator)).join('–');
}

function formatQuantity(quantity: Quantity, decimalSeparator: string): string {
  const { maximum, unit, packSize } = quantity;
  const range = formatRange(quantity, decimalSeparator);
  if (!packSize) return unit ? `${range} ${getUnitLabel(unit, maximum)}` : range;
  const multiple = `${range} × ${formatRange(packSize, decimalSeparator)}`;
  return packSize.unit ? `${multiple} ${getUnitLabel(packSize.unit, 1)}` : multiple;
}

/** "1.5 l + 2 pints", or an empty string when there is no quantity. */
export function formatQuantities(quantities: Quantity[], decimalSeparator: string): string {
  return quantities.map((quantity) => formatQuantity(quantity, decimalSeparator)).join(' + ');
}
