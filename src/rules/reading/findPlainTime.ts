import type { ReadingContext, ReadReminder } from '../../types/reading';
import { ZONE_NAMES } from '../vocabulary/calendar';
import { CORRECTION_MARKERS } from '../vocabulary/grammar';
import { TIME_QUALIFIERS } from '../vocabulary/noteWords';
import { listTimePhrases, tokeniseNote } from './clauses/noteTokens';
import { groupTimePhrases } from './dates/groupTimePhrases';
import type { TimeFields } from './dates/timeFields';
import { readNote } from './readNote';
import { tokeniseText } from './tokens';

export interface PlainTime {
  fields: TimeFields;
  reminder: ReadReminder;
}

const ZONE = new RegExp(
  `\\b(?:${ZONE_NAMES})\\b|[ap]m [ecmp]t\\b|(?:\\d|[ap]m) (?:[a-z]+ ){1,2}time\\b|:\\d\\d ?(?:z\\b|\\+\\d)`,
  'i',
);

/** Whether `text` has no zone, offset or correction that could change the meaning of a time. */
export function hasPlainTimeWording(text: string): boolean {
  const words = tokeniseText(text.replace(/day after tomorrow/gi, ''));
  return (
    !ZONE.test(text) && !CORRECTION_MARKERS.occursIn(words) && !TIME_QUALIFIERS.occursIn(words)
  );
}

/** Returns the note's time if it has exactly one, with no zone, offset or correction. */
export function findPlainTime(text: string, context: ReadingContext): PlainTime | null {
  if (!hasPlainTimeWording(text)) return null;
  const [fields, ...otherTimes] = groupTimePhrases(
    listTimePhrases(tokeniseNote(text, context.languageTag)),
  );
  if (
    !fields ||
    otherTimes.length > 0 ||
    fields.shift ||
    fields.until ||
    fields.period ||
    fields.interval
  ) {
    return null;
  }
  const [reminder, ...otherReminders] = readNote(text, context)?.reminders ?? [];
  if (!reminder?.isClear || otherReminders.length > 0) return null;
  const wasClockIgnored = fields.clocks !== undefined && reminder.isTimeAssumed;
  return wasClockIgnored ? null : { fields, reminder };
}

/** Whether `text` names a part of the day and no clock time, so that any clock time is a default. */
export function hasOnlyDayParts(text: string, context: ReadingContext): boolean {
  const times = listTimePhrases(tokeniseNote(text, context.languageTag)).map(
    ({ fields }) => fields,
  );
  return (
    times.some(({ dayParts }) => dayParts) &&
    !times.some(({ clocks, elapsedMinutes, interval }) => clocks ?? elapsedMinutes ?? interval)
  );
}
