import type { DAY_PART_WORDS } from '../../vocabulary/calendar';

export type DayPart = keyof typeof DAY_PART_WORDS;

/** A length of time. Hours are stored as minutes. */
export interface TimeSpan {
  amount: number;
  unit: 'minute' | 'day' | 'week' | 'month' | 'year';
}

export interface ClockTime {
  hour: number;
  minute: number;
  /** True when the text leaves am or pm open. */
  isAmbiguous: boolean;
}

export interface Period {
  unit: 'week' | 'weekend' | 'month' | 'year';
  /** 0 for the current period, 1 for the next and -1 for the last. */
  offset: number;
}

/** What a text states about a time, before it is resolved against the current date. */
export interface TimeFields {
  /** -1 is the last day of the month. */
  dayOfMonth?: number;
  month?: number;
  year?: number;
  /** The first month of a season in the northern hemisphere. */
  seasonMonth?: number;
  /** "tomorrow", "in two weeks" */
  fromToday?: TimeSpan;
  /** "the next seven days" */
  window?: TimeSpan;
  period?: Period;
  edge?: 'start' | 'middle' | 'end';
  weekdays?: number[];
  /** 2 for "the second Thursday", -1 for the last. */
  weekdayPosition?: number;
  direction?: 'this' | 'next' | 'last';
  /** "three days before", "a week on" */
  shift?: TimeSpan;
  clocks?: ClockTime[];
  dayParts?: DayPart[];
  elapsedMinutes?: number;
  interval?: TimeSpan;
  timesPerDay?: number;
  fromCompletion?: boolean;
  /** "for seven days" */
  length?: TimeSpan;
  until?: TimeFields;
  isVague?: boolean;
  /** True where a weekday describes a noun: "the Friday bus", "leftovers from Sunday". */
  isAttributive?: boolean;
  /** True after "starting" or "until", which bound a repeat. */
  isBound?: boolean;
  /** True after words such as "no wait". */
  isCorrection?: boolean;
}

/** A stretch of text that states a time. `end` is exclusive. */
export interface TimeMatch {
  start: number;
  end: number;
  fields: TimeFields;
}

export interface TimePhrase extends TimeMatch {
  /** The words that introduce the phrase, such as "by" or "starting on". May be empty. */
  preposition: string;
}

export const TODAY: TimeSpan = { amount: 0, unit: 'day' };
export const ONE_DAY: TimeSpan = { amount: 1, unit: 'day' };

export function hasDay(fields: TimeFields): boolean {
  const { dayOfMonth, month, seasonMonth, fromToday, window, period, weekdays } = fields;
  return Boolean(dayOfMonth ?? month ?? seasonMonth ?? fromToday ?? window ?? period ?? weekdays);
}

export function hasTimeOfDay({ clocks, dayParts, elapsedMinutes }: TimeFields): boolean {
  return Boolean(clocks ?? dayParts ?? elapsedMinutes);
}

/** Two sets of fields cannot describe the same time if both fill one of these groups. */
const EXCLUSIVE_GROUPS: (keyof TimeFields)[][] = [
  ['dayOfMonth'],
  ['month'],
  ['weekdays', 'elapsedMinutes'],
  ['fromToday', 'window', 'period'],
  ['clocks', 'elapsedMinutes'],
  ['shift'],
];

export function canCombine(first: TimeFields, second: TimeFields): boolean {
  return !EXCLUSIVE_GROUPS.some(
    (keys) => keys.some((key) => first[key]) && keys.some((key) => second[key]),
  );
}

/** Applies `correction` to `original`. A new day keeps the clock time, and a new time the day. */
export function replaceFields(original: TimeFields, correction: TimeFields): TimeFields {
  const { clocks, dayParts, interval, month } = original;
  if (!hasDay(correction)) return { ...original, elapsedMinutes: undefined, ...correction };
  if (correction.month && !correction.dayOfMonth) return { ...original, ...correction };
  return { clocks, dayParts, interval, month: correction.dayOfMonth && month, ...correction };
}

export function combineFields(first: TimeFields, second: TimeFields): TimeFields {
  if (second.isCorrection) return replaceFields(first, second);
  const statedEntries = Object.entries(first).filter(([, value]) => value !== undefined);
  const combined: TimeFields = { ...second, ...Object.fromEntries(statedEntries) };
  // In "on Fridays every other week" the longer interval is the one that is meant.
  const isSecondLonger =
    second.interval && (second.interval.amount > 1 || second.interval.unit === 'month');
  return isSecondLonger ? { ...combined, interval: second.interval } : combined;
}
