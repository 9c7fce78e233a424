import { useTranslation } from 'react-i18next';
import { DialogFrame } from './DialogFrame';
import { PillButton } from './PillButton';

interface DiscardChangesDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesDialog({ onDiscard, onClose }: DiscardChangesDialogProps) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <PillButton label={t('common.discard.keepEditing')} onPress={onClose} />
      <PillButton label={t('common.discard.confirm')} variant="text" onPress={onDiscard} />
    </>
  );
  return <DialogFrame title={t('common.discard.title')} onDismiss={onClose} buttons={buttons} />;
}
