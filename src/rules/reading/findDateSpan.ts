import type { ReadingContext } from '../../types/reading';
import type { LocalDate } from '../../types/time';
import { formatLocalDate } from '../time/calendar';
import { tokeniseNote } from './clauses/noteTokens';
import { listGoverningTenses } from './clauses/tense';
import { createDaySearch, resolveDays } from './dates/resolveDays';
import { hasDay } from './dates/timeFields';
import { joinTokens } from './tokens';

interface DateSpan {
  firstDate: LocalDate;
  lastDate: LocalDate;
  remainingText: string;
}

/**
 * Finds the days that a question is about, such as "next week" or "in March". After a verb in the
 * past tense, "on Tuesday" is the last Tuesday and not the next.
 */
export function findDateSpan(text: string, context: ReadingContext): DateSpan | null {
  const tokens = tokeniseNote(text, context.languageTag);
  const timeIndex = tokens.findIndex(
    ({ time, text: phrase }) =>
      time && (hasDay(time.fields) || (time.fields.length && / next /i.test(phrase))),
  );
  const time = tokens[timeIndex]?.time;
  if (!time) return null;

  const isPast = listGoverningTenses(tokens)[timeIndex] === 'past' && time.preposition !== 'for';
  const search = createDaySearch(context, isPast ? -1 : 1);
  const days = resolveDays({ window: time.fields.length, ...time.fields }, search);
  if (!days) return null;
  const endDays =
    time.fields.until && resolveDays(time.fields.until, { ...search, start: days.first, step: 1 });
  const isDeadline =
    /by|before|until|till/.test(time.preposition) && days.first.isAfter(search.today);
  return {
    firstDate: formatLocalDate(isDeadline ? search.today : days.first),
    lastDate: formatLocalDate((endDays ?? days).last),
    remainingText: joinTokens(tokens.filter((_, index) => index !== timeIndex)),
  };
}
