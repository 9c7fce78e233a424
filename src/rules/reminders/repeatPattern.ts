import { Frequency, RRule, Weekday } from 'rrule';
import type { Options } from 'rrule';
import type { Repeat } from '../../types/reminder';
import type { RepeatPattern, RepeatUnit } from '../../types/repeatPattern';
import type { LocalDate } from '../../types/time';
import { parseLocalDate } from '../time/calendar';

export const REPEAT_LIMITS = { interval: 999, count: 999, timesOfDay: 24 } as const;
export const LAST_POSITION = -1;
export const LAST_MONTH_DAY = 31;
export const SHORTEST_MONTH_LENGTH = 28;
export const WORKING_WEEKDAYS = [0, 1, 2, 3, 4];
export const END_OF_DAY = '23:59';

export const FREQUENCIES: Record<RepeatUnit, Frequency> = {
  hour: Frequency.HOURLY,
  day: Frequency.DAILY,
  week: Frequency.WEEKLY,
  month: Frequency.MONTHLY,
  year: Frequency.YEARLY,
};

export function createPattern(
  unit: RepeatUnit,
  fields: Partial<RepeatPattern> = {},
): RepeatPattern {
  return {
    unit,
    interval: 1,
    weekdays: [],
    weekdayPosition: null,
    monthDays: [],
    months: [],
    timesOfDay: [],
    count: null,
    until: null,
    fromCompletion: false,
    ...fields,
  };
}

/** Returns the weekday of `date` in the numbering of `RepeatPattern.weekdays`. */
export function getWeekday(date: LocalDate): number {
  return (parseLocalDate(date).day() + 6) % 7;
}

// RFC 5545 skips a month that lacks the day. "The last of days 28 to 30" clamps to its end instead.
function buildClampedDayOptions(monthDays: number[]): Partial<Options> {
  const earlyDays = monthDays.filter((day) => day <= SHORTEST_MONTH_LENGTH);
  const lateDay = monthDays.find((day) => day > SHORTEST_MONTH_LENGTH);
  if (lateDay === undefined) return { bymonthday: earlyDays };
  if (lateDay === LAST_MONTH_DAY) return { bymonthday: [...earlyDays, LAST_POSITION] };
  return {
    bymonthday: [...earlyDays, ...[28, 29, 30].filter((day) => day <= lateDay)],
    bysetpos: [...earlyDays.map((_, index) => index + 1), LAST_POSITION],
  };
}

function buildSharedOptions(pattern: RepeatPattern): Partial<Options> {
  const { unit, interval, weekdays, weekdayPosition, months } = pattern;
  const options: Partial<Options> = { freq: FREQUENCIES[unit] };
  if (interval > 1) options.interval = interval;
  if (months.length > 0) options.bymonth = months;
  if (weekdays.length === 1) {
    options.byweekday = weekdays.map((day) => new Weekday(day, weekdayPosition ?? undefined));
  } else if (weekdays.length > 1) {
    options.byweekday = weekdays;
    if (weekdayPosition) options.bysetpos = weekdayPosition;
  }
  return options;
}

/** Returns standard options that select the dates of `pattern`, without its times and its end. */
export function buildDateOptions(pattern: RepeatPattern, startDate: LocalDate): Partial<Options> {
  const { unit, weekdays, monthDays } = pattern;
  const start = parseLocalDate(startDate);
  const options = buildSharedOptions(pattern);
  if (unit === 'year') options.bymonth ??= start.month() + 1;
  if (unit === 'hour' || unit === 'day' || weekdays.length > 0) return options;
  if (unit === 'week') return { ...options, byweekday: [getWeekday(startDate)] };
  return {
    ...options,
    ...buildClampedDayOptions(monthDays.length > 0 ? monthDays : [start.date()]),
  };
}

export function formatRule(options: Partial<Options>): string {
  return RRule.optionsToString(options).replace('RRULE:', '');
}

/** The inverse of `parseRepeat`. */
export function formatRepeat(pattern: RepeatPattern): Repeat {
  const { monthDays, count, until, timesOfDay, fromCompletion } = pattern;
  const rule = formatRule({ ...buildSharedOptions(pattern), bymonthday: monthDays, count });
  // rrule would write UNTIL as UTC, and this one is a local time.
  const untilPart = until ? `;UNTIL=${parseLocalDate(until).format('YYYYMMDD[T]HHmmss')}` : '';
  return { rule: rule + untilPart, timesOfDay, fromCompletion };
}
