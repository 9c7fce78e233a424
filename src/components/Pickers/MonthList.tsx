import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLocale } from '../../hooks/useLocale';
import { listMonthsOfYear } from '../../rules/time/pickerValues';
import type { LocalDate } from '../../types/time';
import { PressableArea } from '../UI/PressableArea';
import { Typography } from '../UI/Typography';

interface MonthListProps {
  /** The first date of the selected month, whose year is listed. */
  firstDate: LocalDate;
  onSelect: (firstDate: LocalDate) => void;
}

export function MonthList({ firstDate, onSelect }: MonthListProps) {
  const { dates } = useLocale();
  const { colors } = useAppTheme();
  const months = useMemo(
    () => listMonthsOfYear(firstDate, dates.languageTag),
    [dates.languageTag, firstDate],
  );
  return (
    <View style={styles.grid}>
      {months.map((month) => {
        const isSelected = month.firstDate === firstDate;
        return (
          <PressableArea
            key={month.shortName}
            aria-label={dates.formatMonth(month.firstDate)}
            accessibilityState={{ selected: isSelected }}
            aria-pressed={isSelected}
            onPress={() => onSelect(month.firstDate)}
            style={[styles.month, isSelected && { backgroundColor: colors.primary }]}
          >
            <Typography tone={isSelected ? 'onPrimary' : 'default'}>{month.shortName}</Typography>
          </PressableArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    alignContent: 'space-around',
  },
  month: { width: '28%', alignItems: 'center', borderRadius: RADIUS.button },
});
