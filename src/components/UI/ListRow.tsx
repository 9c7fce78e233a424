import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { RowContent } from './RowContent';
import type { RowContentProps } from './RowContent';

export interface ListRowProps extends Omit<RowContentProps, 'children'> {
  onPress?: () => void;
  hasChevron?: boolean;
  /** Controls with their own touch targets, before and after the row's. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({ onPress, hasChevron, leading, trailing, ...contentProps }: ListRowProps) {
  const content = (
    <RowContent {...contentProps}>
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </RowContent>
  );
  return (
    <View>
      <View style={styles.row}>
        {leading}
        <View style={styles.body}>
          {onPress ? <PressableArea onPress={() => onPress()}>{content}</PressableArea> : content}
        </View>
        {trailing}
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1 },
});
