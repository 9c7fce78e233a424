// Tells a statement that plans something from one that reports the past or states a fact.
import { OPENING_WORDS } from '../vocabulary/calendar';
import { PAST_ADVERBS, UNINFLECTED_VERBS } from '../vocabulary/clauseWords';
import { HABIT_VERBS, PEOPLE, STATE_VERBS } from '../vocabulary/grammar';
import { ADMIN_TERMS, EVENT_TERMS, UPKEEP_TERMS } from '../vocabulary/household';
import { MEDICAL_APPOINTMENTS, MEDICINES } from '../vocabulary/medical';
import {
  CANCELLATIONS,
  EVENT_CANCELLATION,
  FACT_CUES,
  FUTURE_VERBS,
  LOGGED_MEASUREMENT,
  MILESTONES,
  VERDICTS,
} from '../vocabulary/statementWords';
import { listTimePhrases } from './clauses/noteTokens';
import { hasFiniteVerb } from './clauses/tense';
import { hasDay } from './dates/timeFields';
import type { TimeFields } from './dates/timeFields';
import { isPlural } from './lists/nounPhrases';
import type { ReadClause } from './readIntents';
import { findPattern, isCapitalised } from './tokens';

const OPEN_ENDED_PREPOSITION = /after|before|until|till/;

function isCancellation({ tokens, subject }: ReadClause): boolean {
  // "Cancelled until Monday" says when it resumes.
  if (tokens.some(({ time }) => time?.fields.isBound)) return false;
  return (
    CANCELLATIONS.occursIn(subject) ||
    (EVENT_TERMS.occursIn(subject) && findPattern(subject, EVENT_CANCELLATION) !== null)
  );
}

/** True for "lovely walk on Sunday", and false for "Great Hall on Sunday" and "great aunt Jo on Sunday". */
function isVerdict({ tokens, subject }: ReadClause): boolean {
  const verdictLength = VERDICTS.matchAt(subject, 0);
  if (
    verdictLength === 0 ||
    isCapitalised(subject[verdictLength]) ||
    PEOPLE.has(subject[verdictLength])
  ) {
    return false;
  }
  const namesOnlyWeekdays = listTimePhrases(tokens).every(
    ({ fields, preposition }) =>
      fields.weekdays &&
      !(fields.clocks ?? fields.dayOfMonth ?? fields.direction) &&
      preposition !== 'for',
  );
  return namesOnlyWeekdays && !hasFiniteVerb(tokens);
}

/** Whether `clause` records a cancellation, a standing fact or something that is over. */
export function isRecord(clause: ReadClause): boolean {
  const { tokens, subject } = clause;
  return (
    isCancellation(clause) ||
    isVerdict(clause) ||
    FACT_CUES.occursIn(tokens) ||
    MILESTONES.occursIn(subject) ||
    (PAST_ADVERBS.has(subject.at(-1)) && UNINFLECTED_VERBS.has(subject[0])) ||
    findPattern(tokens, LOGGED_MEASUREMENT) !== null
  );
}

function describeStatement({ tokens, subject }: ReadClause) {
  const namesOccasion = EVENT_TERMS.occursIn(tokens) || ADMIN_TERMS.occursIn(tokens);
  const isRepeat = (index: number) => tokens[index]?.time?.fields.interval !== undefined;
  return {
    isPlanned: namesOccasion || MEDICAL_APPOINTMENTS.occursIn(tokens),
    isRoutine: MEDICINES.occursIn(tokens) || UPKEEP_TERMS.occursIn(tokens),
    hasVerb: hasFiniteVerb(subject),
    describesState: STATE_VERBS.occursIn(tokens),
    describesHabit: HABIT_VERBS.occursIn(tokens),
    // "Mondays are the worst"
    describesDays: tokens.some(({ word }, index) => word === 'are' && isRepeat(index - 1)),
    givesOpeningTime: tokens.some(
      (token, index) => OPENING_WORDS.has(token) && (!namesOccasion || isRepeat(index + 1)),
    ),
    isOpenEnded: tokens.some(({ time }) => time && OPEN_ENDED_PREPOSITION.test(time.preposition)),
    // "Cream on Ola's arm" has no word that could be a verb such as "barks".
    isTerse: subject.length <= 2 || !subject.slice(1).some(isPlural),
    // "Spain in June" is a headline, and needs no verb to be a plan.
    looksAhead: subject.length <= 2 || FUTURE_VERBS.occursIn(tokens),
  };
}
type Statement = ReturnType<typeof describeStatement>;

/** "Parking is free after 6" and "the bus runs every 20 minutes" hold on any day. */
function isGeneralRule(statement: Statement, fields: TimeFields): boolean {
  if (statement.describesDays) return true;
  if (hasDay(fields) || !statement.hasVerb) return false;
  return fields.interval?.unit === 'minute' || (statement.isOpenEnded && statement.describesState);
}

/** "Lovely weather today" mentions a time and plans nothing. */
function isPassingMention(statement: Statement, fields: TimeFields): boolean {
  const { isRoutine, describesState } = statement;
  const { interval, period, weekdays } = fields;
  if (statement.givesOpeningTime && (interval || !hasDay(fields))) return true;
  if (statement.isPlanned) return false;
  if (!isRoutine && isGeneralRule(statement, fields)) return true;
  if (fields.clocks) return statement.describesHabit && !hasDay(fields) && !(interval && isRoutine);
  if (fields.isAttributive && !interval) return true;

  const isObservedHabit =
    interval && fields.dayParts && !hasDay(fields) && !fields.length && !statement.isTerse;
  if ((isRoutine || (interval && !isObservedHabit)) && !describesState) return false;

  const isCurrent =
    (fields.fromToday?.amount === 0 && !fields.shift) ||
    (period?.offset === 0 && !fields.edge && !weekdays);
  const isStillAhead = fields.dayParts?.[0] === 'evening' || period?.unit === 'weekend';
  if (isCurrent) return describesState || !isStillAhead;
  if (!hasDay(fields) && !fields.elapsedMinutes) return !(interval && isRoutine);
  const isMonthOnly = Boolean(
    fields.seasonMonth ?? (fields.month && !fields.dayOfMonth && !weekdays),
  );
  return isMonthOnly && (describesState || !statement.looksAhead);
}

/** Returns those of `times` for which the statement in `clause` plans something. */
export function dropPassingMentions(clause: ReadClause, times: TimeFields[]): TimeFields[] {
  const statement = describeStatement(clause);
  return times.filter((fields) => !isPassingMention(statement, fields));
}
