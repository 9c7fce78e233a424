import { getLanguageCode } from '../language';

// Each language's name for itself, which needs no translation. Hermes has no Intl.DisplayNames.
const AUTONYMS: Record<string, string> = {
  ar: 'العربية',
  bg: 'Български',
  bn: 'বাংলা',
  ca: 'Català',
  cmn: '普通话',
  cs: 'Čeština',
  cy: 'Cymraeg',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  en: 'English',
  es: 'Español',
  fi: 'Suomi',
  fil: 'Filipino',
  fr: 'Français',
  he: 'עברית',
  hi: 'हिन्दी',
  hr: 'Hrvatski',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  ms: 'Bahasa Melayu',
  nb: 'Norsk bokmål',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sl: 'Slovenščina',
  sv: 'Svenska',
  sw: 'Kiswahili',
  ta: 'தமிழ்',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  ur: 'اردو',
  vi: 'Tiếng Việt',
  wuu: '吴语',
  yue: '粵語',
  zh: '中文',
};

/** Returns "English (GB)" for `en-GB`, and `languageTag` itself for an unlisted language. */
export function getLanguageName(languageTag: string): string {
  const autonym = AUTONYMS[getLanguageCode(languageTag)];
  if (!autonym) return languageTag;
  const subtags = languageTag.split('-').slice(1);
  return subtags.length > 0 ? `${autonym} (${subtags.join(', ')})` : autonym;
}

/** Returns the distinct tags, ordered by their displayed names. */
export function sortLanguageTags(languageTags: string[]): string[] {
  const collator = new Intl.Collator();
  return [...new Set(languageTags)].sort((first, second) =>
    collator.compare(getLanguageName(first), getLanguageName(second)),
  );
}
