import type { Instant, LocalDate, LocalTime } from '../../types/time';
import {
  countDaysBetween,
  getDatePart,
  getTimePart,
  joinDateAndTime,
  parseLocalDate,
} from './calendar';
import { toLocalDateTime } from './zones';

interface DateFormatterOptions {
  languageTag: string;
  uses24HourClock: boolean;
  timeZone: string;
  today: LocalDate;
  dayNames: { yesterday: string; today: string; tomorrow: string };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;

export function createDateFormatter(options: DateFormatterOptions) {
  const { languageTag, uses24HourClock, timeZone, today, dayNames } = options;

  // Constructing an Intl.DateTimeFormat is slow, so each one is built once, on first use.
  function defineFormat(formatOptions: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (localValue: string) => {
      format ??= new Intl.DateTimeFormat(languageTag, { ...formatOptions, timeZone: 'UTC' });
      return format.format(parseLocalDate(localValue).toDate());
    };
  }

  const formatClock = defineFormat({
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const formatShortWeekday = defineFormat({ weekday: 'short' });
  const formatDayAndMonth = defineFormat({ day: 'numeric', month: 'short' });
  const formatWithWeekday = defineFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const formatWithYear = defineFormat({ day: 'numeric', month: 'short', year: 'numeric' });

  function isThisYear(date: LocalDate) {
    return parseLocalDate(date).isSame(parseLocalDate(today), 'year');
  }

  /** "15:00" */
  function formatLocalTime(time: LocalTime): string {
    return formatClock(joinDateAndTime(today, time));
  }

  /** "Tue 12 Jan", or "12 Jan 2028" in another year. */
  function formatDate(date: LocalDate): string {
    return isThisYear(date) ? formatWithWeekday(date) : formatWithYear(date);
  }

  /** "Today", "Tue" within the coming week, otherwise "12 Jan". */
  function formatRelativeDate(date: LocalDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === -1) return dayNames.yesterday;
    if (dayCount === 0) return dayNames.today;
    if (dayCount === 1) return dayNames.tomorrow;
    if (dayCount > 1 && dayCount < 7) return formatShortWeekday(date);
    return isThisYear(date) ? formatDayAndMonth(date) : formatWithYear(date);
  }

  function splitInstant(instant: Instant) {
    const localDateTime = toLocalDateTime(instant, timeZone);
    return { date: getDatePart(localDateTime), time: getTimePart(localDateTime) };
  }

  return {
    languageTag,
    timeZone,
    today,
    splitInstant,
    formatLocalTime,
    formatDate,
    formatRelativeDate,
    /** "Tue" */
    formatShortWeekday,
    /** "Tuesday" */
    formatWeekday: defineFormat({ weekday: 'long' }),
    /** "Thursday 7 January" */
    formatLongDate: defineFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** "7 January" */
    formatDayOfYear: defineFormat({ day: 'numeric', month: 'long' }),
    /** "January 2027" */
    formatMonth: defineFormat({ month: 'long', year: 'numeric' }),
    /** "15:00" */
    formatTime: (instant: Instant) => formatLocalTime(splitInstant(instant).time),
    /** "Tue 12 Jan, 15:00" */
    formatDateTime(instant: Instant): string {
      const { date, time } = splitInstant(instant);
      return `${formatDate(date)}, ${formatLocalTime(time)}`;
    },
    /** "Tue 15:00" */
    formatRelativeDateTime(instant: Instant): string {
      const { date, time } = splitInstant(instant);
      return `${formatRelativeDate(date)} ${formatLocalTime(time)}`;
    },
  };
}
