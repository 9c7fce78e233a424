import { HOUR_MS, MINUTE_MS } from '../../constants/durations';
import type { AnchoredRepeat, Occurrence } from '../../types/reminder';
import type { RepeatPattern } from '../../types/repeatPattern';
import type { Instant, LocalDate } from '../../types/time';
import {
  addMilliseconds,
  getDatePart,
  getTimePart,
  isValidLocalDate,
  joinDateAndTime,
} from '../time/calendar';
import { toInstant, toLocalDate } from '../time/zones';
import { parseRepeat } from './parseRepeat';
import { iterateDatesBackward, iterateDatesForward, listFirstDates } from './repeatDates';

/** An occurrence at its regular time, before any override applies. */
export type Slot = Pick<Occurrence, 'key' | 'fireAt' | 'dose'>;

/** The slots of a repeat in one time zone. */
export interface Series {
  /** Yields the slots at or after `start`, soonest first. It may never end. */
  iterateFrom: (start: Instant) => Generator<Slot>;
  /** Returns the latest slot at or before `instant`. */
  findLatest: (instant: Instant) => Slot | null;
  findByKey: (key: string) => Slot | null;
}

// A clock change at midnight can move a slot across the boundary of its date.
const CLOCK_CHANGE_MARGIN_MS = 2 * HOUR_MS;
const MAX_LOCAL_TIME = '9000-01-01T00:00';

/** Hourly repeats keep elapsed time, so their slots are instants. */
function createElapsedTimeSeries(
  pattern: RepeatPattern,
  { startAt }: AnchoredRepeat,
  timeZone: string,
): Series {
  const { interval, count, until, fromCompletion } = pattern;
  const startMs = Date.parse(startAt);
  const stepMs = interval * HOUR_MS;
  const countSteps = (instant: Instant) => (Date.parse(instant) - startMs) / stepMs;
  const end = until && addMilliseconds(toInstant(until, timeZone), MINUTE_MS);
  const maxSlotCount = fromCompletion ? 1 : (count ?? Infinity);
  const slotCount = Math.min(maxSlotCount, end ? Math.ceil(countSteps(end)) : Infinity);

  function getSlot(index: number): Slot | null {
    if (!Number.isInteger(index) || index < 0 || index >= slotCount) return null;
    const fireAt = new Date(startMs + index * stepMs).toISOString();
    const dose = count && !fromCompletion ? { number: index + 1, count } : null;
    return { key: fireAt, fireAt, dose };
  }

  return {
    *iterateFrom(start) {
      for (let index = Math.max(0, Math.ceil(countSteps(start))); ; index += 1) {
        const slot = getSlot(index);
        if (!slot) return;
        yield slot;
      }
    },
    findLatest: (instant) => getSlot(Math.min(slotCount - 1, Math.floor(countSteps(instant)))),
    findByKey: (key) => getSlot(countSteps(key)),
  };
}

/** All other repeats keep their clock time, so their slots are local times. */
function createClockTimeSeries(
  pattern: RepeatPattern,
  { startLocalTime }: AnchoredRepeat,
  timeZone: string,
): Series {
  const { fromCompletion, timesOfDay } = pattern;
  const count = fromCompletion ? 1 : pattern.count;
  const until = pattern.until ?? MAX_LOCAL_TIME;
  const startDate = getDatePart(startLocalTime);
  const startTime = getTimePart(startLocalTime);
  const times = timesOfDay.length > 0 ? timesOfDay : [startTime];
  const omittedTimeCount = times.filter((time) => time < startTime).length;
  const countedDates = count
    ? listFirstDates(pattern, startDate, Math.ceil((count + omittedTimeCount) / times.length))
    : [];
  const numberOffset = countedDates[0] === startDate ? omittedTimeCount : 0;
  const untilDate = getDatePart(until);
  const lastCountedDate = countedDates.at(-1) ?? untilDate;
  const lastDate = lastCountedDate < untilDate ? lastCountedDate : untilDate;

  function listSlots(date: LocalDate): Slot[] {
    const firstNumber = countedDates.indexOf(date) * times.length - numberOffset + 1;
    const slots = times.flatMap((time, timeIndex) => {
      const key = joinDateAndTime(date, time);
      const number = firstNumber + timeIndex;
      if (key < startLocalTime || key > until || (count && number > count)) return [];
      const dose = count && !fromCompletion ? { number, count } : null;
      return { key, fireAt: toInstant(key, timeZone), dose };
    });
    return slots.sort(compareFireTimes);
  }

  return {
    *iterateFrom(start) {
      const firstDate = toLocalDate(addMilliseconds(start, -CLOCK_CHANGE_MARGIN_MS), timeZone);
      for (const date of iterateDatesForward(pattern, startDate, firstDate)) {
        if (date > lastDate) return;
        yield* listSlots(date).filter((slot) => slot.fireAt >= start);
      }
    },
    findLatest(instant) {
      const localDate = toLocalDate(addMilliseconds(instant, CLOCK_CHANGE_MARGIN_MS), timeZone);
      const searchDate = localDate < lastDate ? localDate : lastDate;
      for (const date of iterateDatesBackward(pattern, startDate, searchDate)) {
        const slot = listSlots(date)
          .filter(({ fireAt }) => fireAt <= instant)
          .at(-1);
        if (slot) return slot;
      }
      return null;
    },
    findByKey(key) {
      const keyDate = getDatePart(key);
      if (!isValidLocalDate(keyDate) || keyDate > lastDate) return null;
      const [date] = iterateDatesForward(pattern, startDate, keyDate);
      return date === keyDate ? (listSlots(date).find((slot) => slot.key === key) ?? null) : null;
    },
  };
}

export function compareFireTimes(first: { fireAt: Instant }, second: { fireAt: Instant }): number {
  if (first.fireAt === second.fireAt) return 0;
  return first.fireAt < second.fireAt ? -1 : 1;
}

/**
 * Returns null for a one-off reminder or an invalid rule. A repeat that counts from completion has
 * a single slot, because the following one is not known yet.
 */
export function createSeries(repeat: AnchoredRepeat | null, timeZone: string): Series | null {
  const pattern = repeat && parseRepeat(repeat);
  if (!pattern) return null;
  const create = pattern.unit === 'hour' ? createElapsedTimeSeries : createClockTimeSeries;
  return create(pattern, repeat, timeZone);
}
