import { installNativeModule } from './nativeModules';

export const SPEECH_EVENT_NAMES = ['audiostart', 'result', 'volumechange', 'error', 'end'];

// The library replaces `stop` and `abort` on the module with wrappers.
export const nativeStop = jest.fn();
export const nativeAbort = jest.fn();

export const nativeRecogniser = installNativeModule('ExpoSpeechRecognition', {
  start: jest.fn(),
  stop: nativeStop,
  abort: nativeAbort,
  requestPermissionsAsync: jest.fn(),
  getSupportedLocales: jest.fn(),
  isRecognitionAvailable: jest.fn(() => true),
  supportsOnDeviceRecognition: jest.fn(() => true),
  androidTriggerOfflineModelDownload: jest.fn(),
  setAudioSessionActiveIOS: jest.fn(),
});

/** Resolves to the options of the next native `start` call. */
export function waitForNativeStart() {
  return new Promise((resolve) => nativeRecogniser.start.mockImplementationOnce(resolve));
}
