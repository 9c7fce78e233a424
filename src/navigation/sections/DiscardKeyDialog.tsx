import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/UI/FormDialog';
import { Typography } from '../../components/UI/Typography';

interface DiscardKeyDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before a typed key is lost, because most providers show a new key only once. */
export function DiscardKeyDialog({ onDiscard, onClose }: DiscardKeyDialogProps) {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={t('ai.unsavedKey.title')}
      submitLabel={t('ai.unsavedKey.discard')}
      isDestructive
      onSubmit={async () => onDiscard()}
      onClose={onClose}
    >
      <Typography tone="muted">{t('ai.unsavedKey.message')}</Typography>
    </FormDialog>
  );
}
