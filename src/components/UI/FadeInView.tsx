import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import type { ViewProps } from 'react-native';
import { useMotionDuration } from '../../hooks/useAppTheme';

export function FadeInView({ style, ...rest }: ViewProps) {
  const duration = useMotionDuration();
  const [opacity] = useState(() => new Animated.Value(duration === 0 ? 1 : 0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: true }).start();
  }, [duration, opacity]);
  return <Animated.View {...rest} style={[style, { opacity }]} />;
}
