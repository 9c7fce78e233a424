import { useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { DialogFrame } from './DialogFrame';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { NoticeBanner } from './NoticeBanner';
import { PillButton } from './PillButton';

interface FormDialogProps extends PropsWithChildren {
  title: string;
  /** The dialog closes when it resolves. If it rejects, the input stays and the error is shown. */
  onSubmit: () => Promise<unknown>;
  onClose: () => void;
  submitLabel?: string;
  isDestructive?: boolean;
  canSubmit?: boolean;
  /** While true, any dismissal other than Cancel asks for confirmation. */
  hasChanges?: boolean;
}

/** A dialog with a submit button and Cancel. With text as `children`, it is a confirmation. */
export function FormDialog(props: FormDialogProps) {
  const { title, onSubmit, onClose, isDestructive, canSubmit = true, hasChanges } = props;
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submission = useAsyncAction(async () => {
    await onSubmit();
    onClose();
  });
  const notice = submission.errorMessage && (
    <NoticeBanner variant="error" message={submission.errorMessage} />
  );
  const buttons = (
    <>
      <PillButton
        label={props.submitLabel ?? t('common.save')}
        variant={isDestructive ? 'destructive' : 'solid'}
        isDisabled={!canSubmit}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
      <PillButton
        label={t('common.cancel')}
        variant="text"
        isDisabled={submission.isRunning}
        onPress={onClose}
      />
    </>
  );
  return (
    <>
      <DialogFrame
        title={title}
        onDismiss={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
        isDismissable={!submission.isRunning}
        notice={notice}
        buttons={buttons}
      >
        {props.children}
      </DialogFrame>
      {isConfirmingDiscard && (
        <DiscardChangesDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
