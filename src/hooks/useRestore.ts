import { useState } from 'react';
import type { CheckedBackup } from '../services/backup/restoreService';
import { useBackupTask } from './useBackupTask';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

export type RestoreFlow = ReturnType<typeof useRestore>;

/** The steps of a restore: pick a file, check it, confirm its preview, and merge it. */
export function useRestore(onRestored?: () => void) {
  const { filePicker, i18n, restore } = useServices();
  const { showMessage } = useFeedback();
  const checkTask = useBackupTask();
  const mergeTask = useBackupTask();
  const [backup, setBackup] = useState<CheckedBackup | null>(null);

  function pickBackup() {
    return checkTask.runOperation(async (options) => {
      const file = await filePicker.pickFile();
      if (file) setBackup(await restore.checkFile(file, options));
    });
  }

  async function confirmRestore() {
    if (!backup) return;
    setBackup(null);
    await mergeTask.runOperation(async (options) => {
      const { addedCount, replacedCount } = await restore.restoreFile(backup, options);
      // `i18n.t` follows a language that the restore has just changed.
      showMessage({ text: i18n.t('backup.restore.done', { count: addedCount + replacedCount }) });
      onRestored?.();
    });
  }

  return {
    checkTask,
    mergeTask,
    preview: backup?.preview ?? null,
    pickBackup,
    confirmRestore,
    dismissPreview: () => setBackup(null),
  };
}
