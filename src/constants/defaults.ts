import type { Priority } from '../types/memory';
import type { Settings } from '../types/settings';

export const DEFAULT_PRIORITY: Priority = 'medium';

/** Clock times for a reminder that names none. A bare date uses `morning`. */
export const DAY_PART_TIMES = { morning: '09:00', afternoon: '15:00', evening: '19:00' } as const;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  dictationLanguage: null,
  isOnlineDictationAllowed: false,
  briefingTime: '07:30',
  isBriefingIntroEnabled: true,
  aiEnabled: true,
  hasCustomKey: false,
  providerAddress: '',
  model: '',
  keyStatus: 'untested',
  aiPauseReason: null,
  isDeviceSortingEnabled: false,
  wasDeviceSortingOffered: false,
  snoozeMinutes: 10,
  areMedicalDetailsShown: false,
  wereExactAlarmsOffered: false,
  aisleOrder: [],
  lastExportAt: null,
  exportPromptDismissedAt: null,
  isFirstRunComplete: false,
};
