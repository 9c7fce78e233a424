// Deletes the user's data that is outside the database.
import type { Ports } from '../ports';

export async function deleteBackupFiles({ filePicker, shareSheet }: Ports): Promise<void> {
  await Promise.all([shareSheet.deleteSharedFiles(), filePicker.deletePickedCopies()]);
}

/** Deletes exports, picked copies, the key, and last of all the drafts and other cached values. */
export async function deleteDeviceData(ports: Ports): Promise<void> {
  await Promise.all([deleteBackupFiles(ports), ports.secretStore.deleteSecret()]);
  await ports.keyValueStore.clear();
}
