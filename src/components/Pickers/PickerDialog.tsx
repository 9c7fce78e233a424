import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogFrame } from '../UI/DialogFrame';
import { NoticeBanner } from '../UI/NoticeBanner';
import { PillButton } from '../UI/PillButton';

interface PickerDialogProps extends PropsWithChildren {
  title: string;
  errorMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function PickerDialog(props: PickerDialogProps) {
  const { title, errorMessage, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const notice = errorMessage ? <NoticeBanner variant="error" message={errorMessage} /> : null;
  const buttons = (
    <>
      <PillButton label={t('common.ok')} onPress={onConfirm} />
      <PillButton label={t('common.cancel')} variant="text" onPress={onClose} />
    </>
  );
  return (
    <DialogFrame title={title} onDismiss={onClose} notice={notice} buttons={buttons}>
      {children}
    </DialogFrame>
  );
}
