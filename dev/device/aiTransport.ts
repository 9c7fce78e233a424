import type { NetworkMonitor } from '../../src/services/ports/system';
import { createEmitter } from '../../src/utils/emitter';
import { createAiProviderStandIn } from '../../test/standIns/aiProvider';
import { TEST_PROVIDER } from '../testProvider';
import type { DeviceStore } from './deviceState';

const STAND_IN_ORIGIN = new URL(TEST_PROVIDER.address).origin;

/** The AI client's `fetch`. The stand-in answers for its own origin, and the browser for others. */
export function createAiTransport(store: DeviceStore, network: NetworkMonitor) {
  const standIn = createAiProviderStandIn();
  const requestEvents = createEmitter();

  const routeRequest: typeof fetch = async (url, options) => {
    if (!(await network.isOnline())) throw new TypeError('Failed to fetch: the device is offline');
    if (new URL(String(url)).origin !== STAND_IN_ORIGIN) return fetch(url, options);
    standIn.setBehaviour(store.getState().aiBehaviour);
    const response = standIn.fetch(url, options);
    requestEvents.emit();
    return response;
  };

  return {
    fetch: routeRequest,
    /** The requests that the stand-in received since the page loaded. */
    standInRequests: standIn.requests,
    subscribeToRequests: requestEvents.subscribe,
  };
}
