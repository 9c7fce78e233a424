import { useTranslation } from 'react-i18next';
import type { ExportFlow } from '../../hooks/useExport';
import { BackupTaskDialog } from './BackupTaskDialog';
import { CountTable } from './CountTable';
import { MessageDialog } from './MessageDialog';

interface ExportDialogsProps {
  flow: ExportFlow;
}

export function ExportDialogs({ flow }: ExportDialogsProps) {
  const { t } = useTranslation();
  const report = flow.incompleteReport;
  if (!report) {
    return (
      <BackupTaskDialog
        task={flow.task}
        progressTitle={t('backup.export.progressTitle')}
        errorTitle={t('backup.export.errorTitle')}
      />
    );
  }
  return (
    <MessageDialog
      title={t('backup.incomplete.title')}
      message={t('backup.incomplete.message')}
      onClose={flow.dismissReport}
    >
      <CountTable
        rows={[
          { label: t('backup.incomplete.exported'), count: report.memoryCount },
          { label: t('backup.incomplete.lostMemories'), count: report.unreadableMemoryCount },
          { label: t('backup.incomplete.lostDetails'), count: report.unreadableDetailCount },
        ].filter((row) => row.count !== 0)}
      />
    </MessageDialog>
  );
}
