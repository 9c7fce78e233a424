import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import pLimit from 'p-limit';
import type { SpeechRecogniser } from '../ports/speech';
import { isAndroid, isAndroidAtLeast } from './platform';
import { createSpeechSession } from './speechSession';
import { getLanguageSupport, getRecogniserLanguages } from './speechSupport';

const VOLUME_INTERVAL_MS = 100;

function buildOptions(recogniserTag: string, isOnDevice: boolean): ExpoSpeechRecognitionOptions {
  return {
    lang: recogniserTag,
    // iOS ignores the option where it is unsupported, so it goes online only when it has to.
    requiresOnDeviceRecognition: isOnDevice || !isAndroid(),
    // Android 12 and earlier have no continuous mode, and end at the first pause.
    continuous: !isAndroid() || isAndroidAtLeast(13),
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    iosTaskHint: 'dictation',
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
  };
}

export function createSpeechRecogniser(): SpeechRecogniser {
  const enqueueSession = pLimit(1);
  // Filled by `getSupport`, so that recognition uses the tag whose support was checked.
  const recogniserTags = new Map<string, string>();
  const getRecogniserTag = (languageTag: string) => recogniserTags.get(languageTag) ?? languageTag;

  return {
    requestPermission: async () => (await recogniser.requestPermissionsAsync()).granted,
    listLanguageTags: async () => (await getRecogniserLanguages()).locales,
    async getSupport(languageTag) {
      const { support, recogniserTag } = await getLanguageSupport(languageTag);
      recogniserTags.set(languageTag, recogniserTag);
      return support;
    },
    async downloadModel(languageTag) {
      await recogniser.androidTriggerOfflineModelDownload({
        locale: getRecogniserTag(languageTag),
      });
    },
    start({ languageTag, isOnDevice }, listener) {
      const options = buildOptions(getRecogniserTag(languageTag), isOnDevice);
      const { run, stop, abort } = createSpeechSession(options, listener);
      void enqueueSession(run);
      return { stop, abort };
    },
  };
}
