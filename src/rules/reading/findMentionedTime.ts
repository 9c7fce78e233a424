import type { ReadingContext } from '../../types/reading';
import type { LocalDate, LocalTime } from '../../types/time';
import { formatLocalDate, getDatePart, getTimePart } from '../time/calendar';
import { isMoment, listTimePhrases, removeMoments, tokeniseNote } from './clauses/noteTokens';
import { groupTimePhrases } from './dates/groupTimePhrases';
import { findUsualHours, resolveTimesOfDay } from './dates/resolveClock';
import { createDaySearch, resolveDays } from './dates/resolveDays';
import { addMinutes } from './dates/resolveSchedules';
import { joinTokens } from './tokens';

interface MentionedTime {
  date: LocalDate | null;
  time: LocalTime | null;
  remainingText: string;
}

/**
 * Finds the day and the clock time that `text` states, leaving null the one that it does not. Of
 * several it takes the last, which is the new one in "Tuesday's dentist has moved to Friday".
 */
export function findMentionedTime(text: string, context: ReadingContext): MentionedTime | null {
  const tokens = tokeniseNote(text, context.languageTag);
  const fields = groupTimePhrases(listTimePhrases(tokens.filter(isMoment))).at(-1);
  if (!fields) return null;
  const remainingText = joinTokens(removeMoments(tokens));

  if (fields.elapsedMinutes) {
    const moment = addMinutes(context.now, fields.elapsedMinutes);
    return { date: getDatePart(moment), time: getTimePart(moment), remainingText };
  }
  const days = resolveDays(fields, createDaySearch(context));
  const [time = null] = resolveTimesOfDay(fields, {
    usualHours: findUsualHours(tokens),
    currentTime: null,
  });
  return days || time ? { date: days && formatLocalDate(days.first), time, remainingText } : null;
}
