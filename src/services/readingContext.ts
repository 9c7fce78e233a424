import { toLocalDateTime } from '../rules/time/zones';
import type { ReadingContext } from '../types/reading';
import type { ServiceContext } from './context';

/** Returns the context for reading the dates in text that is written now. */
export function getReadingContext({ clock, systemSettings }: ServiceContext): ReadingContext {
  const { now, timeZone } = clock.getCurrentTime();
  return {
    now: toLocalDateTime(now, timeZone),
    languageTag: systemSettings.getLocale().languageTag,
  };
}
