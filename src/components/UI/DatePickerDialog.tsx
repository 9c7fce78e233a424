import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useWording } from '../../hooks/useWording';
import { parseLocalDate } from '../../rules/time/calendar';
import { getFirstDateOfMonth } from '../../rules/time/pickerValues';
import type { LocalDate } from '../../types/time';
import { capitaliseFirstLetter } from '../../utils/text';
import { MonthGrid } from '../Calendar/MonthGrid';
import { MonthList } from '../Pickers/MonthList';
import { PeriodStepper } from '../Pickers/PeriodStepper';
import { PickerDialog } from '../Pickers/PickerDialog';
import { Typography } from './Typography';

interface DatePickerDialogProps {
  /** Null preselects today. */
  date: LocalDate | null;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function DatePickerDialog({ date, onSelect, onClose }: DatePickerDialogProps) {
  const { t, dates } = useWording();
  const [selectedDate, setSelectedDate] = useState(date ?? dates.today);
  const [firstDate, setFirstDate] = useState(() => getFirstDateOfMonth(selectedDate));
  const [isYearView, setIsYearView] = useState(false);

  function showMonth(nextFirstDate: LocalDate) {
    setFirstDate(nextFirstDate);
    setIsYearView(false);
  }

  function confirmDate() {
    onClose();
    onSelect(selectedDate);
  }

  const yearStepperProps = {
    title: String(parseLocalDate(firstDate).year()),
    previousLabel: t('common.datePicker.previousYear'),
    nextLabel: t('common.datePicker.nextYear'),
    onStep: (yearCount: number) => setFirstDate(getFirstDateOfMonth(firstDate, yearCount * 12)),
  };
  const monthStepperProps = {
    title: capitaliseFirstLetter(dates.formatMonth(firstDate)),
    previousLabel: t('calendar.previousMonth'),
    nextLabel: t('calendar.nextMonth'),
    onStep: (monthCount: number) => setFirstDate(getFirstDateOfMonth(firstDate, monthCount)),
  };

  return (
    <PickerDialog title={t('common.datePicker.title')} onConfirm={confirmDate} onClose={onClose}>
      <Typography tone="muted" style={styles.selectedDate}>
        {capitaliseFirstLetter(dates.formatDate(selectedDate))}
      </Typography>
      <View style={styles.calendar}>
        <PeriodStepper
          {...(isYearView ? yearStepperProps : monthStepperProps)}
          monthList={{ isExpanded: isYearView, onToggle: () => setIsYearView(!isYearView) }}
        />
        <View style={styles.grid}>
          {isYearView ? (
            <MonthList firstDate={firstDate} onSelect={showMonth} />
          ) : (
            <MonthGrid
              firstDate={firstDate}
              selectedDate={selectedDate}
              busyDates={[]}
              onSelect={setSelectedDate}
            />
          )}
        </View>
      </View>
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  selectedDate: { marginTop: -SPACE.m },
  // The days' touch targets extend into the dialog's padding.
  calendar: { margin: -SPACE.m },
  // Six weeks and their heading fit, so the arrows stay in position from month to month.
  grid: { minHeight: 6 * TOUCH_TARGET_SIZE + 26 },
});
