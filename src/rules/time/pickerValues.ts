// The pickers exchange Date objects in the runtime's zone. Only their calendar fields are used.
import dayjs from 'dayjs';
import type { LocalDate, LocalTime } from '../../types/time';
import { formatLocalDate } from './calendar';

interface PickerTime {
  hours: number;
  minutes: number;
}

export function toPickerDate(date: LocalDate): Date {
  return dayjs(date).toDate();
}

export function fromPickerDate(date: Date): LocalDate {
  return formatLocalDate(dayjs(date));
}

export function toPickerTime(time: LocalTime): PickerTime {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3)) };
}

export function fromPickerTime({ hours, minutes }: PickerTime): LocalTime {
  // The picker reports midnight as hour 24 in some modes.
  return [hours % 24, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}
