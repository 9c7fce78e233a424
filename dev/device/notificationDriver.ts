import type { Clock } from '../../src/services/ports/system';
import type { NotificationRequest, NotificationResponse } from '../../src/types/notification';
import { createEmitter } from '../../src/utils/emitter';
import {
  createNotificationDriverStandIn,
  createNotificationState,
} from '../../test/standIns/notificationDriver';
import type { DeviceStore } from './deviceState';
import { readStoredState, writeStoredState } from './localStore';

const STORAGE_NAME = 'notifications';
// Polling also detects a jump of the clock, which a timer for the next request would miss.
const POLL_INTERVAL_MS = 1000;

/** The notification stand-in with persistent state. It delivers due requests by itself. */
export function createBrowserNotificationDriver(clock: Clock, store: DeviceStore) {
  const state = readStoredState(STORAGE_NAME, createNotificationState('undetermined'));
  const driver = createNotificationDriverStandIn(clock, state);
  const deliveries = createEmitter<NotificationRequest>();
  driver.subscribeToChanges(() => writeStoredState(STORAGE_NAME, state));

  function deliverDueRequests() {
    driver.deliverDueRequests().forEach(deliveries.emit);
  }

  /** A phone delivers on time, so the app never sees or replaces a request that is overdue. */
  function deliverBeforeCall<Parameters extends unknown[], Result>(
    method: (...parameters: Parameters) => Result,
  ) {
    return (...parameters: Parameters) => {
      deliverDueRequests();
      return method(...parameters);
    };
  }

  function sendLaunchResponse() {
    const { launchResponse } = store.getState();
    if (!launchResponse) return;
    store.updateState({ launchResponse: null });
    driver.sendResponse(launchResponse);
  }

  deliverDueRequests();
  sendLaunchResponse();

  return {
    ...driver,
    listScheduled: deliverBeforeCall(driver.listScheduled),
    listPresented: deliverBeforeCall(driver.listPresented),
    schedule: deliverBeforeCall(driver.schedule),
    cancel: deliverBeforeCall(driver.cancel),
    deliverDueRequests,
    startPolling() {
      const timer = setInterval(deliverDueRequests, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    deliverRequest(request: NotificationRequest) {
      driver.deliverRequest(request);
      deliveries.emit(request);
    },
    storeLaunchResponse: (launchResponse: NotificationResponse) =>
      store.updateState({ launchResponse }),
    subscribeToDeliveries: deliveries.subscribe,
  };
}
