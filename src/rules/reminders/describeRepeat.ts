import isDeepEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';
import type { Repeat } from '../../types/reminder';
import type { RepeatPattern } from '../../types/repeatPattern';
import type { LocalDate, LocalDateTime } from '../../types/time';
import { addDays, formatLocalDate, getDatePart, parseLocalDate } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import { parseRepeat } from './parseRepeat';
import { getWeekday, LAST_MONTH_DAY, WORKING_WEEKDAYS } from './repeatPattern';

export interface Wording {
  t: TFunction;
  dates: DateFormatter;
}

// A Monday that starts a leap year, from which weekdays and days of the year are named.
const REFERENCE_DATE = '2024-01-01';
const SUNDAY = 6;
const POSITION_NAMES = ['first', 'second', 'third', 'fourth'] as const;

/** Lists some week's dates, for naming its days. `firstWeekday` is as in `DeviceLocale`. */
export function listDatesOfWeek(firstWeekday: number): LocalDate[] {
  return Array.from({ length: 7 }, (_, index) => addDays(REFERENCE_DATE, firstWeekday - 1 + index));
}

export function joinList(parts: string[], t: TFunction): string {
  if (parts.length < 2) return parts.join('');
  return t('reminders.repeat.list', { first: parts.slice(0, -1).join(', '), last: parts.at(-1) });
}

function nameWeekdays(weekdays: number[], { t, dates }: Wording): string {
  if (isDeepEqual(weekdays, WORKING_WEEKDAYS)) return t('reminders.repeat.workingDay');
  return joinList(
    weekdays.map((weekday) => dates.formatWeekday(addDays(REFERENCE_DATE, weekday))),
    t,
  );
}

function nameMonths(months: number[], { t, dates }: Wording): string {
  const format = new Intl.DateTimeFormat(dates.languageTag, { month: 'long', timeZone: 'UTC' });
  const reference = parseLocalDate(REFERENCE_DATE);
  return joinList(
    months.map((month) => format.format(reference.month(month - 1).toDate())),
    t,
  );
}

/** "the last Friday", "the 1st and the 15th" */
export function describeDaysOfMonth(
  pattern: RepeatPattern,
  startDate: LocalDate,
  wording: Wording,
): string {
  const { t } = wording;
  const { weekdays, weekdayPosition } = pattern;
  if (weekdays.length > 0) {
    const weekday = nameWeekdays(weekdays, wording);
    if (!weekdayPosition) return weekday;
    // Sunday is the only feminine weekday in Italian.
    const group = isDeepEqual(weekdays, [SUNDAY]) ? 'sundayPositions' : 'positions';
    const position = POSITION_NAMES[weekdayPosition - 1] ?? 'last';
    return t(`reminders.repeat.${group}.${position}`, { weekday });
  }
  const monthDays =
    pattern.monthDays.length > 0 ? pattern.monthDays : [parseLocalDate(startDate).date()];
  const names = monthDays.map((count) =>
    count === LAST_MONTH_DAY
      ? t('reminders.repeat.lastDay')
      : t('reminders.repeat.monthDay', { count, ordinal: true }),
  );
  return joinList(names, t);
}

function describeDaysOfYear(pattern: RepeatPattern, startDate: LocalDate, { t, dates }: Wording) {
  const start = parseLocalDate(startDate);
  const [monthNumber = start.month() + 1] = pattern.months;
  const month = parseLocalDate(REFERENCE_DATE).month(monthNumber - 1);
  const monthDays = pattern.monthDays.length > 0 ? pattern.monthDays : [start.date()];
  const names = monthDays.map((day) =>
    dates.formatDayOfYear(formatLocalDate(month.date(Math.min(day, month.daysInMonth())))),
  );
  return joinList(names, t);
}

function describeFrequency(pattern: RepeatPattern, startDate: LocalDate, wording: Wording): string {
  const { t } = wording;
  const { unit, interval, months } = pattern;
  if (pattern.fromCompletion) {
    return t(`reminders.repeat.afterCompletion.${unit}`, { count: interval });
  }

  let text: string = t(`reminders.repeat.every.${unit}`, { count: interval });
  if (unit === 'year' && pattern.weekdays.length === 0) {
    return t('reminders.repeat.onDays', {
      text,
      days: describeDaysOfYear(pattern, startDate, wording),
    });
  }
  if (unit === 'week') {
    const weekdays = pattern.weekdays.length > 0 ? pattern.weekdays : [getWeekday(startDate)];
    const days = nameWeekdays(weekdays, wording);
    text =
      interval === 1
        ? t('reminders.repeat.everyWeekday', { days })
        : t('reminders.repeat.onDays', { text, days });
  } else if (unit === 'month' || unit === 'year') {
    text = t('reminders.repeat.onDays', {
      text,
      days: describeDaysOfMonth(pattern, startDate, wording),
    });
  }
  return months.length > 0
    ? t('reminders.repeat.inMonths', { text, months: nameMonths(months, wording) })
    : text;
}

/** Returns the length in days of "N times a day for M days", or null for any other pattern. */
export function getCourseDayCount(pattern: RepeatPattern): number | null {
  const { unit, interval, count, until, months, timesOfDay, fromCompletion } = pattern;
  const isEveryDay = unit === 'day' && interval === 1 && months.length === 0 && !fromCompletion;
  if (!isEveryDay || !count || until) return null;
  const dayCount = count / Math.max(1, timesOfDay.length);
  return Number.isInteger(dayCount) ? dayCount : null;
}

/** Says a repeat in plain words: "Every Tuesday", "3 times a day for 7 days". */
export function describeRepeat(
  repeat: Repeat & { startLocalTime: LocalDateTime },
  wording: Wording,
): string {
  const { t, dates } = wording;
  const pattern = parseRepeat(repeat);
  if (!pattern) return t('reminders.repeat.none');
  const { timesOfDay, count, until } = pattern;

  const dayCount = getCourseDayCount(pattern);
  if (dayCount) {
    const text = t('reminders.repeat.timesADay', { count: Math.max(1, timesOfDay.length) });
    return t('reminders.repeat.forDays', { text, count: dayCount });
  }

  let text = describeFrequency(pattern, getDatePart(repeat.startLocalTime), wording);
  if (timesOfDay.length > 1) {
    text = t('reminders.repeat.atTimes', {
      text,
      times: joinList(timesOfDay.map(dates.formatLocalTime), t),
    });
  }
  if (count) text = t('reminders.repeat.withCount', { text, count });
  if (until) {
    text = t('reminders.repeat.until', { text, date: dates.formatDate(getDatePart(until)) });
  }
  return text;
}
