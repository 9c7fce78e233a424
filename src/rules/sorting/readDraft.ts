import type { CurrentTime } from '../../types/time';
import { getCaptureTime } from '../memories/createRecord';
import { MEMORY_TEXT_CONSTRAINTS } from '../memories/editFields';
import { findTextError } from '../memories/validation';
import { readMemory } from './readMemory';
import { listSuggestions } from './suggestions';
import type { Suggestion } from './suggestions';

/** Lists the suggestions that `text` has if it is saved at `time`. Null means it is not English. */
export function readDraft(
  text: string,
  time: CurrentTime,
  languageTag: string,
): Suggestion[] | null {
  if (findTextError(text, MEMORY_TEXT_CONSTRAINTS.rawText)) return [];
  const captureTime = getCaptureTime(time);
  const reading = readMemory({ rawText: text.trim(), ...captureTime }, languageTag);
  return reading && listSuggestions(reading, captureTime);
}
