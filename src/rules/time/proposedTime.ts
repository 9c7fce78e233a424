import { DateTime, Duration } from 'luxon';
import { DAY_PART_TIMES } from '../../constants/defaults';
import { HOUR_MS } from '../../constants/durations';
import type { Memory } from '../../types/memory';
import type { ProposedReminder } from '../../types/organisedNote';
import type { Instant } from '../../types/time';
import { addMilliseconds, getDatePart, isValidLocalDate, joinDateAndTime } from './calendar';
import { toInstant } from './zones';

export type CaptureTime = Pick<Memory, 'createdAt' | 'capturedLocalTime' | 'capturedTimeZone'>;

const DATE_TIME = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}(?::\d{2}(?:\.\d+)?)?(Z|[+-]\d{2}:?\d{2})?$/;
const MAX_YEAR = 9999;

function addDuration(duration: Duration, capture: CaptureTime): Instant | null {
  const result = DateTime.fromISO(capture.createdAt, { zone: capture.capturedTimeZone })
    .plus(duration)
    .toUTC();
  return result.year > 0 && result.year < MAX_YEAR ? result.toISO() : null;
}

/** Converts a proposal's `fireAt` to an instant. Returns null for an impossible date or time. */
export function resolveProposedTime(
  proposal: Omit<ProposedReminder, 'label'>,
  capture: CaptureTime,
): Instant | null {
  const { fireAt, isTimeAssumed, repeat } = proposal;

  const duration = Duration.fromISO(fireAt);
  if (duration.isValid) return addDuration(duration, capture);

  if (isValidLocalDate(fireAt)) {
    const morning = joinDateAndTime(fireAt, DAY_PART_TIMES.morning);
    return resolveProposedTime({ fireAt: morning, isTimeAssumed: true, repeat }, capture);
  }

  const match = DATE_TIME.exec(fireAt);
  const parsed = DateTime.fromISO(fireAt, { zone: 'utc' });
  if (!match || !parsed.isValid || parsed.year >= MAX_YEAR) return null;
  const [, offset] = match;
  if (offset) return parsed.toISO();

  const instant = toInstant(fireAt, capture.capturedTimeZone);
  const hasPassedOnCaptureDay =
    instant <= capture.createdAt && getDatePart(fireAt) === getDatePart(capture.capturedLocalTime);
  // A repeat takes its clock time from its first occurrence, so that one is never shifted.
  return isTimeAssumed && hasPassedOnCaptureDay && !repeat
    ? addMilliseconds(capture.createdAt, HOUR_MS)
    : instant;
}
