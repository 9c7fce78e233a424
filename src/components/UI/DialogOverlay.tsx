import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import type { PropsWithChildren } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDialogRegistration } from '../../hooks/useDialogStack';
import { FadeInView } from './FadeInView';
import { FocusLayer } from './FocusLayer';

interface DialogOverlayProps extends PropsWithChildren {
  /** Called for the backdrop, Android's back button, Escape and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/** Covers the screen, and lays `children` out inside the safe area and above the keyboard. */
export function DialogOverlay({ onDismiss, children }: DialogOverlayProps) {
  const { colors } = useAppTheme();
  const { isCovered } = useDialogRegistration();
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <FocusLayer isCovered={isCovered} style={StyleSheet.absoluteFill}>
        <FadeInView
          onAccessibilityEscape={onDismiss}
          onKeyUp={({ nativeEvent }) => nativeEvent.key === 'Escape' && onDismiss()}
          style={styles.fill}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => onDismiss()}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
          />
          <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.transparent]}>
            <SafeAreaView style={[styles.fill, styles.transparent]}>{children}</SafeAreaView>
          </KeyboardAvoidingView>
        </FadeInView>
      </FocusLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  transparent: { pointerEvents: 'box-none' },
});
