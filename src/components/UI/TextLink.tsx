import { StyleSheet } from 'react-native';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

export function TextLink({ label, onPress }: LabelledAction) {
  return (
    <PressableArea onPress={() => onPress()} style={styles.link}>
      <Typography variant="bodySmall" tone="link">
        {label}
      </Typography>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: 14 },
});
