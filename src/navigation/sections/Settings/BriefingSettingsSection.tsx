import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/UI/ListRow';
import { SectionHeading } from '../../../components/UI/SectionHeading';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { TimePickerDialog } from '../../../components/UI/TimePickerDialog';
import { useBriefingTime } from '../../../hooks/useBriefingTime';
import { useLocale } from '../../../hooks/useLocale';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';

export function BriefingSettingsSection() {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const { briefingTime, setBriefingTime, setBriefingEnabled } = useBriefingTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View>
      <SectionHeading title={t('settings.briefing.heading')} />
      <SwitchRow
        icon="newspaper-outline"
        title={t('settings.briefing.daily')}
        subtitle={t('settings.briefing.dailyHint')}
        isOn={briefingTime !== null}
        onChange={setBriefingEnabled}
      />
      {briefingTime !== null && (
        <ListRow
          icon="time-outline"
          title={t('settings.briefing.time')}
          value={dates.formatLocalTime(briefingTime)}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <SwitchRow
        icon="chatbox-ellipses-outline"
        title={t('settings.briefing.intro')}
        subtitle={t('settings.briefing.introHint')}
        isOn={settings.isBriefingIntroEnabled}
        onChange={(isBriefingIntroEnabled) => updateSettings({ isBriefingIntroEnabled })}
      />
      {briefingTime !== null && isPickerOpen && (
        <TimePickerDialog
          time={briefingTime}
          onSelect={setBriefingTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
