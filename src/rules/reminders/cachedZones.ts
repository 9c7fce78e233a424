// Every reconciliation converts the same times again, and zone conversion is slow on Hermes.
import type { CurrentTime, Instant, InstantRange, LocalDate } from '../../types/time';
import { getDateRange, toInstant, toLocalDate } from '../time/zones';
import { memoise } from './memoise';

const convertToLocalDate = memoise(toLocalDate);

export const toCachedInstant = memoise(toInstant);

export function toCachedLocalDate(instant: Instant, timeZone: string): LocalDate {
  const minuteStart = `${instant.slice(0, -':ss.SSSZ'.length)}:00.000Z`;
  return convertToLocalDate(minuteStart, timeZone);
}

export const getCachedDayRange = memoise((date: LocalDate, timeZone: string): InstantRange =>
  getDateRange(date, date, timeZone),
);

export function getTodayRange({ now, timeZone }: CurrentTime): InstantRange {
  return getCachedDayRange(toCachedLocalDate(now, timeZone), timeZone);
}
