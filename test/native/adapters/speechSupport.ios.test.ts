import { nativeRecogniser, waitForNativeStart } from '../support/nativeSpeech';
import { localization } from '../support/nativeSystem';
import { createSpeechRecogniser } from '../../../src/services/device/speechRecogniser';

const locales = ['en-AE', 'en-GB', 'en-US', 'it-CH', 'it-IT', 'zh-CN', 'zh-TW'];
nativeRecogniser.getSupportedLocales.mockResolvedValue({ locales, installedLocales: locales });

test.each([
  ['en-GB', 'en-GB', 'onDevice'],
  ['it-IT', 'en-GB', 'onlineOnly'],
  ['en-US', 'en-GB', 'onlineOnly'],
  ['en-IT', 'en-IT', 'onlineOnly'],
  ['cy-GB', 'en-GB', 'unavailable'],
])('dictating %s on a phone set to %s is %s', async (languageTag, phoneTag, expected) => {
  localization.getLocales.mockReturnValue([{ languageTag: phoneTag }]);
  expect(await createSpeechRecogniser().getSupport(languageTag)).toBe(expected);
});

test('the language of a phone without on-device recognition is onlineOnly', async () => {
  localization.getLocales.mockReturnValue([{ languageTag: 'en-GB' }]);
  nativeRecogniser.supportsOnDeviceRecognition.mockReturnValueOnce(false);
  expect(await createSpeechRecogniser().getSupport('en-GB')).toBe('onlineOnly');
});

test.each([
  ['en-US', 'en-US'],
  ['en-IT', 'en-GB'],
  ['it', 'it-IT'],
  ['zh-Hant-TW', 'zh-TW'],
])('recognises %s with the supported tag %s', async (languageTag, expectedTag) => {
  const recogniser = createSpeechRecogniser();
  await recogniser.getSupport(languageTag);
  recogniser.start({ languageTag, isOnDevice: false }, jest.fn());
  expect(await waitForNativeStart()).toMatchObject({ lang: expectedTag });
});

test('still prefers the device once online recognition is allowed', async () => {
  createSpeechRecogniser().start({ languageTag: 'it-IT', isOnDevice: false }, jest.fn());
  expect(await waitForNativeStart()).toMatchObject({ requiresOnDeviceRecognition: true });
});
