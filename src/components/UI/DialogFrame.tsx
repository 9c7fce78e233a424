import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/theme';
import { Typography } from './Typography';

interface DialogFrameProps extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
  /** Whether the backdrop and Android's back button dismiss the dialog. */
  isDismissable?: boolean;
  /** Full-width buttons that stay visible while the content scrolls. */
  buttons: ReactNode;
}

/** A dialog that is visible while mounted, so its state resets each time it opens. */
export function DialogFrame(props: DialogFrameProps) {
  const { title, onDismiss, isDismissable = true, buttons, children } = props;
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.viewport}>
          <Dialog visible dismissable={isDismissable} onDismiss={onDismiss} style={styles.dialog}>
            <View role="dialog" aria-modal aria-label={title} style={styles.body}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <Typography variant="dialogTitle" role="heading" aria-level={2}>
                  {title}
                </Typography>
                {children}
              </ScrollView>
              <View style={styles.buttons}>{buttons}</View>
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  dialog: {
    width: '92%',
    maxWidth: 440,
    maxHeight: '92%',
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADIUS.dialog,
  },
  // Paper adds a top margin to a dialog's first child.
  body: { flexShrink: 1, marginTop: 0 },
  content: { gap: SPACE.l, padding: SPACE.gutter, paddingTop: SPACE.xl, paddingBottom: SPACE.m },
  buttons: { gap: SPACE.xs, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.m },
});
