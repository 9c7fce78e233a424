import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_PART_TIMES } from '../../constants/defaults';
import { SPACE } from '../../constants/theme';
import { useWording } from '../../hooks/useWording';
import { REPEAT_LIMITS } from '../../rules/reminders/repeatPattern';
import { getDatePart, getTimePart, joinDateAndTime } from '../../rules/time/calendar';
import type { LocalDateTime, LocalTime } from '../../types/time';
import { ChoiceChip } from '../UI/ChoiceChip';
import { PickerField } from '../UI/PickerField';
import { TextLink } from '../UI/TextLink';
import { TimePickerDialog } from '../UI/TimePickerDialog';
import { ChipGroup } from './ChipGroup';

interface TimesOfDayFieldsProps {
  /** Empty while the time of `start` is the only one. */
  timesOfDay: LocalTime[];
  start: LocalDateTime;
  onChangeTimes: (times: LocalTime[]) => void;
  onChangeStart: (start: LocalDateTime) => void;
}

export function TimesOfDayFields({
  timesOfDay,
  start,
  onChangeTimes,
  onChangeStart,
}: TimesOfDayFieldsProps) {
  const { t, dates } = useWording();
  // An index past the end of `times` adds a time.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const times = timesOfDay.length > 0 ? timesOfDay : [getTimePart(start)];
  const firstTime = times.find((time) => time >= getTimePart(start));
  const omitTime = (omittedIndex: number) => times.filter((_, index) => index !== omittedIndex);

  return (
    <View>
      <View style={styles.grid}>
        {timesOfDay.map((time, index) => (
          <View key={time} style={styles.cell}>
            <PickerField
              label={t('reminders.editor.timeNumber', { number: index + 1 })}
              icon="time-outline"
              value={dates.formatLocalTime(time)}
              onPress={() => setEditedIndex(index)}
              onClear={times.length > 1 ? () => onChangeTimes(omitTime(index)) : undefined}
            />
          </View>
        ))}
      </View>
      {times.length < REPEAT_LIMITS.timesOfDay && (
        <TextLink
          label={t('reminders.editor.addTime')}
          onPress={() => setEditedIndex(times.length)}
        />
      )}
      {times.length > 1 && (
        <ChipGroup label={t('reminders.editor.firstTime')}>
          {times.map((time) => (
            <ChoiceChip
              key={time}
              label={dates.formatLocalTime(time)}
              isSelected={time === firstTime}
              onPress={() => onChangeStart(joinDateAndTime(getDatePart(start), time))}
            />
          ))}
        </ChipGroup>
      )}
      {editedIndex !== null && (
        <TimePickerDialog
          time={times[editedIndex] ?? DAY_PART_TIMES.evening}
          onSelect={(time) => onChangeTimes([...omitTime(editedIndex), time])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  cell: { flexGrow: 1, minWidth: 145 },
});
