import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import type { IconName } from '../../constants/icons';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useButtonFocusProps } from '../../hooks/useFocusLayer';

interface RoundButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'plain' | 'solid';
  isDisabled?: boolean;
}

export function RoundButton(props: RoundButtonProps) {
  const { icon, accessibilityLabel, onPress, variant = 'plain', isDisabled } = props;
  const { colors } = useAppTheme();
  const isSolid = variant === 'solid';
  const focusProps = useButtonFocusProps();
  return (
    <IconButton
      {...focusProps}
      icon={icon}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled}
      iconColor={isSolid ? colors.onPrimary : colors.onSurface}
      containerColor={isSolid ? colors.primary : undefined}
      hitSlop={0}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    margin: 0,
  },
});
