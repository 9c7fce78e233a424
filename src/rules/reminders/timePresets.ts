import { DAY_PART_TIMES } from '../../constants/defaults';
import { HOUR_MS } from '../../constants/durations';
import type { CurrentTime, LocalDateTime } from '../../types/time';
import { addDays, addMilliseconds, joinDateAndTime } from '../time/calendar';
import { getToday, toLocalDateTime } from '../time/zones';

interface TimePreset {
  name: 'inAnHour' | 'thisEvening' | 'tomorrow' | 'nextWeek';
  localTime: LocalDateTime;
}

/** The time that a new reminder has until the user chooses one: tomorrow morning. */
export function getDefaultStart(time: CurrentTime): LocalDateTime {
  return joinDateAndTime(addDays(getToday(time), 1), DAY_PART_TIMES.morning);
}

export function listTimePresets(time: CurrentTime): TimePreset[] {
  const { now, timeZone } = time;
  const today = getToday(time);
  const presets: TimePreset[] = [
    { name: 'inAnHour', localTime: toLocalDateTime(addMilliseconds(now, HOUR_MS), timeZone) },
    { name: 'thisEvening', localTime: joinDateAndTime(today, DAY_PART_TIMES.evening) },
    { name: 'tomorrow', localTime: getDefaultStart(time) },
    { name: 'nextWeek', localTime: joinDateAndTime(addDays(today, 7), DAY_PART_TIMES.morning) },
  ];
  const localNow = toLocalDateTime(now, timeZone);
  return presets.filter((preset) => preset.localTime > localNow);
}
