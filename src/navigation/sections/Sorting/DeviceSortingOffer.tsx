import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';

/** Offers "Sort on this phone" until the user has accepted or declined it once. */
export function DeviceSortingOffer() {
  const { t } = useTranslation();
  const { isDeviceSortingEnabled, wasDeviceSortingOffered } = useSettings();
  const updateSettings = useSettingsUpdate();
  if (isDeviceSortingEnabled || wasDeviceSortingOffered) return null;

  function recordChoice(isEnabled: boolean) {
    return updateSettings({ isDeviceSortingEnabled: isEnabled, wasDeviceSortingOffered: true });
  }

  return (
    <NoticeBanner
      icon="phone-portrait-outline"
      message={t('sorting.offer')}
      action={{ label: t('settings.sorting.onDevice'), onPress: () => recordChoice(true) }}
      onDismiss={() => recordChoice(false)}
    />
  );
}
