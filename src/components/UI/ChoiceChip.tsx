import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that acts as a button and has no selected state. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function ChoiceChip(props: ChoiceChipProps) {
  const { label, onPress, isSelected, icon, trailingIcon } = props;
  const { colors } = useAppTheme();
  const tone = isSelected ? 'default' : 'muted';
  const surfaceStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.secondaryContainer }
    : { borderColor: colors.outlineVariant };
  return (
    <PressableArea
      aria-label={props.accessibilityLabel ?? label}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, surfaceStyle]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Typography variant="bodySmall" tone={tone} style={styles.label}>
          {label}
        </Typography>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: SPACE.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.dialog,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
