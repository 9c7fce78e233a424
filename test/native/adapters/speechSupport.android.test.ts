import { setAndroidApiLevel } from '../support/nativeModules';
import { nativeRecogniser, waitForNativeStart } from '../support/nativeSpeech';
import { createSpeechRecogniser } from '../../../src/services/device/speechRecogniser';

function setLanguages(locales: string[], installedLocales: string[]) {
  nativeRecogniser.getSupportedLocales.mockResolvedValue({ locales, installedLocales });
}

beforeEach(() => setLanguages(['en-GB', 'en-US', 'it-IT'], ['en-US']));

test.each([
  ['en-US', 'onDevice'],
  ['en-US-u-fw-mon', 'onDevice'],
  ['it-IT', 'downloadable'],
  ['cy-GB', 'onlineOnly'],
])('the language %s is %s', async (languageTag, expected) => {
  expect(await createSpeechRecogniser().getSupport(languageTag)).toBe(expected);
});

test('Android 12, which lists no languages, is onlineOnly', async () => {
  setLanguages([], []);
  expect(await createSpeechRecogniser().getSupport('en-US')).toBe('onlineOnly');
});

test('a service that rejects the language query is onlineOnly', async () => {
  nativeRecogniser.getSupportedLocales.mockRejectedValue(new Error('error_14'));
  expect(await createSpeechRecogniser().getSupport('en-US')).toBe('onlineOnly');
});

test('a phone without a recognition service is unavailable', async () => {
  setLanguages([], []);
  nativeRecogniser.isRecognitionAvailable.mockReturnValueOnce(false);
  expect(await createSpeechRecogniser().getSupport('en-US')).toBe('unavailable');
});

test('downloads the model for the supported tag', async () => {
  const recogniser = createSpeechRecogniser();
  await recogniser.getSupport('it');
  await recogniser.downloadModel('it');
  expect(nativeRecogniser.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
    locale: 'it-IT',
  });
});

test.each([true, false])('passes isOnDevice %s to the recogniser', async (isOnDevice) => {
  createSpeechRecogniser().start({ languageTag: 'en-US', isOnDevice }, jest.fn());
  expect(await waitForNativeStart()).toMatchObject({ requiresOnDeviceRecognition: isOnDevice });
});

test.each([
  [32, false],
  [33, true],
])('API level %d sets continuous to %s', async (apiLevel, continuous) => {
  setAndroidApiLevel(apiLevel);
  createSpeechRecogniser().start({ languageTag: 'en-US', isOnDevice: false }, jest.fn());
  expect(await waitForNativeStart()).toMatchObject({ continuous });
});
