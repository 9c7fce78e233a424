import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/UI/ListRow';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { SectionHeading } from '../../components/UI/SectionHeading';
import { useGoBack } from '../../hooks/useGoBack';
import type { ScreenProps } from '../routes';
import { AppearanceSettingsSection } from '../sections/Settings/AppearanceSettingsSection';
import { BriefingSettingsSection } from '../sections/Settings/BriefingSettingsSection';
import { DataSettingsSection } from '../sections/Backup/DataSettingsSection';
import { DictationSettingsSection } from '../sections/Settings/DictationSettingsSection';
import { ReminderSettingsSection } from '../sections/Reminders/ReminderSettingsSection';
import { SortingSettingsSection } from '../sections/Settings/SortingSettingsSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ScreenFrame title={t('settings.title')} onBack={goBack}>
      <AppearanceSettingsSection />
      <ReminderSettingsSection />
      <BriefingSettingsSection />
      <SortingSettingsSection />
      <DictationSettingsSection />
      <DataSettingsSection />
      <SectionHeading title={t('common.appName')} />
      <ListRow
        icon="information-circle-outline"
        title={t('about.title')}
        subtitle={t('settings.aboutHint')}
        hasChevron
        onPress={() => navigation.navigate('About')}
      />
    </ScreenFrame>
  );
}
