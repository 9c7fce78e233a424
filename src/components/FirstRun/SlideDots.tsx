import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

interface SlideDotsProps {
  slideIndex: number;
  slideCount: number;
}

export function SlideDots({ slideIndex, slideCount }: SlideDotsProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const currentStyle = [styles.dot, styles.currentDot, { backgroundColor: colors.primary }];
  const otherStyle = [styles.dot, { backgroundColor: colors.outline }];
  return (
    <View
      accessible
      role="img"
      aria-label={t('firstRun.progress', { number: slideIndex + 1, total: slideCount })}
      style={styles.dots}
    >
      {Array.from({ length: slideCount }, (_, index) => (
        <View key={index} style={index === slideIndex ? currentStyle : otherStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACE.s, marginBottom: SPACE.gutter },
  dot: { width: 8, height: 8, borderRadius: 4 },
  currentDot: { width: 24 },
});
