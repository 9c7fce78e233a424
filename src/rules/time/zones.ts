// The only conversion between instants and local times. Hermes caches the offset of Date's local
// methods until restart, so this uses Luxon, which reads Intl.DateTimeFormat with an explicit zone.
// That is slow, and screens and reconciliation convert the same times again, so results are cached.
import { DateTime } from 'luxon';
import { MINUTE_MS } from '../../constants/durations';
import type {
  CurrentTime,
  Instant,
  InstantRange,
  LocalDate,
  LocalDateTime,
} from '../../types/time';
import { memoise } from '../../utils/memoise';
import { addDays, getDatePart, joinDateAndTime } from './calendar';

const convertEpochMinute = memoise((epochMinute: number, timeZone: string) =>
  DateTime.fromMillis(epochMinute * MINUTE_MS, { zone: timeZone }).toISO(),
);

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const isoText = convertEpochMinute(Math.floor(Date.parse(instant) / MINUTE_MS), timeZone);
  if (!isoText) throw new RangeError(`Invalid instant ${instant} or timeZone ${timeZone}`);
  return isoText.slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return getDatePart(toLocalDateTime(instant, timeZone));
}

/** As in RFC 5545, a skipped local time moves forward and a repeated one is its first instance. */
export const toInstant = memoise((localDateTime: LocalDateTime, timeZone: string): Instant => {
  const candidates = DateTime.fromISO(localDateTime, { zone: timeZone }).getPossibleOffsets();
  return new Date(Math.min(...candidates.map((candidate) => candidate.toMillis()))).toISOString();
});

export function getToday({ now, timeZone }: CurrentTime): LocalDate {
  return toLocalDate(now, timeZone);
}

/** Returns the interval from the start of `firstDate` to the end of `lastDate`. */
export function getDateRange(
  firstDate: LocalDate,
  lastDate: LocalDate,
  timeZone: string,
): InstantRange {
  return {
    start: toInstant(joinDateAndTime(firstDate, '00:00'), timeZone),
    end: toInstant(joinDateAndTime(addDays(lastDate, 1), '00:00'), timeZone),
  };
}

export const getDayRange = memoise((date: LocalDate, timeZone: string): InstantRange =>
  getDateRange(date, date, timeZone),
);

export function getTodayRange(time: CurrentTime): InstantRange {
  return getDayRange(getToday(time), time.timeZone);
}
