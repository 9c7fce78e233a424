import { HOUR_MS } from '../../constants/durations';
import type {
  Occurrence,
  OccurrenceOverride,
  OccurrenceStatus,
  Reminder,
} from '../../types/reminder';
import type { CurrentTime, Instant, InstantRange } from '../../types/time';
import { addMilliseconds } from '../time/calendar';
import { compareFireTimes, createSeries } from './series';
import type { Series, Slot } from './series';
import { takeFirst } from './takeFirst';

const NEARLY_DUE_MS = HOUR_MS;

function applyOverride(
  slot: Slot,
  override: OccurrenceOverride | undefined,
  getUnansweredStatus: (fireAt: Instant) => OccurrenceStatus,
): Occurrence {
  const { key, dose } = slot;
  const fireAt = override?.fireAt ?? slot.fireAt;
  const action = override?.action ?? null;
  return action === 'done' || action === 'skipped'
    ? { key, fireAt, dose, status: action, rescheduledBy: null }
    : { key, fireAt, dose, status: getUnansweredStatus(fireAt), rescheduledBy: action };
}

/** The key of a one-off reminder is the time that it had before any snooze. */
function getOnlyOccurrence(reminder: Reminder, now: Instant): Occurrence {
  const { state, missedAt, fireAt } = reminder;
  const [override] = reminder.overrides;
  const slot = { key: override?.occurrenceKey ?? fireAt, fireAt, dose: null };
  return applyOverride(slot, override, (effectiveFireAt) => {
    if (state === 'cancelled') return 'skipped';
    if (effectiveFireAt > now) return state === 'dismissed' ? 'skipped' : 'upcoming';
    return state === 'scheduled' || missedAt ? 'missed' : 'past';
  });
}

function resolveSlot(reminder: Reminder, series: Series, slot: Slot, now: Instant): Occurrence {
  const override = reminder.overrides.find(({ occurrenceKey }) => occurrenceKey === slot.key);
  return applyOverride(slot, override, (fireAt) => {
    if (fireAt > now) return 'upcoming';
    return fireAt >= (series.findLatest(now)?.fireAt ?? fireAt) ? 'missed' : 'past';
  });
}

/** Yields the occurrences at or after `start` in any status, soonest first. It may never end. */
function* iterateOccurrences(
  reminder: Reminder,
  start: Instant,
  { now, timeZone }: CurrentTime,
): Generator<Occurrence> {
  const series = createSeries(reminder.repeat, timeZone);
  if (!series) {
    const occurrence = getOnlyOccurrence(reminder, now);
    if (occurrence.fireAt >= start) yield occurrence;
    return;
  }
  if (reminder.state === 'cancelled') return;

  const timeOverrides = reminder.overrides.filter((override) => override.fireAt);
  const rescheduledKeys = new Set(timeOverrides.map((override) => override.occurrenceKey));
  let rescheduled = timeOverrides
    .filter(({ fireAt }) => fireAt && fireAt >= start)
    .flatMap(({ occurrenceKey }) => series.findByKey(occurrenceKey) ?? [])
    .map((slot) => resolveSlot(reminder, series, slot, now))
    .sort(compareFireTimes);

  for (const slot of series.iterateFrom(start)) {
    yield* rescheduled.filter(({ fireAt }) => fireAt <= slot.fireAt);
    rescheduled = rescheduled.filter(({ fireAt }) => fireAt > slot.fireAt);
    if (!rescheduledKeys.has(slot.key)) yield resolveSlot(reminder, series, slot, now);
  }
  yield* rescheduled;
}

/** Yields the occurrences that will still fire, soonest first. It may never end. */
export function* iterateUpcomingOccurrences(
  reminder: Reminder,
  time: CurrentTime,
): Generator<Occurrence> {
  for (const occurrence of iterateOccurrences(reminder, time.now, time)) {
    if (occurrence.status === 'upcoming') yield occurrence;
  }
}

