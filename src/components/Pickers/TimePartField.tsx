import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SCALED_FONT_SIZE, RADIUS, SPACE, TEXT_STYLES } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { TimePart } from '../../rules/time/pickerValues';
import { PlainInput } from '../UI/PlainInput';
import { RoundButton } from '../UI/RoundButton';

interface TimePartFieldProps {
  part: TimePart;
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
}

/** The hour or the minute, which is typed or stepped with the arrows. */
export function TimePartField({ part, text, isInvalid, onChangeText, onStep }: TimePartFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validColour = isFocused ? colors.primary : colors.outline;
  return (
    <View style={styles.column}>
      <RoundButton
        icon="chevron-up"
        accessibilityLabel={t(`common.timePicker.${part}.later`)}
        onPress={() => onStep(1)}
      />
      <PlainInput
        accessibilityLabel={t(`common.timePicker.${part}.label`)}
        aria-invalid={isInvalid}
        value={text}
        inputMode="numeric"
        maxLength={2}
        maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / TEXT_STYLES.clock.fontSize}
        selectTextOnFocus
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { borderColor: isInvalid ? colors.error : validColour }]}
      />
      <RoundButton
        icon="chevron-down"
        accessibilityLabel={t(`common.timePicker.${part}.earlier`)}
        onPress={() => onStep(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: 112, alignItems: 'center' },
  input: {
    ...TEXT_STYLES.clock,
    width: '100%',
    paddingVertical: SPACE.m,
    textAlign: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
