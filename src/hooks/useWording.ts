import { useTranslation } from 'react-i18next';
import type { Wording } from '../rules/reminders/describeRepeat';
import { useLocale } from './useLocale';

/** Returns what the rules need to describe a repeat or an occurrence in the user's language. */
export function useWording(): Wording {
  return { t: useTranslation().t, dates: useLocale().dates };
}
