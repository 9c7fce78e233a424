import type { NumberedEntry } from '../../rules/backup/backupParser';
import { toRestoredRecord } from '../../rules/backup/restoredRecord';
import { mergeSettings } from '../../rules/backup/restoredSettings';
import { createPreviewBuilder } from '../../rules/backup/restorePreview';
import { BackupError } from '../../types/backup';
import type { MergeCounts, ProgressOptions, RestorePreview } from '../../types/backup';
import type { MemoryRecord } from '../../types/record';
import { ignoreRejection } from '../../utils/async';
import type { BaseDependencies } from '../baseServices';
import type { PickedFile } from '../ports/sharing';
import type { NotificationScheduler } from '../reminders/notificationScheduler';
import {
  hasConflictingIds,
  hasMemories,
  insertMissingAisleOverrides,
  selectUpdateTimes,
} from '../storage/backup';
import type { Connection } from '../storage/database';
import { deleteRecords, insertRecords } from '../storage/records';
import { selectSettings, writeSettings } from '../storage/settings';
import { readBackupFile } from './readBackupFile';

interface Dependencies extends BaseDependencies {
  notifications: NotificationScheduler;
}

/** A file that has passed validation. Restoring reads it again instead of holding its content. */
export interface CheckedBackup {
  file: PickedFile;
  preview: RestorePreview;
}

/** Compares a file's memories with the stored ones, batch by batch, and counts the outcomes. */
function createMerger(timeZone: string) {
  const counts: MergeCounts = { addedCount: 0, replacedCount: 0, keptCount: 0 };

  /** Returns the records that are missing from the device or newer than its copy. */
  async function selectNewerRecords(connection: Connection, entries: NumberedEntry[]) {
    const memoryIds = entries.map(({ entry }) => entry.id);
    const storedTimes = await selectUpdateTimes(connection, memoryIds);
    const records: MemoryRecord[] = [];
    for (const { entry } of entries) {
      const storedTime = storedTimes.get(entry.id);
      if (storedTime && storedTime >= entry.updatedAt) {
        counts.keptCount += 1;
      } else {
        counts[storedTime ? 'replacedCount' : 'addedCount'] += 1;
        records.push(toRestoredRecord(entry, timeZone));
      }
    }
    if (await hasConflictingIds(connection, records)) throw new BackupError('conflictingId');
    return records;
  }

  return { counts, selectNewerRecords };
}

export function createRestoreService({ clock, database, notifications, settings }: Dependencies) {
  /** Validates the whole file and reports what restoring it would do. It writes nothing. */
  async function checkFile(
    file: PickedFile,
    options: ProgressOptions = {},
  ): Promise<CheckedBackup> {
    const currentTime = clock.getCurrentTime();
    const merger = createMerger(currentTime.timeZone);
    const builder = createPreviewBuilder(currentTime);
    const { exportedAt } = await readBackupFile(file, options, async (entries) => {
      builder.addEntries(entries);
      builder.addRestoredRecords(
        await database.read((connection) => merger.selectNewerRecords(connection, entries)),
      );
    });
    return { file, preview: { exportedAt, ...merger.counts, ...builder.getSummary() } };
  }

  async function mergeFile(transaction: Connection, file: PickedFile, options: ProgressOptions) {
    const hadMemories = await hasMemories(transaction);
    const merger = createMerger(clock.getCurrentTime().timeZone);
    const header = await readBackupFile(file, options, async (entries) => {
      const records = await merger.selectNewerRecords(transaction, entries);
      const memoryIds = records.map(({ memory }) => memory.id);
      await deleteRecords(transaction, memoryIds);
      await insertRecords(transaction, records);
    });
    await insertMissingAisleOverrides(transaction, header.aisleOverrides);
    const currentSettings = await selectSettings(transaction);
    await writeSettings(transaction, mergeSettings(currentSettings, header, hadMemories));
    return merger.counts;
  }

  /** Merges the file in one transaction. It rejects only if nothing was changed. */
  async function restoreFile(
    { file, preview }: CheckedBackup,
    options: ProgressOptions = {},
  ): Promise<MergeCounts> {
    const counts = await database.write((transaction) => mergeFile(transaction, file, options));
    await Promise.allSettled([settings.applySettings(), notifications.reconcileSchedule()]);
    if (preview.upcomingReminderCount > 0) {
      ignoreRejection(notifications.requestMissingPermission());
    }
    return counts;
  }

  return { checkFile, restoreFile };
}
