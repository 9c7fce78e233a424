import { useLocale } from '../../hooks/useLocale';
import { useWording } from '../../hooks/useWording';
import { describeDaysOfMonth, listDatesOfWeek } from '../../rules/reminders/describeRepeat';
import { getWeekday } from '../../rules/reminders/repeatPattern';
import { listMonthlyVariants } from '../../rules/reminders/scheduleForm';
import type { RepeatPattern } from '../../types/repeatPattern';
import type { LocalDate } from '../../types/time';
import { removeDuplicates } from '../../utils/collections';
import { capitaliseFirstLetter } from '../../utils/text';
import { ChoiceChip } from '../UI/ChoiceChip';
import { ChipGroup } from './ChipGroup';

interface RepeatDayChipsProps {
  pattern: RepeatPattern;
  startDate: LocalDate;
  onChange: (pattern: RepeatPattern) => void;
}

function WeekdayChips({ pattern, startDate, onChange }: RepeatDayChipsProps) {
  const { firstWeekday, dates } = useLocale();
  const selected = pattern.weekdays.length > 0 ? pattern.weekdays : [getWeekday(startDate)];

  function toggleWeekday(toggled: number) {
    const others = selected.filter((weekday) => weekday !== toggled);
    onChange({
      ...pattern,
      weekdays: selected.includes(toggled) ? others : [...others, toggled].sort(),
    });
  }

  return listDatesOfWeek(firstWeekday).map((date) => (
    <ChoiceChip
      key={date}
      label={dates.formatShortWeekday(date)}
      accessibilityLabel={dates.formatWeekday(date)}
      isSelected={selected.includes(getWeekday(date))}
      onPress={() => toggleWeekday(getWeekday(date))}
    />
  ));
}

function MonthDayChips({ pattern, startDate, onChange }: RepeatDayChipsProps) {
  const wording = useWording();
  const getLabel = (variant: RepeatPattern) =>
    capitaliseFirstLetter(describeDaysOfMonth(variant, startDate, wording));
  const variants = removeDuplicates(
    [...listMonthlyVariants(pattern, startDate), pattern],
    getLabel,
  );
  return variants.map((variant) => {
    const label = getLabel(variant);
    return (
      <ChoiceChip
        key={label}
        label={label}
        isSelected={label === getLabel(pattern)}
        onPress={() => onChange(variant)}
      />
    );
  });
}

/** Selects the days of a weekly or a monthly repeat. */
export function RepeatDayChips(props: RepeatDayChipsProps) {
  const { t } = useWording();
  const { unit, fromCompletion } = props.pattern;
  if (fromCompletion || (unit !== 'week' && unit !== 'month')) return null;
  return (
    <ChipGroup label={t('reminders.editor.days')}>
      {unit === 'week' ? <WeekdayChips {...props} /> : <MonthDayChips {...props} />}
    </ChipGroup>
  );
}
