import type { Dayjs } from 'dayjs';
import type { Repeat } from '../../../types/reminder';
import type { LocalTime } from '../../../types/time';
import { REPEAT_LIMITS } from '../../reminders/repeatPattern';
import { WEEKDAY_PREFIXES } from '../../vocabulary/calendar';
import { resolveDays } from './resolveDays';
import type { DaySearch } from './resolveDays';
import type { TimeFields, TimeSpan } from './timeFields';

const MINUTES_PER_HOUR = 60;
const FREQUENCIES = {
  minute: 'HOURLY',
  day: 'DAILY',
  week: 'WEEKLY',
  month: 'MONTHLY',
  year: 'YEARLY',
};

function formatDays({ weekdays, weekdayPosition, dayOfMonth }: TimeFields, unit: TimeSpan['unit']) {
  const codes = weekdays?.map((weekday) => WEEKDAY_PREFIXES[weekday]?.toUpperCase());
  if (unit === 'week' && codes) return `BYDAY=${codes.join(',')}`;
  if (unit !== 'month') return null;
  if (dayOfMonth) return dayOfMonth === -1 ? 'BYMONTHDAY=-1' : null;
  return codes ? `BYDAY=${weekdayPosition ?? 1}${codes[0]}` : null;
}

/** A course of doses ends after a count, so that a late start loses none. Others end on a date. */
function formatEnd(fields: TimeFields, interval: TimeSpan, timeCount: number, search: DaySearch) {
  const formatUntil = (day: Dayjs) => `UNTIL=${day.format('YYYYMMDD')}`;
  const { start } = search;
  if (!fields.length) {
    const days = fields.until && resolveDays(fields.until, search);
    return days ? formatUntil(days.last) : null;
  }
  const end = start.add(fields.length.amount, fields.length.unit);
  const lastDayPart = formatUntil(end.subtract(1, 'day'));
  const formatCount = (count: number) =>
    count <= REPEAT_LIMITS.count ? `COUNT=${Math.max(1, count)}` : lastDayPart;
  if (interval.unit === 'minute') {
    return formatCount(Math.floor(end.diff(start, 'minute') / interval.amount));
  }
  // In "daily for 20 minutes" the length is that of each occurrence.
  if (fields.length.unit === 'minute') return null;
  if (interval.unit !== 'day') return lastDayPart;
  return formatCount(Math.ceil(end.diff(start, 'day') / interval.amount) * Math.max(1, timeCount));
}

/**
 * `search.start` is the day of the first occurrence. Returns null if `fields` hold no interval, or
 * one that is not a whole number of hours.
 */
export function buildRepeat(
  fields: TimeFields,
  times: LocalTime[],
  search: DaySearch,
): Repeat | null {
  const { interval, fromCompletion = false } = fields;
  if (!interval) return null;
  const stepCount =
    interval.unit === 'minute' ? interval.amount / MINUTES_PER_HOUR : interval.amount;
  if (!Number.isInteger(stepCount) || stepCount > REPEAT_LIMITS.interval) return null;
  const parts = [
    `FREQ=${FREQUENCIES[interval.unit]}`,
    stepCount > 1 && `INTERVAL=${stepCount}`,
    formatDays(fields, interval.unit),
    formatEnd(fields, interval, times.length, search),
  ];
  const timesOfDay = times.length > 1 && interval.unit !== 'minute' ? times : [];
  return { rule: parts.filter(Boolean).join(';'), timesOfDay, fromCompletion };
}
