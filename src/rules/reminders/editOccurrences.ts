// Record transforms for one occurrence. Each does nothing if the occurrence no longer exists.
import { MINUTE_MS } from '../../constants/durations';
import type { EditContext, MemoryRecord } from '../../types/record';
import type {
  Occurrence,
  OccurrenceAction,
  OccurrenceReference,
  Reminder,
} from '../../types/reminder';
import type { CurrentTime, Instant } from '../../types/time';
import { addMilliseconds } from '../time/calendar';
import { changeReminder, editReminder, getReminderFields } from './editReminders';
import { updateLinkedDueDate } from './linkedDueDate';
import { findOccurrence, isAnswered } from './occurrences';
import { applyAnswer, revertAnswer, setOverride } from './overrides';
import { refreshReminder } from './refreshReminder';

interface Target {
  reminder: Reminder;
  occurrence: Occurrence;
}

export function findTarget(
  record: MemoryRecord,
  { reminderId, occurrenceKey }: OccurrenceReference,
  time: CurrentTime,
): Target | null {
  const reminder = record.reminders.find(({ id }) => id === reminderId);
  const occurrence = reminder && findOccurrence(reminder, occurrenceKey, time);
  return occurrence ? { reminder, occurrence } : null;
}

function logAction(
  record: MemoryRecord,
  { reminder, occurrence }: Target,
  action: OccurrenceAction,
  { now, generateId }: EditContext,
): MemoryRecord {
  const { id: reminderId, memoryId, itemId } = reminder;
  const entry = {
    id: generateId(),
    memoryId,
    reminderId,
    itemId,
    occurrenceKey: occurrence.key,
    action,
    recordedAt: now,
  };
  return { ...record, log: [entry, ...record.log] };
}

/** Completes an item at `doneAt`, or reopens it for null, without changing any reminder. */
export function setItemDoneAt(
  record: MemoryRecord,
  itemId: string | null,
  doneAt: Instant | null,
): MemoryRecord {
  const items = record.items.map((item) =>
    item.id === itemId ? { ...item, done: doneAt !== null, doneAt } : item,
  );
  return { ...record, items };
}

function answerOccurrence(
  record: MemoryRecord,
  target: Target,
  action: 'done' | 'skipped',
  context: EditContext,
): MemoryRecord {
  const answered = changeReminder(record, target.reminder.id, (reminder) =>
    applyAnswer(reminder, target.occurrence, action, context),
  );
  return logAction(answered, target, action, context);
}

function rescheduleOccurrence(
  record: MemoryRecord,
  target: Target,
  change: { action: 'snoozed' | 'moved'; fireAt: Instant },
  context: EditContext,
): MemoryRecord {
  const override = { occurrenceKey: target.occurrence.key, ...change };
  const rescheduled = changeReminder(record, target.reminder.id, (reminder) =>
    setOverride({ ...reminder, state: 'scheduled' }, override, context),
  );
  const logged = logAction(rescheduled, target, change.action, context);
  return updateLinkedDueDate(logged, target.reminder, context);
}

/** Marks an occurrence as done. The missed or the next one also completes the linked item. */
export function completeOccurrence(
  record: MemoryRecord,
  reference: OccurrenceReference,
  context: EditContext,
): MemoryRecord {
  const target = findTarget(record, reference, context);
  if (!target || isAnswered(target.occurrence)) return record;
  const completed = answerOccurrence(record, target, 'done', context);
  const { fireAt, missedAt, itemId } = refreshReminder(target.reminder, context);
  const isCurrent = [fireAt, missedAt].includes(target.occurrence.fireAt);
  return isCurrent ? setItemDoneAt(completed, itemId, context.now) : completed;
}

/** Skips one occurrence of a repeat, or dismisses a one-off reminder. */
export function skipOccurrence(
  record: MemoryRecord,
  reference: OccurrenceReference,
  context: EditContext,
): MemoryRecord {
  const target = findTarget(record, reference, context);
  if (!target || isAnswered(target.occurrence)) return record;
  const skipped = answerOccurrence(record, target, 'skipped', context);
  return updateLinkedDueDate(skipped, target.reminder, context);
}

/** Returns `minutes` from `now`, or from the time of `occurrence` if that is later. */
export function getSnoozeTime({ fireAt }: Occurrence, minutes: number, now: Instant): Instant {
  return addMilliseconds(fireAt > now ? fireAt : now, minutes * MINUTE_MS);
}

/** Delays the alert of an occurrence until `getSnoozeTime`. */
export function snoozeOccurrence(
  record: MemoryRecord,
  reference: OccurrenceReference,
  minutes: number,
  context: EditContext,
): MemoryRecord {
  const target = findTarget(record, reference, context);
  if (!target || isAnswered(target.occurrence)) return record;
  const { occurrence } = target;
  const fireAt = getSnoozeTime(occurrence, minutes, context.now);
  // As `snoozed`, a moved occurrence would get the advance notices of its regular time.
  const staysMoved = occurrence.rescheduledBy === 'moved' && occurrence.status === 'upcoming';
  const action = staysMoved ? 'moved' : 'snoozed';
  return rescheduleOccurrence(record, target, { action, fireAt }, context);
}

/** Moves one occurrence of a repeat, or a one-off reminder, to `fireAt`. */
export function moveOccurrence(
  record: MemoryRecord,
  reference: OccurrenceReference,
  fireAt: Instant,
  context: EditContext,
): MemoryRecord {
  const target = findTarget(record, reference, context);
  if (!target || target.occurrence.fireAt === fireAt) return record;
  const { reminder } = target;
  if (reminder.repeat) {
    return rescheduleOccurrence(record, target, { action: 'moved', fireAt }, context);
  }
  const fields = { ...getReminderFields(reminder, context.timeZone), fireAt };
  return logAction(editReminder(record, reminder.id, fields, context), target, 'moved', context);
}

/** Reverts Done or Skip: it removes the log entry and reopens the item that Done completed. */
export function restoreOccurrence(
  record: MemoryRecord,
  { reminderId, occurrenceKey }: OccurrenceReference,
  time: CurrentTime,
): MemoryRecord {
  const reminder = record.reminders.find(({ id }) => id === reminderId);
  const answer = record.log.find(
    (entry) =>
      entry.reminderId === reminderId &&
      entry.occurrenceKey === occurrenceKey &&
      (entry.action === 'done' || entry.action === 'skipped'),
  );
  const restored = changeReminder(record, reminderId, (answered) => {
    const isStoppedRepeat = answered.repeat !== null && answered.state === 'cancelled';
    return isStoppedRepeat ? answered : revertAnswer(answered, occurrenceKey, time);
  });
  const withoutAnswer = { ...restored, log: record.log.filter((entry) => entry !== answer) };
  const hasCompletedItem =
    answer?.action === 'done' &&
    record.items.some(({ id, doneAt }) => id === answer.itemId && doneAt === answer.recordedAt);
  if (hasCompletedItem) return setItemDoneAt(withoutAnswer, answer.itemId, null);
  return reminder ? updateLinkedDueDate(withoutAnswer, reminder, time) : withoutAnswer;
}
