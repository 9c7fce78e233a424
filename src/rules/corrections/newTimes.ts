import type { MoveStatement, ShiftStatement } from '../../types/correction';
import type { Instant, LocalDate, LocalTime } from '../../types/time';
import { addMinutes } from '../reading/dates/resolveSchedules';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  getTimePart,
  joinDateAndTime,
} from '../time/calendar';
import { toInstant, toLocalDateTime } from '../time/zones';

const NEARBY_HOUR_COUNT = 3;
const DAYS_PER_WEEK = 7;

/** A dinner at 19:00 that is "moved to 8" stays in the evening. */
function chooseClockTime({ time, isMeridiemStated }: MoveStatement, oldTime: LocalTime): LocalTime {
  if (!time) return oldTime;
  const oppositeHour = (parseInt(time, 10) + 12) % 24;
  const isOppositeNearby = Math.abs(oppositeHour - parseInt(oldTime, 10)) <= NEARBY_HOUR_COUNT;
  if (isMeridiemStated || !isOppositeNearby) return time;
  return time.replace(/^\d\d/, String(oppositeHour).padStart(2, '0'));
}

/** For an entry that is weeks away, "Thursday" may be the coming one or the one nearest to it. */
function listDates({ date, isWeekdayOnly }: MoveStatement, oldDate: LocalDate): LocalDate[] {
  if (!date) return [oldDate];
  const weekCount = countDaysBetween(date, oldDate) / DAYS_PER_WEEK;
  if (!isWeekdayOnly || weekCount < 1) return [date];
  return [addDays(date, Math.round(weekCount) * DAYS_PER_WEEK), date];
}

/** Lists the times that `statement` can mean. What it leaves out is kept from `fireAt`. */
export function listNewTimes(
  statement: MoveStatement | ShiftStatement,
  fireAt: Instant,
  timeZone: string,
): Instant[] {
  const oldDateTime = toLocalDateTime(fireAt, timeZone);
  if (statement.action === 'shift') {
    return statement.minuteOffsets.map((offset) =>
      toInstant(addMinutes(oldDateTime, offset), timeZone),
    );
  }
  const clockTime = chooseClockTime(statement, getTimePart(oldDateTime));
  return listDates(statement, getDatePart(oldDateTime)).map((date) =>
    toInstant(joinDateAndTime(date, clockTime), timeZone),
  );
}
