import { installNativeModule } from './nativeModules';

export const localization = installNativeModule('ExpoLocalization', {
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
  getCalendars: jest.fn(() => [
    { timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 },
  ]),
});
export const secureStore = installNativeModule('ExpoSecureStore', {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: jest.fn(async () => null),
  setValueWithKeyAsync: jest.fn(),
  deleteValueWithKeyAsync: jest.fn(),
});
export const network = installNativeModule('ExpoNetwork', {
  getNetworkStateAsync: jest.fn(async () => ({ type: 'WIFI' })),
});
export const intentLauncher = installNativeModule('ExpoIntentLauncher', {
  startActivity: jest.fn(),
});
export const haptics = installNativeModule('ExpoHaptics', {
  impactAsync: jest.fn(),
  performHapticsAsync: jest.fn(),
});
export const rootView = installNativeModule('ExpoSystemUI', { setBackgroundColorAsync: jest.fn() });
export const splashScreen = installNativeModule('ExpoSplashScreen', {
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
});
export const sharing = installNativeModule('ExpoSharing', {
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(() => []),
  clearSharedPayloads: jest.fn(),
});
export const documentPicker = installNativeModule('ExpoDocumentPicker', {
  getDocumentAsync: jest.fn(),
});
