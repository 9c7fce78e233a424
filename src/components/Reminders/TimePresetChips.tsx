import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listTimePresets } from '../../rules/reminders/timePresets';
import type { CurrentTime, LocalDateTime } from '../../types/time';
import { ChoiceChip } from '../UI/ChoiceChip';
import { ChipGroup } from './ChipGroup';

interface TimePresetChipsProps {
  value: LocalDateTime;
  time: CurrentTime;
  onSelect: (value: LocalDateTime) => void;
}

export function TimePresetChips({ value, time, onSelect }: TimePresetChipsProps) {
  const { t } = useTranslation();
  const [presets] = useState(() => listTimePresets(time));
  return (
    <ChipGroup label={t('reminders.editor.when')}>
      {presets.map(({ name, localTime }) => (
        <ChoiceChip
          key={name}
          label={t(`reminders.editor.timePresets.${name}`)}
          isSelected={localTime === value}
          onPress={() => onSelect(localTime)}
        />
      ))}
    </ChipGroup>
  );
}
