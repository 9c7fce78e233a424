import ICAL from 'ical.js';
import type { Reminder } from '../../types/reminder';
import type { RepeatPattern } from '../../types/repeatPattern';
import type { CurrentTime, Instant, LocalDate, LocalDateTime } from '../../types/time';
import { groupBy } from '../../utils/collections';
import { collapseWhitespace, splitWords, truncateText } from '../../utils/text';
import { getDatePart, getTimePart } from '../time/calendar';
import { toInstant, toLocalDateTime } from '../time/zones';
import { getAdvanceNoticeTime } from './alertWindow';
import { getReminderFields } from './editReminders';
import { parseRepeat } from './parseRepeat';
import { buildDateOptions, formatRule } from './repeatPattern';
import { createSeries } from './series';
import type { Slot } from './series';
import { takeFirst } from './takeFirst';

const MAX_FILE_NAME_LENGTH = 40;

/** An instant becomes a UTC time. A local time stays floating, so it follows the reader's zone. */
function toCalendarTime(value: Instant | LocalDateTime): ICAL.Time {
  const isInstant = value.endsWith('Z');
  return ICAL.Time.fromDateTimeString(isInstant ? value.replace(/\.\d+/, '') : `${value}:00`);
}

function buildEvent(
  reminder: Reminder,
  uid: string,
  { key, fireAt }: Pick<Slot, 'key' | 'fireAt'>,
  { now, timeZone }: CurrentTime,
): ICAL.Component {
  const label = collapseWhitespace(reminder.label);
  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', uid);
  event.addPropertyWithValue('dtstamp', toCalendarTime(now));
  event.addPropertyWithValue('dtstart', toCalendarTime(key));
  event.addPropertyWithValue('summary', label);

  const advanceTimes = reminder.advanceNotices.map((notice) =>
    getAdvanceNoticeTime(notice, fireAt, timeZone),
  );
  for (const alarmAt of [fireAt, ...advanceTimes]) {
    const offsetSeconds = Math.round((Date.parse(alarmAt) - Date.parse(fireAt)) / 1000);
    const alarm = new ICAL.Component('valarm');
    alarm.addPropertyWithValue('action', 'DISPLAY');
    alarm.addPropertyWithValue('description', label);
    alarm.addPropertyWithValue('trigger', ICAL.Duration.fromSeconds(offsetSeconds));
    event.addSubcomponent(alarm);
  }
  return event;
}

function buildRecurrence(
  pattern: RepeatPattern,
  startDate: LocalDate,
  slotCount: number,
  timeZone: string,
): ICAL.Recur {
  const { unit, count, until } = pattern;
  const recurrence = ICAL.Recur.fromString(formatRule(buildDateOptions(pattern, startDate)));
  if (count) recurrence.count = slotCount;
  else if (until) {
    recurrence.until = toCalendarTime(unit === 'hour' ? toInstant(until, timeZone) : until);
  }
  return recurrence;
}

/** A snooze delays the notification of a one-off reminder, not its event. */
function getUnsnoozedTime({ repeat, overrides, fireAt }: Reminder): Instant {
  const [override] = overrides;
  if (repeat || override?.action !== 'snoozed') return fireAt;
  return new Date(override.occurrenceKey).toISOString();
}

function buildEvents(reminder: Reminder, time: CurrentTime): ICAL.Component[] {
  const { id, repeat, overrides } = reminder;
  const { timeZone } = time;
  const pattern = repeat && parseRepeat(repeat);
  const series = createSeries(repeat, timeZone);
  // RFC 5545 cannot count from completion, so such a repeat gives only its next occurrence.
  if (!pattern || !series || pattern.fromCompletion) {
    const fireAt = getUnsnoozedTime(reminder);
    return [buildEvent(reminder, id, { key: fireAt, fireAt }, time)];
  }

  // One rule cannot hold 08:00 and 14:30, so each time of day is a recurring event of its own.
  const isHourly = pattern.unit === 'hour';
  const getGroup = (key: string) => (isHourly ? '' : getTimePart(key));
  const allSlots = series.iterateFrom(getReminderFields(reminder, timeZone).fireAt);
  const firstSlots = takeFirst(allSlots, pattern.count ?? Math.max(1, pattern.timesOfDay.length));

  return [...groupBy(firstSlots, (slot) => getGroup(slot.key))].flatMap(([group, slots], index) => {
    const [firstSlot] = slots;
    if (!firstSlot) return [];
    const uid = `${id}-${index}`;
    const event = buildEvent(reminder, uid, firstSlot, time);
    event.addPropertyWithValue(
      'rrule',
      buildRecurrence(pattern, getDatePart(repeat.startLocalTime), slots.length, timeZone),
    );

    const events = [event];
    for (const { occurrenceKey, action, fireAt } of overrides) {
      if (getGroup(occurrenceKey) !== group || !series.findByKey(occurrenceKey)) continue;
      if (action === 'skipped') event.addPropertyWithValue('exdate', toCalendarTime(occurrenceKey));
      if (action === 'moved' && fireAt) {
        const key = isHourly ? fireAt : toLocalDateTime(fireAt, timeZone);
        const movedEvent = buildEvent(reminder, uid, { key, fireAt }, time);
        movedEvent.addPropertyWithValue('recurrence-id', toCalendarTime(occurrenceKey));
        events.push(movedEvent);
      }
    }
    return events;
  });
}

/** Writes a reminder as an iCalendar file. The label is the only text of the user's in it. */
export function buildCalendarFile(reminder: Reminder, time: CurrentTime) {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Homewren//Reminders//EN');
  for (const event of buildEvents(reminder, time)) calendar.addSubcomponent(event);

  const baseName = truncateText(splitWords(reminder.label).join('-'), MAX_FILE_NAME_LENGTH);
  return { name: `${baseName || 'event'}.ics`, content: `${calendar.toString()}\r\n` };
}
