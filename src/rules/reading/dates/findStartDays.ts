import { resolveDays } from './resolveDays';
import type { DayRange, DaySearch } from './resolveDays';
import { hasDay } from './timeFields';
import type { TimeFields } from './timeFields';

/** A repeat whose stated first day has passed keeps its rhythm and starts at its next occurrence. */
function findStatedDays(fields: TimeFields, search: DaySearch): DayRange | null {
  const { interval, direction } = fields;
  if (!interval || interval.unit === 'minute') return resolveDays(fields, search);
  const days = resolveDays(
    fields,
    direction === 'this' ? { ...search, start: search.today } : search,
  );
  if (!days?.last.isBefore(search.start)) return days;
  const stepCount = Math.ceil(search.start.diff(days.first, interval.unit, true) / interval.amount);
  const day = days.first.add(stepCount * interval.amount, interval.unit);
  return { first: day, last: day };
}

/** A time with no day is on the first day searched. A longer repeat starts one interval from now. */
export function findStartDays(fields: TimeFields, search: DaySearch): DayRange | null {
  if (hasDay(fields)) return findStatedDays(fields, search);
  const { interval, fromCompletion, clocks } = fields;
  const startsLater =
    interval &&
    interval.unit !== 'minute' &&
    (fromCompletion || (interval.unit !== 'day' && !clocks));
  const day = startsLater ? search.today.add(interval.amount, interval.unit) : search.start;
  return { first: day, last: day };
}
