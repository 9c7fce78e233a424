import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Typography } from '../UI/Typography';

interface MethodListProps {
  steps: string[];
}

export function MethodList({ steps }: MethodListProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (steps.length === 0) return null;
  return (
    <View role="list" aria-label={t('recipes.methodSteps.title')}>
      {steps.map((step, index) => (
        <View key={index} role="listitem" accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.secondaryContainer }]}>
            <Typography variant="label">{index + 1}</Typography>
          </View>
          <Typography style={styles.text}>{step}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.m, paddingVertical: SPACE.s },
  number: { minWidth: 28, alignItems: 'center', padding: SPACE.xs, borderRadius: RADIUS.pill },
  text: { flex: 1, paddingTop: 2 },
});
