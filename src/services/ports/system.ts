import type { DeviceLocale, ThemePreference } from '../../types/settings';
import type { CurrentTime } from '../../types/time';
import type { Unsubscribe } from '../../utils/emitter';

export interface Clock {
  getCurrentTime: () => CurrentTime;
  /** Calls `callback` once after `delayMs`. The returned function cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => Unsubscribe;
}

/** Connectivity is a hint: events repeat, and a connected device may reach nothing. */
export interface NetworkMonitor {
  isOnline: () => Promise<boolean>;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  subscribeToBackground: (listener: () => void) => Unsubscribe;
}

export interface SystemSettings {
  getLocale: () => DeviceLocale;
  openAppSettings: () => Promise<void>;
  /** True on Android 12 and later, where the app cannot read the permission's state. */
  hasExactAlarmSetting: () => boolean;
  openExactAlarmSettings: () => Promise<void>;
}

export interface SystemUi {
  /** Applies the theme to native surfaces such as the keyboard and the root view. */
  applyTheme: (preference: ThemePreference, backgroundColor: string) => void;
  hideSplashScreen: () => void;
  playHaptic: () => void;
}
