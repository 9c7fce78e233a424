import type { Memory } from '../../types/memory';
import type { NoteReading } from '../../types/reading';
import { separateCorrections } from '../corrections/correctionLines';
import { readNote } from '../reading/readNote';

/** Reads a memory as of its time of capture. Returns null when its text is not English. */
export function readMemory(
  { rawText, capturedLocalTime }: Pick<Memory, 'rawText' | 'capturedLocalTime'>,
  languageTag: string,
): NoteReading | null {
  // A correction was written later and is already applied, so it is not read again.
  const { originalText } = separateCorrections(rawText);
  return readNote(originalText, { now: capturedLocalTime, languageTag });
}
