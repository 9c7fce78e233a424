import type { NotificationPermission, NotificationResponse } from '../src/types/notification';
import type { PreviewDevice } from './device';
import { loadSampleHousehold } from './sampleHousehold';
import { TEST_PROVIDER } from './testProvider';

export type PreviewApi = ReturnType<typeof createPreviewApi>;

declare global {
  interface Window {
    preview: PreviewApi;
  }
}

function createNotificationApi({ ports }: PreviewDevice) {
  const { lifecycle, notificationDriver: driver } = ports;

  function getRequest(id: string) {
    const scheduledRequests = driver.state.scheduled.map((entry) => entry.request);
    const request = [...driver.state.presented, ...scheduledRequests].find(
      (candidate) => candidate.id === id,
    );
    if (!request) throw new Error(`No scheduled or presented notification has id ${id}`);
    return request;
  }

  return {
    /** Lists the notifications that will fire, soonest first. */
    async scheduledNotifications() {
      driver.deliverDueRequests();
      return driver
        .listArmedEntries()
        .map(({ request: { id, title, body }, fireAt }) => ({ id, title, body, fireAt }));
    },
    /** Lists the notifications in the tray, oldest first. */
    async presentedNotifications() {
      const requests = await driver.listPresented();
      return requests.map(({ id, title, body }) => ({ id, title, body }));
    },
    /** Delivers a notification ahead of its time. The clock does not move. */
    fireNotification: (id: string) => driver.deliverRequest(getRequest(id)),
    respondToNotification: (id: string, action: NotificationResponse['action']) =>
      driver.sendResponse({ action, request: getRequest(id) }),
    /** Stores a response that only the next page load receives, as on a cold start. */
    storeLaunchResponse: (id: string, action: NotificationResponse['action']) =>
      driver.storeLaunchResponse({ action, request: getRequest(id) }),
    getNotificationPermission: driver.getPermission,
    /** Acts as a user who changes the permission in the system settings and returns. */
    setNotificationPermission(permission: NotificationPermission) {
      driver.setPermission(permission);
      lifecycle.simulateAppSwitch();
    },
  };
}

/** The controls of the simulated phone. The panel, the console and browser tests all use them. */
export function createPreviewApi(device: PreviewDevice) {
  const { runtime, store } = device;
  const { databaseFile, lifecycle, network, speechRecogniser } = device.ports;
  return {
    ...createNotificationApi(device),
    loadSampleHousehold: async () => loadSampleHousehold(await runtime.waitForServices()),
    /** Saves the stand-in as the provider, switches AI on and releases the waiting notes. */
    async connectStandInAi() {
      const { provider, settings } = await runtime.waitForServices();
      await provider.saveProvider({ ...TEST_PROVIDER, sendsWaitingNotes: true });
      await settings.updateSettings({ aiEnabled: true, isFirstRunComplete: true });
    },
    /** Returns to a fresh install. */
    async wipeDevice() {
      await runtime.stopRuntime();
      await databaseFile.delete();
      localStorage.clear();
      location.assign('/');
    },
    getDeviceState: store.getState,
    updateDeviceState: store.updateState,
    setOffline: network.setOffline,
    simulateAppSwitch: lifecycle.simulateAppSwitch,
    isListening: speechRecogniser.isListening,
    emitSpeechEvent: speechRecogniser.emitEvent,
    listSpeechStartOptions: speechRecogniser.listStartOptions,
    shareTextIntoApp(incomingText: string) {
      store.updateState({ incomingText });
      lifecycle.simulateAppSwitch();
    },
    setInvalidLocale(hasInvalidLocale: boolean) {
      store.updateState({ hasInvalidLocale });
      lifecycle.simulateAppSwitch();
    },
  };
}
