import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { useLocale } from '../../hooks/useLocale';
import { usePickerLocale } from '../../hooks/usePickerLocale';
import { fromPickerTime, toPickerTime } from '../../rules/time/pickerValues';
import type { LocalTime } from '../../types/time';

interface TimePickerDialogProps {
  time: LocalTime;
  onSelect: (time: LocalTime) => void;
  onClose: () => void;
}

export function TimePickerDialog({ time, onSelect, onClose }: TimePickerDialogProps) {
  const { t } = useTranslation();
  const { uses24HourClock } = useLocale();
  return (
    <TimePickerModal
      visible
      {...toPickerTime(time)}
      locale={usePickerLocale()}
      use24HourClock={uses24HourClock}
      label={t('common.selectTime')}
      cancelLabel={t('common.cancel')}
      confirmLabel={t('common.ok')}
      onDismiss={onClose}
      onConfirm={(selection) => {
        onClose();
        onSelect(fromPickerTime(selection));
      }}
    />
  );
}
