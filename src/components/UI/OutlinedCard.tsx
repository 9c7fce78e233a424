import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { RADIUS, SHADOW } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** The card surface. It has no padding, so that a pressable child can fill it. */
export function OutlinedCard({ style, ...rest }: ViewProps) {
  const { colors } = useAppTheme();
  const surfaceStyle = {
    backgroundColor: colors.elevation.level1,
    borderColor: colors.outlineVariant,
  };
  return <View {...rest} style={[styles.card, surfaceStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, boxShadow: SHADOW.card, overflow: 'hidden' },
});
