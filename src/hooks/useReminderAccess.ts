import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** The notification permission and Android's exact alarms, with the actions that lead to each. */
export function useReminderAccess() {
  const { notifications, settings, systemSettings } = useServices();
  const { runAction } = useFeedback();
  const permission = useStoredData(['notificationPermission'], () => notifications.getPermission());
  return {
    permission: permission.data,
    hasExactAlarmSetting: systemSettings.hasExactAlarmSetting(),
    openAppSettings: () => runAction(systemSettings.openAppSettings),
    requestPermission: () =>
      runAction(async () => {
        await notifications.requestPermission();
        await permission.refetch();
      }),
    openExactAlarmSettings: () =>
      runAction(async () => {
        await systemSettings.openExactAlarmSettings();
        await settings.updateSettings({ wereExactAlarmsOffered: true });
      }),
    /** Resolves to false if notifications are not permitted. */
    async sendTestReminder() {
      const wasSent = await notifications.sendTestReminder();
      await permission.refetch();
      return wasSent;
    },
  };
}
