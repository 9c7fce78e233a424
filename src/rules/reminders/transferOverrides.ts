import type { AnchoredRepeat, OccurrenceOverride, Reminder } from '../../types/reminder';
import type { CurrentTime } from '../../types/time';
import { getDayRange, toLocalDate } from '../time/zones';
import { createSeries } from './series';
import type { Series, Slot } from './series';

function listKeysOnSameDay(series: Series, slot: Slot, timeZone: string): string[] {
  const { start, end } = getDayRange(toLocalDate(slot.fireAt, timeZone), timeZone);
  const keys: string[] = [];
  for (const { key, fireAt } of series.iterateFrom(start)) {
    if (fireAt >= end) break;
    keys.push(key);
  }
  return keys;
}

/**
 * Maps the overrides of `reminder` onto an edited repeat, so that a dose given at 08:00 does not
 * fire again after the morning time is changed to 09:00.
 */
export function transferOverrides(
  reminder: Reminder,
  editedRepeat: AnchoredRepeat | null,
  { timeZone }: CurrentTime,
): OccurrenceOverride[] {
  const previousSeries = createSeries(reminder.repeat, timeZone);
  const editedSeries = createSeries(editedRepeat, timeZone);
  if (!previousSeries || !editedSeries || editedRepeat?.fromCompletion) return [];

  return reminder.overrides.flatMap((override) => {
    const slot = previousSeries.findByKey(override.occurrenceKey);
    if (!slot) return [];
    const previousKeys = listKeysOnSameDay(previousSeries, slot, timeZone);
    const editedKeys = listKeysOnSameDay(editedSeries, slot, timeZone);
    if (editedKeys.includes(slot.key)) return override;
    if (override.action === 'snoozed' || override.action === 'moved') return [];

    const removedKeys = previousKeys.filter((key) => !editedKeys.includes(key));
    const addedKeys = editedKeys.filter((key) => !previousKeys.includes(key));
    const occurrenceKey = addedKeys[removedKeys.indexOf(slot.key)];
    return occurrenceKey ? { ...override, occurrenceKey } : [];
  });
}
