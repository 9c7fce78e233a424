import type { LocalDateTime, LocalTime } from './time';

export const REPEAT_UNITS = ['hour', 'day', 'week', 'month', 'year'] as const;
export type RepeatUnit = (typeof REPEAT_UNITS)[number];

/** A validated `Repeat`. Where a list is empty, the first occurrence supplies the value. */
export interface RepeatPattern {
  unit: RepeatUnit;
  interval: number;
  /** Ascending. 0 is Monday and 6 is Sunday, as in rrule. */
  weekdays: number[];
  /** Selects one of a month's days that match `weekdays`: 1 to 4, or -1 for the last. */
  weekdayPosition: number | null;
  /** Ascending. A day that a month lacks is that month's last, so 31 means every month end. */
  monthDays: number[];
  /** Ascending. 1 is January. */
  months: number[];
  /** Ascending. */
  timesOfDay: LocalTime[];
  count: number | null;
  /** Inclusive. */
  until: LocalDateTime | null;
  fromCompletion: boolean;
}
