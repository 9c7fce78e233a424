import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useButtonFocusProps } from '../../hooks/useFocusLayer';

interface PressableAreaProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every custom control: a full-size touch target that dims while pressed. */
export function PressableArea({ role = 'button', style, ...rest }: PressableAreaProps) {
  const focusProps = useButtonFocusProps();
  return (
    <Pressable
      {...focusProps}
      {...rest}
      role={role}
      style={({ pressed }) => [styles.area, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  area: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
