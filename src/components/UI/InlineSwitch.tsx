import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { SwitchControl } from './SwitchControl';
import { Typography } from './Typography';

interface InlineSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A compact labelled switch for a screen's top bar. */
export function InlineSwitch({ label, isOn, onChange }: InlineSwitchProps) {
  return (
    <View style={styles.container}>
      <SwitchControl accessibilityLabel={label} isOn={isOn} onChange={onChange}>
        <Typography variant="caption" tone="muted">
          {label}
        </Typography>
      </SwitchControl>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, paddingHorizontal: SPACE.m },
});
