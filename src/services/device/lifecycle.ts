import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../ports/system';

function subscribeToStatus(expectedStatus: AppStateStatus, listener: () => void) {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === expectedStatus) listener();
  });
  return () => subscription.remove();
}

export const lifecycle: AppLifecycle = {
  subscribeToForeground: (listener) => subscribeToStatus('active', listener),
  subscribeToBackground: (listener) => subscribeToStatus('background', listener),
};
