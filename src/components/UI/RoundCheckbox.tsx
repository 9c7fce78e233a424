import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

interface RoundCheckboxProps {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

const CIRCLE_SIZE = 22;

/** The distance between the edge of the touch target and the circle. */
export const CHECKBOX_INSET = (TOUCH_TARGET_SIZE - CIRCLE_SIZE) / 2;

export function RoundCheckbox({ accessibilityLabel, isChecked, onChange }: RoundCheckboxProps) {
  const { colors } = useAppTheme();
  const circleStyle = isChecked
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <PressableArea
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={[styles.circle, circleStyle]}>
        {isChecked && <Icon name="checkmark" size={15} tone="onPrimary" />}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
