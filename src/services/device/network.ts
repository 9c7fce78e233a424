import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../ports/system';

/**
 * Any active network counts. Wi-Fi without internet access still reaches a server at home, and
 * Android sets `isConnected` to false for a transport that the library does not know.
 */
function hasActiveNetwork({ type }: NetworkState): boolean {
  return type !== NetworkStateType.NONE;
}

export const network: NetworkMonitor = {
  isOnline: async () => hasActiveNetwork(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasActiveNetwork(state)));
    return () => subscription.remove();
  },
};
