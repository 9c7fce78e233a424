import isDeepEqual from 'fast-deep-equal';
import { MAX_LENGTH } from '../../constants/limits';
import { ValidationError } from '../../types/errors';
import type { Memory, Origin } from '../../types/memory';
import type { EditContext, MemoryRecord } from '../../types/record';
import type { AnchoredRepeat, Reminder, ReminderFields, Repeat } from '../../types/reminder';
import type { CurrentTime, Instant } from '../../types/time';
import { updateById } from '../../utils/collections';
import { validateText } from '../memories/validation';
import { rejectReminder } from '../merging/rejectSuggestions';
import { addMilliseconds } from '../time/calendar';
import { getTodayRange, toInstant, toLocalDateTime } from '../time/zones';
import { continueCourse } from './continueCourse';
import { updateLinkedDueDate } from './linkedDueDate';
import { findMissedOccurrence } from './occurrences';
import { setOverride } from './overrides';
import { parseRepeat } from './parseRepeat';
import { refreshReminder } from './refreshReminder';
import { transferOverrides } from './transferOverrides';
import { findRepeatError } from './validateRepeat';

export const REMINDER_LABEL_CONSTRAINTS = { maxLength: MAX_LENGTH.reminderLabel };

export function anchorRepeat(repeat: Repeat, startAt: Instant, timeZone: string): AnchoredRepeat {
  return { ...repeat, startAt, startLocalTime: toLocalDateTime(startAt, timeZone) };
}

export function isSameRepeat(first: Repeat | null, second: Repeat | null): boolean {
  return isDeepEqual(first && parseRepeat(first), second && parseRepeat(second));
}

/** Settles a new schedule. An occurrence at or before `activeSince` does not count as missed. */
function settleNewSchedule(reminder: Reminder, activeSince: Instant, time: CurrentTime): Reminder {
  const refreshed = refreshReminder(reminder, time);
  const settled: Reminder =
    refreshed.state === 'fired' ? { ...refreshed, state: 'dismissed' } : refreshed;
  const missed = findMissedOccurrence(settled, time);
  // A repeat that counts from completion stays missed, because only an answer continues it.
  if (!missed || missed.fireAt > activeSince || reminder.repeat?.fromCompletion) return settled;
  if (!reminder.repeat) return { ...settled, missedAt: null };
  return setOverride(settled, { occurrenceKey: missed.key, action: 'skipped', fireAt: null }, time);
}

/**
 * Creates a reminder for `memory`. One in the past is `dismissed`. It is also missed if an
 * organiser proposed it and it was still in the future at the time of capture.
 * Throws a `ValidationError` for an invalid label or repeat.
 */
export function createReminder(
  memory: Memory,
  fields: ReminderFields,
  origin: Origin,
  context: EditContext,
): Reminder {
  const { fireAt } = fields;
  const isProposed = origin !== 'user';
  const anchorTimeZone = isProposed ? memory.capturedTimeZone : context.timeZone;
  const repeat = fields.repeat && anchorRepeat(fields.repeat, fireAt, anchorTimeZone);
  const repeatError = repeat && findRepeatError(repeat);
  if (repeatError) throw new ValidationError(repeatError);

  const reminder: Reminder = {
    id: context.generateId(),
    memoryId: memory.id,
    label: validateText(fields.label, REMINDER_LABEL_CONSTRAINTS),
    fireAt,
    notificationId: null,
    state: 'scheduled',
    origin,
    itemId: fields.itemId,
    advanceNotices: fields.advanceNotices,
    repeat,
    overrides: [],
    missedAt: null,
    proposedAt: isProposed ? fireAt : null,
  };
  return settleNewSchedule(reminder, isProposed ? memory.createdAt : context.now, context);
}

