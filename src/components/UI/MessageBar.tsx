import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { FeedbackMessage } from '../../hooks/useFeedback';

interface MessageBarProps {
  message: FeedbackMessage;
  onDismiss: () => void;
}

// Clears the composer or button that a screen docks at the bottom.
const FOOTER_CLEARANCE = 80;

export function MessageBar({ message, onDismiss }: MessageBarProps) {
  useAnnouncement(message.text);
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.overlay, styles.column]}>
        <Snackbar
          visible
          action={message.action}
          onDismiss={onDismiss}
          wrapperStyle={styles.wrapper}
          style={styles.bar}
        >
          {message.text}
        </Snackbar>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  wrapper: { bottom: FOOTER_CLEARANCE },
  bar: { marginHorizontal: SPACE.gutter, borderRadius: RADIUS.button },
});
