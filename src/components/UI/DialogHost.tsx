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
  const topDialogId = dialogIds.at(-1);
  const stack = useMemo(() => ({ topDialogId, pushDialog }), [pushDialog, topDialogId]);

  return (
    <DialogStackContext value={stack}>
      <Portal.Host>
        <FocusLayer isCovered={topDialogId !== undefined} style={styles.screens}>
          {children}
        </FocusLayer>
      </Portal.Host>
    </DialogStackContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
