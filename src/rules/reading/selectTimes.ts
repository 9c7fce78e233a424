import type { ReadingContext } from '../../types/reading';
import { ANNUAL_EVENTS, ONE_OFF_TERMS } from '../vocabulary/household';
import { ANNOUNCEMENT_CUES, PAST_AUXILIARIES } from '../vocabulary/statementWords';
import { isMoment } from './clauses/noteTokens';
import { listGoverningTenses } from './clauses/tense';
import { groupTimePhrases } from './dates/groupTimePhrases';
import { createDaySearch, resolveDays } from './dates/resolveDays';
import { hasDay } from './dates/timeFields';
import type { TimeFields, TimePhrase } from './dates/timeFields';
import type { ReadClause } from './readIntents';
import { dropPassingMentions, isRecord } from './statements';
import type { Token } from './tokens';

/** An announced date within this many days means the future, even after a verb in the past. */
const UPCOMING_DAY_COUNT = 60;
/** A date that passed within this many days means the past, and not the same date next year. */
const RECENT_DAY_COUNT = 31;
/** The same for a task, which is then overdue. */
const OVERDUE_DAY_COUNT = 7;
const MAX_VERB_PHRASE_LENGTH = 4;
const FORWARD_PREPOSITIONS = /\b(?:for|starting)\b/;

function isCertainlyFuture({ fields }: TimePhrase): boolean {
  const isTomorrow = fields.fromToday?.unit === 'day' && fields.fromToday.amount === 1;
  const isNext = fields.direction === 'next' || (fields.period?.offset ?? 0) > 0;
  return isTomorrow || isNext || Boolean(fields.year ?? fields.timesPerDay);
}

/** True for "cake ordered for Friday" and "forms signed by Friday", but not "had faded by Friday". */
function isDeadline({ fields, preposition }: TimePhrase, wordsBefore: Token[]): boolean {
  if (preposition === 'by') return hasDay(fields) && !PAST_AUXILIARIES.occursIn(wordsBefore);
  return FORWARD_PREPOSITIONS.test(preposition) && !fields.isAttributive;
}

/** Whether `fields` hold a date with no year that is at most `dayCount` days away. It may be negative. */
function isDateWithin(fields: TimeFields, dayCount: number, context: ReadingContext): boolean {
  if (!fields.month || !fields.dayOfMonth || fields.year || fields.interval) return false;
  const search = createDaySearch(context, dayCount < 0 ? -1 : 1);
  const distance = Math.abs(
    search.today.diff(resolveDays(fields, search)?.first ?? search.today, 'day'),
  );
  return distance > 0 && distance <= Math.abs(dayCount);
}

function addYearlyRepeat({ kind, subject }: ReadClause, fields: TimeFields): TimeFields {
  const isAnnual = !kind && ANNUAL_EVENTS.occursIn(subject) && !ONE_OFF_TERMS.occursIn(subject);
  const namesOneDay = Boolean(fields.dayOfMonth ?? fields.weekdays ?? fields.fromToday);
  return isAnnual && namesOneDay && !fields.clocks
    ? { interval: { amount: 1, unit: 'year' }, ...fields }
    : fields;
}

/** Returns the times in `clause` at which something is still to happen. */
export function selectTimes(clause: ReadClause, context: ReadingContext): TimeFields[] {
  const { tokens, kind, isRequested, isHeading } = clause;
  if (!tokens.some(isMoment)) return [];
  const isStatement = !kind && !isRequested && !isHeading;
  if (isStatement && isRecord(clause)) return [];

  const tenses = isStatement ? listGoverningTenses(tokens) : [];
  const isAnnouncement = ANNOUNCEMENT_CUES.occursIn(tokens);
  const phrases = tokens.flatMap((token, index) => {
    if (!token.time || (token.time.fields.shift && !isMoment(token) && !isRequested)) return [];
    if (
      tenses[index] !== 'past' ||
      isCertainlyFuture(token.time) ||
      isDeadline(token.time, tokens.slice(Math.max(0, index - MAX_VERB_PHRASE_LENGTH), index))
    ) {
      return token.time;
    }
    return isAnnouncement && isDateWithin(token.time.fields, UPCOMING_DAY_COUNT, context)
      ? token.time
      : [];
  });
  const times = groupTimePhrases(phrases)
    .map((fields) => addYearlyRepeat(clause, fields))
    .filter(
      (fields) =>
        isRequested ||
        !isDateWithin(fields, kind ? -OVERDUE_DAY_COUNT : -RECENT_DAY_COUNT, context),
    );
  return isStatement ? dropPassingMentions(clause, times) : times;
}
