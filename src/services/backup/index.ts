import type { BaseDependencies } from '../baseServices';
import type { NotificationScheduler } from '../reminders/notificationScheduler';
import { createDeletionService } from './deletionService';
import { createExportService } from './exportService';
import { createRestoreService } from './restoreService';

interface Dependencies extends BaseDependencies {
  notifications: NotificationScheduler;
}

export function createBackupServices(dependencies: Dependencies) {
  return {
    backup: createExportService(dependencies),
    restore: createRestoreService(dependencies),
    deletion: createDeletionService(dependencies),
  };
}
