import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE, TOUCH_TARGET_SIZE } from '../../constants/theme';
import type { AppTheme } from '../../constants/theme';
import { useAppTheme, useToneColour } from '../../hooks/useAppTheme';
import type { Tone } from '../../hooks/useAppTheme';
import { useButtonFocusProps } from '../../hooks/useFocusLayer';
import { Icon } from './Icon';
import { Typography } from './Typography';

type Variant = 'solid' | 'tonal' | 'outlined' | 'text' | 'destructive';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** Overrides the accessible name where several buttons share a `label`. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const TONES: Record<Variant, Tone> = {
  solid: 'onPrimary',
  tonal: 'default',
  outlined: 'default',
  text: 'default',
  destructive: 'onError',
};

function getSurfaceStyle(variant: Variant, { colors }: AppTheme) {
  return {
    solid: { backgroundColor: colors.primary },
    tonal: { backgroundColor: colors.secondaryContainer },
    outlined: { borderWidth: 1, borderColor: colors.outline },
    text: null,
    destructive: { backgroundColor: colors.error },
  }[variant];
}

/** Unlike Paper's Button, the label wraps, so it stays readable with large text. */
export function PillButton(props: PillButtonProps) {
  const { label, onPress, variant = 'solid', icon, isDisabled = false, isBusy = false } = props;
  const theme = useAppTheme();
  const tone = TONES[variant];
  const contentColour = useToneColour(tone);
  const focusProps = useButtonFocusProps();
  return (
    <TouchableRipple
      {...focusProps}
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      borderless
      style={[styles.button, getSurfaceStyle(variant, theme), isDisabled && styles.disabled]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator size={16} color={contentColour} aria-hidden />}
        {icon && !isBusy && <Icon name={icon} size={18} tone={tone} />}
        <Typography variant="label" tone={tone} style={styles.label}>
          {label}
        </Typography>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, maxWidth: '100%' },
  disabled: { opacity: 0.35 },
  content: {
    minWidth: 80,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.s,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
