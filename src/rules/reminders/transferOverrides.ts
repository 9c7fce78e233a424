import { DAY_MS, HOUR_MS } from '../../constants/durations';
import type { AnchoredRepeat, OccurrenceOverride, Reminder } from '../../types/reminder';
import type { CurrentTime } from '../../types/time';
import { addMilliseconds } from '../time/calendar';
import { getDayRange, toLocalDate } from '../time/zones';
import { parseRepeat } from './parseRepeat';
import { createSeries } from './series';
import type { Series, Slot } from './series';

/** Returns the key that a slot of `previousSeries` has in `editedSeries`, if it has one. */
type KeyMapper = (slot: Slot, previousSeries: Series, editedSeries: Series) => string | undefined;

/**
 * Rekeys the overrides of `reminder`. A slot that moves from the past to the future loses its
 * override and fires, unless it or a later slot is done.
 */
export function rekeyOverrides(
  reminder: Reminder,
  editedRepeat: AnchoredRepeat,
  mapKey: KeyMapper,
  { now, timeZone }: CurrentTime,
): OccurrenceOverride[] {
  const previousSeries = createSeries(reminder.repeat, timeZone);
  const editedSeries = createSeries(editedRepeat, timeZone);
  if (!previousSeries || !editedSeries) return [];
  const doneKeys = reminder.overrides
    .filter(({ action }) => action === 'done')
    .map(({ occurrenceKey }) => occurrenceKey);
  const lastDoneKey = doneKeys.sort().at(-1) ?? '';

  return reminder.overrides.flatMap((override) => {
    const slot = previousSeries.findByKey(override.occurrenceKey);
    const editedKey = slot && mapKey(slot, previousSeries, editedSeries);
    const editedSlot = editedKey ? editedSeries.findByKey(editedKey) : null;
    if (!slot || !editedSlot) return [];
    const isUpcomingAgain = slot.fireAt <= now && editedSlot.fireAt > now;
    if (isUpcomingAgain && slot.key > lastDoneKey) return [];
    return { ...override, occurrenceKey: editedSlot.key };
  });
}

function listKeysOnSameDay(series: Series, slot: Slot, timeZone: string): string[] {
  const { start, end } = getDayRange(toLocalDate(slot.fireAt, timeZone), timeZone);
  const keys: string[] = [];
  for (const { key, fireAt } of series.iterateFrom(start)) {
    if (fireAt >= end) break;
    keys.push(key);
  }
  return keys;
}

/** Pairs the slots that a day lost with those that it gained, in order. */
function createSameDayMapper(timeZone: string): KeyMapper {
  return (slot, previousSeries, editedSeries) => {
    const previousKeys = listKeysOnSameDay(previousSeries, slot, timeZone);
    const editedKeys = listKeysOnSameDay(editedSeries, slot, timeZone);
    if (editedKeys.includes(slot.key)) return slot.key;
    const removedKeys = previousKeys.filter((key) => !editedKeys.includes(key));
    const addedKeys = editedKeys.filter((key) => !previousKeys.includes(key));
    return addedKeys[removedKeys.indexOf(slot.key)];
  };
}

/** Pairs the slots of two hourly repeats by index. Returns null if `edited` is a new series. */
function createIndexMapper(previous: AnchoredRepeat, edited: AnchoredRepeat): KeyMapper | null {
  const previousPattern = parseRepeat(previous);
  const editedPattern = parseRepeat(edited);
  if (previousPattern?.unit !== 'hour' || editedPattern?.unit !== 'hour') return null;

  const previousStartMs = Date.parse(previous.startAt);
  const previousStepMs = previousPattern.interval * HOUR_MS;
  const editedStepMs = editedPattern.interval * HOUR_MS;
  const shiftMs = Math.abs(Date.parse(edited.startAt) - previousStartMs);
  // Without a count an index has no meaning, and a larger change would silence future slots.
  const isSameSeries = previousPattern.count
    ? shiftMs < DAY_MS
    : previousStepMs === editedStepMs && shiftMs < editedStepMs;
  if (!isSameSeries) return null;
  return ({ fireAt }) => {
    const index = (Date.parse(fireAt) - previousStartMs) / previousStepMs;
    return addMilliseconds(edited.startAt, index * editedStepMs);
  };
}

/**
 * Maps the overrides of `reminder` onto an edited repeat, so that a dose given at 08:00 does not
 * fire again after the morning time is changed to 09:00.
 */
export function transferOverrides(
  reminder: Reminder,
  editedRepeat: AnchoredRepeat | null,
  time: CurrentTime,
): OccurrenceOverride[] {
  if (!reminder.repeat || !editedRepeat || editedRepeat.fromCompletion) return [];
  const mapKey =
    createIndexMapper(reminder.repeat, editedRepeat) ?? createSameDayMapper(time.timeZone);
  return rekeyOverrides(reminder, editedRepeat, mapKey, time);
}
