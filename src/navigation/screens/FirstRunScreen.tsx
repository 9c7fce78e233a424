import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/UI/PillButton';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useSettingsUpdate } from '../../hooks/useSettings';

export function FirstRunScreen() {
  const { t } = useTranslation();
  const updateSettings = useSettingsUpdate();
  const completeFirstRun = () => updateSettings({ isFirstRunComplete: true });
  return (
    <ScreenFrame footer={<PillButton label={t('common.skip')} onPress={completeFirstRun} />} />
  );
}
