import type { BaseDependencies } from '../baseServices';
import { createEventSharing } from './eventSharing';
import { createNotificationResponses } from './notificationResponses';
import { createNotificationScheduler } from './notificationScheduler';
import { createReminderEdits } from './reminderEdits';
import { createReminderQueries } from './reminderQueries';

export type ReminderService = ReturnType<typeof createReminderServices>['reminders'];

export function createReminderServices(dependencies: BaseDependencies) {
  return {
    notifications: createNotificationScheduler(dependencies),
    notificationResponses: createNotificationResponses(dependencies),
    reminders: {
      ...createReminderQueries(dependencies),
      ...createReminderEdits(dependencies),
      ...createEventSharing(dependencies),
    },
  };
}
