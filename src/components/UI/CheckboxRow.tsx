import { StyleSheet, View } from 'react-native';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';
import { CHECKBOX_INSET, RoundCheckbox } from './RoundCheckbox';

interface CheckboxRowProps extends Omit<ListRowProps, 'leading' | 'icon'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A row whose checkbox is named by `title`. Checked text is struck through by default. */
export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps) {
  const checkbox = (
    <View style={styles.checkbox}>
      <RoundCheckbox
        accessibilityLabel={rowProps.title}
        isChecked={isChecked}
        onChange={onChange}
      />
    </View>
  );
  return <ListRow isStruckThrough={isChecked} {...rowProps} leading={checkbox} />;
}

const styles = StyleSheet.create({
  checkbox: { marginLeft: -CHECKBOX_INSET },
});
