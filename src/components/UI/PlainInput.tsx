import type { Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { TEXT_STYLES } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsCovered } from '../../hooks/useFocusLayer';

export interface PlainInputProps extends TextInputProps {
  accessibilityLabel: string;
  ref?: Ref<TextInput>;
}

/** A themed text input without a border or a visible label. */
export function PlainInput({ accessibilityLabel, style, ...rest }: PlainInputProps) {
  const { colors, dark } = useAppTheme();
  const isCovered = useIsCovered();
  return (
    <TextInput
      readOnly={isCovered}
      aria-label={accessibilityLabel}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...rest}
      style={[styles.input, { color: colors.onSurface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.body, minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
