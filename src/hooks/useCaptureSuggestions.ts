import { useMemo } from 'react';
import { readDraft } from '../rules/sorting/readDraft';
import { groupSuggestions, isSuggestionAdded } from '../rules/sorting/suggestions';
import type { Suggestion } from '../rules/sorting/suggestions';
import type { Draft } from '../types/draft';
import { useDebouncedValue } from './useDebouncedValue';
import { useLocale } from './useLocale';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

const READING_DELAY_MS = 120;

/** Reads the draft in the pauses between keystrokes, and records the user's choices in it. */
export function useCaptureSuggestions(
  draft: Draft,
  updateDraft: (changes: Partial<Draft>) => void,
) {
  const { clock } = useServices();
  const { languageTag } = useLocale();
  const { isDeviceSortingEnabled } = useSettings();
  const debouncedText = useDebouncedValue(draft.text, READING_DELAY_MS);
  const suggestions = useMemo(
    () => readDraft(debouncedText, clock.getCurrentTime(), languageTag),
    [clock, debouncedText, languageTag],
  );

  function storeChoices(chosenSuggestions: Suggestion[], isAdded: boolean) {
    const choices = Object.fromEntries(chosenSuggestions.map(({ key }) => [key, isAdded]));
    updateDraft({ suggestionChoices: { ...draft.suggestionChoices, ...choices } });
  }

  return {
    suggestions,
    isAdded: (suggestion: Suggestion) =>
      isSuggestionAdded(suggestion, draft.suggestionChoices, isDeviceSortingEnabled),
    setAdded: (suggestion: Suggestion, isAdded: boolean) => storeChoices([suggestion], isAdded),
    /** Removes the reminders that one sentence of the draft suggests. */
    removeReminders(sentence: string) {
      const sentenceSuggestions = readDraft(sentence, clock.getCurrentTime(), languageTag) ?? [];
      storeChoices(groupSuggestions(sentenceSuggestions).reminders, false);
    },
  };
}
