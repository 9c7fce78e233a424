import type { Instant, LocalTime } from './time';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/**
 * What a notification refers to. `reminder` has the Done and Snooze buttons, `memory` only opens
 * its memory, `briefing` uses its own Android channel, and `notice` only opens the app.
 */
export type NotificationPayload =
  | { type: 'reminder'; memoryId: string; reminderId: string; occurrenceKey: string }
  | { type: 'memory'; memoryId: string }
  | { type: 'briefing' }
  | { type: 'notice' };

export type NotificationTrigger =
  { type: 'date'; fireAt: Instant } | { type: 'daily'; time: LocalTime };

export interface NotificationRequest {
  id: string;
  title: string;
  body: string;
  trigger: NotificationTrigger;
  payload: NotificationPayload;
}

export interface NotificationResponse {
  action: 'open' | 'done' | 'snooze';
  request: NotificationRequest;
}
