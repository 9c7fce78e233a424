import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { PillButton } from '../UI/PillButton';
import { SplitRow } from '../UI/SplitRow';
import { Typography } from '../UI/Typography';

interface SuggestionSummaryProps {
  summary: string;
  onApply: () => void;
}

export function SuggestionSummary({ summary, onApply }: SuggestionSummaryProps) {
  const { t } = useTranslation();
  return (
    <SplitRow
      trailing={<PillButton label={t('sorting.apply')} onPress={onApply} />}
      style={styles.row}
    >
      <Typography variant="bodySmall" numberOfLines={3}>
        {summary}
      </Typography>
      <Typography variant="caption" tone="muted">
        {t('sorting.suggested')}
      </Typography>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.m },
});
