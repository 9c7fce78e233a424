import { Platform } from 'react-native';
import * as native from '../support/nativeNotifications';
import { notificationDriver as driver } from '../../../src/services/device/notificationDriver';
import type { NotificationRequest } from '../../../src/types/notification';

const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const LABELS = {
  reminderChannel: 'Reminders',
  briefingChannel: 'Briefing',
  doneButton: 'Done',
  snoozeButton: 'Snooze',
};
const REMINDER: NotificationRequest = {
  id: 'reminder-1',
  title: 'Dentist 🦷',
  body: '',
  trigger: { type: 'date', fireAt: '2027-01-12T15:00:00.000Z' },
  payload: { type: 'reminder', memoryId: 'm1', reminderId: 'r1', occurrenceKey: 'k1' },
};
const BRIEFING: NotificationRequest = {
  id: 'briefing',
  title: 'Good morning',
  body: 'Your briefing is ready.',
  trigger: { type: 'daily', time: '07:05' },
  payload: { type: 'briefing' },
};
const REQUESTS: NotificationRequest[] = [
  REMINDER,
  BRIEFING,
  { ...REMINDER, payload: { type: 'memory', memoryId: 'm1' } },
  { ...REMINDER, payload: { type: 'notice' } },
];
const GROUP_SUMMARY = { request: { identifier: 'summary', content: { dataString: '{}' } } };

async function deliverNotification(request: NotificationRequest) {
  await driver.schedule(request);
  return { request: native.pendingRequests.get(request.id) };
}

async function getScheduleArguments(request: NotificationRequest) {
  await driver.schedule(request);
  const [, content, trigger] = native.scheduler.scheduleNotificationAsync.mock.lastCall;
  return { content, trigger };
}

beforeEach(() => native.pendingRequests.clear());

describe('scheduling', () => {
  test.each(REQUESTS)('lists a $payload.type request exactly as scheduled', async (request) => {
    await driver.schedule(request);
    expect(await driver.listScheduled()).toEqual([request]);
  });

  test('schedules a reminder at its instant', async () => {
    const { trigger } = await getScheduleArguments(REMINDER);
    const timestamp = Date.UTC(2027, 0, 12, 15);
    expect(trigger).toEqual({ type: 'date', timestamp, channelId: 'reminders' });
  });

  test('schedules the briefing daily on its own channel', async () => {
    const { trigger } = await getScheduleArguments(BRIEFING);
    expect(trigger).toEqual({ type: 'daily', hour: 7, minute: 5, channelId: 'briefing' });
  });

  test('gives buttons only to a reminder', async () => {
    expect((await getScheduleArguments(REMINDER)).content.categoryIdentifier).toBe('reminder');
    expect((await getScheduleArguments(BRIEFING)).content).not.toHaveProperty('categoryIdentifier');
  });

  test('cancels one request by its id', async () => {
    await driver.schedule(REMINDER);
    await driver.schedule(BRIEFING);
    await driver.cancel(REMINDER.id);
    expect(await driver.listScheduled()).toEqual([BRIEFING]);
  });

  test('lists the tray without the notifications that the system added', async () => {
    const notifications = [GROUP_SUMMARY, await deliverNotification(REMINDER)];
    native.presenter.getPresentedNotificationsAsync.mockResolvedValue(notifications);
    expect(await driver.listPresented()).toEqual([REMINDER]);
  });

  test('dismisses one notification by its id', async () => {
    await driver.dismiss(REMINDER.id);
    expect(native.presenter.dismissNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
  });
});

describe('configure', () => {
  beforeEach(() => driver.configure(LABELS));

  test('creates channels only on Android', () => {
    const channelIds = native.channels.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.select({ android: ['reminders', 'briefing'], ios: [] }));
  });

  test('makes both buttons open the app', () => {
    const options = { opensAppToForeground: true };
    const [categoryId, buttons] = native.categories.setNotificationCategoryAsync.mock.lastCall;
    expect(categoryId).toBe('reminder');
    expect(buttons).toEqual([
      { identifier: 'done', buttonTitle: 'Done', options },
      { identifier: 'snooze', buttonTitle: 'Snooze', options },
    ]);
  });

  test('shows a notification with sound while the app is open', async () => {
    const behaviour = new Promise((resolve) => {
      native.foregroundHandler.handleNotificationAsync.mockImplementation((_id, value) =>
        resolve(value),
      );
    });
    const notification = await deliverNotification(REMINDER);
    native.foregroundHandler.emit('onHandleNotification', { id: REMINDER.id, notification });
    expect(await behaviour).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});

describe('permission', () => {
  test.each([
    ['allowed', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['new on iOS', 'undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['new on Android 13', 'undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['refused', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['switched off on Android', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('reads a permission that is %s as %s', async (_name, expected, response) => {
    native.permissions.getPermissionsAsync.mockResolvedValue(response);
    expect(await driver.getPermission()).toBe(expected);
  });

  test('reports a refused prompt as denied even if Android would ask again', async () => {
    const response = { status: 'denied', granted: false, canAskAgain: true };
    native.permissions.requestPermissionsAsync.mockResolvedValue(response);
    expect(await driver.requestPermission()).toBe('denied');
  });
});

describe('responses', () => {
  test.each([
    ['open', DEFAULT_ACTION],
    ['done', 'done'],
    ['snooze', 'snooze'],
  ])('reports the action %s with its request', async (action, actionIdentifier) => {
    const listener = jest.fn();
    const unsubscribe = driver.subscribeToResponses(listener);
    const notification = await deliverNotification(REMINDER);
    native.responses.emit('onDidReceiveNotificationResponse', { actionIdentifier, notification });
    unsubscribe();
    expect(listener.mock.calls).toEqual([[{ action, request: REMINDER }]]);
  });

  test('returns and clears the response that started the app', async () => {
    const notification = await deliverNotification(BRIEFING);
    const response = { actionIdentifier: DEFAULT_ACTION, notification };
    native.responses.getLastNotificationResponse.mockReturnValue(response);
    expect(driver.takeLastResponse()).toEqual({ action: 'open', request: BRIEFING });
    expect(native.responses.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
