import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { en, it, registerTranslation } from 'react-native-paper-dates';
import { useLocale } from './useLocale';

/** Registers the date and time pickers' strings for the current language tag, and returns it. */
export function usePickerLocale(): string {
  const { language } = useTranslation().i18n;
  const { languageTag } = useLocale().dates;
  return useMemo(() => {
    registerTranslation(languageTag, language === 'it' ? it : en);
    return languageTag;
  }, [language, languageTag]);
}
