import type { PropsWithChildren } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';

interface SwipeAreaProps extends PropsWithChildren {
  isEnabled: boolean;
  onSwipeLeft: () => void;
  onSwipeRight: () => void;
}

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 40;

/** Detects horizontal swipes, and leaves taps and vertical scrolling to its children. */
export function SwipeArea({ isEnabled, onSwipeLeft, onSwipeRight, children }: SwipeAreaProps) {
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dx, dy }) =>
      isEnabled && Math.abs(dx) > Math.max(ACTIVATION_DISTANCE, Math.abs(dy)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease(_, { dx }) {
      if (dx <= -SWIPE_DISTANCE) onSwipeLeft();
      if (dx >= SWIPE_DISTANCE) onSwipeRight();
    },
  });
  return (
    <View {...panHandlers} style={styles.area}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
