import { DAY_PART_TIMES } from '../../constants/defaults';
import { HOUR_MS, MINUTE_MS } from '../../constants/durations';
import type {
  AdvanceNotice,
  ListedOccurrence,
  ListedReminder,
  Occurrence,
} from '../../types/reminder';
import type { CurrentTime, Instant } from '../../types/time';
import { removeDuplicates } from '../../utils/collections';
import { addDays, addMilliseconds, joinDateAndTime } from '../time/calendar';
import { toInstant, toLocalDate } from '../time/zones';
import { iterateUpcomingOccurrences, listOccurrences } from './occurrences';
import { compareFireTimes } from './series';

/** iOS keeps 64 requests. The rest are for the briefing, the refill notice and a test reminder. */
export const ALERT_WINDOW_SIZE = 60;
// From 19:00 to the end of the following day, which can have 25 hours.
const MAX_ADVANCE_MS = 31 * HOUR_MS;

/** One notification for an occurrence: at its time, or ahead of it. */
export interface Alert extends ListedOccurrence {
  fireAt: Instant;
  advanceNotice: AdvanceNotice | null;
}

interface AlertWindow {
  /** Soonest first. */
  alerts: Alert[];
  /** When to ask the user to open the app, if more alerts remain than the window holds. */
  refillAt: Instant | null;
}

interface Cursor {
  listed: ListedReminder;
  occurrence: Occurrence;
  remaining: Generator<Occurrence>;
}

/** Merges the reminders' sequences, and expands each only as far as the result needs. */
function listSoonestOccurrences(
  reminders: ListedReminder[],
  maxCount: number,
  time: CurrentTime,
): ListedOccurrence[] {
  const cursors: Cursor[] = [];

  function insertNext(listed: ListedReminder, remaining: Generator<Occurrence>) {
    const next = remaining.next();
    if (next.done) return;
    const index = cursors.findIndex((cursor) => cursor.occurrence.fireAt > next.value.fireAt);
    cursors.splice(index < 0 ? cursors.length : index, 0, {
      listed,
      occurrence: next.value,
      remaining,
    });
    cursors.splice(maxCount);
  }

  for (const listed of reminders) {
    insertNext(listed, iterateUpcomingOccurrences(listed.reminder, time));
  }
  const soonest: ListedOccurrence[] = [];
  while (soonest.length < maxCount) {
    const cursor = cursors.shift();
    if (!cursor) break;
    soonest.push({ ...cursor.listed, occurrence: cursor.occurrence });
    insertNext(cursor.listed, cursor.remaining);
  }
  return soonest;
}

export function getAdvanceNoticeTime(
  advanceNotice: AdvanceNotice,
  fireAt: Instant,
  timeZone: string,
): Instant {
  if (advanceNotice === 'hourBefore') return addMilliseconds(fireAt, -HOUR_MS);
  const previousDate = addDays(toLocalDate(fireAt, timeZone), -1);
  return toInstant(joinDateAndTime(previousDate, DAY_PART_TIMES.evening), timeZone);
}

/** Returns the time that advance notices announce. A snooze delays an alert, not its event. */
export function getEventTime(
  { key, fireAt, rescheduledBy }: Occurrence,
  timeZone: string,
): Instant {
  if (rescheduledBy !== 'snoozed') return fireAt;
  const regularTime = key.endsWith('Z') ? key : toInstant(key, timeZone);
  return regularTime < fireAt ? regularTime : fireAt;
}

/** A day with several occurrences has one notice on the evening before, for the first of them. */
function listAdvanceAlerts(listed: ListedReminder, end: Instant, time: CurrentTime): Alert[] {
  const { advanceNotices } = listed.reminder;
  if (advanceNotices.length === 0) return [];
  const alerts = listOccurrences(listed.reminder, { start: time.now, end }, time)
    .filter(({ status }) => status === 'upcoming')
    .flatMap((occurrence) =>
      advanceNotices.map((advanceNotice) => {
        const eventTime = getEventTime(occurrence, time.timeZone);
        const fireAt = getAdvanceNoticeTime(advanceNotice, eventTime, time.timeZone);
        return { ...listed, occurrence, advanceNotice, fireAt };
      }),
    )
    .filter(({ fireAt }) => fireAt > time.now);
  return removeDuplicates(alerts, ({ fireAt }) => fireAt);
}

export function planAlertWindow(reminders: ListedReminder[], time: CurrentTime): AlertWindow {
  const occurrenceAlerts = listSoonestOccurrences(reminders, ALERT_WINDOW_SIZE + 1, time).map(
    (listed): Alert => ({ ...listed, fireAt: listed.occurrence.fireAt, advanceNotice: null }),
  );
  const end = addMilliseconds(occurrenceAlerts.at(-1)?.fireAt ?? time.now, MAX_ADVANCE_MS);
  const advanceAlerts = reminders.flatMap((listed) => listAdvanceAlerts(listed, end, time));
  const allAlerts = [...occurrenceAlerts, ...advanceAlerts].sort(compareFireTimes);

  const alerts = allAlerts.slice(0, ALERT_WINDOW_SIZE);
  const [lastAlert, firstOmittedAlert] = allAlerts.slice(ALERT_WINDOW_SIZE - 1);
  const refillAt =
    lastAlert && firstOmittedAlert ? addMilliseconds(lastAlert.fireAt, MINUTE_MS) : null;
  return { alerts, refillAt };
}
