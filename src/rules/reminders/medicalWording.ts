import type { ReadingContext } from '../../types/reading';
import type { SchedulableReminder } from '../../types/reminder';
import { readNote } from '../reading/readNote';
import { tokeniseText } from '../reading/tokens';
import { defineWords } from '../vocabulary/lexicon';
import type { Term } from '../vocabulary/lexicon';
import { MEDICAL_LOOKALIKES, MEDICAL_SUFFIX, MEDICINES } from '../vocabulary/medical';
import { hasDoses } from './describeOccurrence';
import { ITALIAN_MEDICAL_PREFIXES } from './italianMedicalWords';
import { PRIVATE_MEDICAL_TERMS } from './privateMedicalTerms';

const DEVICE_CUES = defineWords('charge, charger, charging, plug in, update, screen, battery');

function isMedicalWord(word: string): boolean {
  return (
    MEDICAL_SUFFIX.test(word) || ITALIAN_MEDICAL_PREFIXES.some((prefix) => word.startsWith(prefix))
  );
}

function readsAsMedical(text: string, context: ReadingContext): boolean {
  return readNote(text, context)?.category === 'medical';
}

/** Omits phrases such as "dishwasher tablet". "The tablet" is a medicine without a device cue. */
function omitLookalikes(terms: readonly Term[]): Term[] {
  const isAboutDevice = DEVICE_CUES.occursIn(terms);
  const lookalikes = terms.flatMap((_, index) => {
    const phrase = terms.slice(index, index + MEDICAL_LOOKALIKES.matchAt(terms, index));
    const isAmbiguous = phrase.map(({ singular }) => singular).join(' ') === 'the tablet';
    return isAmbiguous && !isAboutDevice ? [] : phrase;
  });
  return terms.filter((term) => !lookalikes.includes(term));
}

function hasMedicalTerm(text: string): boolean {
  const terms = omitLookalikes(tokeniseText(text));
  return (
    MEDICINES.occursIn(terms) ||
    PRIVATE_MEDICAL_TERMS.occursIn(terms) ||
    terms.some(({ word }) => isMedicalWord(word))
  );
}

/** The category alone misses an unsorted memory, and a medicine in a note on another subject. */
export function hasMedicalWording(row: SchedulableReminder, context: ReadingContext): boolean {
  const { reminder, memory, unsortedText } = row;
  if (memory.category === 'medical' || hasDoses(row)) return true;
  if (hasMedicalTerm(reminder.label) || hasMedicalTerm(memory.title)) return true;
  return [reminder.label, unsortedText ?? memory.title].some((text) =>
    readsAsMedical(text, context),
  );
}
