import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { STORED_DATA_KEY, useStoredData } from './useStoredData';

const PERMISSION_KEY = 'notificationPermission';

/** The notification permission and Android's exact alarms, with the actions that lead to each. */
export function useReminderAccess() {
  const { notifications, settings, systemSettings } = useServices();
  const { runAction } = useFeedback();
  const permission = useStoredData([PERMISSION_KEY], () => notifications.getPermission());
  const queryClient = useQueryClient();

  // The first reminder requests the permission without any action on a screen.
  useEffect(() => {
    const queryKey = [STORED_DATA_KEY, PERMISSION_KEY];
    return notifications.subscribeToPermissionAnswers(async (answer) => {
      // A read that began before the answer would overwrite it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, answer);
    });
  }, [notifications, queryClient]);

  return {
    permission: permission.data,
    hasExactAlarmSetting: systemSettings.hasExactAlarmSetting(),
    openAppSettings: () => runAction(systemSettings.openAppSettings),
    requestPermission: () => runAction(notifications.requestPermission),
    openExactAlarmSettings: () =>
      runAction(async () => {
        await systemSettings.openExactAlarmSettings();
        await settings.updateSettings({ wereExactAlarmsOffered: true });
      }),
    /** Resolves to false if notifications are not permitted. */
    sendTestReminder: notifications.sendTestReminder,
  };
}
