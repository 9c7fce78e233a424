import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import {
  createTimeForm,
  DAY_PERIODS,
  getPartRange,
  getTimeOfForm,
  listInvalidParts,
  stepTime,
} from '../../rules/time/pickerValues';
import type { TimePart } from '../../rules/time/pickerValues';
import type { LocalTime } from '../../types/time';
import { PickerDialog } from '../Pickers/PickerDialog';
import { TimePartField } from '../Pickers/TimePartField';
import { SegmentedChoice } from './SegmentedChoice';
import { Typography } from './Typography';

interface TimePickerDialogProps {
  time: LocalTime;
  onSelect: (time: LocalTime) => void;
  onClose: () => void;
}

export function TimePickerDialog({ time, onSelect, onClose }: TimePickerDialogProps) {
  const { t } = useTranslation();
  const { dates, uses24HourClock } = useLocale();
  const [form, setForm] = useState(() => createTimeForm(time, uses24HourClock));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const invalidParts = listInvalidParts(form);
  // A field with fewer than two characters may still be in the middle of an edit.
  const flaggedParts = invalidParts.filter((part) => wasSubmitted || form[part].length === 2);
  const errorMessages = flaggedParts.map((part) =>
    t(`common.timePicker.${part}.error`, getPartRange(form, part)),
  );

  function stepPart(part: TimePart, direction: 1 | -1) {
    const nextTime = stepTime(getTimeOfForm(form), part, direction);
    setForm(createTimeForm(nextTime, uses24HourClock));
    AccessibilityInfo.announceForAccessibility(dates.formatLocalTime(nextTime));
  }

  function confirmTime() {
    setWasSubmitted(true);
    if (invalidParts.length > 0) return;
    onClose();
    onSelect(getTimeOfForm(form));
  }

  const renderField = (part: TimePart) => (
    <TimePartField
      part={part}
      text={form[part]}
      isInvalid={flaggedParts.includes(part)}
      onChangeText={(text) => setForm((current) => ({ ...current, [part]: text }))}
      onStep={(direction) => stepPart(part, direction)}
    />
  );

  return (
    <PickerDialog
      title={t('common.timePicker.title')}
      errorMessage={errorMessages.join(' ')}
      onConfirm={confirmTime}
      onClose={onClose}
    >
      <View style={styles.fields}>
        {renderField('hour')}
        <Typography variant="clock" aria-hidden>
          :
        </Typography>
        {renderField('minute')}
      </View>
      {form.period && (
        <SegmentedChoice
          label={t('common.timePicker.period')}
          isLabelHidden
          values={DAY_PERIODS}
          selectedValue={form.period}
          getLabel={(period) => t(`common.timePicker.periods.${period}`)}
          onSelect={(period) => setForm({ ...form, period })}
        />
      )}
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.m },
});
