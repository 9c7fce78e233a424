import type { ReadingContext } from '../../types/reading';
import type { SchedulableReminder } from '../../types/reminder';
import { readNote } from '../reading/readNote';
import { tokeniseText } from '../reading/tokens';
import { MEDICAL_SUFFIX, MEDICINES } from '../vocabulary/medical';
import { hasDoses } from './describeOccurrence';
import { ITALIAN_MEDICAL_PREFIXES } from './italianMedicalWords';

function isMedicalWord(word: string): boolean {
  return (
    MEDICAL_SUFFIX.test(word) || ITALIAN_MEDICAL_PREFIXES.some((prefix) => word.startsWith(prefix))
  );
}

function readsAsMedical(text: string, context: ReadingContext): boolean {
  return readNote(text, context)?.category === 'medical';
}

function namesMedicine(text: string): boolean {
  const tokens = tokeniseText(text);
  return MEDICINES.occursIn(tokens) || tokens.some(({ word }) => isMedicalWord(word));
}

/** The category alone misses an unsorted memory, and a medicine in a note about other things. */
export function hasMedicalWording(row: SchedulableReminder, context: ReadingContext): boolean {
  const { reminder, memory, unsortedText } = row;
  if (memory.category === 'medical' || hasDoses(row)) return true;
  if (namesMedicine(reminder.label) || namesMedicine(memory.title)) return true;
  return [reminder.label, unsortedText ?? memory.title].some((text) =>
    readsAsMedical(text, context),
  );
}
