import type { BaseDependencies } from '../baseServices';
import type { NotificationService } from '../reminders/notificationService';
import { createDeletionService } from './deletionService';
import { createExportService } from './exportService';
import { createRestoreService } from './restoreService';

interface Dependencies extends BaseDependencies {
  notifications: NotificationService;
}

export function createBackupServices(dependencies: Dependencies) {
  return {
    backup: createExportService(dependencies),
    restore: createRestoreService(dependencies),
    deletion: createDeletionService(dependencies),
  };
}
