// An index in this module numbers the times of day of all dates consecutively, from `EPOCH_DATE`.
import type { AnchoredRepeat, Reminder } from '../../types/reminder';
import type { CurrentTime, Instant, LocalDateTime, LocalTime } from '../../types/time';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  getTimePart,
  joinDateAndTime,
  parseLocalDate,
} from '../time/calendar';
import { toInstant, toLocalDateTime } from '../time/zones';
import { listAnsweredKeys } from './occurrences';
import { parseRepeat } from './parseRepeat';
import type { Slot } from './series';
import { rekeyOverrides } from './transferOverrides';

const EPOCH_DATE = '1900-01-01';

/** A repeat on every day that ends after `count` doses. */
interface Course {
  times: LocalTime[];
  count: number;
  firstIndex: number;
}

interface ContinuedCourse extends Pick<Reminder, 'repeat' | 'overrides'> {
  /** The new time of the missed or the next dose. */
  resumesAt: Instant;
}

function getLocalTime(times: LocalTime[], index: number): LocalDateTime {
  const date = addDays(EPOCH_DATE, Math.floor(index / times.length));
  return joinDateAndTime(date, times[index % times.length] ?? '');
}

/** Returns the last index at or before `localTime`. */
function findLatestIndex(times: LocalTime[], localTime: LocalDateTime): number {
  const dayCount = countDaysBetween(EPOCH_DATE, getDatePart(localTime));
  const passedTimes = times.filter((time) => time <= getTimePart(localTime));
  return dayCount * times.length + passedTimes.length - 1;
}

function getMidpoint(first: LocalDateTime, second: LocalDateTime): LocalDateTime {
  const halfDurationMs = parseLocalDate(second).diff(parseLocalDate(first)) / 2;
  return parseLocalDate(first).add(halfDurationMs).format('YYYY-MM-DDTHH:mm');
}

function parseCourse(repeat: AnchoredRepeat): Course | null {
  const pattern = parseRepeat(repeat);
  if (pattern?.unit !== 'day') return null;
  const { interval, count, weekdays, months, timesOfDay, fromCompletion } = pattern;
  const isEveryDay = interval === 1 && weekdays.length === 0 && months.length === 0;
  if (!isEveryDay || !count || fromCompletion) return null;

  const startTime = getTimePart(repeat.startLocalTime);
  const times = timesOfDay.length > 0 ? timesOfDay : [startTime];
  const latestIndex = findLatestIndex(times, repeat.startLocalTime);
  return { times, count, firstIndex: times.includes(startTime) ? latestIndex : latestIndex + 1 };
}

/** Returns the index of the missed or the next dose, or the index after the last if none is left. */
function findPendingIndex(reminder: Reminder, course: Course, localNow: LocalDateTime) {
  const { times, count, firstIndex } = course;
  const answeredKeys = listAnsweredKeys(reminder);
  const isAnswered = (index: number) => answeredKeys.includes(getLocalTime(times, index));
  const lastIndex = firstIndex + count - 1;
  let index = Math.max(firstIndex, Math.min(lastIndex, findLatestIndex(times, localNow)));
  // A dose that was answered early supersedes the missed one before it.
  if (getLocalTime(times, index) <= localNow && isAnswered(index + 1)) index += 1;
  while (isAnswered(index)) index += 1;
  return index;
}

/** Returns the first index of `edited` that can hold the dose at `pendingIndex` of `previous`. */
function findResumingIndex(
  previous: Course,
  edited: Course,
  pendingIndex: number,
  localNow: LocalDateTime,
): number {
  const pendingTime = getLocalTime(previous.times, pendingIndex);
  const followingTime = getLocalTime(previous.times, pendingIndex + 1);
  const staysUpcoming = pendingTime > localNow && edited.times.includes(getTimePart(pendingTime));
  // Before this index, the dose would be neither missed nor upcoming.
  const firstOpenIndex =
    findLatestIndex(edited.times, localNow < followingTime ? localNow : followingTime) +
    (staysUpcoming ? 1 : 0);
  if (pendingIndex === previous.firstIndex) {
    return pendingTime > localNow ? edited.firstIndex : Math.max(edited.firstIndex, firstOpenIndex);
  }

  // A time that is closer to the preceding dose stands for that dose.
  const precedingTime = getLocalTime(previous.times, pendingIndex - 1);
  const firstDistinctIndex =
    findLatestIndex(edited.times, getMidpoint(precedingTime, pendingTime)) + 1;

  // The day of the preceding dose must not get more doses than either schedule has in a day.
  const dayIndex = Math.floor((pendingIndex - 1) / previous.times.length);
  const usedCount = pendingIndex - Math.max(previous.firstIndex, dayIndex * previous.times.length);
  const allowedCount = Math.max(previous.times.length, edited.times.length) - usedCount;
  const firstAllowedIndex = (dayIndex + 1) * edited.times.length - allowedCount;

  return Math.max(firstOpenIndex, firstDistinctIndex, firstAllowedIndex);
}

/** Where the doses per day change and the number of days does not, elapsed days stay elapsed. */
function convertElapsedCount(elapsedCount: number, previous: Course, edited: Course): number {
  const previousDailyCount = previous.times.length;
  const editedDailyCount = edited.times.length;
  if (previous.count * editedDailyCount !== edited.count * previousDailyCount) return elapsedCount;
  const dayCount = Math.floor(elapsedCount / previousDailyCount);
  const remainder = Math.min(elapsedCount % previousDailyCount, editedDailyCount);
  return dayCount * editedDailyCount + remainder;
}

/**
 * Continues a course at its new times of day from the dose that it has reached, by moving its start.
 * Returns null for any other edit, such as one of the start date.
 */
export function continueCourse(
  reminder: Reminder,
  editedRepeat: AnchoredRepeat | null,
  time: CurrentTime,
): ContinuedCourse | null {
  if (!reminder.repeat || !editedRepeat) return null;
  const previous = parseCourse(reminder.repeat);
  const edited = parseCourse(editedRepeat);
  if (!previous || !edited || previous.times.join() === edited.times.join()) return null;
  const isOnceADay = previous.times.length === 1 && edited.times.length === 1;
  const startDate = getDatePart(getLocalTime(previous.times, previous.firstIndex));
  if (isOnceADay || startDate !== getDatePart(editedRepeat.startLocalTime)) return null;

  const localNow = toLocalDateTime(time.now, time.timeZone);
  const pendingIndex = findPendingIndex(reminder, previous, localNow);
  const resumingIndex = findResumingIndex(previous, edited, pendingIndex, localNow);
  const elapsedCount = convertElapsedCount(pendingIndex - previous.firstIndex, previous, edited);
  const startLocalTime = getLocalTime(edited.times, resumingIndex - elapsedCount);
  const startAt = toInstant(startLocalTime, time.timeZone);
  const repeat = { ...editedRepeat, startAt, startLocalTime };
  const mapKey = ({ key }: Slot) =>
    getLocalTime(edited.times, resumingIndex + findLatestIndex(previous.times, key) - pendingIndex);
  return {
    repeat,
    overrides: rekeyOverrides(reminder, repeat, mapKey, time),
    resumesAt: toInstant(getLocalTime(edited.times, resumingIndex), time.timeZone),
  };
}
