import type { BaseDependencies } from '../baseServices';
import { createNotificationService } from './notificationService';
import { createReminderEdits } from './reminderEdits';
import { createReminderQueries } from './reminderQueries';

export type ReminderService = ReturnType<typeof createReminderServices>['reminders'];

export function createReminderServices(dependencies: BaseDependencies) {
  return {
    notifications: createNotificationService(dependencies),
    reminders: { ...createReminderQueries(dependencies), ...createReminderEdits(dependencies) },
  };
}
