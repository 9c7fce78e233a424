import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Typography } from '../UI/Typography';

interface LengthCounterProps {
  length: number;
  maxLength: number;
}

export function LengthCounter({ length, maxLength }: LengthCounterProps) {
  return (
    <Typography variant="caption" tone={length > maxLength ? 'error' : 'muted'} style={styles.text}>
      {`${length} / ${maxLength}`}
    </Typography>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.m },
});
