import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useWording } from '../../hooks/useWording';
import { getDatePart, getTimePart, joinDateAndTime } from '../../rules/time/calendar';
import type { LocalDateTime } from '../../types/time';
import { DatePickerDialog } from '../UI/DatePickerDialog';
import { PickerField } from '../UI/PickerField';
import { TimePickerDialog } from '../UI/TimePickerDialog';

interface DateTimeFieldsProps {
  value: LocalDateTime;
  dateLabel: string;
  showsTime?: boolean;
  onChange: (value: LocalDateTime) => void;
}

export function DateTimeFields({
  value,
  dateLabel,
  showsTime = true,
  onChange,
}: DateTimeFieldsProps) {
  const { t, dates } = useWording();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const date = getDatePart(value);
  const time = getTimePart(value);
  return (
    <View style={styles.row}>
      <View style={styles.date}>
        <PickerField
          label={dateLabel}
          icon="calendar-outline"
          value={dates.formatDate(date)}
          onPress={() => setOpenPicker('date')}
        />
      </View>
      {showsTime && (
        <View style={styles.time}>
          <PickerField
            label={t('reminders.editor.time')}
            icon="time-outline"
            value={dates.formatLocalTime(time)}
            onPress={() => setOpenPicker('time')}
          />
        </View>
      )}
      {openPicker === 'date' && (
        <DatePickerDialog
          date={date}
          onSelect={(selectedDate) => onChange(joinDateAndTime(selectedDate, time))}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'time' && (
        <TimePickerDialog
          time={time}
          onSelect={(selectedTime) => onChange(joinDateAndTime(date, selectedTime))}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  date: { flexGrow: 3, minWidth: 160, maxWidth: '100%' },
  time: { flexGrow: 2, minWidth: 120, maxWidth: '100%' },
});
