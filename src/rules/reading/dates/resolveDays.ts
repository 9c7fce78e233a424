import type { Dayjs } from 'dayjs';
import type { ReadingContext } from '../../../types/reading';
import { getDatePart, parseLocalDate } from '../../time/calendar';
import { SOUTHERN_REGIONS } from '../../vocabulary/calendar';
import { isInRegions } from './findFragments';
import type { Period, TimeFields } from './timeFields';

/** Both days are included. */
export interface DayRange {
  first: Dayjs;
  last: Dayjs;
}

/** Where and in which direction to look for a day that recurs, such as "Tuesday" or "the 15th". */
export interface DaySearch {
  today: Dayjs;
  start: Dayjs;
  step: 1 | -1;
  isSouthern: boolean;
}

/** 29 February can be eight years away. */
const MAX_SEARCH_STEPS = 9;

export function createDaySearch({ now, languageTag }: ReadingContext, step: 1 | -1 = 1): DaySearch {
  const today = parseLocalDate(getDatePart(now));
  return { today, start: today, step, isSouthern: isInRegions(languageTag, SOUTHERN_REGIONS) };
}

function toRange(day: Dayjs): DayRange {
  return { first: day, last: day };
}

function findWeekday(start: Dayjs, weekday: number, step = 1): Dayjs {
  return start.add(step * ((step * (weekday - start.day()) + 7) % 7), 'day');
}

function getMonthRange(first: Dayjs, monthCount = 1): DayRange {
  return { first, last: first.add(monthCount, 'month').subtract(1, 'day') };
}

function resolvePeriod({ unit, offset }: Period, today: Dayjs): DayRange {
  if (unit === 'month' || unit === 'year') {
    return getMonthRange(today.startOf(unit).add(offset, unit), unit === 'year' ? 12 : 1);
  }
  const monday = findWeekday(today, 1, -1).add(offset, 'week');
  return { first: monday.add(unit === 'weekend' ? 5 : 0, 'day'), last: monday.add(6, 'day') };
}

/** Picks the day that `fields` name within `range`. Returns null if the month lacks that day. */
function narrowRange(range: DayRange, fields: TimeFields): DayRange | null {
  const { dayOfMonth, weekdays: [weekday] = [], weekdayPosition = 1, edge } = fields;
  const { first, last } = range;
  if (dayOfMonth === -1) return toRange(last);
  if (dayOfMonth) return dayOfMonth <= first.daysInMonth() ? toRange(first.date(dayOfMonth)) : null;
  if (weekday !== undefined) {
    if (weekdayPosition === -1) return toRange(findWeekday(last, weekday, -1));
    return toRange(findWeekday(first, weekday).add(weekdayPosition - 1, 'week'));
  }
  if (edge === 'start') return toRange(first);
  if (edge === 'middle') {
    return toRange(first.add(Math.floor((last.diff(first, 'day') - 1) / 2), 'day'));
  }
  if (edge === 'end') return toRange(fields.period?.unit === 'week' ? findWeekday(first, 5) : last);
  return range;
}

function searchMonths(fields: TimeFields, search: DaySearch): DayRange | null {
  const { seasonMonth, year, direction } = fields;
  const month = seasonMonth
    ? ((seasonMonth + (search.isSouthern ? 5 : -1)) % 12) + 1
    : fields.month;
  const step = direction === 'last' ? -1 : direction ? 1 : search.step;
  const thisMonth = search.start.startOf('month');
  const base = month ? thisMonth.month(month - 1) : thisMonth;
  if (year) return narrowRange(getMonthRange(base.year(year)), fields);

  const excludesStart = (direction === 'next' || direction === 'last') && !fields.weekdays;
  for (let count = 0; count < MAX_SEARCH_STEPS; count += 1) {
    const first = base.add(count * step, month ? 'year' : 'month');
    const range = narrowRange(getMonthRange(first, seasonMonth ? 3 : 1), fields);
    if (!range) continue;
    const [nearEnd, farEnd] = step === 1 ? [range.first, range.last] : [range.last, range.first];
    const isReached = excludesStart
      ? step * nearEnd.diff(search.start) > 0
      : step * farEnd.diff(search.start) >= 0;
    if (isReached) return range;
  }
  return null;
}

function resolveWeekday(weekday: number, { direction }: TimeFields, search: DaySearch): Dayjs {
  const { today, start, step } = search;
  if (direction === 'last') return findWeekday(today.subtract(1, 'day'), weekday, -1);
  if (direction !== 'next') return findWeekday(start, weekday, step);
  return findWeekday(resolvePeriod({ unit: 'week', offset: 1 }, today).first, weekday);
}

function resolveUnshiftedDays(fields: TimeFields, search: DaySearch): DayRange | null {
  const {
    dayOfMonth,
    month,
    seasonMonth,
    fromToday,
    window,
    period,
    weekdays: [weekday] = [],
  } = fields;
  const { today } = search;
  if (period && !month && (!dayOfMonth || period.unit === 'month')) {
    return narrowRange(resolvePeriod(period, today), fields);
  }
  if (dayOfMonth || month || seasonMonth || fields.weekdayPosition) {
    const year = period?.unit === 'year' ? today.year() + period.offset : fields.year;
    return searchMonths({ ...fields, year }, search);
  }
  if (fromToday) {
    const day = today.add(fromToday.amount, fromToday.unit);
    if (weekday === undefined || fromToday.unit === 'day') return toRange(day);
    return narrowRange(resolvePeriod({ unit: 'week', offset: 0 }, day), fields);
  }
  if (window) {
    const end = today.add(window.amount, window.unit).startOf('day');
    return window.amount < 0 ? { first: end, last: today } : { first: today, last: end };
  }
  return weekday === undefined ? null : toRange(resolveWeekday(weekday, fields, search));
}

/** Returns the days that `fields` name, or null if they name none or an impossible one. */
export function resolveDays(fields: TimeFields, search: DaySearch): DayRange | null {
  const range = resolveUnshiftedDays(fields, search);
  if (!range || !fields.shift || fields.shift.unit === 'minute') return range;
  const { amount, unit } = fields.shift;
  return { first: range.first.add(amount, unit), last: range.last.add(amount, unit) };
}
