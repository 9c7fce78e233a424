import type { AiErrorCode } from './aiError';
import type { Instant, LocalTime } from './time';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const LANGUAGES = ['en', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

export interface Settings {
  theme: ThemePreference;
  language: LanguagePreference;
  /** A BCP 47 tag; null follows the device. */
  dictationLanguage: string | null;
  isOnlineDictationAllowed: boolean;
  /** Null switches the daily notification off. */
  briefingTime: LocalTime | null;
  isBriefingIntroEnabled: boolean;
  aiEnabled: boolean;
  hasCustomKey: boolean;
  providerAddress: string;
  model: string;
  keyStatus: 'untested' | 'valid' | 'invalid';
  /** The error that paused the job queue. */
  aiPauseReason: AiErrorCode | null;
  isDeviceSortingEnabled: boolean;
  wasDeviceSortingOffered: boolean;
  snoozeMinutes: number;
  /** Whether notifications for medical memories display their label. */
  areMedicalDetailsShown: boolean;
  wereExactAlarmsOffered: boolean;
  /** Aisle ids in the user's order; empty means the default order. */
  aisleOrder: string[];
  lastExportAt: Instant | null;
  exportPromptDismissedAt: Instant | null;
  isFirstRunComplete: boolean;
}

/** The regional preferences of the device. */
export interface DeviceLocale {
  /** A BCP 47 tag such as `en-GB`. */
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
}
