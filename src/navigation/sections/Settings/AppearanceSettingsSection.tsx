import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionRow } from '../../../components/Settings/OptionRow';
import { SectionHeading } from '../../../components/UI/SectionHeading';
import { SegmentedChoice } from '../../../components/UI/SegmentedChoice';
import { SPACE } from '../../../constants/theme';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';
import { getLanguageName } from '../../../rules/dictation/languageNames';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '../../../types/settings';

export function AppearanceSettingsSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <View>
      <SectionHeading title={t('settings.appearance.heading')} />
      <View style={styles.themeChoice}>
        <SegmentedChoice
          label={t('settings.appearance.theme')}
          values={THEME_PREFERENCES}
          selectedValue={settings.theme}
          getLabel={(theme) => t(`settings.appearance.themes.${theme}`)}
          onSelect={(theme) => updateSettings({ theme })}
        />
      </View>
      <OptionRow
        icon="language-outline"
        title={t('settings.appearance.language')}
        values={LANGUAGE_PREFERENCES}
        selectedValue={settings.language}
        getLabel={(language) =>
          language === 'system' ? t('settings.systemLanguage') : getLanguageName(language)
        }
        onSelect={(language) => updateSettings({ language })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  themeChoice: { paddingVertical: SPACE.s },
});
