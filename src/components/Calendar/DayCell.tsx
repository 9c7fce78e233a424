import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { RADIUS } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useWording } from '../../hooks/useWording';
import { PressableArea } from '../UI/PressableArea';
import { Typography } from '../UI/Typography';

/** The props that react-native-calendars passes to its `dayComponent`. */
interface DayCellProps {
  date?: DateData;
  marking?: { selected?: boolean; marked?: boolean };
  onPress?: (date?: DateData) => void;
}

// Seven two-digit numbers must fit the narrowest phone.
const MAX_FONT_SCALE = 1.6;

export function DayCell({ date, marking = {}, onPress }: DayCellProps) {
  const { t, dates } = useWording();
  const { colors } = useAppTheme();
  if (!date) return null;

  const { selected: isSelected = false, marked: isBusy } = marking;
  const isToday = date.dateString === dates.today;
  const dateName = dates.formatLongDate(date.dateString);
  const name = isToday ? t('calendar.today', { date: dateName }) : dateName;
  return (
    <PressableArea
      aria-label={isBusy ? t('calendar.busyDay', { date: name }) : name}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      onPress={() => onPress?.(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.tile,
          isToday && { borderWidth: 1, borderColor: colors.primary },
          isBusy && { backgroundColor: colors.surfaceVariant },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Typography
          variant={isBusy ? 'cardTitle' : 'body'}
          tone={isSelected ? 'onPrimary' : 'default'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {date.day}
        </Typography>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'stretch', alignItems: 'center', minWidth: 0 },
  tile: {
    width: '90%',
    maxWidth: 42,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
