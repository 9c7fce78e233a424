import type { EditContext, MemoryRecord } from '../../types/record';
import { getProvisionalTitle } from '../memories/createRecord';
import { resolveProposedTime } from '../time/proposedTime';
import { applyCaptureChoices } from './applyReading';
import { readMemory } from './readMemory';

/**
 * Updates what the device derived from `rawText` after the user edited that text. A memory that
 * the AI organised is left for Reprocess.
 */
export function applyEditedText(
  record: MemoryRecord,
  languageTag: string,
  context: EditContext,
): MemoryRecord {
  const { memory } = record;
  if (memory.organisedBy === 'ai') return record;

  const isTitleEdited = memory.editedFields.includes('title');
  const title = isTitleEdited ? memory.title : getProvisionalTitle(memory.rawText);
  const retitled = { ...record, memory: { ...memory, title } };
  const reading = readMemory(memory, languageTag);
  if (!reading) return retitled;

  const fireTimes = reading.reminders.map((reminder) => resolveProposedTime(reminder, memory));
  const reminders = record.reminders.filter(
    ({ origin, proposedAt }) => origin !== 'device' || fireTimes.includes(proposedAt),
  );
  const captureChoices = { choices: {}, isDeviceSortingEnabled: memory.organisedBy === 'device' };
  return applyCaptureChoices({ ...retitled, reminders }, reading, captureChoices, context);
}
