import { LANGUAGES } from '../types/settings';
import type { Language, LanguagePreference } from '../types/settings';

export function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '').toLowerCase();
}

export function resolveLanguage(preference: LanguagePreference, deviceTag: string): Language {
  if (preference !== 'system') return preference;
  return LANGUAGES.find((language) => language === getLanguageCode(deviceTag)) ?? 'en';
}

/** Combines the app's language with the device's region, which decides the day and month order. */
export function getFormattingTag(language: string, deviceTag: string): string {
  if (getLanguageCode(deviceTag) === language) return deviceTag;
  // Intl treats an unknown English region as the US, and nearly all others put the day first.
  if (language === 'en') return deviceTag.endsWith('-US') ? 'en-US' : 'en-GB';
  return language;
}
