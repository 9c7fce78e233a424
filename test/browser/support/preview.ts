// Drives the preview's simulated phone. Each function needs a page that has opened the app, and
// what it sets survives a reload.
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import type { DatabaseFault } from '../../../dev/device/deviceState';
import type { PreviewApi } from '../../../dev/previewApi';
import type { NotificationPermission, NotificationResponse } from '../../../src/types/notification';
import type { SpeechEvent, SpeechSupport } from '../../../src/types/speech';
import { getCard } from './actions';

/** Calls a method of the page's global `preview` object. */
function callPreview<Name extends keyof PreviewApi>(
  page: Page,
  name: Name,
  ...parameters: Parameters<PreviewApi[Name]>
): Promise<Awaited<ReturnType<PreviewApi[Name]>>> {
  return page.evaluate(
    (call) => Reflect.apply(window.preview[call.name], undefined, call.parameters),
    { name: name as keyof PreviewApi, parameters: parameters as unknown[] },
  );
}

/** Lists `{ id, title, body, fireAt }`, soonest first, the daily briefing included. */
export function listScheduledNotifications(page: Page) {
  return callPreview(page, 'scheduledNotifications');
}

/** Lists the tray. It stays empty unless the notification permission is granted. */
export function listPresentedNotifications(page: Page) {
  return callPreview(page, 'presentedNotifications');
}

/** Waits for a presented or scheduled notification whose id, title or body contains `text`. */
async function waitForNotificationId(page: Page, text: string): Promise<string> {
  async function findId() {
    const presented = await listPresentedNotifications(page);
    const scheduled = await listScheduledNotifications(page);
    return [...presented.reverse(), ...scheduled].find(({ id, title, body }) =>
      [id, title, body].some((field) => field.includes(text)),
    )?.id;
  }
  await expect.poll(findId, `a notification that contains "${text}"`).toBeDefined();
  return (await findId())!;
}

/** Delivers the notification that contains `text` early. To deliver on time, move `page.clock`. */
export async function fireNotification(page: Page, text: string) {
  await callPreview(page, 'fireNotification', await waitForNotificationId(page, text));
}

/** Taps (`open`) the notification that contains `text`, or presses one of its buttons. */
export async function respondToNotification(
  page: Page,
  text: string,
  action: NotificationResponse['action'],
  { isColdStart = false } = {},
) {
  const id = await waitForNotificationId(page, text);
  if (!isColdStart) return callPreview(page, 'respondToNotification', id, action);
  await callPreview(page, 'storeLaunchResponse', id, action);
  await page.goto('/');
}

export function getNotificationPermission(page: Page) {
  return callPreview(page, 'getNotificationPermission');
}

/** The permission starts as `undetermined` and is granted when the app asks for it. */
export function setNotificationPermission(page: Page, permission: NotificationPermission) {
  return callPreview(page, 'setNotificationPermission', permission);
}

/** Unlike `context.setOffline`, which also works, this lets the page reload while offline. */
export function setOffline(page: Page, isOffline: boolean) {
  return callPreview(page, 'setOffline', isOffline);
}

/** Moves the app to the background and back to the foreground. */
export function simulateAppSwitch(page: Page) {
  return callPreview(page, 'simulateAppSwitch');
}

export function setMicrophonePermission(page: Page, permission: 'granted' | 'denied') {
  const isMicrophonePermitted = permission === 'granted';
  return callPreview(page, 'updateDeviceState', { isMicrophonePermitted });
}

export function setSpeechSupport(page: Page, speechSupport: SpeechSupport) {
  return callPreview(page, 'updateDeviceState', { speechSupport });
}

/** Sets the phrase that streams in when the microphone starts. An empty one switches that off. */
export function setDictationPhrase(page: Page, dictationPhrase: string) {
  return callPreview(page, 'updateDeviceState', { dictationPhrase });
}

/** Waits for the microphone to start. Call `setDictationPhrase(page, '')` before starting it. */
export async function emitSpeechEvents(page: Page, events: SpeechEvent[]) {
  await expect.poll(() => callPreview(page, 'isListening')).toBe(true);
  for (const event of events) await callPreview(page, 'emitSpeechEvent', event);
}

/** Lists the options of each recognition since the page loaded. */
export function listSpeechStartOptions(page: Page) {
  return callPreview(page, 'listSpeechStartOptions');
}

export async function listSharedTexts(page: Page) {
  return (await callPreview(page, 'getDeviceState')).sharedTexts;
}

export async function shareTextIntoApp(page: Page, text: string, { isColdStart = false } = {}) {
  if (!isColdStart) return callPreview(page, 'shareTextIntoApp', text);
  await callPreview(page, 'updateDeviceState', { incomingText: text });
  await page.goto('/');
}

/** Acts as Android 12 or later, and restarts the app. */
export async function enableExactAlarmSetting(page: Page) {
  await callPreview(page, 'updateDeviceState', { hasExactAlarmSetting: true });
  await page.reload();
}

export async function listOpenedSystemPages(page: Page) {
  return (await callPreview(page, 'getDeviceState')).openedSystemPages;
}

export async function getStoredSecret(page: Page) {
  return (await callPreview(page, 'getDeviceState')).secret;
}

/** While the disk is full, every INSERT and UPDATE fails. */
export function setDiskFull(page: Page, isDiskFull: boolean) {
  return callPreview(page, 'updateDeviceState', { isDiskFull });
}

/** Takes effect when the database next opens. Null, or deleting the file, removes the fault. */
export function setDatabaseFault(page: Page, databaseFault: DatabaseFault | null) {
  return callPreview(page, 'updateDeviceState', { databaseFault });
}

/** While it is on, each screen that formats a date or time, such as Settings, throws in render. */
export function setScreenCrash(page: Page, isCrashing: boolean) {
  return callPreview(page, 'setInvalidLocale', isCrashing);
}

/** Opens a fresh install with the sample household and the notification permission, on Home. */
export async function openSampleHousehold(page: Page) {
  await page.goto('/');
  await callPreview(page, 'loadSampleHousehold');
  await expect(getCard(page, 'Weekend groceries')).toBeVisible();
}
