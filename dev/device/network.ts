import type { NetworkMonitor } from '../../src/services/ports/system';
import { createEmitter } from '../../src/utils/emitter';
import type { DeviceStore } from './deviceState';

/** The device is offline when either the preview's switch or the browser says so. */
export function createBrowserNetwork(store: DeviceStore) {
  const changes = createEmitter<boolean>();
  const isOnline = () => navigator.onLine && !store.getState().isOffline;
  const emitChange = () => changes.emit(isOnline());
  window.addEventListener('online', emitChange);
  window.addEventListener('offline', emitChange);

  const network: NetworkMonitor = {
    isOnline: async () => isOnline(),
    subscribe: changes.subscribe,
  };
  return {
    ...network,
    setOffline(isOffline: boolean) {
      store.updateState({ isOffline });
      emitChange();
    },
  };
}
