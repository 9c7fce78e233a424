import { BACKUP_FORMAT, BACKUP_VERSION } from '../../rules/backup/format';
import type { BackupHeader } from '../../rules/backup/format';
import { DOCUMENT_END, formatEntries, formatHeader } from '../../rules/backup/layout';
import { getToday } from '../../rules/time/zones';
import { BackupError } from '../../types/backup';
import type { ExportReport, ProgressOptions } from '../../types/backup';
import { StorageError } from '../../types/errors';
import type { Instant } from '../../types/time';
import type { Ports } from '../ports';
import type { Connection, Database } from '../storage/database';
import { createExportReader } from '../storage/exportReader';
import { reportProgress } from './progress';

interface Dependencies extends Pick<Ports, 'clock' | 'shareSheet'> {
  database: Pick<Database, 'read'>;
}

async function writeExport(
  connection: Connection,
  exportedAt: Instant,
  appendText: (text: string) => void,
  options: ProgressOptions,
): Promise<ExportReport> {
  const reader = createExportReader(connection);
  const header: BackupHeader = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    ...(await reader.readPreferences()),
  };
  appendText(formatHeader(header));

  let separator = '';
  await reader.readEntries(async (entries, fraction) => {
    if (entries.length === 0) return;
    appendText(separator + formatEntries(entries));
    separator = ',';
    await reportProgress(options, fraction);
  });
  appendText(DOCUMENT_END);

  const report = reader.getReport();
  const isEveryMemoryLost = report.memoryCount === 0 && report.unreadableMemoryCount !== 0;
  if (isEveryMemoryLost) throw new BackupError('unreadableDatabase');
  return report;
}

/**
 * Exports all that is readable and opens the share sheet. The file is written within one `read`,
 * so no write can interleave, and the database is free again while the sheet is open.
 */
export async function shareExport(
  { clock, database, shareSheet }: Dependencies,
  options: ProgressOptions,
): Promise<ExportReport> {
  const currentTime = clock.getCurrentTime();
  let report: ExportReport | undefined;
  try {
    await shareSheet.shareFile({
      name: `homewren-${getToday(currentTime)}.json`,
      mimeType: 'application/json',
      async writeContent(appendText) {
        report = await database.read((connection) =>
          writeExport(connection, currentTime.now, appendText, options),
        );
      },
    });
  } catch (error) {
    const hasCode = error instanceof BackupError || error instanceof StorageError;
    throw hasCode ? error : new BackupError('exportFailed');
  }
  if (!report) throw new BackupError('exportFailed');
  return report;
}
