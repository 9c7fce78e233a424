import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { OutlinedCard } from '../UI/OutlinedCard';
import { Typography } from '../UI/Typography';

interface CountTableProps {
  /** A null count is displayed as unknown. */
  rows: { label: string; count: number | null }[];
}

export function CountTable({ rows }: CountTableProps) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <OutlinedCard style={styles.card}>
      {rows.map(({ label, count }) => (
        <View key={label} accessible style={styles.row}>
          <Typography variant="bodySmall" style={styles.label}>
            {label}
          </Typography>
          <Typography variant="label">
            {count === null ? t('backup.unknownCount') : t('backup.knownCount', { value: count })}
          </Typography>
        </View>
      ))}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.m, padding: SPACE.l },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  label: { flex: 1 },
});
