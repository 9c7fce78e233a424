import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../../types/settings';

export function getLocale(): DeviceLocale {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  return {
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
