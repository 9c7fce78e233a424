import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** The raised pill that is docked at the bottom of Home, Ask and To buy. */
export function ComposerPill({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  const surfaceStyle = {
    backgroundColor: colors.elevation.level3,
    borderColor: colors.outlineVariant,
  };
  return <View style={[styles.pill, surfaceStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: 5,
    paddingLeft: SPACE.gutter,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    boxShadow: SHADOW.raised,
  },
});