/** Returns the fields with which `editReminder` changes nothing. */
export function getReminderFields(reminder: Reminder, timeZone: string): ReminderFields {
  const { label, itemId, advanceNotices } = reminder;
  if (!reminder.repeat) {
    return { label, itemId, advanceNotices, fireAt: reminder.fireAt, repeat: null };
  }
  const { startAt, startLocalTime, ...repeat } = reminder.repeat;
  const keepsElapsedTime = parseRepeat(repeat)?.unit === 'hour';
  const fireAt = keepsElapsedTime ? startAt : toInstant(startLocalTime, timeZone);
  return { label, itemId, advanceNotices, fireAt, repeat };
}

/** Applies a manual change to one reminder, which makes the user its author. */
export function changeReminder(
  record: MemoryRecord,
  reminderId: string,
  transform: (reminder: Reminder) => Reminder,
): MemoryRecord {
  const reminders = updateById(record.reminders, reminderId, (reminder): Reminder => {
    const changed = transform(reminder);
    return isDeepEqual(changed, reminder) ? reminder : { ...changed, origin: 'user' };
  });
  return { ...record, reminders };
}

export function addReminder(
  record: MemoryRecord,
  fields: ReminderFields,
  context: EditContext,
): MemoryRecord {
  const reminder = createReminder(record.memory, fields, 'user', context);
  return { ...record, reminders: [...record.reminders, reminder] };
}

/** Gives `reminder` the fields and the schedule of `created`, and carries its answers over. */
function replaceSchedule(reminder: Reminder, created: Reminder, time: CurrentTime): Reminder {
  const { id, proposedAt, notificationId } = reminder;
  const edited: Reminder = { ...created, id, proposedAt, notificationId, state: 'scheduled' };
  const course = continueCourse(reminder, edited.repeat, time);
  if (course) {
    const { resumesAt, ...schedule } = course;
    return settleNewSchedule({ ...edited, ...schedule }, addMilliseconds(resumesAt, -1), time);
  }

  const overrides = transferOverrides(reminder, edited.repeat, time);
  // Moving today's dose to a time that has passed must leave it missed, not drop it.
  const isStillRepeating = reminder.repeat !== null && edited.repeat !== null;
  const activeSince = isStillRepeating ? getTodayRange(time).start : time.now;
  return settleNewSchedule({ ...edited, overrides }, activeSince, time);
}

/** Replaces a reminder's fields. For a repeat, `fields.fireAt` is the start of the whole series. */
export function editReminder(
  record: MemoryRecord,
  reminderId: string,
  fields: ReminderFields,
  context: EditContext,
): MemoryRecord {
  const created = createReminder(record.memory, fields, 'user', context);
  const reminder = record.reminders.find(({ id }) => id === reminderId);
  // An AI result can remove the reminder while its editor is open.
  if (!reminder) return { ...record, reminders: [...record.reminders, created] };

  const { label, itemId, advanceNotices } = created;
  const previous = getReminderFields(reminder, context.timeZone);
  const hasSameSchedule =
    previous.fireAt === fields.fireAt && isSameRepeat(previous.repeat, fields.repeat);
  const edited = changeReminder(record, reminderId, () =>
    hasSameSchedule
      ? { ...reminder, label, itemId, advanceNotices }
      : replaceSchedule(reminder, created, context),
  );
  return updateLinkedDueDate(edited, reminder, context);
}

/** Silences every remaining occurrence and keeps the reminder on its memory. */
export function cancelReminder(record: MemoryRecord, reminderId: string): MemoryRecord {
  return changeReminder(record, reminderId, (reminder) => ({
    ...reminder,
    state: 'cancelled',
    missedAt: null,
  }));
}

/** Reverts `cancelReminder`. Occurrences that passed in between do not count as missed. */
export function resumeReminder(
  record: MemoryRecord,
  reminderId: string,
  time: CurrentTime,
): MemoryRecord {
  return changeReminder(record, reminderId, (reminder) =>
    settleNewSchedule({ ...reminder, state: 'scheduled' }, time.now, time),
  );
}

export function removeReminder(record: MemoryRecord, reminderId: string): MemoryRecord {
  const reminders = record.reminders.filter((reminder) => reminder.id !== reminderId);
  return { ...rejectReminder(record, reminderId), reminders };
}
