import type { Repeat } from '../../types/reminder';
import type { LocalDateTime } from '../../types/time';
import { getDatePart, isValidLocalDate, parseLocalDate } from '../time/calendar';
import { parseRepeat } from './parseRepeat';
import { createSeries } from './series';

/**
 * Accepts only a repeat that expands quickly. With a `startLocalTime`, it must also have an
 * occurrence before its end.
 */
export function findRepeatError(
  repeat: Repeat & { startLocalTime?: LocalDateTime },
): 'invalidRepeat' | null {
  const { startLocalTime } = repeat;
  if (startLocalTime === undefined) return parseRepeat(repeat) ? null : 'invalidRepeat';

  const start = parseLocalDate(startLocalTime);
  if (!start.isValid() || !isValidLocalDate(getDatePart(startLocalTime))) return 'invalidRepeat';
  const startAt = start.toISOString();
  const series = createSeries({ ...repeat, startAt, startLocalTime }, 'utc');
  const [firstSlot] = series?.iterateFrom(startAt) ?? [];
  return firstSlot ? null : 'invalidRepeat';
}
