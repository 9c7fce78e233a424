import type { ReadingContext } from '../../types/reading';
import { PARTICLES } from '../vocabulary/grammar';
import { MEDICAL_APPOINTMENTS } from '../vocabulary/medical';
import { SEQUENCE_WORDS, START_WORDS } from '../vocabulary/noteWords';
import { OPTIONAL_CUES } from '../vocabulary/requests';
import { startsWithVerb } from './clauses/instructions';
import { findUsualHours } from './dates/resolveClock';
import { resolveSchedules } from './dates/resolveSchedules';
import type { Schedule } from './dates/resolveSchedules';
import { combineFields, hasDay, hasTimeOfDay } from './dates/timeFields';
import type { TimeFields } from './dates/timeFields';
import type { ReadClause } from './readIntents';
import { selectTimes } from './selectTimes';
import { isPunctuation } from './tokens';

export interface ScheduledClause extends ReadClause {
  schedules: Schedule[];
}

/** Whether `clause` only adds the hour to `day`: "The party is on Saturday. It starts at 2." */
function givesStartTime(
  { kind, subject, tokens, isInMessage }: ReadClause,
  day: TimeFields,
): boolean {
  if (day.clocks) return false;
  if (START_WORDS.matchAt(subject, 0) > 0 || (isInMessage && tokens[0]?.text === ',')) return true;
  // "Drop off 8.15" has no object of its own.
  if (subject.length === 2 && PARTICLES.has(subject[1])) return true;
  const isInstruction = kind !== null || startsWithVerb(subject);
  return (
    !isInstruction &&
    (isInMessage || (day.month !== undefined && !MEDICAL_APPOINTMENTS.occursIn(subject)))
  );
}

/** True for "Saturday swimming at 9, then a party at 2" and "half day Friday, collect Ola at 12". */
function isOnSameDay(
  { tokens, kind }: ReadClause,
  previous: ReadClause | undefined,
  day: TimeFields,
): boolean {
  const followsFromEvent =
    kind === 'task' && !previous?.kind && (isPunctuation(tokens[0]) || tokens[0]?.word === 'so');
  const isUnderDayHeading = previous?.tokens[0]?.time !== undefined;
  return (
    followsFromEvent || isUnderDayHeading || hasTimeOfDay(day) || SEQUENCE_WORDS.occursIn(tokens)
  );
}

/** Completes a clock time that has no day from the clause before it. */
function shareDays(clauses: ReadClause[], timesByClause: TimeFields[][]): TimeFields[][] {
  const namesAnyDay = timesByClause.flat().some(hasDay);
  const shared: TimeFields[][] = [];
  clauses.forEach((clause, index) => {
    const times = timesByClause[index] ?? [];
    const [first, ...others] = times;
    const previousTimes = shared.at(-1) ?? [];
    const previous = previousTimes.at(-1);
    const lacksDay =
      first?.clocks && !hasDay(first) && !first.interval && previous && hasDay(previous);
    if (lacksDay && givesStartTime(clause, previous)) {
      previousTimes.splice(-1, 1, combineFields(previous, first));
      shared.push(others);
    } else if (clause.isInMessage && namesAnyDay) {
      // A letter's "by 7am" and "within 48 hours" do not count from the moment of pasting.
      shared.push(times.filter(hasDay));
    } else if (lacksDay && isOnSameDay(clause, clauses[index - 1], previous)) {
      shared.push([{ ...previous, dayParts: undefined, ...first }, ...others]);
    } else {
      shared.push(times);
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
    const isWakeUpAlarm = clause.isAlarm && clause.subject.length === 0;
    const usualHours = isWakeUpAlarm ? 'morning' : findUsualHours(clause.tokens);
    const isOptional = OPTIONAL_CUES.occursIn(clause.tokens);
    const schedules = times
      .flatMap((fields) => resolveSchedules(fields, usualHours, context))
      .map((schedule) =>
        isOptional && schedule.repeat ? { ...schedule, isClear: false } : schedule,
      );
    return { ...clause, schedules };
  });
}
