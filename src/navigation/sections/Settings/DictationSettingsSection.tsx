import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '../../../components/Settings/OptionRow';
import { SectionHeading } from '../../../components/UI/SectionHeading';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { useDictationLanguages } from '../../../hooks/useDictationLanguages';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';
import { getLanguageName } from '../../../rules/dictation/languageNames';

export function DictationSettingsSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const languageTags = useDictationLanguages();
  return (
    <View>
      <SectionHeading title={t('settings.dictation.heading')} />
      <OptionRow
        icon="mic-outline"
        title={t('settings.dictation.language')}
        values={[null, ...languageTags]}
        selectedValue={settings.dictationLanguage}
        getLabel={(tag) => (tag === null ? t('settings.systemLanguage') : getLanguageName(tag))}
        onSelect={(dictationLanguage) => updateSettings({ dictationLanguage })}
      />
      <SwitchRow
        icon="cloud-outline"
        title={t('settings.dictation.online')}
        subtitle={t('settings.dictation.onlineHint')}
        isOn={settings.isOnlineDictationAllowed}
        onChange={(isOnlineDictationAllowed) => updateSettings({ isOnlineDictationAllowed })}
      />
    </View>
  );
}
