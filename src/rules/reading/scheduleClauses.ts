import type { ReadingContext } from '../../types/reading';
import { PRESENT_VERBS } from '../vocabulary/grammar';
import {
  ADMIN_TERMS,
  ANNUAL_EVENTS,
  EVENT_TERMS,
  ONE_OFF_TERMS,
  UPKEEP_TERMS,
} from '../vocabulary/household';
import { MEDICAL_APPOINTMENTS, MEDICINES } from '../vocabulary/medical';
import { CANCELLATIONS, FACT_CUES, OPTIONAL_CUES } from '../vocabulary/requests';
import { isMoment } from './clauses/noteTokens';
import { listGoverningTenses } from './clauses/tense';
import { groupTimePhrases } from './dates/groupTimePhrases';
import { findSubjectDayPart } from './dates/resolveClock';
import { createDaySearch, resolveDays } from './dates/resolveDays';
import { resolveSchedules } from './dates/resolveSchedules';
import type { Schedule } from './dates/resolveSchedules';
import { combineFields, hasDay, hasTimeOfDay } from './dates/timeFields';
import type { TimeFields, TimePhrase } from './dates/timeFields';
import type { ReadClause } from './readIntents';

export interface ScheduledClause extends ReadClause {
  schedules: Schedule[];
}

/** A date that passed within this many days means the past, and not the same date next year. */
const RECENT_DAY_COUNT = 31;
const PLANNED_SUBJECTS = [EVENT_TERMS, MEDICAL_APPOINTMENTS, ADMIN_TERMS];
const ROUTINE_SUBJECTS = [MEDICINES, UPKEEP_TERMS];
const FORWARD_PREPOSITIONS = /\b(?:for|by|until|till|starting|before)\b/;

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

/** "Lovely weather today" mentions a time and plans nothing. */
function isPassingMention({ subject }: ReadClause, fields: TimeFields): boolean {
  if (fields.clocks || PLANNED_SUBJECTS.some((lexicon) => lexicon.occursIn(subject))) return false;
  const hasVerb = PRESENT_VERBS.occursIn(subject);
  if (
    !hasVerb &&
    (fields.interval || ROUTINE_SUBJECTS.some((lexicon) => lexicon.occursIn(subject)))
  )
    return false;
  const isCurrent =
    fields.fromToday?.amount === 0 ||
    (fields.period?.offset === 0 && !fields.edge && !fields.weekdays);
  const isTonight = fields.dayParts?.[0] === 'evening' || fields.period?.unit === 'weekend';
  if (isCurrent) return hasVerb || !isTonight;
  const isBroad = Boolean(fields.seasonMonth ?? (fields.month && !fields.dayOfMonth));
  return (
    hasVerb &&
    (isBroad || (fields.dayParts !== undefined && !hasDay(fields) && !MEDICINES.occursIn(subject)))
  );
}

function hasRecentlyPassed(fields: TimeFields, context: ReadingContext): boolean {
  if (!fields.month || !fields.dayOfMonth || fields.year || fields.interval) return false;
  const search = createDaySearch(context, -1);
  const elapsedDayCount = search.today.diff(
    resolveDays(fields, search)?.first ?? search.today,
    'day',
  );
  return elapsedDayCount > 0 && elapsedDayCount <= RECENT_DAY_COUNT;
}

function addYearlyRepeat({ kind, subject }: ReadClause, fields: TimeFields): TimeFields {
  const isAnnual = !kind && ANNUAL_EVENTS.occursIn(subject) && !ONE_OFF_TERMS.occursIn(subject);
  const namesOneDay = Boolean(fields.dayOfMonth ?? fields.weekdays ?? fields.fromToday);
  return isAnnual && namesOneDay && !fields.clocks
    ? { interval: { amount: 1, unit: 'year' }, ...fields }
    : fields;
}

/** Returns the times in `clause` at which something is still to happen. */
function selectTimes(clause: ReadClause, context: ReadingContext): TimeFields[] {
  const { tokens, kind, subject, isRequested, isHeading } = clause;
  if (!tokens.some(isMoment)) return [];
  const isStatement = !kind && !isRequested && !isHeading;
  if (isStatement && (CANCELLATIONS.occursIn(subject) || FACT_CUES.occursIn(tokens))) return [];

  const tenses = isStatement ? listGoverningTenses(tokens) : [];
  const phrases = tokens.flatMap((token, index) => {
    if (!token.time || (token.time.fields.shift && !isMoment(token) && !isRequested)) return [];
    return tenses[index] === 'past' && !isCertainlyFuture(token.time) ? [] : token.time;
  });
  return groupTimePhrases(phrases)
    .map((fields) => addYearlyRepeat(clause, fields))
    .filter((fields) => !(isStatement && isPassingMention(clause, fields)))
    .filter((fields) => isRequested || !hasRecentlyPassed(fields, context));
}

/** Completes a clock time that has no day from the clause before it. */
function shareDays(clauses: ReadClause[], timesByClause: TimeFields[][]): TimeFields[][] {
  const shared: TimeFields[][] = [];
  timesByClause.forEach((times, index) => {
    const [first, ...others] = times;
    const previousTimes = shared.at(-1) ?? [];
    const previous = previousTimes.at(-1);
    if (!first?.clocks || hasDay(first) || first.interval || !previous || !hasDay(previous)) {
      shared.push(times);
    } else if (hasTimeOfDay(previous) || clauses[index - 1]?.tokens[0]?.time) {
      // "Saturday swimming at 9, then a party at 2"
      shared.push([{ ...previous, dayParts: undefined, ...first }, ...others]);
    } else if (clauses[index]?.kind) {
      shared.push(times);
    } else {
      // "The party is on Saturday. It starts at 2."
      previousTimes.splice(-1, 1, combineFields(previous, first));
      shared.push(others);
    }
  });
  return shared;
}

export function scheduleClauses(clauses: ReadClause[], context: ReadingContext): ScheduledClause[] {
  const timesByClause = shareDays(
    clauses,
    clauses.map((clause) => selectTimes(clause, context)),
  );
  return clauses.map((clause, index) => {
    const times = timesByClause[index] ?? [];
    if (times.length === 0) return { ...clause, schedules: [] };
    const subjectDayPart = findSubjectDayPart(clause.tokens);
    const isOptional = OPTIONAL_CUES.occursIn(clause.tokens);
    const schedules = times
      .flatMap((fields) => resolveSchedules(fields, subjectDayPart, context))
      .map((schedule) =>
        isOptional && schedule.repeat ? { ...schedule, isClear: false } : schedule,
      );
    return { ...clause, schedules };
  });
}
