import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../../components/Reminders/PermissionBanner';
import { NoticeBanner } from '../../components/UI/NoticeBanner';
import { useReminderAccess } from '../../hooks/useReminderAccess';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { useStoredData } from '../../hooks/useStoredData';

interface ReminderAccessBannerProps {
  /** Home omits it, because a user who refused notifications would see the banner every day. */
  explainsDenial?: boolean;
}

/** Once a reminder is scheduled, offers what it still needs in order to fire on time. */
export function ReminderAccessBanner({ explainsDenial = false }: ReminderAccessBannerProps) {
  const { t } = useTranslation();
  const { wereExactAlarmsOffered } = useSettings();
  const updateSettings = useSettingsUpdate();
  const access = useReminderAccess();
  const { data: hasReminder } = useStoredData(['hasScheduledReminder'], ({ reminders }) =>
    reminders.hasScheduledReminder(),
  );

  if (!hasReminder || (access.permission === 'denied' && !explainsDenial)) return null;
  if (access.permission !== 'granted') {
    return (
      <PermissionBanner
        permission={access.permission}
        onRequest={access.requestPermission}
        onOpenSettings={access.openAppSettings}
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
