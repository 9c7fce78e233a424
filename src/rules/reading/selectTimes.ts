import type { ReadingContext } from '../../types/reading';
import { OPENING_WORDS } from '../vocabulary/calendar';
import { HABIT_VERBS, STATE_VERBS } from '../vocabulary/grammar';
import {
  ADMIN_TERMS,
  ANNUAL_EVENTS,
  EVENT_TERMS,
  ONE_OFF_TERMS,
  UPKEEP_TERMS,
} from '../vocabulary/household';
import { MEDICAL_APPOINTMENTS, MEDICINES } from '../vocabulary/medical';
import { CANCELLATIONS, FACT_CUES, HISTORY_CUES } from '../vocabulary/requests';
import { isMoment } from './clauses/noteTokens';
import { listGoverningTenses } from './clauses/tense';
import { groupTimePhrases } from './dates/groupTimePhrases';
import { createDaySearch, resolveDays } from './dates/resolveDays';
import { hasDay } from './dates/timeFields';
import type { TimeFields, TimePhrase } from './dates/timeFields';
import type { ReadClause } from './readIntents';

/** A date that comes within this many days means the future, even after a verb in the past. */
const UPCOMING_DAY_COUNT = 60;
/** A date that passed within this many days means the past, and not the same date next year. */
const RECENT_DAY_COUNT = 31;
/** The same for a task, which is then overdue. */
const OVERDUE_DAY_COUNT = 7;
const PLANNED_SUBJECTS = [EVENT_TERMS, MEDICAL_APPOINTMENTS, ADMIN_TERMS];
const ROUTINE_SUBJECTS = [MEDICINES, UPKEEP_TERMS];
const FORWARD_PREPOSITIONS = /\b(?:for|by|starting)\b/;

function isCertainlyFuture({ fields, preposition }: TimePhrase): boolean {
  const isTomorrow = fields.fromToday?.unit === 'day' && fields.fromToday.amount === 1;
  const isNext = fields.direction === 'next' || (fields.period?.offset ?? 0) > 0;
  return (
    isTomorrow ||
    isNext ||
    Boolean(fields.year ?? fields.timesPerDay) ||
    FORWARD_PREPOSITIONS.test(preposition)
  );
}

function describeStatement({ tokens, subject }: ReadClause) {
  return {
    isPlanned: PLANNED_SUBJECTS.some((lexicon) => lexicon.occursIn(tokens)),
    isRoutine: ROUTINE_SUBJECTS.some((lexicon) => lexicon.occursIn(tokens)),
    describesState: STATE_VERBS.occursIn(tokens),
    describesHabit: HABIT_VERBS.occursIn(tokens),
    // "Cream on Ola's arm" has no word that could be a verb such as "barks".
    isTerse: !subject.slice(1).some(({ text }) => /[^'’s]s$/.test(text)) || subject.length <= 2,
    mentionsOpening: OPENING_WORDS.occursIn(tokens),
  };
}

/** "Lovely weather today" mentions a time and plans nothing. */
function isPassingMention(
  statement: ReturnType<typeof describeStatement>,
  fields: TimeFields,
): boolean {
  const { isPlanned, isRoutine, describesState, describesHabit, mentionsOpening, isTerse } =
    statement;
  const { interval, period, weekdays } = fields;
  if (mentionsOpening && !isPlanned && (interval || !hasDay(fields))) return true;
  if (isPlanned) return false;
  if (fields.clocks) return describesHabit && !hasDay(fields) && !(interval && isRoutine);
  if (fields.isAttributive && !interval) return true;
  const isObservedHabit =
    interval && fields.dayParts && !hasDay(fields) && !fields.length && !isTerse;
  if ((isRoutine || (interval && !isObservedHabit)) && !describesState) return false;
  const isCurrent =
    (fields.fromToday?.amount === 0 && !fields.shift) ||
    (period?.offset === 0 && !fields.edge && !weekdays);
  const isStillAhead = fields.dayParts?.[0] === 'evening' || period?.unit === 'weekend';
  if (isCurrent) return describesState || !isStillAhead;
  if (!hasDay(fields) && !fields.elapsedMinutes) return !(interval && isRoutine);
  return (
    describesState &&
    Boolean(fields.seasonMonth ?? (fields.month && !fields.dayOfMonth && !weekdays))
  );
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
  const { tokens, kind, subject, isRequested, isHeading } = clause;
  if (!tokens.some(isMoment)) return [];
  const isStatement = !kind && !isRequested && !isHeading;
  if (isStatement && (CANCELLATIONS.occursIn(subject) || FACT_CUES.occursIn(tokens))) return [];

  const tenses = isStatement ? listGoverningTenses(tokens) : [];
  const isHistory = HISTORY_CUES.occursIn(tokens);
  const phrases = tokens.flatMap((token, index) => {
    if (!token.time || (token.time.fields.shift && !isMoment(token) && !isRequested)) return [];
    if (tenses[index] !== 'past' || isCertainlyFuture(token.time)) return token.time;
    return !isHistory && isDateWithin(token.time.fields, UPCOMING_DAY_COUNT, context)
      ? token.time
      : [];
  });
  const statement = isStatement && describeStatement(clause);
  return groupTimePhrases(phrases)
    .map((fields) => addYearlyRepeat(clause, fields))
    .filter((fields) => !(statement && isPassingMention(statement, fields)))
    .filter(
      (fields) =>
        isRequested ||
        !isDateWithin(fields, kind ? -OVERDUE_DAY_COUNT : -RECENT_DAY_COUNT, context),
    );
}
