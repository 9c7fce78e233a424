import { useMemo } from 'react';
import { getCaptureTime } from '../rules/memories/createRecord';
import { MEMORY_TEXT_CONSTRAINTS } from '../rules/memories/editFields';
import { findTextError } from '../rules/memories/validation';
import { readMemory } from '../rules/sorting/readMemory';
import { listSuggestions } from '../rules/sorting/suggestions';
import type { Suggestion } from '../rules/sorting/suggestions';
import { useDebouncedValue } from './useDebouncedValue';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

const READING_DELAY_MS = 120;

/** Reads `text` in the pauses between keystrokes. Returns null when it is not English. */
export function useCaptureSuggestions(text: string): Suggestion[] | null {
  const { clock } = useServices();
  const { languageTag } = useLocale();
  const rawText = useDebouncedValue(text, READING_DELAY_MS).trim();
  return useMemo(() => {
    if (findTextError(rawText, MEMORY_TEXT_CONSTRAINTS.rawText)) return [];
    const captureTime = getCaptureTime(clock.getCurrentTime());
    const reading = readMemory({ rawText, ...captureTime }, languageTag);
    return reading && listSuggestions(reading, captureTime);
  }, [clock, languageTag, rawText]);
}
