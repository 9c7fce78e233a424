import {
  EXPORT_PROMPT_MEMORY_COUNT,
  isExportPromptSuppressed,
} from '../../rules/backup/exportPrompt';
import type { ExportReport, ProgressOptions } from '../../types/backup';
import type { BaseDependencies } from '../baseServices';
import { hasMemories } from '../storage/backup';
import { selectSettings } from '../storage/settings';
import { shareExport } from './shareExport';

export function createExportService(dependencies: BaseDependencies) {
  const { clock, database, settings } = dependencies;

  async function exportAll(options: ProgressOptions = {}): Promise<ExportReport> {
    const { now } = clock.getCurrentTime();
    const report = await shareExport(dependencies, options);
    if (report.isComplete && !database.isCorrupted()) {
      // The file has been shared, so a failure to record its date is no failed export.
      await settings.updateSettings({ lastExportAt: now }).catch(() => undefined);
    }
    return report;
  }

  function isExportPromptDue(): Promise<boolean> {
    return database.read(async (connection) => {
      const storedSettings = await selectSettings(connection);
      if (isExportPromptSuppressed(storedSettings, clock.getCurrentTime().now)) return false;
      return hasMemories(connection, EXPORT_PROMPT_MEMORY_COUNT, storedSettings.lastExportAt);
    });
  }

  function dismissExportPrompt(): Promise<void> {
    return settings.updateSettings({ exportPromptDismissedAt: clock.getCurrentTime().now });
  }

  return { exportAll, isExportPromptDue, dismissExportPrompt };
}
