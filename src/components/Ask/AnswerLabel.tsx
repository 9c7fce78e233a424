import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Typography } from '../UI/Typography';

export function AnswerLabel({ text }: { text: string }) {
  return (
    <Typography variant="caption" tone="muted" style={styles.label}>
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACE.m, marginBottom: SPACE.xs },
});
