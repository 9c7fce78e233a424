import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { FeedbackMessage } from '../../hooks/useFeedback';
import { Typography } from './Typography';

interface MessageBarProps {
  message: FeedbackMessage;
  /** The height of the composer or button that the screen docks at the bottom. */
  footerHeight: number;
  onDismiss: () => void;
}

// A message with Undo can quote a long item. Any other message is displayed in full.
const MAX_LINE_COUNT_WITH_ACTION = 3;

export function MessageBar({ message, footerHeight, onDismiss }: MessageBarProps) {
  const { colors } = useAppTheme();
  useAnnouncement(message.text);
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.overlay, styles.column]}>
        <Snackbar
          visible
          action={message.action}
          onDismiss={onDismiss}
          wrapperStyle={{ bottom: Math.max(footerHeight, SPACE.s) }}
          style={styles.bar}
        >
          <Typography
            variant="bodySmall"
            style={{ color: colors.inverseOnSurface }}
            numberOfLines={message.action && MAX_LINE_COUNT_WITH_ACTION}
          >
            {message.text}
          </Typography>
        </Snackbar>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  bar: { marginHorizontal: SPACE.gutter, borderRadius: RADIUS.button },
});
