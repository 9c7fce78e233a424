// The state of the reminder editor's schedule, and the changes that its controls make.
import type { ReminderFields } from '../../types/reminder';
import type { RepeatPattern, RepeatUnit } from '../../types/repeatPattern';
import type { CurrentTime, LocalDate, LocalDateTime, LocalTime } from '../../types/time';
import {
  addDays,
  getDatePart,
  getTimePart,
  joinDateAndTime,
  parseLocalDate,
} from '../time/calendar';
import { toInstant, toLocalDateTime } from '../time/zones';
import { getCourseDayCount } from './describeRepeat';
import { parseRepeat } from './parseRepeat';
import {
  createPattern,
  formatRepeat,
  getWeekday,
  LAST_MONTH_DAY,
  LAST_POSITION,
} from './repeatPattern';
import { getDefaultStart } from './timePresets';

export const REPEAT_CHOICES = [
  'never',
  'day',
  'week',
  'month',
  'year',
  'course',
  'custom',
] as const;
type RepeatChoice = (typeof REPEAT_CHOICES)[number];

export interface ScheduleForm {
  start: LocalDateTime;
  choice: RepeatChoice;
  /** Its `interval` or `count` is 0 while the field does not hold a valid number. */
  pattern: RepeatPattern | null;
}

type Schedule = Pick<ReminderFields, 'fireAt' | 'repeat'>;

const DEFAULT_COURSE = createPattern('day', { timesOfDay: ['08:00', '14:00', '20:00'], count: 21 });

function findChoice(pattern: RepeatPattern | null): RepeatChoice {
  if (!pattern) return 'never';
  if (getCourseDayCount(pattern)) return 'course';
  const { unit, interval, count, until, fromCompletion } = pattern;
  return unit === 'hour' || interval > 1 || count || until || fromCompletion ? 'custom' : unit;
}

/** Moves `start` forward to the first of `timesOfDay` that it has not passed. */
function alignStart(start: LocalDateTime, timesOfDay: LocalTime[]): LocalDateTime {
  const date = getDatePart(start);
  const [firstTime] = timesOfDay;
  const nextTime = timesOfDay.find((time) => time >= getTimePart(start));
  if (nextTime) return joinDateAndTime(date, nextTime);
  return firstTime ? joinDateAndTime(addDays(date, 1), firstTime) : start;
}

export function createScheduleForm({ fireAt, repeat }: Schedule, timeZone: string): ScheduleForm {
  const pattern = repeat && parseRepeat(repeat);
  const start = alignStart(toLocalDateTime(fireAt, timeZone), pattern?.timesOfDay ?? []);
  return { start, choice: findChoice(pattern), pattern };
}

/** Returns null while a number is invalid. An unchanged start keeps the instant of `initial`. */
export function readSchedule(
  { start, pattern }: ScheduleForm,
  initial: Schedule,
  timeZone: string,
): Schedule | null {
  if (pattern?.interval === 0 || pattern?.count === 0) return null;
  const isUnchanged = start === toLocalDateTime(initial.fireAt, timeZone);
  return {
    fireAt: isUnchanged ? initial.fireAt : toInstant(start, timeZone),
    repeat: pattern && formatRepeat(pattern),
  };
}

export function selectRepeatChoice(
  form: ScheduleForm,
  choice: RepeatChoice,
  time: CurrentTime,
): ScheduleForm {
  if (choice === form.choice) return form;
  switch (choice) {
    case 'never':
      return { ...form, choice, pattern: null };
    case 'custom':
      return { ...form, choice, pattern: form.pattern ?? createPattern('week') };
    case 'course': {
      const hasDefaultStart = form.start === getDefaultStart(time);
      const earliest = hasDefaultStart ? toLocalDateTime(time.now, time.timeZone) : form.start;
      return {
        start: alignStart(earliest, DEFAULT_COURSE.timesOfDay),
        choice,
        pattern: DEFAULT_COURSE,
      };
    }
    default:
      return { ...form, choice, pattern: createPattern(choice) };
  }
}

/** Changes the unit, and drops the days that were chosen for the previous one. */
export function changeUnit(pattern: RepeatPattern, unit: RepeatUnit): RepeatPattern {
  if (unit === pattern.unit) return pattern;
  const { interval, count, until, fromCompletion } = pattern;
  const timesOfDay = unit === 'hour' ? [] : pattern.timesOfDay;
  return createPattern(unit, { interval, count, until, fromCompletion, timesOfDay });
}

export function setCountsFromCompletion(
  { unit, interval, count, until }: RepeatPattern,
  fromCompletion: boolean,
): RepeatPattern {
  return createPattern(unit, { interval, count, until, fromCompletion });
}

/** Moves `start` with the first occurrence if its time was replaced, but never into the past. */
function adjustStart(
  start: LocalDateTime,
  previousTimes: LocalTime[],
  times: LocalTime[],
  localNow: LocalDateTime,
): LocalDateTime {
  const firstTime = previousTimes.find((time) => time >= getTimePart(start));
  const addedTime = times.find((time) => !previousTimes.includes(time));
  if (!firstTime || !addedTime || times.includes(firstTime)) return start;
  const adjustedStart = joinDateAndTime(getDatePart(start), addedTime);
  return start > localNow && adjustedStart <= localNow ? start : adjustedStart;
}

/** Replaces the times of day. It keeps the start date, and a course keeps its number of days. */
export function changeTimesOfDay(
  form: ScheduleForm,
  times: LocalTime[],
  { now, timeZone }: CurrentTime,
): ScheduleForm {
  const { start, choice, pattern } = form;
  if (!pattern) return form;
  const timesOfDay = [...new Set(times)].sort();
  const dayCount = choice === 'course' ? getCourseDayCount(pattern) : null;
  const count = dayCount ? dayCount * timesOfDay.length : pattern.count;
  return {
    start: adjustStart(start, pattern.timesOfDay, timesOfDay, toLocalDateTime(now, timeZone)),
    choice,
    pattern: { ...pattern, timesOfDay, count },
  };
}

/** Lists the ways in which a monthly repeat from `startDate` can select its day. */
export function listMonthlyVariants(pattern: RepeatPattern, startDate: LocalDate): RepeatPattern[] {
  const plain = { ...pattern, weekdays: [], weekdayPosition: null, monthDays: [] };
  const weekdays = [getWeekday(startDate)];
  const weekNumber = Math.ceil(parseLocalDate(startDate).date() / 7);
  const positions = weekNumber > 4 ? [LAST_POSITION] : [weekNumber, LAST_POSITION];
  return [
    plain,
    ...positions.map((weekdayPosition) => ({ ...plain, weekdays, weekdayPosition })),
    { ...plain, monthDays: [LAST_MONTH_DAY] },
  ];
}
