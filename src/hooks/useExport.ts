import { useState } from 'react';
import type { ExportReport, ProgressOptions } from '../types/backup';
import { useBackupTask } from './useBackupTask';

export type ExportFlow = ReturnType<typeof useExport>;

/** A cancelled share sheet also resolves, so a complete export ends without a message. */
export function useExport(exportData: (options: ProgressOptions) => Promise<ExportReport>) {
  const task = useBackupTask();
  const [incompleteReport, setIncompleteReport] = useState<ExportReport | null>(null);

  function startExport() {
    return task.runOperation(async (options) => {
      const report = await exportData(options);
      if (!report.isComplete) setIncompleteReport(report);
    });
  }

  return { task, incompleteReport, startExport, dismissReport: () => setIncompleteReport(null) };
}
