import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import type { DateData } from 'react-native-calendars';
import { useLocale } from '../../hooks/useLocale';
import type { LocalDate } from '../../types/time';
import { DayCell } from './DayCell';
import { WeekdayInitials } from './WeekdayInitials';

interface MonthGridProps {
  firstDate: LocalDate;
  selectedDate: LocalDate;
  busyDates: LocalDate[];
  onSelect: (date: LocalDate) => void;
}

// The library reads its theme only once, so every colour is in DayCell.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// MonthHeader replaces the library's header, whose names and accessibility actions are English.
function EmptyHeader() {
  return null;
}

export function MonthGrid({ firstDate, selectedDate, busyDates, onSelect }: MonthGridProps) {
  const { firstWeekday } = useLocale();
  const selectDay = useCallback((day: DateData) => onSelect(day.dateString), [onSelect]);
  const markedDates = {
    ...Object.fromEntries(busyDates.map((date) => [date, { marked: true }])),
    [selectedDate]: { selected: true, marked: busyDates.includes(selectedDate) },
  };
  return (
    <>
      <WeekdayInitials />
      <Calendar
        key={firstDate}
        current={firstDate}
        firstDay={firstWeekday}
        hideExtraDays
        markedDates={markedDates}
        onDayPress={selectDay}
        customHeader={EmptyHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        style={styles.grid}
      />
    </>
  );
}

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
