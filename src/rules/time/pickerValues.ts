// The values that the date and time dialogs edit.
import type { LocalDate, LocalTime } from '../../types/time';
import { capitaliseFirstLetter } from '../../utils/text';
import { formatLocalDate, parseLocalDate } from './calendar';

const TIME_PARTS = ['hour', 'minute'] as const;
export const DAY_PERIODS = ['am', 'pm'] as const;
const MINUTE_STEP = 5;
const MINUTES_PER_DAY = 24 * 60;

export type TimePart = (typeof TIME_PARTS)[number];

/** The text of the time dialog's fields. `period` is null on a 24-hour clock. */
interface TimeForm extends Record<TimePart, string> {
  period: (typeof DAY_PERIODS)[number] | null;
}

interface PickerTime {
  hours: number;
  minutes: number;
}

function toPickerTime(time: LocalTime): PickerTime {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3)) };
}

/** Hour 24 is midnight. */
export function fromPickerTime({ hours, minutes }: PickerTime): LocalTime {
  return [hours % 24, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}

export function createTimeForm(time: LocalTime, uses24HourClock: boolean): TimeForm {
  const minute = time.slice(3);
  if (uses24HourClock) return { hour: time.slice(0, 2), minute, period: null };
  const { hours } = toPickerTime(time);
  return { hour: String(hours % 12 || 12), minute, period: hours < 12 ? 'am' : 'pm' };
}

export function getPartRange({ period }: TimeForm, part: TimePart) {
  if (part === 'minute') return { min: 0, max: 59 };
  return period ? { min: 1, max: 12 } : { min: 0, max: 23 };
}

function parsePart(form: TimeForm, part: TimePart): number | null {
  const { min, max } = getPartRange(form, part);
  const value = Number(form[part]);
  return /^\s*\d+\s*$/.test(form[part]) && value >= min && value <= max ? value : null;
}

export function listInvalidParts(form: TimeForm): TimePart[] {
  return TIME_PARTS.filter((part) => parsePart(form, part) === null);
}

/** An invalid part counts as 0, so check `listInvalidParts` before saving the result. */
export function getTimeOfForm(form: TimeForm): LocalTime {
  const hour = parsePart(form, 'hour') ?? 0;
  const minutes = parsePart(form, 'minute') ?? 0;
  if (!form.period) return fromPickerTime({ hours: hour, minutes });
  return fromPickerTime({ hours: (hour % 12) + (form.period === 'pm' ? 12 : 0), minutes });
}

/** Moves `time` by an hour, or to the adjacent multiple of five minutes. It wraps at midnight. */
export function stepTime(time: LocalTime, part: TimePart, direction: 1 | -1): LocalTime {
  const { hours, minutes } = toPickerTime(time);
  const remainder = minutes % MINUTE_STEP;
  const minuteDistance = direction > 0 ? MINUTE_STEP - remainder : remainder || MINUTE_STEP;
  const offset = direction * (part === 'hour' ? 60 : minuteDistance);
  const minuteOfDay = (hours * 60 + minutes + offset + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return fromPickerTime({ hours: Math.floor(minuteOfDay / 60), minutes: minuteOfDay % 60 });
}

/** Returns the first date of the month that is `monthOffset` months after that of `date`. */
export function getFirstDateOfMonth(date: LocalDate, monthOffset = 0): LocalDate {
  return formatLocalDate(parseLocalDate(date).startOf('month').add(monthOffset, 'month'));
}

export function listMonthsOfYear(date: LocalDate, languageTag: string) {
  const format = new Intl.DateTimeFormat(languageTag, { month: 'short', timeZone: 'UTC' });
  const january = parseLocalDate(date).startOf('year');
  return Array.from({ length: 12 }, (_, monthIndex) => {
    const month = january.month(monthIndex);
    const shortName = capitaliseFirstLetter(format.format(month.toDate()));
    return { firstDate: formatLocalDate(month), shortName };
  });
}
