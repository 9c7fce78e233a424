import type { BaseDependencies } from '../baseServices';
import { createNotificationService } from './notificationService';

export function createReminderServices(dependencies: BaseDependencies) {
  return { notifications: createNotificationService(dependencies) };
}
