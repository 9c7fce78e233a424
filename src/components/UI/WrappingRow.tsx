import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

interface WrappingRowProps extends PropsWithChildren {
  /** Chips need none, because their touch target is taller than their outline. */
  rowGap?: number;
}

export function WrappingRow({ rowGap = 0, children }: WrappingRowProps) {
  return <View style={[styles.row, { rowGap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
});
