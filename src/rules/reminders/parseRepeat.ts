import { RRule } from 'rrule';
import { z } from 'zod';
import type { Repeat } from '../../types/reminder';
import { REPEAT_UNITS } from '../../types/repeatPattern';
import type { RepeatPattern } from '../../types/repeatPattern';
import type { LocalDateTime, LocalTime } from '../../types/time';
import { memoise } from '../../utils/memoise';
import { getDatePart, getTimePart, joinDateAndTime } from '../time/calendar';
import { fromPickerTime } from '../time/pickerValues';
import { toLocalDateTime } from '../time/zones';
import {
  createPattern,
  END_OF_DAY,
  FREQUENCIES,
  LAST_MONTH_DAY,
  LAST_POSITION,
  REPEAT_LIMITS,
  SHORTEST_MONTH_LENGTH,
} from './repeatPattern';

const MAX_RULE_LENGTH = 300;
const LOCAL_TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

const defineInteger = (min: number, max: number) => z.number().int().min(min).max(max);

function defineList<Value>(schema: z.ZodType<Value>) {
  return z.preprocess((value) => [value ?? []].flat(), z.array(schema));
}

const POSITION_SCHEMA = defineInteger(1, 4).or(z.literal(LAST_POSITION));
const OPTIONS_SCHEMA = z.strictObject({
  freq: z.number(),
  interval: defineInteger(1, REPEAT_LIMITS.interval).default(1),
  count: defineInteger(1, REPEAT_LIMITS.count).optional(),
  until: z.date().optional(),
  wkst: z.unknown(),
  byweekday: defineList(z.object({ weekday: z.number(), n: POSITION_SCHEMA.optional() })),
  bysetpos: POSITION_SCHEMA.optional(),
  bymonthday: defineList(defineInteger(1, LAST_MONTH_DAY).or(z.literal(LAST_POSITION))),
  bymonth: defineList(defineInteger(1, 12)),
  byhour: defineList(defineInteger(0, 23)),
  byminute: defineInteger(0, 59).default(0),
  bysecond: z.literal(0).optional(),
});
type RuleOptions = z.infer<typeof OPTIONS_SCHEMA>;

function parseOptions(rule: string): RuleOptions | null {
  if (rule.length > MAX_RULE_LENGTH) return null;
  try {
    const normalisedRule = rule.toUpperCase().replace(/\s/g, '').replace(/;$/, '');
    return OPTIONS_SCHEMA.parse(RRule.parseString(normalisedRule));
  } catch {
    return null;
  }
}

function sortUniqueNumbers(numbers: number[]): number[] {
  return [...new Set(numbers)].sort((first, second) => first - second);
}

function readMonthDays({ bymonthday, bysetpos }: RuleOptions): number[] {
  const days = sortUniqueNumbers(
    bymonthday.map((day) => (day === LAST_POSITION ? LAST_MONTH_DAY : day)),
  );
  return bysetpos === LAST_POSITION ? days.slice(-1) : days;
}

function readTimesOfDay({ timesOfDay }: Repeat, { byhour, byminute }: RuleOptions): LocalTime[] {
  const ruleTimes = byhour.map((hours) => fromPickerTime({ hours, minutes: byminute }));
  return [...new Set(timesOfDay.length > 0 ? timesOfDay : ruleTimes)].sort();
}

/** Reads UNTIL as a local time. A date without a time includes that whole day. */
function readUntil({ until }: RuleOptions): LocalDateTime | null {
  if (!until) return null;
  const localTime = toLocalDateTime(until.toISOString(), 'utc');
  const hasTime = getTimePart(localTime) !== '00:00';
  return hasTime ? localTime : joinDateAndTime(getDatePart(localTime), END_OF_DAY);
}

function hasSupportedPosition({ byweekday, bymonthday, bysetpos }: RuleOptions): boolean {
  if (byweekday.some((day) => day.n)) return byweekday.length === 1 && !bysetpos;
  if (!bysetpos || byweekday.length > 0) return true;
  return bymonthday.length > 0 && bysetpos === LAST_POSITION;
}

/** Rewrites equivalent spellings to one form, and drops the parts that have no effect. */
function normalisePattern(pattern: RepeatPattern): RepeatPattern {
  const { unit, interval, count, until, fromCompletion } = pattern;
  if (fromCompletion) return createPattern(unit, { interval, count, until, fromCompletion });
  if (unit === 'hour') return { ...pattern, timesOfDay: [] };
  if (interval > 1) return pattern;
  if (unit === 'day' && pattern.weekdays.length > 0) return { ...pattern, unit: 'week' };
  if (unit === 'year' && pattern.months.length > 1) return { ...pattern, unit: 'month' };
  return pattern;
}

/** rrule searches until the year 9999 for a date that never comes, so only these are accepted. */
function isCertainToRecur(pattern: RepeatPattern): boolean {
  const { unit, interval, weekdayPosition, monthDays, months } = pattern;
  const hasWeekdays = pattern.weekdays.length > 0;
  const hasMonthDays = monthDays.length > 0;
  const hasMonths = months.length > 0;
  if (hasWeekdays && hasMonthDays) return false;
  // Two such days would both fall on the last day of February.
  if (monthDays.filter((day) => day >= SHORTEST_MONTH_LENGTH).length > 1) return false;
  switch (unit) {
    case 'hour':
      return !hasWeekdays && !hasMonthDays && !hasMonths;
    case 'day':
      return !hasWeekdays && !hasMonthDays && (!hasMonths || interval <= SHORTEST_MONTH_LENGTH);
    case 'week':
      return (
        !weekdayPosition && !hasMonthDays && (!hasMonths || interval * 7 <= SHORTEST_MONTH_LENGTH)
      );
    case 'month':
      return !hasMonths || interval === 1;
    case 'year':
      return hasMonths ? months.length === 1 : !hasWeekdays;
  }
}

function buildPattern(repeat: Repeat): RepeatPattern | null {
  const options = parseOptions(repeat.rule);
  const unit = REPEAT_UNITS.find((candidate) => FREQUENCIES[candidate] === options?.freq);
  if (!options || !unit || !hasSupportedPosition(options)) return null;
  if (unit === 'hour' && options.byhour.length > 0) return null;

  const timesOfDay = readTimesOfDay(repeat, options);
  if (timesOfDay.length > REPEAT_LIMITS.timesOfDay) return null;
  if (!timesOfDay.every((time) => LOCAL_TIME.test(time))) return null;

  const [firstWeekday] = options.byweekday;
  const pattern = normalisePattern({
    unit,
    interval: options.interval,
    weekdays: sortUniqueNumbers(options.byweekday.map((day) => day.weekday)),
    weekdayPosition: firstWeekday ? (firstWeekday.n ?? options.bysetpos ?? null) : null,
    monthDays: readMonthDays(options),
    months: sortUniqueNumbers(options.bymonth),
    timesOfDay,
    count: options.count ?? null,
    until: readUntil(options),
    fromCompletion: repeat.fromCompletion,
  });
  return isCertainToRecur(pattern) ? pattern : null;
}

const buildCachedPattern = memoise(buildPattern);

/** Returns null for a rule that is malformed, unsupported or might never recur. */
export function parseRepeat({ rule, timesOfDay, fromCompletion }: Repeat): RepeatPattern | null {
  return buildCachedPattern({ rule, timesOfDay, fromCompletion });
}
