import isDeepEqual from 'fast-deep-equal';
import { DEFAULT_SETTINGS } from '../../constants/defaults';
import type { Settings } from '../../types/settings';
import { settingsSchema } from './format';
import type { BackupHeader } from './format';

/** Takes the file's value for each setting that still has its default on the device. */
export function mergeSettings(
  current: Settings,
  { settings, exportedAt }: BackupHeader,
  hadMemories: boolean,
): Settings {
  const source = settings ?? current;
  const restoredValues = settingsSchema
    .keyof()
    .options.filter((key) => isDeepEqual(current[key], DEFAULT_SETTINGS[key]))
    .map((key) => [key, source[key]]);
  const merged: Settings = { ...current, ...Object.fromEntries(restoredValues) };
  // On a phone in use, an old file must not put medical details back on the lock screen.
  if (hadMemories) return { ...merged, areMedicalDetailsShown: current.areMedicalDetailsShown };
  // The file is an export of everything that the phone now holds.
  return { ...merged, lastExportAt: exportedAt };
}
