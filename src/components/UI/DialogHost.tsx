import { useCallback, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { DialogStackContext } from '../../hooks/useDialogStack';
import { FocusLayer } from './FocusLayer';

/**
 * Renders the dialogs of `children` above them. They are not React Native modals, because iOS
 * cannot present the share sheet or the file picker while a modal is opening or closing.
 */
export function DialogHost({ children }: PropsWithChildren) {
  const [dialogIds, setDialogIds] = useState<string[]>([]);
  const pushDialog = useCallback((dialogId: string) => {
    setDialogIds((ids) => [...ids, dialogId]);
    return () => setDialogIds((ids) => ids.filter((id) => id !== dialogId));
  }, []);
  const stack = useMemo(() => ({ dialogIds, pushDialog }), [dialogIds, pushDialog]);

  return (
    <DialogStackContext value={stack}>
      <Portal.Host>
        <FocusLayer isCovered={dialogIds.length > 0} style={StyleSheet.absoluteFill}>
          {children}
        </FocusLayer>
      </Portal.Host>
    </DialogStackContext>
  );
}
