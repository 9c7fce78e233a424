import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { PlainInput } from './PlainInput';
import type { PlainInputProps } from './PlainInput';
import { Typography } from './Typography';

export interface LabelledFieldProps extends Omit<PlainInputProps, 'accessibilityLabel' | 'style'> {
  label: string;
  error?: string | null;
  hint?: string;
}

export function LabelledField({ label, error, hint, ...inputProps }: LabelledFieldProps) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingColour = isFocused ? colors.primary : colors.outline;
  const message = error ?? hint;
  useAnnouncement(error ?? null);

  return (
    <View style={styles.field}>
      <Typography variant="label" aria-hidden>
        {label}
      </Typography>
      <PlainInput
        {...inputProps}
        accessibilityLabel={label}
        accessibilityHint={message}
        aria-invalid={Boolean(error)}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { borderColor: error ? colors.error : restingColour },
        ]}
      />
      {message ? (
        <Typography variant="caption" tone={error ? 'error' : 'muted'}>
          {message}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
