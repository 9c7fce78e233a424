import type { Reminder, ReminderState } from '../../types/reminder';
import type { CurrentTime, Instant } from '../../types/time';
import { findMissedOccurrence, findNextOccurrence } from './occurrences';
import { createSeries } from './series';

const FAR_FUTURE = '8999-01-01T00:00:00.000Z';

function getLastFireTime(reminder: Reminder, timeZone: string): Instant {
  const lastSlot = createSeries(reminder.repeat, timeZone)?.findLatest(FAR_FUTURE);
  const fireTimes = [lastSlot, ...reminder.overrides].flatMap((entry) => entry?.fireAt ?? []);
  return fireTimes.sort().at(-1) ?? reminder.fireAt;
}

/** Derives `fireAt`, `state` and `missedAt` from the clock. It is idempotent. */
export function refreshReminder(reminder: Reminder, time: CurrentTime): Reminder {
  const missedAt = findMissedOccurrence(reminder, time)?.fireAt ?? null;
  const next = findNextOccurrence(reminder, time);
  if (next) return { ...reminder, fireAt: next.fireAt, state: 'scheduled', missedAt };

  const state: ReminderState = reminder.state === 'scheduled' ? 'fired' : reminder.state;
  const fireAt = getLastFireTime(reminder, time.timeZone);
  return { ...reminder, fireAt, state, missedAt, notificationId: null };
}
