import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import { WrenMark } from '../../components/Brand/WrenMark';
import { PrivacyFact } from '../../components/Settings/PrivacyFact';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { SectionHeading } from '../../components/UI/SectionHeading';
import { TextLink } from '../../components/UI/TextLink';
import { Typography } from '../../components/UI/Typography';
import { SPACE } from '../../constants/theme';
import { useGoBack } from '../../hooks/useGoBack';
import type { ScreenProps } from '../routes';

const PRIVACY_FACTS = [
  { name: 'organising', icon: 'sparkles-outline' },
  { name: 'asking', icon: 'chatbox-ellipses-outline' },
  { name: 'dictation', icon: 'mic-outline' },
  { name: 'backup', icon: 'cloud-outline' },
  { name: 'sharing', icon: 'share-outline' },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ScreenFrame title={t('about.title')} onBack={goBack}>
      <View style={styles.identity}>
        <WrenMark size={112} />
        <Typography variant="dialogTitle">{t('common.appName')}</Typography>
        <Typography variant="bodySmall" tone="muted">
          {t('about.version', { version: appConfig.expo.version })}
        </Typography>
      </View>

      <SectionHeading title={t('about.privacyHeading')} />
      <Typography>{t('about.privacySummary')}</Typography>
      {PRIVACY_FACTS.map(({ name, icon }) => (
        <PrivacyFact
          key={name}
          icon={icon}
          title={t(`about.facts.${name}.title`)}
          text={t(`about.facts.${name}.text`)}
        />
      ))}

      <SectionHeading title={t('about.keyHeading')} />
      <Typography variant="bodySmall" tone="muted">
        {t('about.key')}
      </Typography>
      <TextLink label={t('about.manageKey')} onPress={() => navigation.navigate('AiSettings')} />

      <SectionHeading title={t('about.creditsHeading')} />
      <Typography variant="bodySmall" tone="muted">
        {t('about.credits')}
      </Typography>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.s },
});
