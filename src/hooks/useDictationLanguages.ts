import { useQuery } from '@tanstack/react-query';
import { sortLanguageTags } from '../rules/dictation/languageNames';
import { useServices } from './useServices';

// Android 12 and earlier cannot list their languages, so the app's own are always offered.
const APP_LANGUAGE_TAGS = ['en-GB', 'en-US', 'it-IT'];

/** Returns the language tags that dictation offers, in display order. */
export function useDictationLanguages(): string[] {
  const { dictation } = useServices();
  const { data: languageTags = APP_LANGUAGE_TAGS } = useQuery({
    queryKey: ['dictationLanguages'],
    queryFn: async () =>
      sortLanguageTags([...APP_LANGUAGE_TAGS, ...(await dictation.listLanguageTags())]),
  });
  return languageTags;
}