export function listNextOccurrences(
  reminder: Reminder,
  maxCount: number,
  time: CurrentTime,
): Occurrence[] {
  return takeFirst(iterateUpcomingOccurrences(reminder, time), maxCount);
}

export function findNextOccurrence(reminder: Reminder, time: CurrentTime): Occurrence | null {
  return listNextOccurrences(reminder, 1, time)[0] ?? null;
}

/** Lists the occurrences in `range`, soonest first. By default it omits the skipped ones. */
export function listOccurrences(
  reminder: Reminder,
  range: InstantRange,
  time: CurrentTime,
  { includesSkipped = false } = {},
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const occurrence of iterateOccurrences(reminder, range.start, time)) {
    if (occurrence.fireAt >= range.end) break;
    if (includesSkipped || occurrence.status !== 'skipped') occurrences.push(occurrence);
  }
  return occurrences;
}

/** Returns the latest occurrence whose status is `missed`. */
export function findMissedOccurrence(reminder: Reminder, time: CurrentTime): Occurrence | null {
  const latestSlot = createSeries(reminder.repeat, time.timeZone)?.findLatest(time.now);
  const overrideTimes = reminder.overrides.flatMap((override) => override.fireAt ?? []);
  const start = latestSlot?.fireAt ?? overrideTimes.sort()[0] ?? reminder.fireAt;
  const occurrences = listOccurrences(reminder, { start, end: addMilliseconds(time.now, 1) }, time);
  return occurrences.filter(({ status }) => status === 'missed').at(-1) ?? null;
}

/** Lists a repeat's skipped occurrences from the latest that has passed to the next that fires. */
export function listRecentSkips(reminder: Reminder, time: CurrentTime): Occurrence[] {
  const series = createSeries(reminder.repeat, time.timeZone);
  if (!series) return [];
  const start = series.findLatest(time.now)?.fireAt ?? time.now;
  const skipped: Occurrence[] = [];
  for (const occurrence of iterateOccurrences(reminder, start, time)) {
    if (occurrence.status === 'upcoming') break;
    if (occurrence.status === 'skipped') skipped.push(occurrence);
  }
  return skipped;
}

/** Counts the unanswered occurrences directly before the one with `key`, up to `maxCount`. */
export function countEarlierUnanswered(
  reminder: Reminder,
  key: string,
  maxCount: number,
  timeZone: string,
): number {
  const series = createSeries(reminder.repeat, timeZone);
  const answeredKeys = listAnsweredKeys(reminder);
  let slot = series?.findByKey(key);
  for (let count = 0; count < maxCount; count += 1) {
    slot = slot && series?.findLatest(addMilliseconds(slot.fireAt, -1));
    if (!slot || answeredKeys.includes(slot.key)) return count;
  }
  return maxCount;
}

export function listAnsweredKeys({ overrides }: Reminder): string[] {
  return overrides
    .filter(({ action }) => action === 'done' || action === 'skipped')
    .map(({ occurrenceKey }) => occurrenceKey);
}

export function findOccurrence(
  reminder: Reminder,
  key: string,
  { now, timeZone }: CurrentTime,
): Occurrence | null {
  const series = createSeries(reminder.repeat, timeZone);
  if (!series) {
    const occurrence = getOnlyOccurrence(reminder, now);
    return occurrence.key === key ? occurrence : null;
  }
  const slot = reminder.state === 'cancelled' ? null : series.findByKey(key);
  return slot && resolveSlot(reminder, series, slot, now);
}

/** The occurrence that a memory displays: a one-off's only one, or the missed or the next one. */
export function findDisplayedOccurrence(reminder: Reminder, time: CurrentTime): Occurrence | null {
  if (!reminder.repeat) return getOnlyOccurrence(reminder, time.now);
  return findMissedOccurrence(reminder, time) ?? findNextOccurrence(reminder, time);
}

export function isAnswered({ status }: Occurrence): boolean {
  return status === 'done' || status === 'skipped';
}

export function isNearlyDue(fireAt: Instant, now: Instant): boolean {
  return fireAt <= addMilliseconds(now, NEARLY_DUE_MS);
}
