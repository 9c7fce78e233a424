import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { AiAnswer } from '../../types/answer';
import { NoticeBanner } from '../UI/NoticeBanner';
import { PillButton } from '../UI/PillButton';
import { SplitRow } from '../UI/SplitRow';
import { Typography } from '../UI/Typography';
import { AnswerText } from './AnswerText';

interface AiAnswerViewProps {
  aiAnswer: AiAnswer;
  onCancel: () => void;
  onOpenSettings: () => void;
}

const SETTINGS_LINKS = {
  notConfigured: 'ai.addKey',
  disabled: 'ai.turnOn',
  paused: 'ai.openSettings',
  offline: null,
} as const;

/** The AI's answer, or the reason that there is none. */
export function AiAnswerView({ aiAnswer, onCancel, onOpenSettings }: AiAnswerViewProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isFallback = aiAnswer.status === 'unavailable' || aiAnswer.status === 'failed';
  useAnnouncement(isFallback ? t('ask.fallback') : null);

  switch (aiAnswer.status) {
    case 'noMatch':
      return null;
    case 'answered':
      return <AnswerText text={aiAnswer.reply.answer} />;
    case 'withheld':
      return <NoticeBanner icon="lock-closed-outline" message={t('ask.withheld')} />;
    case 'cancelled':
      return <NoticeBanner message={t('ask.cancelled')} />;
    case 'unavailable': {
      const linkKey = SETTINGS_LINKS[aiAnswer.reason];
      const action = linkKey ? { label: t(linkKey), onPress: onOpenSettings } : undefined;
      return (
        <NoticeBanner icon="cloud-offline-outline" message={t('ask.fallback')} action={action} />
      );
    }
    case 'failed':
      return (
        <>
          <NoticeBanner icon="cloud-offline-outline" message={t('ask.fallback')} />
          <Typography variant="bodySmall" tone="error" role="alert">
            {t(`ai.errors.${aiAnswer.errorCode}`)}
          </Typography>
        </>
      );
    case 'waiting':
      return (
        <SplitRow
          trailing={<PillButton variant="outlined" label={t('common.cancel')} onPress={onCancel} />}
        >
          <View style={styles.waiting}>
            <ActivityIndicator color={colors.outline} aria-hidden />
            <Typography tone="muted" role="status" style={styles.waitingText}>
              {t('ask.waiting')}
            </Typography>
          </View>
        </SplitRow>
      );
  }
}

const styles = StyleSheet.create({
  waiting: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  waitingText: { flex: 1 },
});
