import { getCalendars } from 'expo-localization';
import type { Clock } from '../ports/system';

export const clock: Clock = {
  getCurrentTime: () => ({
    now: new Date().toISOString(),
    // Hermes keeps a stale zone until restart, so the zone comes from the operating system.
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  }),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
