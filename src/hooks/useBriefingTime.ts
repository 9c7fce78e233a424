import { useState } from 'react';
import { DEFAULT_SETTINGS } from '../constants/defaults';
import type { LocalTime } from '../types/time';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** Edits the time of the daily briefing, and asks for the permission that it needs to appear. */
export function useBriefingTime() {
  const { notifications, settings } = useServices();
  const { runAction } = useFeedback();
  const { briefingTime } = useSettings();
  // Off is stored as null, so the time is kept here in case the user switches it back on.
  const [previousTime, setPreviousTime] = useState<LocalTime | null>(null);

  function setBriefingTime(time: LocalTime | null) {
    return runAction(async () => {
      await settings.updateSettings({ briefingTime: time });
      if (time !== null && (await notifications.getPermission()) === 'undetermined') {
        await notifications.requestPermission();
      }
    });
  }

  function setBriefingEnabled(isEnabled: boolean) {
    if (isEnabled) return setBriefingTime(previousTime ?? DEFAULT_SETTINGS.briefingTime);
    setPreviousTime(briefingTime);
    return setBriefingTime(null);
  }

  return { briefingTime, setBriefingTime, setBriefingEnabled };
}
