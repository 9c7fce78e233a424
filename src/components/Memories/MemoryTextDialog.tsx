import { useTranslation } from 'react-i18next';
import { useValidatedText } from '../../hooks/useValidatedText';
import { MEMORY_TEXT_CONSTRAINTS } from '../../rules/memories/editFields';
import { FormDialog } from '../UI/FormDialog';
import { LabelledField } from '../UI/LabelledField';

export type MemoryTextField = keyof typeof MEMORY_TEXT_CONSTRAINTS;

interface MemoryTextDialogProps {
  field: MemoryTextField;
  initialText: string;
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

export function MemoryTextDialog({ field, initialText, onSubmit, onClose }: MemoryTextDialogProps) {
  const { t } = useTranslation();
  const textField = useValidatedText(initialText, MEMORY_TEXT_CONSTRAINTS[field]);
  return (
    <FormDialog
      title={t(`memory.edit.${field}`)}
      canSubmit={textField.isValid}
      hasChanges={textField.hasChanges}
      onSubmit={() => onSubmit(textField.text)}
      onClose={onClose}
    >
      <LabelledField
        {...textField.fieldProps}
        label={t(`memory.fields.${field}`)}
        multiline={field !== 'title'}
        autoFocus
      />
    </FormDialog>
  );
}
