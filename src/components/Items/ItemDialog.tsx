import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { useValidatedText } from '../../hooks/useValidatedText';
import { ITEM_TEXT_CONSTRAINTS } from '../../rules/items/editItems';
import { ITEM_KINDS, PRIORITIES } from '../../types/memory';
import type { ItemFields } from '../../types/memory';
import { DatePickerDialog } from '../UI/DatePickerDialog';
import { FormDialog } from '../UI/FormDialog';
import { LabelledField } from '../UI/LabelledField';
import { PickerField } from '../UI/PickerField';
import { PillButton } from '../UI/PillButton';
import { SegmentedChoice } from '../UI/SegmentedChoice';

interface ItemDialogProps {
  title: string;
  initialFields: ItemFields;
  onSubmit: (fields: ItemFields) => Promise<unknown>;
  onRemove?: () => void;
  onClose: () => void;
}

export function ItemDialog({ title, initialFields, onSubmit, onRemove, onClose }: ItemDialogProps) {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const textField = useValidatedText(initialFields.text, ITEM_TEXT_CONSTRAINTS);
  const [kind, setKind] = useState(initialFields.kind);
  const [priority, setPriority] = useState(initialFields.priority);
  const [dueDate, setDueDate] = useState(initialFields.dueDate);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const hasChanges =
    textField.hasChanges ||
    kind !== initialFields.kind ||
    priority !== initialFields.priority ||
    dueDate !== initialFields.dueDate;

  return (
    <FormDialog
      title={title}
      canSubmit={textField.isValid}
      hasChanges={hasChanges}
      onSubmit={() => onSubmit({ text: textField.text, kind, priority, dueDate })}
      onClose={onClose}
    >
      <LabelledField
        {...textField.fieldProps}
        label={t('memory.item.text')}
        autoFocus={initialFields.text === ''}
      />
      <SegmentedChoice
        label={t('memory.item.kind')}
        values={ITEM_KINDS}
        selectedValue={kind}
        getLabel={(value) => t(`memory.item.kinds.${value}`)}
        onSelect={setKind}
      />
      <SegmentedChoice
        label={t('memory.fields.priority')}
        values={PRIORITIES}
        selectedValue={priority}
        getLabel={(value) => t(`common.priorities.${value}`)}
        onSelect={setPriority}
      />
      <PickerField
        label={t('memory.item.dueDate')}
        icon="calendar-outline"
        value={dueDate ? dates.formatDate(dueDate) : t('memory.item.noDueDate')}
        onPress={() => setIsPickingDate(true)}
        onClear={dueDate ? () => setDueDate(null) : undefined}
      />
      {onRemove && (
        <PillButton
          label={t('memory.item.remove')}
          icon="trash-outline"
          variant="tonal"
          onPress={onRemove}
        />
      )}
      {isPickingDate && (
        <DatePickerDialog
          date={dueDate}
          onSelect={setDueDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </FormDialog>
  );
}
