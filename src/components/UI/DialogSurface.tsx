import { useEffect, useRef, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsCovered } from '../../hooks/useFocusLayer';
import { Typography } from './Typography';

export interface DialogSurfaceProps extends PropsWithChildren {
  title: string;
  /** Buttons that stay visible while the content scrolls, with the main action first. */
  buttons: ReactNode;
  /** A message that stays visible above `buttons`. */
  notice?: ReactNode;
}

// In a shorter viewport, as with the keyboard open, the buttons share a row.
const MIN_HEIGHT_FOR_STACKED_BUTTONS = 620;

export function DialogSurface({ title, buttons, notice, children }: DialogSurfaceProps) {
  const { colors } = useAppTheme();
  const isCovered = useIsCovered();
  const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isCompact = viewportHeight < MIN_HEIGHT_FOR_STACKED_BUTTONS;
  const isScrollable = contentHeight > visibleHeight + 1;
  const dividerColour = isScrollable ? colors.outlineVariant : colors.elevation.level0;

  const dialogRef = useRef<View>(null);
  const hasFocusRef = useRef(false);
  useEffect(() => {
    // A field with `autoFocus` keeps the focus.
    if (!hasFocusRef.current) dialogRef.current?.focus();
  }, []);

  return (
    <View
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={styles.viewport}
    >
      <View
        ref={dialogRef}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onFocus={() => (hasFocusRef.current = true)}
        style={[
          styles.dialog,
          { backgroundColor: colors.elevation.level3 },
          isCovered && styles.covered,
        ]}
      >
        <ScrollView
          tabIndex={isScrollable ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={styles.content}
        >
          <Typography variant="dialogTitle" role="heading" aria-level={2}>
            {title}
          </Typography>
          {children}
        </ScrollView>
        <View style={[styles.footer, { borderTopColor: dividerColour }]}>
          {notice}
          <View style={[styles.buttons, isCompact && styles.buttonRow]}>{buttons}</View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: '4%',
    paddingVertical: SPACE.m,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: RADIUS.dialog,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  covered: { opacity: 0 },
  content: { gap: SPACE.l, padding: SPACE.gutter, paddingTop: SPACE.xl, paddingBottom: SPACE.m },
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.l,
    borderTopWidth: 1,
  },
  buttons: { gap: 6 },
  buttonRow: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
});
