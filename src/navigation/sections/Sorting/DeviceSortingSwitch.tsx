import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';

export function DeviceSortingSwitch() {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <SwitchRow
      icon="phone-portrait-outline"
      title={t('settings.sorting.onDevice')}
      subtitle={t('settings.sorting.onDeviceHint')}
      isOn={settings.isDeviceSortingEnabled}
      onChange={(isDeviceSortingEnabled) =>
        updateSettings({ isDeviceSortingEnabled, wasDeviceSortingOffered: true })
      }
    />
  );
}
