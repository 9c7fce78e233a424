import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { DialogFrame } from './DialogFrame';
import { Icon } from './Icon';
import { PillButton } from './PillButton';
import { PressableArea } from './PressableArea';
import { RowContent } from './RowContent';

interface OptionDialogProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  getIcon?: (value: Value) => IconName;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice list that closes on selection. */
export function OptionDialog<Value extends string | number | null>(
  props: OptionDialogProps<Value>,
) {
  const { title, values, selectedValue, getLabel, getIcon, onSelect, onClose } = props;
  const { t } = useTranslation();

  function selectValue(value: Value) {
    onClose();
    onSelect(value);
  }

  return (
    <DialogFrame
      title={title}
      onDismiss={onClose}
      buttons={<PillButton label={t('common.cancel')} variant="text" onPress={onClose} />}
    >
      <View role="radiogroup" aria-label={title}>
        {values.map((value) => (
          <PressableArea
            key={String(value)}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => selectValue(value)}
          >
            <RowContent title={getLabel(value)} icon={getIcon?.(value)}>
              {value === selectedValue && <Icon name="checkmark" />}
            </RowContent>
          </PressableArea>
        ))}
      </View>
    </DialogFrame>
  );
}
