import { DAY_PART_TIMES } from '../../../constants/defaults';
import type { ReadingContext, ReadReminder } from '../../../types/reading';
import type { LocalDate, LocalDateTime, LocalTime } from '../../../types/time';
import {
  formatLocalDate,
  getDatePart,
  getTimePart,
  joinDateAndTime,
  parseLocalDate,
} from '../../time/calendar';
import { buildRepeat } from './buildRepeat';
import { findStartDays } from './findStartDays';
import { resolveTimesOfDay } from './resolveClock';
import type { UsualHours } from './resolveClock';
import { createDaySearch } from './resolveDays';
import type { DaySearch } from './resolveDays';
import { hasDay } from './timeFields';
import type { DayPart, TimeFields } from './timeFields';

/** A reminder without its label. `date` is the day of its first occurrence. */
export interface Schedule extends Omit<ReadReminder, 'label'> {
  date: LocalDate;
}

/** Indexed by the number of times a day. */
const DOSE_TIMES: Record<number, LocalTime[]> = {
  2: ['08:00', '20:00'],
  3: ['08:00', '14:00', '20:00'],
  4: ['08:00', '12:00', '16:00', '20:00'],
  5: ['07:00', '11:00', '15:00', '19:00', '23:00'],
};
/** When each part of the day is over. */
const DAY_PART_ENDS: Record<DayPart, LocalTime> = {
  morning: '12:00',
  midday: '14:00',
  afternoon: '18:00',
  evening: '24:00',
};

/** An hourly repeat whose start time passed longer ago than this starts tomorrow. */
const MAX_HOURLY_START_AGE_MINUTES = 10 * 60;

export function addMinutes(time: LocalDateTime, minuteCount: number): LocalDateTime {
  return parseLocalDate(time).add(minuteCount, 'minute').format('YYYY-MM-DDTHH:mm');
}

function resolveElapsed(
  minuteCount: number,
  fields: TimeFields,
  context: ReadingContext,
): Schedule {
  return {
    fireAt: `PT${minuteCount}M`,
    date: getDatePart(addMinutes(context.now, minuteCount)),
    isTimeAssumed: false,
    isClear: !fields.isVague,
    repeat: buildRepeat(fields, [], createDaySearch(context)),
  };
}

/** "Every 4 hours from 8am", said at 10:00, is next due at 12:00. */
function advanceHourlyStart(
  start: LocalDateTime,
  { interval }: TimeFields,
  now: LocalDateTime,
): LocalDateTime {
  if (interval?.unit !== 'minute' || start > now) return start;
  const elapsedMinutes = parseLocalDate(now).diff(parseLocalDate(start), 'minute');
  const stepCount = Math.floor(elapsedMinutes / interval.amount) + 1;
  return elapsedMinutes < MAX_HOURLY_START_AGE_MINUTES
    ? addMinutes(start, stepCount * interval.amount)
    : start;
}

/** Lists the occurrences on the first matching day from `search.start` that are still to come. */
function resolveFrom(
  fields: TimeFields,
  usualHours: UsualHours,
  search: DaySearch,
  now: LocalDateTime,
): Schedule[] {
  const days = findStartDays(fields, search);
  if (!days?.last.isValid() || days.last.isBefore(search.today)) return [];
  const hasBegun = !days.first.isAfter(search.today);
  const day = hasBegun ? days.last : days.first;
  const date = formatLocalDate(day);
  const isToday = date === getDatePart(now);
  const currentTime = getTimePart(now);

  const isOneOffToday = !fields.interval && (isToday || !hasDay(fields)) && !fields.weekdays;
  const statedTimes = resolveTimesOfDay(fields, {
    usualHours: isToday && fields.fromToday && usualHours === 'morning' ? null : usualHours,
    currentTime: isOneOffToday ? currentTime : null,
  });
  const doseTimes = DOSE_TIMES[fields.timesPerDay ?? 0] ?? [];
  const times = doseTimes.length > statedTimes.length ? doseTimes : statedTimes;
  const repeat = buildRepeat(fields, times, { ...search, start: day });
  const isSingleDay = days.first.isSame(days.last) || fields.period?.unit === 'weekend';
  const isClear = isSingleDay && !fields.isVague && times.length >= (fields.timesPerDay ?? 0);

  if (times.length === 0) {
    const isBareWeekday =
      fields.weekdays && !fields.direction && !fields.dayOfMonth && !fields.fromToday;
    const hasPassed = isToday && (repeat ? currentTime >= DAY_PART_TIMES.morning : isBareWeekday);
    return hasPassed ? [] : [{ fireAt: date, date, isTimeAssumed: true, isClear, repeat }];
  }

  const isTimeAssumed = !fields.clocks || times === doseTimes;
  const [dayPart] = fields.dayParts ?? [];
  // "Tonight", said at 20:00, is still to come although its default time has passed.
  const isUnderWay =
    isTimeAssumed && fields.fromToday && !repeat && dayPart && currentTime < DAY_PART_ENDS[dayPart];
  const shiftMinutes = fields.shift?.unit === 'minute' && fields.clocks ? fields.shift.amount : 0;
  return times
    .filter(
      (time) => times !== doseTimes || dayPart !== 'evening' || time >= DAY_PART_TIMES.evening,
    )
    .map((time) => addMinutes(joinDateAndTime(date, time), shiftMinutes))
    .map((fireAt) => advanceHourlyStart(fireAt, fields, now))
    .filter((fireAt) => fireAt > now || isUnderWay)
    .map((fireAt) => ({ fireAt, date: getDatePart(fireAt), isTimeAssumed, isClear, repeat }));
}

function resolveNext(
  fields: TimeFields,
  usualHours: UsualHours,
  context: ReadingContext,
): Schedule[] {
  const search = createDaySearch(context);
  const schedules = resolveFrom(fields, usualHours, search, context.now);
  if (schedules.length > 0) return schedules;
  return resolveFrom(
    fields,
    usualHours,
    { ...search, start: search.today.add(1, 'day') },
    context.now,
  );
}

/** Returns one schedule for a repeat, one for each other future time, and none for the past. */
export function resolveSchedules(
  fields: TimeFields,
  usualHours: UsualHours,
  context: ReadingContext,
): Schedule[] {
  const { elapsedMinutes, interval, weekdays, clocks, dayParts } = fields;
  if (interval?.unit === 'day' && fields.period?.offset === 0 && fields.period.unit !== 'weekend') {
    // "Every day this week" starts now and ends with the week.
    const { period, ...otherFields } = fields;
    return resolveSchedules({ ...otherFields, until: { period } }, usualHours, context);
  }
  if (elapsedMinutes) return [resolveElapsed(elapsedMinutes, fields, context)];
  const hasStart = hasDay(fields) || Boolean(clocks ?? dayParts);
  if (
    interval?.unit === 'minute' &&
    !clocks &&
    !dayParts &&
    !fields.fromToday?.amount &&
    !weekdays
  ) {
    return [resolveElapsed(interval.amount, fields, context)];
  }
  if (fields.direction === 'last' || !(hasStart || interval)) return [];

  const variants = weekdays?.map((weekday) => ({ ...fields, weekdays: [weekday] })) ?? [fields];
  const schedules = variants
    .flatMap((variant) => resolveNext(variant, usualHours, context))
    .sort((first, second) => (first.fireAt < second.fireAt ? -1 : 1));
  const [first] = schedules;
  if (!first?.repeat) return schedules;
  const search = { ...createDaySearch(context), start: parseLocalDate(first.date) };
  return [{ ...first, repeat: buildRepeat(fields, first.repeat.timesOfDay, search) }];
}
