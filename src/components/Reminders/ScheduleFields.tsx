import { useTranslation } from 'react-i18next';
import { getCourseDayCount } from '../../rules/reminders/describeRepeat';
import { REPEAT_LIMITS } from '../../rules/reminders/repeatPattern';
import {
  changeTimesOfDay,
  REPEAT_CHOICES,
  selectRepeatChoice,
} from '../../rules/reminders/scheduleForm';
import type { ScheduleForm } from '../../rules/reminders/scheduleForm';
import { getDatePart } from '../../rules/time/calendar';
import type { RepeatPattern } from '../../types/repeatPattern';
import type { CurrentTime, LocalDateTime } from '../../types/time';
import { ChoiceChip } from '../UI/ChoiceChip';
import { ChipGroup } from './ChipGroup';
import { DateTimeFields } from './DateTimeFields';
import { IntervalFields } from './IntervalFields';
import { NumberField } from './NumberField';
import { RepeatDayChips } from './RepeatDayChips';
import { RepeatEndFields } from './RepeatEndFields';
import { TimePresetChips } from './TimePresetChips';
import { TimesOfDayFields } from './TimesOfDayFields';

interface ScheduleFieldsProps {
  form: ScheduleForm;
  time: CurrentTime;
  /** False for a saved repeat, where one tap on a preset would restart its count. */
  showsTimePresets: boolean;
  onChange: (form: ScheduleForm) => void;
}

/** The presets for the time and the repeat, followed by the fields that the chosen repeat needs. */
export function ScheduleFields({ form, time, showsTimePresets, onChange }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { start, choice, pattern } = form;
  const startDate = getDatePart(start);
  const timesOfDay = pattern?.timesOfDay ?? [];
  const dailyCount = Math.max(1, timesOfDay.length);
  const isCustom = choice === 'custom';
  const allowsTimes = isCustom && pattern?.unit !== 'hour' && !pattern?.fromCompletion;
  const setStart = (nextStart: LocalDateTime) => onChange({ ...form, start: nextStart });
  const setPattern = (nextPattern: RepeatPattern) => onChange({ ...form, pattern: nextPattern });

  return (
    <>
      {showsTimePresets && <TimePresetChips value={start} time={time} onSelect={setStart} />}
      <DateTimeFields
        value={start}
        dateLabel={t(pattern ? 'reminders.editor.startDate' : 'reminders.editor.date')}
        showsTime={timesOfDay.length === 0}
        onChange={setStart}
      />
      <ChipGroup label={t('reminders.editor.repeat')}>
        {REPEAT_CHOICES.map((value) => (
          <ChoiceChip
            key={value}
            label={t(`reminders.editor.repeatChoices.${value}`)}
            isSelected={value === choice}
            onPress={() => onChange(selectRepeatChoice(form, value, time))}
          />
        ))}
      </ChipGroup>
      {pattern && isCustom && <IntervalFields pattern={pattern} onChange={setPattern} />}
      {pattern && <RepeatDayChips pattern={pattern} startDate={startDate} onChange={setPattern} />}
      {(choice === 'course' || allowsTimes || timesOfDay.length > 0) && (
        <TimesOfDayFields
          timesOfDay={timesOfDay}
          start={start}
          onChangeTimes={(times) => onChange(changeTimesOfDay(form, times, time))}
          onChangeStart={setStart}
        />
      )}
      {pattern && choice === 'course' && (
        <NumberField
          label={t('reminders.editor.dayCount')}
          initialValue={getCourseDayCount(pattern) ?? 0}
          maxValue={Math.floor(REPEAT_LIMITS.count / dailyCount)}
          onChange={(dayCount) => setPattern({ ...pattern, count: dayCount * dailyCount })}
        />
      )}
      {pattern && isCustom && (
        <RepeatEndFields pattern={pattern} startDate={startDate} onChange={setPattern} />
      )}
    </>
  );
}
