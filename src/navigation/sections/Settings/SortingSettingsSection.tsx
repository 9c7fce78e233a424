import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/UI/ListRow';
import { SectionHeading } from '../../../components/UI/SectionHeading';
import { useAiAvailability } from '../../../hooks/useAiAvailability';
import { DeviceSortingSwitch } from '../Sorting/DeviceSortingSwitch';

export function SortingSettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const availability = useAiAvailability();
  return (
    <View>
      <SectionHeading title={t('settings.sorting.heading')} />
      <ListRow
        icon="key-outline"
        title={t('settings.sorting.ai')}
        value={t(`settings.sorting.aiStates.${availability}`)}
        valueTone={availability === 'paused' ? 'error' : 'muted'}
        hasChevron
        onPress={() => navigation.navigate('AiSettings')}
      />
      <DeviceSortingSwitch />
    </View>
  );
}
