import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Typography } from '../UI/Typography';

/** An answer as plain text, which the screen reader speaks when it appears. */
export function AnswerText({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <Typography selectable style={styles.text}>
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  text: { marginVertical: SPACE.xs },
});
