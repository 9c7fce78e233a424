import { DAY_PART_TIMES } from '../../../constants/defaults';
import type { LocalTime } from '../../../types/time';
import { fromPickerTime } from '../../time/pickerValues';
import { DAYTIME_CUES, EVENING_CUES, MORNING_CUES } from '../../vocabulary/calendar';
import type { Token } from '../tokens';
import type { ClockTime, DayPart, TimeFields } from './timeFields';

const ASSUMED_TIMES: Record<DayPart, LocalTime> = { ...DAY_PART_TIMES, midday: '12:00' };
const FIRST_MORNING_HOUR = 8;
const FIRST_WAKING_HOUR = 4;
const DAYTIME_START = '06:30';

/** The hours that a note's subject suggests, such as the evening for "dinner". */
export type UsualHours = 'morning' | 'daytime' | 'evening' | null;

interface ClockHints {
  usualHours: UsualHours;
  /** The current time, if the clock time may be today's. */
  currentTime: LocalTime | null;
}

export function findUsualHours(tokens: readonly Token[]): UsualHours {
  if (MORNING_CUES.occursIn(tokens)) return 'morning';
  if (EVENING_CUES.occursIn(tokens)) return 'evening';
  return DAYTIME_CUES.occursIn(tokens) ? 'daytime' : null;
}

/** Returns the one reading of an exact clock time, or the am and pm readings of an ambiguous one. */
export function listClockReadings({ hour, minute, isAmbiguous }: ClockTime): LocalTime[] {
  const hours = isAmbiguous ? [hour % 12, (hour % 12) + 12] : [hour];
  return hours.map((value) => fromPickerTime({ hours: value, minutes: minute }));
}

function resolveClock(
  clock: ClockTime,
  statedDayPart: DayPart | undefined,
  hints: ClockHints,
): LocalTime {
  const [amTime = '', pmTime] = listClockReadings(clock);
  if (!pmTime) return amTime;
  const hour = clock.hour % 12;
  if (statedDayPart === 'evening' && pmTime === '12:00') return '23:59';
  if (statedDayPart === 'morning') return amTime;
  if (statedDayPart && statedDayPart !== 'midday') return pmTime;
  if (hints.usualHours === 'morning' && hour >= FIRST_WAKING_HOUR) return amTime;
  if (hints.usualHours === 'evening') return pmTime;
  if (hints.currentTime && hour >= FIRST_MORNING_HOUR - 1) {
    return hints.currentTime >= amTime && hints.currentTime < pmTime ? pmTime : amTime;
  }
  const isEarlyStart = hints.usualHours === 'daytime' && amTime > DAYTIME_START;
  return hour >= FIRST_MORNING_HOUR || isEarlyStart ? amTime : pmTime;
}

/** Returns the times of day that `fields` state or imply, in order. */
export function resolveTimesOfDay(
  { clocks, dayParts = [] }: TimeFields,
  hints: ClockHints,
): LocalTime[] {
  const times = clocks ? [] : dayParts.map((dayPart) => ASSUMED_TIMES[dayPart]);
  for (const [index, clock] of (clocks ?? []).entries()) {
    const time = resolveClock(clock, dayParts[index] ?? dayParts[0], hints);
    // "At 8 and 8" runs forwards through the day.
    const isBackwards = time <= (times.at(-1) ?? '');
    times.push(isBackwards ? (listClockReadings(clock).at(-1) ?? time) : time);
  }
  return [...new Set(times)].sort();
}
