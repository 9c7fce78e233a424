import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../../../components/Reminders/PermissionBanner';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { useReminderAccess } from '../../../hooks/useReminderAccess';
import { useServices } from '../../../hooks/useServices';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';
import { useStoredData } from '../../../hooks/useStoredData';

interface ReminderAccessBannerProps {
  /** Without it, a denial is explained only after a new reminder, and can be dismissed. */
  explainsDenial?: boolean;
}

/** Once a reminder is scheduled, offers what it still needs in order to fire on time. */
export function ReminderAccessBanner({ explainsDenial = false }: ReminderAccessBannerProps) {
  const { t } = useTranslation();
  const { wereExactAlarmsOffered } = useSettings();
  const updateSettings = useSettingsUpdate();
  const access = useReminderAccess();
  const { newReminderFlag } = useServices().notifications;
  const hasNewReminder = useSyncExternalStore(newReminderFlag.subscribe, newReminderFlag.isSet);
  const { data: hasReminder } = useStoredData(['hasScheduledReminder'], ({ reminders }) =>
    reminders.hasScheduledReminder(),
  );

  const isDismissible = access.permission === 'denied' && !explainsDenial;
  if (!hasReminder || (isDismissible && !hasNewReminder)) return null;
  if (access.permission !== 'granted') {
    return (
      <PermissionBanner
        permission={access.permission}
        onRequest={access.requestPermission}
        onOpenSettings={access.openAppSettings}
        onDismiss={isDismissible ? newReminderFlag.clearFlag : undefined}
      />
    );
  }
  if (!access.hasExactAlarmSetting || wereExactAlarmsOffered) return null;
  return (
    <NoticeBanner
      icon="alarm-outline"
      message={t('reminders.access.exactAlarms')}
      action={{
        label: t('reminders.access.openExactAlarms'),
        onPress: access.openExactAlarmSettings,
      }}
      onDismiss={() => updateSettings({ wereExactAlarmsOffered: true })}
    />
  );
}
