import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../../../components/Reminders/PermissionBanner';
import { ListRow } from '../../../components/UI/ListRow';
import { OptionDialog } from '../../../components/UI/OptionDialog';
import { SectionHeading } from '../../../components/UI/SectionHeading';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { useFeedback } from '../../../hooks/useFeedback';
import { useReminderAccess } from '../../../hooks/useReminderAccess';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';

const SNOOZE_MINUTE_OPTIONS = [5, 10, 15, 30, 60];

export function ReminderSettingsSection() {
  const { t } = useTranslation();
  const { snoozeMinutes, areMedicalDetailsShown } = useSettings();
  const updateSettings = useSettingsUpdate();
  const { runAction, showMessage } = useFeedback();
  const access = useReminderAccess();
  const [isChoosingSnooze, setIsChoosingSnooze] = useState(false);
  const formatMinutes = (count: number) => t('reminders.settings.minutes', { count });

  async function sendTestReminder() {
    const wasSent = await access.sendTestReminder();
    showMessage({
      text: t(wasSent ? 'reminders.settings.testSent' : 'reminders.settings.testBlocked'),
    });
  }

  return (
    <>
      <SectionHeading title={t('reminders.title')} />
      <PermissionBanner
        permission={access.permission}
        onRequest={access.requestPermission}
        onOpenSettings={access.openAppSettings}
      />
      {access.hasExactAlarmSetting && (
        <ListRow
          icon="timer-outline"
          title={t('reminders.settings.exactAlarms')}
          subtitle={t('reminders.settings.exactAlarmsHint')}
          hasChevron
          onPress={access.openExactAlarmSettings}
        />
      )}
      <ListRow
        icon="alarm-outline"
        title={t('reminders.settings.snooze')}
        value={formatMinutes(snoozeMinutes)}
        hasChevron
        onPress={() => setIsChoosingSnooze(true)}
      />
      <SwitchRow
        icon="medkit-outline"
        title={t('reminders.settings.medicalDetails')}
        subtitle={t('reminders.settings.medicalDetailsHint')}
        isOn={areMedicalDetailsShown}
        onChange={(isOn) => updateSettings({ areMedicalDetailsShown: isOn })}
      />
      <ListRow
        icon="notifications-outline"
        title={t('reminders.settings.test')}
        onPress={() => runAction(sendTestReminder)}
      />
      {isChoosingSnooze && (
        <OptionDialog
          title={t('reminders.settings.snooze')}
          values={SNOOZE_MINUTE_OPTIONS}
          selectedValue={snoozeMinutes}
          getLabel={formatMinutes}
          onSelect={(minutes) => updateSettings({ snoozeMinutes: minutes })}
          onClose={() => setIsChoosingSnooze(false)}
        />
      )}
    </>
  );
}
