import type { ReadingContext } from '../../types/reading';
import { SEQUENCE_WORDS, START_WORDS } from '../vocabulary/noteWords';
import { OPTIONAL_CUES } from '../vocabulary/requests';
import { findUsualHours } from './dates/resolveClock';
import { resolveSchedules } from './dates/resolveSchedules';
import type { Schedule } from './dates/resolveSchedules';
import { combineFields, hasDay, hasTimeOfDay } from './dates/timeFields';
import type { TimeFields } from './dates/timeFields';
import type { ReadClause } from './readIntents';
import { selectTimes } from './selectTimes';

export interface ScheduledClause extends ReadClause {
  schedules: Schedule[];
}

/** Completes a clock time that has no day from the clause before it. */
function shareDays(clauses: ReadClause[], timesByClause: TimeFields[][]): TimeFields[][] {
  const shared: TimeFields[][] = [];
  clauses.forEach(({ tokens, subject }, index) => {
    const [first, ...others] = timesByClause[index] ?? [];
    const previousTimes = shared.at(-1) ?? [];
    const previous = previousTimes.at(-1);
    const lacksDay =
      first?.clocks && !hasDay(first) && !first.interval && previous && hasDay(previous);
    if (lacksDay && !previous.clocks && START_WORDS.matchAt(subject, 0) > 0) {
      // "The party is on Saturday. It starts at 2."
      previousTimes.splice(-1, 1, combineFields(previous, first));
      shared.push(others);
    } else if (
      lacksDay &&
      (hasTimeOfDay(previous) ||
        clauses[index - 1]?.tokens[0]?.time ||
        SEQUENCE_WORDS.occursIn(tokens))
    ) {
      // "Saturday swimming at 9, then a party at 2"
      shared.push([{ ...previous, dayParts: undefined, ...first }, ...others]);
    } else {
      shared.push(first ? [first, ...others] : []);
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
