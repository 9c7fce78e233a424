import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';
import { useLocale } from '../../hooks/useLocale';
import { usePickerLocale } from '../../hooks/usePickerLocale';
import { fromPickerDate, toPickerDate } from '../../rules/time/pickerValues';
import type { LocalDate } from '../../types/time';

interface DatePickerDialogProps {
  date: LocalDate | null;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

const MONDAY = 1;

export function DatePickerDialog({ date, onSelect, onClose }: DatePickerDialogProps) {
  const { t } = useTranslation();
  const { firstWeekday } = useLocale();
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={usePickerLocale()}
      startWeekOnMonday={firstWeekday === MONDAY}
      saveLabel={t('common.ok')}
      date={date ? toPickerDate(date) : undefined}
      onDismiss={onClose}
      onConfirm={(selection) => {
        onClose();
        if (selection.date) onSelect(fromPickerDate(selection.date));
      }}
    />
  );
}
