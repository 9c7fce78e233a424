import { useCallback } from 'react';
import { createRequiredContext } from '../contexts/createRequiredContext';
import type { Settings } from '../types/settings';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');

/** Returns a function that stores changes and reports a failed write in the snackbar. */
export function useSettingsUpdate() {
  const { settings } = useServices();
  const { runAction } = useFeedback();
  return useCallback(
    (changes: Partial<Settings>) => runAction(() => settings.updateSettings(changes)),
    [runAction, settings],
  );
}
