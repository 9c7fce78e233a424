// Runs the on-device reader on JSON Lines. docs/sorting.md describes the format.
import { Duration } from 'luxon';
import { RRule } from 'rrule';
import { addMinutes } from '../src/rules/reading/dates/resolveSchedules';
import { readNote } from '../src/rules/reading/readNote';
import { addDays, getDatePart, getTimePart, parseLocalDate } from '../src/rules/time/calendar';
import type { ReadReminder } from '../src/types/reading';
import type { LocalDate, LocalDateTime, LocalTime } from '../src/types/time';
import { removeDuplicates } from '../src/utils/collections';
import { mapJsonLines } from './jsonLines';

interface Input {
  text: string;
  now: LocalDateTime;
  locale: string;
}

interface Moment {
  date: LocalDate;
  time: LocalTime | null;
  repeat: string | null;
}

/** Lists the first occurrence for each weekday and each stated time of `reminder`. */
function listMoments(
  { fireAt, isTimeAssumed, repeat }: ReadReminder,
  now: LocalDateTime,
): Moment[] {
  const duration = Duration.fromISO(fireAt);
  const start = duration.isValid ? addMinutes(now, duration.as('minutes')) : fireAt;
  const [startDate, startTime] = [getDatePart(start), getTimePart(start)];
  const firstTime = isTimeAssumed ? null : startTime;
  if (!repeat) return [{ date: startDate, time: firstTime, repeat: null }];

  const { freq, byweekday } = RRule.fromString(repeat.rule).options;
  const isWorkingWeek = repeat.rule.includes('BYDAY=MO,TU,WE,TH,FR');
  const frequency = isWorkingWeek ? 'daily' : String(RRule.FREQUENCIES[freq]).toLowerCase();
  // rrule counts weekdays from Monday, and Day.js from Sunday.
  const dayOffsets =
    frequency === 'weekly' && byweekday.length > 1
      ? byweekday.map((weekday) => (weekday + 8 - parseLocalDate(startDate).day()) % 7)
      : [0];
  const times = isTimeAssumed || repeat.timesOfDay.length === 0 ? [firstTime] : repeat.timesOfDay;
  const cycleDayCount = frequency === 'weekly' ? 7 : 1;
  return dayOffsets.flatMap((dayOffset) =>
    times.map((time) => {
      const hasPassed = dayOffset === 0 && time !== null && time < startTime;
      return {
        date: addDays(startDate, hasPassed ? cycleDayCount : dayOffset),
        time,
        repeat: frequency,
      };
    }),
  );
}

void mapJsonLines(({ text, now, locale }: Input) => {
  const reading = readNote(text, { now, languageTag: locale });
  const moments = reading?.reminders.flatMap((reminder) => listMoments(reminder, now)) ?? [];
  return {
    category: reading?.category ?? 'general',
    items: reading?.items.map((item) => ({ text: item.text, kind: item.kind })) ?? [],
    reminders: removeDuplicates(moments, (moment) => JSON.stringify(moment)),
  };
});
