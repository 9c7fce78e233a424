import type { Memory } from '../../types/memory';
import type { NoteReading } from '../../types/reading';
import { readNote } from '../reading/readNote';

/** Reads a memory as of its time of capture. Returns null when its text is not English. */
export function readMemory(
  { rawText, capturedLocalTime }: Pick<Memory, 'rawText' | 'capturedLocalTime'>,
  languageTag: string,
): NoteReading | null {
  return readNote(rawText, { now: capturedLocalTime, languageTag });
}
