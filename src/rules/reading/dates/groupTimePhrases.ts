import { canCombine, combineFields, hasDay, ONE_DAY } from './timeFields';
import type { TimeFields, TimePhrase } from './timeFields';

/** Whether two phrases that stand apart add up to one time, as "tonight" and "at eight" do. */
export function describesSameTime(first: TimeFields, second: TimeFields): boolean {
  if (second.isCorrection) return true;
  if (!canCombine(first, second)) return false;
  if (first.interval && second.interval) {
    return first.interval.unit === second.interval.unit && !(hasDay(first) && hasDay(second));
  }
  if (first.interval ? second.isBound : first.isBound && second.interval) return true;
  const isWeekdayOfPeriod = (first.period && second.weekdays) || (first.weekdays && second.period);
  const fixesDay = (fields: TimeFields) => hasDay(fields) || fields.elapsedMinutes !== undefined;
  return Boolean(isWeekdayOfPeriod) || !fixesDay(first) || !fixesDay(second);
}

/** "At 8am and 8pm for five days" repeats daily without saying so. */
function inferDailyCourse(fields: TimeFields): TimeFields {
  const lastsDays = fields.length !== undefined && fields.length.unit !== 'minute';
  const isCourse = lastsDays && !hasDay(fields) && Boolean(fields.clocks ?? fields.dayParts);
  return isCourse ? { ...fields, interval: fields.interval ?? ONE_DAY } : fields;
}

/** Combines the phrases of one clause into one set of fields for each distinct time. */
export function groupTimePhrases(phrases: readonly TimePhrase[]): TimeFields[] {
  const groups: TimeFields[] = [];
  for (const { fields, preposition } of phrases) {
    const previous = groups.at(-1);
    if (previous?.interval && /until|till/.test(preposition)) {
      groups.splice(-1, 1, { ...previous, until: fields });
    } else if (previous && describesSameTime(previous, fields)) {
      groups.splice(-1, 1, combineFields(previous, fields));
    } else if (previous && fields.clocks && !hasDay(fields)) {
      groups.push({ ...previous, dayParts: undefined, elapsedMinutes: undefined, ...fields });
    } else if (previous?.weekdays && fields.weekdays) {
      // In "every Tuesday at 5 and Thursday at 6", "every" covers both days.
      groups.splice(
        -1,
        1,
        { interval: fields.interval, ...previous },
        { interval: previous.interval, ...fields },
      );
    } else if (previous?.dayOfMonth && !previous.month && fields.dayOfMonth) {
      // In "the 1st and 15th of every month", the ending covers both days.
      groups.splice(-1, 1, { interval: fields.interval, month: fields.month, ...previous }, fields);
    } else {
      groups.push(fields);
    }
  }
  return groups.map(inferDailyCourse);
}
