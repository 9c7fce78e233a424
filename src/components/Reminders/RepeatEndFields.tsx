import { useState } from 'react';
import { useWording } from '../../hooks/useWording';
import { END_OF_DAY, REPEAT_LIMITS } from '../../rules/reminders/repeatPattern';
import { addDays, getDatePart, joinDateAndTime } from '../../rules/time/calendar';
import type { RepeatPattern } from '../../types/repeatPattern';
import type { LocalDate } from '../../types/time';
import { ChoiceChip } from '../UI/ChoiceChip';
import { DatePickerDialog } from '../UI/DatePickerDialog';
import { PickerField } from '../UI/PickerField';
import { ChipGroup } from './ChipGroup';
import { NumberField } from './NumberField';

interface RepeatEndFieldsProps {
  pattern: RepeatPattern;
  startDate: LocalDate;
  onChange: (pattern: RepeatPattern) => void;
}

const DEFAULT_COUNT = 10;
const DEFAULT_DURATION_DAYS = 30;

export function RepeatEndFields({ pattern, startDate, onChange }: RepeatEndFieldsProps) {
  const { t, dates } = useWording();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { count, until } = pattern;
  const defaultLastDate = addDays(
    startDate > dates.today ? startDate : dates.today,
    DEFAULT_DURATION_DAYS,
  );
  const lastDate = until ? getDatePart(until) : defaultLastDate;
  const setCount = (nextCount: number | null) =>
    onChange({ ...pattern, count: nextCount, until: null });
  const setLastDate = (date: LocalDate) =>
    onChange({ ...pattern, count: null, until: joinDateAndTime(date, END_OF_DAY) });

  return (
    <>
      <ChipGroup label={t('reminders.editor.end')}>
        <ChoiceChip
          label={t('reminders.editor.ends.never')}
          isSelected={count === null && until === null}
          onPress={() => setCount(null)}
        />
        <ChoiceChip
          label={t('reminders.editor.ends.until')}
          isSelected={until !== null}
          onPress={() => setLastDate(lastDate)}
        />
        <ChoiceChip
          label={t('reminders.editor.ends.count')}
          isSelected={count !== null}
          onPress={() => setCount(count ?? DEFAULT_COUNT)}
        />
      </ChipGroup>
      {until && (
        <PickerField
          label={t('reminders.editor.lastDate')}
          icon="calendar-outline"
          value={dates.formatDate(lastDate)}
          onPress={() => setIsPickingDate(true)}
        />
      )}
      {count !== null && (
        <NumberField
          label={t('reminders.editor.count')}
          initialValue={count}
          maxValue={REPEAT_LIMITS.count}
          onChange={setCount}
        />
      )}
      {isPickingDate && (
        <DatePickerDialog
          date={lastDate}
          onSelect={setLastDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
