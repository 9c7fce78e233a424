import { useTranslation } from 'react-i18next';
import type { RestoreFlow } from '../../hooks/useRestore';
import { BackupTaskDialog } from './BackupTaskDialog';
import { RestorePreviewDialog } from './RestorePreviewDialog';

interface RestoreDialogsProps {
  flow: RestoreFlow;
}

export function RestoreDialogs({ flow }: RestoreDialogsProps) {
  const { t } = useTranslation();
  return (
    <>
      <BackupTaskDialog
        task={flow.checkTask}
        progressTitle={t('backup.restore.checkingTitle')}
        errorTitle={t('backup.restore.errorTitle')}
      />
      {flow.preview && (
        <RestorePreviewDialog
          preview={flow.preview}
          onConfirm={flow.confirmRestore}
          onClose={flow.dismissPreview}
        />
      )}
      <BackupTaskDialog
        task={flow.mergeTask}
        progressTitle={t('backup.restore.progressTitle')}
        errorTitle={t('backup.restore.errorTitle')}
      />
    </>
  );
}
