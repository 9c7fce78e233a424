import { useId, useLayoutEffect } from 'react';
import { createRequiredContext } from '../contexts/createRequiredContext';

interface DialogStack {
  topDialogId: string | undefined;
  /** Returns a function that removes `dialogId` from the stack. */
  pushDialog: (dialogId: string) => () => void;
}

const [DialogStackContext, useDialogStack] =
  createRequiredContext<DialogStack>('DialogStackContext');

export { DialogStackContext };

/** Keeps a dialog on the stack while it is mounted. */
export function useDialogRegistration() {
  const dialogId = useId();
  const { topDialogId, pushDialog } = useDialogStack();
  useLayoutEffect(() => pushDialog(dialogId), [dialogId, pushDialog]);
  return { isTopDialog: topDialogId === dialogId };
}
