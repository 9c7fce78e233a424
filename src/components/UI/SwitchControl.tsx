import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { PressableArea } from './PressableArea';

interface SwitchControlProps extends PropsWithChildren {
  accessibilityLabel: string;
  accessibilityHint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/**
 * A Material Design 3 switch whose label, `children`, is part of its touch target. Paper's Switch
 * wraps the platform's control, which has another shape and a target below 48 points.
 */
export function SwitchControl(props: SwitchControlProps) {
  const { accessibilityLabel, accessibilityHint, isOn, onChange, children } = props;
  const { colors } = useAppTheme();
  const trackStyle = isOn
    ? [styles.trackOn, { borderColor: colors.primary, backgroundColor: colors.primary }]
    : { borderColor: colors.outline, backgroundColor: colors.surfaceVariant };
  const thumbStyle = isOn
    ? [styles.thumbOn, { backgroundColor: colors.onPrimary }]
    : { backgroundColor: colors.outline };
  return (
    <PressableArea
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      accessibilityHint={accessibilityHint}
      onPress={() => onChange(!isOn)}
      style={styles.control}
    >
      <View style={styles.label}>{children}</View>
      <View style={[styles.track, trackStyle]}>
        <View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  label: { flexGrow: 1, flexShrink: 1 },
  track: { width: 48, height: 28, justifyContent: 'center', borderRadius: 14, borderWidth: 2 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 16, height: 16, marginHorizontal: 4, borderRadius: 10 },
  thumbOn: { width: 20, height: 20, marginHorizontal: 2 },
});
