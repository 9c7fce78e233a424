import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFooterHeightReport } from '../../hooks/useFooterHeight';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

interface ScreenFrameProps extends PropsWithChildren {
  title?: string;
  /** Adds the top bar with its Back button. */
  onBack?: () => void;
  backVariant?: 'back' | 'close';
  /** Controls at the end of the top bar. */
  actions?: ReactNode;
  /** Docked at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set it to false when `children` is a virtualised list, which then uses `screenPadding`. */
  isScrollable?: boolean;
}

/** Lays a screen out inside the safe area and above the keyboard, with a maximum width. */
export function ScreenFrame(props: ScreenFrameProps) {
  const { title, onBack, backVariant = 'back', actions, footer, isScrollable = true } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  useFooterHeightReport(footer ? footerHeight : 0);
  const heading = title ? (
    <Typography variant="screenTitle" role="heading" style={!isScrollable && styles.fixedTitle}>
      {title}
    </Typography>
  ) : null;

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {onBack && (
          <View style={styles.topBar}>
            <RoundButton
              icon={backVariant === 'back' ? 'arrow-back' : 'close'}
              accessibilityLabel={t(`common.${backVariant}`)}
              onPress={onBack}
            />
            <View style={styles.actions}>{actions}</View>
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[screenPadding, footer ? styles.contentAboveFooter : null]}
          >
            {heading}
            {props.children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>
            {heading}
            {props.children}
          </View>
        )}
        {footer && (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  topBar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.s, paddingBottom: SPACE.xs },
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  fixedTitle: { paddingHorizontal: SPACE.gutter },
  // The bottom padding lets the last row scroll clear of the snackbar.
  content: { flexGrow: 1, paddingHorizontal: SPACE.gutter, paddingBottom: 72 },
  contentAboveFooter: { paddingBottom: SPACE.xl },
  footer: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.s, paddingBottom: SPACE.l },
});

export const screenPadding = styles.content;
