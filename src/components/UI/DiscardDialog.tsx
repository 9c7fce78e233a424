import { FormDialog } from './FormDialog';
import { Typography } from './Typography';

export interface DiscardTexts {
  title: string;
  message: string;
  discardLabel: string;
}

interface DiscardDialogProps extends DiscardTexts {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({
  title,
  message,
  discardLabel,
  onDiscard,
  onClose,
}: DiscardDialogProps) {
  return (
    <FormDialog
      title={title}
      submitLabel={discardLabel}
      isDestructive
      onSubmit={async () => onDiscard()}
      onClose={onClose}
    >
      <Typography tone="muted">{message}</Typography>
    </FormDialog>
  );
}
