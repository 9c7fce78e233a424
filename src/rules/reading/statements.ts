// Tells a statement that plans something from one that reports the past or states a fact.
import { OPENING_WORDS } from '../vocabulary/calendar';
import { PAST_ADVERBS } from '../vocabulary/clauseWords';
import { HABIT_VERBS, STATE_VERBS } from '../vocabulary/grammar';
import { ADMIN_TERMS, EVENT_TERMS, UPKEEP_TERMS } from '../vocabulary/household';
import { MEDICAL_APPOINTMENTS, MEDICINES } from '../vocabulary/medical';
import {
  CANCELLATIONS,
  EVENT_CANCELLATION,
  FACT_CUES,
  MEASUREMENTS,
  MILESTONES,
  VERDICTS,
} from '../vocabulary/statementWords';
import { hasFiniteVerb } from './clauses/tense';
import { hasDay } from './dates/timeFields';
import type { TimeFields } from './dates/timeFields';
import type { ReadClause } from './readIntents';
import { findPattern, isNumeric } from './tokens';

const OPEN_ENDED_PREPOSITION = /after|before|until|till/;

/** True for a cancellation, a standing fact, and a log entry such as "temp 38.4" or "lovely walk". */
export function isRecord({ tokens, subject }: ReadClause): boolean {
  if (CANCELLATIONS.occursIn(subject) || FACT_CUES.occursIn(tokens)) return true;
  if (EVENT_TERMS.occursIn(subject) && findPattern(subject, EVENT_CANCELLATION)) return true;
  if (PAST_ADVERBS.has(subject.at(-1))) return true;
  const isMeasurement = subject.some(
    (token, index) =>
      MEASUREMENTS.has(token) && subject.slice(index + 1, index + 3).some(isNumeric),
  );
  return (
    isMeasurement ||
    MILESTONES.occursIn(subject) ||
    (VERDICTS.matchAt(subject, 0) > 0 && !hasFiniteVerb(tokens))
  );
}

/** "Parking is free after 6" and "the bus runs every 20 minutes" hold on any day. */
function isGeneralRule({ tokens, subject }: ReadClause, fields: TimeFields): boolean {
  // In "Mondays are the worst", the days are the subject.
  if (tokens.some(({ time }, index) => time?.fields.interval && tokens[index + 1]?.word === 'are'))
    return true;
  if (hasDay(fields) || !hasFiniteVerb(subject)) return false;
  const isOpenEnded = tokens.some(({ time }) =>
    OPEN_ENDED_PREPOSITION.test(time?.preposition ?? ''),
  );
  return fields.interval?.unit === 'minute' || (isOpenEnded && STATE_VERBS.occursIn(tokens));
}

/** "Lovely weather today" mentions a time and plans nothing. */
export function isPassingMention(clause: ReadClause, fields: TimeFields): boolean {
  const { tokens, subject } = clause;
  const { interval, period, weekdays } = fields;
  const namesOccasion = EVENT_TERMS.occursIn(tokens) || ADMIN_TERMS.occursIn(tokens);
  const isOpeningTime = tokens.some(
    (token, index) =>
      OPENING_WORDS.has(token) && (!namesOccasion || tokens[index + 1]?.time?.fields.interval),
  );
  if (isOpeningTime && (interval || !hasDay(fields))) return true;
  if (namesOccasion || MEDICAL_APPOINTMENTS.occursIn(tokens)) return false;

  const isRoutine = MEDICINES.occursIn(tokens) || UPKEEP_TERMS.occursIn(tokens);
  if (!isRoutine && isGeneralRule(clause, fields)) return true;
  if (fields.clocks)
    return HABIT_VERBS.occursIn(tokens) && !hasDay(fields) && !(interval && isRoutine);
  if (fields.isAttributive && !interval) return true;

  const describesState = STATE_VERBS.occursIn(tokens);
  // "Cream on Ola's arm" has no word that could be a verb such as "barks".
  const isTerse =
    !subject.slice(1).some(({ text }) => /[^'’s]s$/.test(text)) || subject.length <= 2;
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
