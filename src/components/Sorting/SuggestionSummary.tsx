import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { PillButton } from '../UI/PillButton';
import { Typography } from '../UI/Typography';

interface SuggestionSummaryProps {
  summary: string;
  onApply: () => void;
}

export function SuggestionSummary({ summary, onApply }: SuggestionSummaryProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Typography variant="bodySmall" numberOfLines={3}>
          {summary}
        </Typography>
        <Typography variant="caption" tone="muted">
          {t('sorting.suggested')}
        </Typography>
      </View>
      <PillButton label={t('sorting.apply')} onPress={onApply} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.m },
  texts: { flex: 1 },
});
