import * as Notifications from 'expo-notifications';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
} from '../../types/notification';
import type { NotificationDriver, NotificationLabels } from '../ports/notifications';
import { parseNotificationData, toNotificationData } from './notificationData';
import { isAndroid } from './platform';

const REMINDER_CHANNEL_ID = 'reminders';
const BRIEFING_CHANNEL_ID = 'briefing';
const REMINDER_CATEGORY_ID = 'reminder';

// On Android, a foreground notification without sound also has no banner.
const FOREGROUND_BEHAVIOUR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// A button that does not open the app reaches no listener while the app is not running.
const BUTTON_OPTIONS = { opensAppToForeground: true };

async function configure(labels: NotificationLabels): Promise<void> {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });
  if (isAndroid()) {
    await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: labels.reminderChannel,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    await Notifications.setNotificationChannelAsync(BRIEFING_CHANNEL_ID, {
      name: labels.briefingChannel,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY_ID, [
    { identifier: 'done', buttonTitle: labels.doneButton, options: BUTTON_OPTIONS },
    { identifier: 'snooze', buttonTitle: labels.snoozeButton, options: BUTTON_OPTIONS },
  ]);
}

/**
 * Returns `undetermined` whenever the system prompt can still appear. Android 13 reports the status
 * `denied` before its first prompt, and keeps `granted` true if notifications are switched off.
 */
async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === 'granted' ? 'granted' : 'denied';
}

function buildTrigger(request: NotificationRequest): Notifications.NotificationTriggerInput {
  const { trigger, payload } = request;
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const channelId = payload.type === 'briefing' ? BRIEFING_CHANNEL_ID : REMINDER_CHANNEL_ID;
  if (trigger.type === 'date') return { type: DATE, date: Date.parse(trigger.fireAt), channelId };

  const [hour, minute] = trigger.time.split(':');
  return { type: DAILY, hour: Number(hour), minute: Number(minute), channelId };
}

async function scheduleRequest(request: NotificationRequest): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: request.id,
    content: {
      title: request.title,
      body: request.body,
      sound: true,
      data: toNotificationData(request),
      ...(request.payload.type === 'reminder' && { categoryIdentifier: REMINDER_CATEGORY_ID }),
    },
    trigger: buildTrigger(request),
  });
}

function parseRequests(systemRequests: Notifications.NotificationRequest[]): NotificationRequest[] {
  return systemRequests.flatMap(({ content }) => parseNotificationData(content.data) ?? []);
}

function parseResponse(response: Notifications.NotificationResponse): NotificationResponse | null {
  const { actionIdentifier, notification } = response;
  const request = parseNotificationData(notification.request.content.data);
  const isButton = actionIdentifier === 'done' || actionIdentifier === 'snooze';
  return request && { action: isButton ? actionIdentifier : 'open', request };
}

export const notificationDriver: NotificationDriver = {
  configure,
  getPermission,
  requestPermission,
  schedule: scheduleRequest,
  cancel: Notifications.cancelScheduledNotificationAsync,
  dismiss: Notifications.dismissNotificationAsync,
  listScheduled: async () => parseRequests(await Notifications.getAllScheduledNotificationsAsync()),
  async listPresented() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return parseRequests(notifications.map(({ request }) => request));
  },
  takeLastResponse() {
    const systemResponse = Notifications.getLastNotificationResponse();
    if (!systemResponse) return null;
    Notifications.clearLastNotificationResponse();
    return parseResponse(systemResponse);
  },
  subscribeToResponses(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((systemResponse) => {
      const response = parseResponse(systemResponse);
      if (response) listener(response);
    });
    return () => subscription.remove();
  },
};
