import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogFrame } from '../UI/DialogFrame';
import { PillButton } from '../UI/PillButton';
import { Typography } from '../UI/Typography';

interface MessageDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  onClose: () => void;
}

export function MessageDialog({ title, message, onClose, children }: MessageDialogProps) {
  const { t } = useTranslation();
  return (
    <DialogFrame
      title={title}
      announcement={`${title}. ${message}`}
      onDismiss={onClose}
      buttons={<PillButton label={t('common.ok')} onPress={onClose} />}
    >
      <Typography>{message}</Typography>
      {children}
    </DialogFrame>
  );
}
