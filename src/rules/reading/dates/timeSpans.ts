import type { TimeSpan } from './timeFields';

const UNITS: [pattern: string, span: TimeSpan][] = [
  ['seconds|secs?', { amount: 1 / 60, unit: 'minute' }],
  ['minutes?|mins?', { amount: 1, unit: 'minute' }],
  ['hours?|hrs?|h', { amount: 60, unit: 'minute' }],
  ['days?', { amount: 1, unit: 'day' }],
  ['weeks?|wks?', { amount: 1, unit: 'week' }],
  ['fortnights?', { amount: 2, unit: 'week' }],
  ['months?|mths?', { amount: 1, unit: 'month' }],
  ['years?|yrs?', { amount: 1, unit: 'year' }],
];
const AMOUNTS: [pattern: string, amount: number][] = [
  ['3 quarters of an', 0.75],
  ['(?:a )?quarter(?: of an)?', 0.25],
  ['(?:a )?half(?: an?)?', 0.5],
  ['(?:a )?couple(?: of)?', 2],
  ['(?:a )?few', 3],
  ['an?|another', 1],
];
/** The next smaller unit, in which a fraction of a calendar unit is counted. */
const SUBDIVISIONS: Record<Exclude<TimeSpan['unit'], 'minute'>, TimeSpan> = {
  day: { amount: 24 * 60, unit: 'minute' },
  week: { amount: 7, unit: 'day' },
  month: { amount: 30, unit: 'day' },
  year: { amount: 12, unit: 'month' },
};

export const UNIT = `(?:${UNITS.map(([pattern]) => pattern).join('|')})`;
const AMOUNT = `(?:\\d{1,3}(?:\\.\\d{1,2})? ?|(?:${AMOUNTS.map(([pattern]) => pattern).join('|')}) )`;

/** Matches a length of time in normalised text: "2 weeks", "an hour and a half", "1h 20 min". */
export const SPAN = `${AMOUNT}(?:and a half |more )?${UNIT}(?: and a half| (?:and )?\\d{1,2} ?min(?:ute)?s?)?`;

const UNIT_PATTERN = new RegExp(
  `(?:^|[\\d ])(?:${UNITS.map(([pattern]) => `(${pattern})`).join('|')})\\b`,
);
const AMOUNT_PATTERN = new RegExp(`^(?:${AMOUNTS.map(([pattern]) => `(${pattern})`).join('|')}) `);

function findMatchedValue<Value>(rows: [string, Value][], match: RegExpExecArray | null) {
  return rows.find((_, index) => match?.[index + 1])?.[1];
}

/** Reads text that matches `SPAN` or `UNIT`. */
export function parseSpan(text: string): TimeSpan {
  const base = findMatchedValue(UNITS, UNIT_PATTERN.exec(text)) ?? { amount: 1, unit: 'day' };
  const count = findMatchedValue(AMOUNTS, AMOUNT_PATTERN.exec(text)) ?? (parseFloat(text) || 1);
  const amount = base.amount * (count + (text.includes('and a half') ? 0.5 : 0));
  if (base.unit === 'minute') {
    const extraMinutes = Number(/[a-z] (\d+) ?min/.exec(text)?.[1] ?? 0);
    return { amount: Math.ceil(amount + extraMinutes), unit: 'minute' };
  }
  if (Number.isInteger(amount)) return { amount, unit: base.unit };
  const subdivision = SUBDIVISIONS[base.unit];
  return { amount: Math.ceil(amount * subdivision.amount), unit: subdivision.unit };
}

export function negateSpan({ amount, unit }: TimeSpan): TimeSpan {
  return { amount: -amount, unit };
}
