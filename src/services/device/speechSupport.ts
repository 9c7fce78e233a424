import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { getLanguageCode } from '../../rules/language';
import type { SpeechSupport } from '../../types/speech';
import { getLocale } from './locale';
import { isAndroid } from './platform';

interface RecogniserLanguages {
  locales: string[];
  installedLocales: string[];
}

interface LanguageSupport {
  support: SpeechSupport;
  /** The tag that the recogniser accepts for the requested language. */
  recogniserTag: string;
}

const NO_LANGUAGES: RecogniserLanguages = { locales: [], installedLocales: [] };
/** The preferred variants where the recogniser has none for the user's region. */
const FALLBACK_TAGS = ['en-GB', 'it-IT'];

/** Android lists nothing before version 13, and some of its services reject the query. */
export function getRecogniserLanguages(): Promise<RecogniserLanguages> {
  return recogniser.getSupportedLocales({}).catch(() => NO_LANGUAGES);
}

/** Removes the script and extensions, which recognisers omit: `zh-Hans-CN` becomes `zh-CN`. */
function simplifyTag(languageTag: string): string {
  return languageTag.replace(/-u-.*/, '').replace(/-[A-Z][a-z]{3}\b/, '');
}

/** A phone can have a tag such as `en-IT` or `it`, but a recogniser accepts only its own tags. */
function findClosestTag(languageTag: string, supportedTags: string[]): string | undefined {
  const languageCode = getLanguageCode(languageTag);
  const variants = supportedTags.filter((tag) => getLanguageCode(tag) === languageCode);
  return (
    variants.find((tag) => simplifyTag(tag) === simplifyTag(languageTag)) ??
    variants.find((tag) => FALLBACK_TAGS.includes(tag)) ??
    variants[0]
  );
}

function getAndroidSupport(tag: string | undefined, installedTags: string[]): SpeechSupport {
  if (tag) return installedTags.includes(tag) ? 'onDevice' : 'downloadable';
  return recogniser.isRecognitionAvailable() ? 'onlineOnly' : 'unavailable';
}

/**
 * iOS lists every language as installed, and reports on-device support only for the phone's own
 * language. Any other language may go online without notice, so it counts as `onlineOnly`.
 */
function getIosSupport(tag: string | undefined): SpeechSupport {
  if (!tag) return 'unavailable';
  const isPhoneLanguage = tag === simplifyTag(getLocale().languageTag);
  return isPhoneLanguage && recogniser.supportsOnDeviceRecognition() ? 'onDevice' : 'onlineOnly';
}

export async function getLanguageSupport(languageTag: string): Promise<LanguageSupport> {
  const { locales, installedLocales } = await getRecogniserLanguages();
  const tag = findClosestTag(languageTag, locales);
  return {
    support: isAndroid() ? getAndroidSupport(tag, installedLocales) : getIosSupport(tag),
    recogniserTag: tag ?? simplifyTag(languageTag),
  };
}
