import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { SPACE } from '../../constants/theme';

interface SplitRowProps extends PropsWithChildren {
  trailing: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Puts `trailing` after `children`, or below them if it would take about half of the row. */
export function SplitRow({ trailing, style, children }: SplitRowProps) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.main}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.m,
    rowGap: SPACE.xs,
  },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: '56%' },
});
