import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '../../src/contexts/createRequiredContext';
import type { PreviewDevice } from '../device';
import type { PreviewApi } from '../previewApi';

export interface Preview {
  device: PreviewDevice;
  api: PreviewApi;
}

export const [PreviewContext, usePreview] = createRequiredContext<Preview>('PreviewContext');

export function useDeviceState() {
  const { store } = usePreview().device;
  return useSyncExternalStore(store.subscribe, store.getState);
}

export function useNotificationState() {
  const { state, subscribeToChanges } = usePreview().device.ports.notificationDriver;
  return {
    permission: useSyncExternalStore(subscribeToChanges, () => state.permission),
    scheduled: useSyncExternalStore(subscribeToChanges, () => state.scheduled),
    presented: useSyncExternalStore(subscribeToChanges, () => state.presented),
  };
}
