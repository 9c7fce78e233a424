// Changes to one occurrence of a reminder. The callers log them and update the linked item.
import { DAY_MS, HOUR_MS } from '../../constants/durations';
import type {
  AnchoredRepeat,
  Occurrence,
  OccurrenceOverride,
  Reminder,
} from '../../types/reminder';
import type { RepeatPattern } from '../../types/repeatPattern';
import type { CurrentTime, Instant } from '../../types/time';
import {
  addMilliseconds,
  formatLocalDate,
  getTimePart,
  joinDateAndTime,
  parseLocalDate,
} from '../time/calendar';
import { toInstant, toLocalDate, toLocalDateTime } from '../time/zones';
import { parseRepeat } from './parseRepeat';
import { refreshReminder } from './refreshReminder';
import { formatRepeat } from './repeatPattern';
import { findRepeatError } from './validateRepeat';

const MAX_OLD_OVERRIDE_COUNT = 40;
// Longer than any UTC offset, so that a key that is a local time can be compared with an instant.
const OLD_OVERRIDE_AGE_MS = 2 * DAY_MS;

/** Bounds the size of a long-running repeat. The memory's log keeps the full history. */
function pruneOverrides(overrides: OccurrenceOverride[], now: Instant): OccurrenceOverride[] {
  const getLatestTime = ({ occurrenceKey, fireAt }: OccurrenceOverride) =>
    fireAt && fireAt > occurrenceKey ? fireAt : occurrenceKey;
  const threshold = addMilliseconds(now, -OLD_OVERRIDE_AGE_MS);
  const oldTimes = overrides.map(getLatestTime).filter((time) => time < threshold);
  const oldestKeptTime = oldTimes.sort().at(-MAX_OLD_OVERRIDE_COUNT) ?? '';
  return overrides.filter((override) => getLatestTime(override) >= oldestKeptTime);
}

/** Whether `pruneOverrides` may have removed an answer to the occurrence with `key`. */
export function mayBePruned({ overrides }: Reminder, key: string): boolean {
  return (
    overrides.length >= MAX_OLD_OVERRIDE_COUNT &&
    overrides.every(({ occurrenceKey }) => occurrenceKey > key)
  );
}

function findOverride({ overrides }: Reminder, key: string) {
  return overrides.find((override) => override.occurrenceKey === key);
}

function omitOverride({ overrides }: Reminder, key: string) {
  return overrides.filter((override) => override.occurrenceKey !== key);
}

export function setOverride(
  reminder: Reminder,
  override: OccurrenceOverride,
  time: CurrentTime,
): Reminder {
  const otherOverrides = pruneOverrides(omitOverride(reminder, override.occurrenceKey), time.now);
  return refreshReminder({ ...reminder, overrides: [...otherOverrides, override] }, time);
}

/** Anchors a repeat that counts from completion at `key`. Its COUNT is the number still to come. */
function anchorAtKey(
  pattern: RepeatPattern,
  key: string,
  countChange: number,
  timeZone: string,
): AnchoredRepeat {
  const repeat = formatRepeat({ ...pattern, count: pattern.count && pattern.count + countChange });
  return pattern.unit === 'hour'
    ? { ...repeat, startAt: key, startLocalTime: toLocalDateTime(key, timeZone) }
    : { ...repeat, startAt: toInstant(key, timeZone), startLocalTime: key };
}

/** Returns the repeat one interval after `from`, or null if it has no further occurrence. */
function restartRepeat(repeat: AnchoredRepeat, from: Instant, timeZone: string) {
  const pattern = parseRepeat(repeat);
  if (!pattern || pattern.count === 1) return null;
  const { unit, interval } = pattern;
  const nextDate = formatLocalDate(parseLocalDate(toLocalDate(from, timeZone)).add(interval, unit));
  const nextKey =
    unit === 'hour'
      ? addMilliseconds(from, interval * HOUR_MS)
      : joinDateAndTime(nextDate, getTimePart(repeat.startLocalTime));
  const restarted = anchorAtKey(pattern, nextKey, -1, timeZone);
  return findRepeatError(restarted) ? null : restarted;
}

export function applyAnswer(
  reminder: Reminder,
  occurrence: Occurrence,
  action: 'done' | 'skipped',
  time: CurrentTime,
): Reminder {
  const { repeat } = reminder;
  const isEarly = occurrence.fireAt > time.now;
  if (repeat?.fromCompletion) {
    const from = action === 'skipped' && isEarly ? occurrence.fireAt : time.now;
    const restarted = restartRepeat(repeat, from, time.timeZone);
    if (restarted) return refreshReminder({ ...reminder, repeat: restarted, overrides: [] }, time);
  }

  const fireAt = occurrence.rescheduledBy ? occurrence.fireAt : null;
  const override = { occurrenceKey: occurrence.key, action, fireAt };
  if (repeat) return setOverride(reminder, override, time);
  const stateWhenDone = isEarly ? 'cancelled' : 'fired';
  const state = action === 'done' ? stateWhenDone : 'dismissed';
  return setOverride({ ...reminder, state }, override, time);
}

/** Reverts `applyAnswer`. An occurrence that was rescheduled before its answer keeps that time. */
export function revertAnswer(reminder: Reminder, key: string, time: CurrentTime): Reminder {
  const override = findOverride(reminder, key);
  const reopened: Reminder = {
    ...reminder,
    state: 'scheduled',
    overrides: omitOverride(reminder, key),
  };
  if (override?.fireAt) return setOverride(reopened, { ...override, action: 'moved' }, time);

  const pattern = reminder.repeat && parseRepeat(reminder.repeat);
  // An edit of the unit since the answer changes the kind of key.
  const isKeyUsable = (pattern?.unit === 'hour') === key.endsWith('Z');
  if (override || !pattern?.fromCompletion || !isKeyUsable) return refreshReminder(reopened, time);
  const repeat = anchorAtKey(pattern, key, 1, time.timeZone);
  return findRepeatError(repeat)
    ? reminder
    : refreshReminder({ ...reopened, repeat, overrides: [] }, time);
}
