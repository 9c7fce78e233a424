import { ignoreRejection } from '../../utils/async';
import type { Unsubscribe } from '../../utils/emitter';
import type { BaseDependencies } from '../baseServices';
import type { NotificationScheduler } from '../reminders/notificationScheduler';
import { deleteAllRows, hasMemories } from '../storage/backup';
import { writeSettings } from '../storage/settings';
import { deleteBackupFiles, deleteDeviceData } from './deviceData';

// Present from before the commit of Delete all until its last step clears the store.
const DELETION_MARKER_KEY = 'isDeletionInProgress';

interface Dependencies extends BaseDependencies {
  notifications: NotificationScheduler;
}

export function createDeletionService(dependencies: Dependencies) {
  const { database, keyValueStore, notifications, settings } = dependencies;

  async function deleteAllData(): Promise<void> {
    await keyValueStore.setItem(DELETION_MARKER_KEY, 'true');
    await notifications.cancelAllBeforeDeletion(() =>
      database.write(async (transaction) => {
        await deleteAllRows(transaction);
        await writeSettings(transaction, { isFirstRunComplete: true });
      }),
    );
    await deleteDeviceData(dependencies);
    await settings.applySettings();
  }

  /**
   * Clears the cached values if the deletion committed. It never deletes a row. The provider
   * service deletes a key that the settings no longer list.
   */
  async function finishInterruptedDeletion() {
    if (!(await keyValueStore.getItem(DELETION_MARKER_KEY))) return;
    if (await database.read((connection) => hasMemories(connection))) {
      await keyValueStore.removeItem(DELETION_MARKER_KEY);
    } else {
      await keyValueStore.clear();
    }
  }

  function startBackgroundWork(): Unsubscribe {
    ignoreRejection(deleteBackupFiles(dependencies));
    ignoreRejection(finishInterruptedDeletion());
    return () => undefined;
  }

  return { deleteAllData, startBackgroundWork };
}
