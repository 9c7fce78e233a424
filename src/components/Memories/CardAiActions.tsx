import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { SortingStatus } from '../../rules/memories/sortingStatus';
import type { AiAvailability } from '../../types/ai';
import type { AiErrorCode } from '../../types/aiError';
import { PillButton } from '../UI/PillButton';
import { TextLink } from '../UI/TextLink';
import { SplitRow } from '../UI/SplitRow';
import { Typography } from '../UI/Typography';

interface CardAiActionsProps {
  status: SortingStatus | null;
  errorCode: AiErrorCode | null;
  availability: AiAvailability;
  onRetry: () => void;
  onOpenSettings: () => void;
}

export function CardAiActions(props: CardAiActionsProps) {
  const { status, errorCode, availability, onRetry, onOpenSettings } = props;
  const { t } = useTranslation();

  if (status === 'unavailable' && availability === 'notConfigured') {
    return (
      <View style={styles.link}>
        <TextLink label={t('ai.addKey')} onPress={onOpenSettings} />
      </View>
    );
  }

  // A rate limit or a pause affects the whole queue, so Home's banner reports it once.
  const isAwaitingRetry = availability === 'ready' && errorCode !== 'rateLimited';
  if (!errorCode || status === 'processing') return null;
  if (status !== 'failed' && !isAwaitingRetry) return null;
  const retryButton = (
    <PillButton label={t('ai.memory.retry')} variant="outlined" onPress={onRetry} />
  );
  return (
    <SplitRow trailing={retryButton} style={styles.failure}>
      <Typography variant="caption" tone="muted">
        {t(`ai.errors.${errorCode}`)}
      </Typography>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  // The link's touch target overlaps the card's padding.
  link: { marginTop: -SPACE.l },
  failure: { paddingBottom: SPACE.m },
});
