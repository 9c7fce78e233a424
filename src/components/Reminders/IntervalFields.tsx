import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { REPEAT_LIMITS } from '../../rules/reminders/repeatPattern';
import { changeUnit, setCountsFromCompletion } from '../../rules/reminders/scheduleForm';
import { REPEAT_UNITS } from '../../types/repeatPattern';
import type { RepeatPattern } from '../../types/repeatPattern';
import { ChoiceChip } from '../UI/ChoiceChip';
import { SwitchRow } from '../UI/SwitchRow';
import { WrappingRow } from '../UI/WrappingRow';
import { NumberField } from './NumberField';

interface IntervalFieldsProps {
  pattern: RepeatPattern;
  onChange: (pattern: RepeatPattern) => void;
}

export function IntervalFields({ pattern, onChange }: IntervalFieldsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <NumberField
        label={t('reminders.editor.interval')}
        initialValue={pattern.interval}
        maxValue={REPEAT_LIMITS.interval}
        onChange={(interval) => onChange({ ...pattern, interval })}
      />
      <WrappingRow>
        {REPEAT_UNITS.map((unit) => (
          <ChoiceChip
            key={unit}
            label={t(`reminders.editor.units.${unit}`)}
            isSelected={unit === pattern.unit}
            onPress={() => onChange(changeUnit(pattern, unit))}
          />
        ))}
      </WrappingRow>
      <SwitchRow
        title={t('reminders.editor.fromCompletion')}
        isOn={pattern.fromCompletion}
        onChange={(isOn) => onChange(setCountsFromCompletion(pattern, isOn))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.xs } });
