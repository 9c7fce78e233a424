import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useAppTheme, useMotionDuration } from '../../hooks/useAppTheme';
import { Icon } from '../UI/Icon';
import { PressableArea } from '../UI/PressableArea';
import { Typography } from '../UI/Typography';

interface MicrophoneButtonProps {
  isListening: boolean;
  /** The input volume, from 0 to 1. */
  level: Animated.Value;
  onPress: () => void;
}

interface LevelRingProps {
  level: Animated.Value;
  minScale: number;
  maxScale: number;
}

const BUTTON_SIZE = 72;
const OUTER_RING_SCALE = 1.7;

function LevelRing({ level, minScale, maxScale }: LevelRingProps) {
  const { colors } = useAppTheme();
  const isMotionReduced = useMotionDuration() === 0;
  const scale = isMotionReduced
    ? minScale
    : level.interpolate({ inputRange: [0, 1], outputRange: [minScale, maxScale] });
  return (
    <Animated.View
      testID="level-ring"
      style={[
        styles.circle,
        styles.ring,
        { backgroundColor: colors.primary, transform: [{ scale }] },
      ]}
    />
  );
}

export function MicrophoneButton({ isListening, level, onPress }: MicrophoneButtonProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.centred}>
      <View style={[styles.centred, styles.ringArea]}>
        {isListening && <LevelRing level={level} minScale={1.25} maxScale={OUTER_RING_SCALE} />}
        {isListening && <LevelRing level={level} minScale={1.12} maxScale={1.35} />}
        <PressableArea
          aria-label={t(isListening ? 'dictation.stop' : 'dictation.start')}
          onPress={() => onPress()}
          style={[styles.centred, styles.circle, { backgroundColor: colors.primary }]}
        >
          <Icon name={isListening ? 'mic' : 'mic-outline'} size={30} tone="onPrimary" />
        </PressableArea>
      </View>
      <Typography variant="bodySmall" tone="muted">
        {t(isListening ? 'dictation.listening' : 'dictation.tapToSpeak')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  ringArea: { width: BUTTON_SIZE * OUTER_RING_SCALE, height: BUTTON_SIZE * OUTER_RING_SCALE },
  circle: { width: BUTTON_SIZE, height: BUTTON_SIZE, borderRadius: BUTTON_SIZE / 2 },
  ring: { position: 'absolute', opacity: 0.1 },
});
