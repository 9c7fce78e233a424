import type { OrganisedNote, ProposedReminder } from '../../types/organisedNote';
import type { ReadingContext } from '../../types/reading';
import { isSimilarText } from '../merging/textMatching';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  getTimePart,
  isValidLocalDate,
  joinDateAndTime,
} from '../time/calendar';
import { listClockReadings } from './dates/resolveClock';
import { addMinutes } from './dates/resolveSchedules';
import { hasDay } from './dates/timeFields';
import { findPlainTime, hasOnlyDayParts } from './findPlainTime';
import type { PlainTime } from './findPlainTime';

interface CheckedReply {
  note: OrganisedNote;
  wasCorrected: boolean;
}

const OFFSET = /(?:Z|[+-]\d{2}:?\d{2})$/;
/** In a reply with one reminder, these words in its label mark it as an advance notice. */
const ADVANCE_LABEL = /\b(?:tomorrow|prepare|before|ahead|in advance|upcoming|coming up)\b/i;

function getClockTime({ fireAt }: ProposedReminder): string {
  return getTimePart(fireAt).slice(0, 'HH:mm'.length);
}

/** "Next Friday" has two fair readings, and so has "Thursday" said on a Thursday. */
function listFairDates({ fields, reminder }: PlainTime, today: string): string[] {
  const date = getDatePart(reminder.fireAt);
  const weekEarlier = addDays(date, -7);
  const isWeekOpen =
    fields.weekdays &&
    !fields.dayOfMonth &&
    (fields.direction === 'next' ? weekEarlier > today : weekEarlier === today);
  if (isWeekOpen) return [date, weekEarlier];
  return fields.weekdays && !fields.dayOfMonth && date === today
    ? [date, addDays(date, 7)]
    : [date];
}

/** Returns the `fireAt` that agrees with the note, which is the proposal's own if that agrees. */
function correctFireAt(proposal: ProposedReminder, plainTime: PlainTime, now: string): string {
  const { fields, reminder } = plainTime;
  const proposedDate = getDatePart(proposal.fireAt);
  const proposedTime = getClockTime(proposal);
  const hasOffset = OFFSET.test(getTimePart(proposal.fireAt));
  if (fields.elapsedMinutes) {
    const agrees =
      joinDateAndTime(proposedDate, proposedTime) === addMinutes(now, fields.elapsedMinutes);
    return agrees && !hasOffset ? proposal.fireAt : reminder.fireAt;
  }

  const [clock] = fields.clocks ?? [];
  const isTimeFair = !clock || listClockReadings(clock).includes(proposedTime);
  const time = isTimeFair ? proposedTime : getClockTime(reminder);
  // Where the reader found no day, the AI may know one, as in "on Pancake Day at 3pm".
  const isDateFair = hasDay(fields)
    ? listFairDates(plainTime, getDatePart(now)).includes(proposedDate)
    : joinDateAndTime(proposedDate, time) > now;
  const date = isDateFair ? proposedDate : getDatePart(reminder.fireAt);
  const keepsOwnTime = !clock || (isTimeFair && !hasOffset);
  return keepsOwnTime ? date + proposal.fireAt.slice(date.length) : joinDateAndTime(date, time);
}

/** Finds the reminder for the note's own time. Any others are advance notices that the AI added. */
function findMainReminder(reminders: ProposedReminder[], plainTime: PlainTime, rawText: string) {
  const { label, fireAt } = plainTime.reminder;
  const datedReminders = reminders.filter((reminder) =>
    isValidLocalDate(getDatePart(reminder.fireAt)),
  );
  if (datedReminders.length < reminders.length) return undefined;
  const exactReminder = datedReminders.find((reminder) => reminder.fireAt.startsWith(fireAt));
  const latestReminder = [...datedReminders]
    .sort((first, second) => (first.fireAt < second.fireAt ? -1 : 1))
    .at(-1);
  if (exactReminder || !latestReminder) return exactReminder;
  const isEarlier =
    !plainTime.fields.elapsedMinutes &&
    countDaysBetween(getDatePart(latestReminder.fireAt), getDatePart(fireAt)) >= 0;
  const isAdvanceNotice =
    isEarlier && ADVANCE_LABEL.test(latestReminder.label) && !ADVANCE_LABEL.test(rawText);
  const isUnrelated = reminders.length > 1 && !isSimilarText(latestReminder.label, label);
  return isAdvanceNotice || isUnrelated ? undefined : latestReminder;
}

/** Overrules an AI reply where it contradicts the one plain date or time that `rawText` holds. */
export function checkReplyDates(
  rawText: string,
  reply: OrganisedNote,
  context: ReadingContext,
): CheckedReply {
  const note = hasOnlyDayParts(rawText, context)
    ? {
        ...reply,
        reminders: reply.reminders.map((reminder) => ({ ...reminder, isTimeAssumed: true })),
      }
    : reply;
  const plainTime = findPlainTime(rawText, context);
  const proposal = plainTime && findMainReminder(note.reminders, plainTime, rawText);
  if (!plainTime || !proposal) return { note, wasCorrected: false };

  const fireAt = correctFireAt(proposal, plainTime, context.now);
  if (fireAt === proposal.fireAt) return { note, wasCorrected: false };
  const [wrongDate, date] = [getDatePart(proposal.fireAt), getDatePart(fireAt)];
  const reminders = note.reminders.map((reminder) =>
    reminder === proposal
      ? {
          ...reminder,
          fireAt,
          isTimeAssumed: reminder.isTimeAssumed && plainTime.reminder.isTimeAssumed,
        }
      : reminder,
  );
  const items = note.items.map((item) =>
    item.dueDate === wrongDate && isValidLocalDate(date) ? { ...item, dueDate: date } : item,
  );
  return { note: { ...note, reminders, items }, wasCorrected: true };
}
