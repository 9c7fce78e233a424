// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { i18n as I18n } from 'i18next';
import { en } from '../locales/en';
import { it } from '../locales/it';
import { getFormattingTag, resolveLanguage } from '../rules/language';
import { createDateFormatter } from '../rules/time/dateFormatter';
import type { DateFormatter } from '../rules/time/dateFormatter';
import { getToday } from '../rules/time/zones';
import type { DeviceLocale } from '../types/settings';
import type { ServiceContext } from './context';

/** Creates a translator in the device's language. The settings service applies the user's. */
export function createI18n(locale: DeviceLocale): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: resolveLanguage('system', locale.languageTag),
    fallbackLng: 'en',
    resources: { en: { translation: en }, it: { translation: it } },
    initAsync: false,
    // Translations are rendered as plain text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function createLocalisationService({ clock, i18n, systemSettings }: ServiceContext) {
  let cache: { key: string; formatter: DateFormatter } | undefined;

  /** Returns the same instance until the day, time zone, language or clock format changes. */
  function getDateFormatter(): DateFormatter {
    const currentTime = clock.getCurrentTime();
    const locale = systemSettings.getLocale();
    const options = {
      languageTag: getFormattingTag(i18n.language, locale.languageTag),
      uses24HourClock: locale.uses24HourClock,
      timeZone: currentTime.timeZone,
      today: getToday(currentTime),
      dayNames: i18n.t('common.days', { returnObjects: true }),
    };
    const key = JSON.stringify(options);
    if (cache?.key !== key) cache = { key, formatter: createDateFormatter(options) };
    return cache.formatter;
  }

  return { getDateFormatter };
}
