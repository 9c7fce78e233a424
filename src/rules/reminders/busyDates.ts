import type { Reminder } from '../../types/reminder';
import type { CurrentTime, LocalDate } from '../../types/time';
import { addDays, countDaysBetween } from '../time/calendar';
import { getDayRange } from '../time/zones';
import { listOccurrences } from './occurrences';

/** Lists the dates from `firstDate` to `lastDate` on which any of `reminders` has an occurrence. */
export function listBusyDates(
  reminders: Reminder[],
  firstDate: LocalDate,
  lastDate: LocalDate,
  time: CurrentTime,
): LocalDate[] {
  const days = Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, index) => {
    const date = addDays(firstDate, index);
    return { date, ...getDayRange(date, time.timeZone) };
  });

  let freeDays = days;
  for (const reminder of reminders) {
    const start = freeDays[0]?.start;
    const end = freeDays.at(-1)?.end;
    if (!start || !end) break;
    for (const { fireAt } of listOccurrences(reminder, { start, end }, time)) {
      freeDays = freeDays.filter((day) => fireAt < day.start || fireAt >= day.end);
    }
  }
  return days.filter((day) => !freeDays.includes(day)).map((day) => day.date);
}
