import type {
  AppLifecycle,
  NetworkMonitor,
  SystemSettings,
  SystemUi,
} from '../../src/services/ports/system';
import type { DeviceLocale } from '../../src/types/settings';
import { createEmitter } from '../../src/utils/emitter';

export function createNetworkStandIn() {
  let isOnline = true;
  const changes = createEmitter<boolean>();
  const network: NetworkMonitor = { isOnline: async () => isOnline, subscribe: changes.subscribe };
  return {
    ...network,
    setOnline(value: boolean) {
      isOnline = value;
      changes.emit(value);
    },
  };
}

export function createLifecycleStandIn() {
  const foreground = createEmitter();
  const background = createEmitter();
  const lifecycle: AppLifecycle = {
    subscribeToForeground: foreground.subscribe,
    subscribeToBackground: background.subscribe,
  };
  return { ...lifecycle, enterForeground: foreground.emit, enterBackground: background.emit };
}

export function createSystemSettingsStandIn(locale: DeviceLocale) {
  const state = { locale, hasExactAlarmSetting: false, openedPages: [] as string[] };
  const systemSettings: SystemSettings = {
    getLocale: () => state.locale,
    hasExactAlarmSetting: () => state.hasExactAlarmSetting,
    openAppSettings: async () => void state.openedPages.push('app'),
    openExactAlarmSettings: async () => void state.openedPages.push('exactAlarms'),
  };
  return { ...systemSettings, state };
}

export const systemUiStandIn: SystemUi = {
  applyTheme: () => undefined,
  hideSplashScreen: () => undefined,
  playHaptic: () => undefined,
};
