import { useId, useLayoutEffect } from 'react';
import { createRequiredContext } from '../contexts/createRequiredContext';

interface DialogStack {
  /** In the order that the dialogs opened. */
  dialogIds: string[];
  /** Returns a function that removes `dialogId` from the stack. */
  pushDialog: (dialogId: string) => () => void;
}

const [DialogStackContext, useDialogStack] =
  createRequiredContext<DialogStack>('DialogStackContext');

export { DialogStackContext };

/** Keeps a dialog on the stack while it is mounted. */
export function useDialogRegistration() {
  const dialogId = useId();
  const { dialogIds, pushDialog } = useDialogStack();
  useLayoutEffect(() => pushDialog(dialogId), [dialogId, pushDialog]);
  return { isCovered: dialogIds.slice(0, -1).includes(dialogId) };
}
