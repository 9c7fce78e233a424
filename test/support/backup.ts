import { selectCompleteRecords } from '../../src/services/storage/records';
import { memories } from '../../src/services/storage/schema';
import type { ProgressOptions } from '../../src/types/backup';
import type { MemoryRecord } from '../../src/types/record';
import { createPickedFile } from '../standIns/sharing';
import type { TestApp } from './testApp';
import type { TestDevice } from './testDevice';

export function getLastSharedText(device: TestDevice): string {
  const file = device.shareSheet.state.sharedFiles.at(-1);
  if (!file) throw new Error('No file has been shared');
  return file.content;
}

export async function exportText(app: TestApp): Promise<string> {
  await app.services.backup.exportAll();
  return getLastSharedText(app.device);
}

export function createBackupFile(text: string) {
  return createPickedFile('backup.json', new TextEncoder().encode(text));
}

export function checkText(app: TestApp, text: string) {
  return app.services.restore.checkFile(createBackupFile(text));
}

export async function restoreText(app: TestApp, text: string, options?: ProgressOptions) {
  return app.services.restore.restoreFile(await checkText(app, text), options);
}

/** Lists every stored record with its whole log, ordered by id. */
export function listAllRecords(app: TestApp): Promise<MemoryRecord[]> {
  return app.services.database.read(async (connection) => {
    const rows = await connection.select({ id: memories.id }).from(memories).orderBy(memories.id);
    const memoryIds = rows.map((row) => row.id);
    return selectCompleteRecords(connection, memoryIds);
  });
}

/** Lists every stored record without the fields that a restore resets. */
export async function listPortableRecords(app: TestApp) {
  return (await listAllRecords(app)).map((record) => {
    const { isSentOnRequestOnly, aiStatus, aiError, ...memory } = record.memory;
    const reminders = record.reminders.map(({ notificationId, ...reminder }) => reminder);
    return { ...record, memory, reminders };
  });
}
