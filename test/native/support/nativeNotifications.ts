import { Platform } from 'react-native';
import { installNativeModule } from './nativeModules';

/** Follows NotificationRecords.swift on iOS and NotificationSerializer.java on Android. */
function serialiseRequest(identifier, { title, body, data }, trigger) {
  if (Platform.OS === 'android') {
    return { identifier, trigger, content: { title, body, dataString: JSON.stringify(data) } };
  }
  return {
    identifier,
    trigger: { type: trigger.type === 'date' ? 'timeInterval' : 'calendar' },
    content: { title: title || null, body: body || null, data },
  };
}

export const pendingRequests = new Map<string, unknown>();

export const scheduler = installNativeModule('ExpoNotificationScheduler', {
  scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => {
    pendingRequests.set(identifier, serialiseRequest(identifier, content, trigger));
  }),
  cancelScheduledNotificationAsync: async (identifier) => pendingRequests.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...pendingRequests.values()],
});
export const presenter = installNativeModule('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
});
export const permissions = installNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
});
export const responses = installNativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
});
export const channels = installNativeModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: jest.fn(),
});
export const categories = installNativeModule('ExpoNotificationCategoriesModule', {
  setNotificationCategoryAsync: jest.fn(),
});
export const foregroundHandler = installNativeModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: jest.fn(),
});
installNativeModule('ExpoNotificationChannelGroupManager', {});
