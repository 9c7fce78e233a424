// Arithmetic on dates and times that have no zone. They are treated as UTC, which has no gaps.
import dayjs, { extend } from 'dayjs';
import type { Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { Instant, LocalDate, LocalDateTime, LocalTime } from '../../types/time';

extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

export function parseLocalDate(value: LocalDate | LocalDateTime): Dayjs {
  return dayjs.utc(value);
}

export function formatLocalDate(date: Dayjs): LocalDate {
  return date.format(DATE_FORMAT);
}

export function isValidLocalDate(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && formatLocalDate(parseLocalDate(value)) === value;
}

export function getDatePart(localDateTime: LocalDateTime): LocalDate {
  return localDateTime.slice(0, DATE_FORMAT.length);
}

export function getTimePart(localDateTime: LocalDateTime): LocalTime {
  return localDateTime.slice(DATE_FORMAT.length + 1);
}

export function joinDateAndTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(parseLocalDate(date).add(dayCount, 'day'));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return parseLocalDate(endDate).diff(parseLocalDate(startDate), 'day');
}

export function addMilliseconds(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}
