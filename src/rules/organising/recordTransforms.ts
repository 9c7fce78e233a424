import isDeepEqual from 'fast-deep-equal';
import type { Memory } from '../../types/memory';
import type { OrganisedNote } from '../../types/organisedNote';
import type { EditContext, MemoryRecord } from '../../types/record';
import { separateCorrections } from '../corrections/correctionLines';
import { mergeOrganisedNote } from '../merging/mergeOrganisedNote';
import { checkReplyDates } from '../reading/checkReplyDates';
import { adjustCourseStart } from './adjustCourseStart';
import { keepStatedTimes } from './keepStatedTimes';

function updateMemory(record: MemoryRecord, changes: Partial<Memory>): MemoryRecord {
  return { ...record, memory: { ...record.memory, ...changes } };
}

/** `languageTag` decides whether the note's numeric dates put the day or the month first. */
export function applyAiReply(
  record: MemoryRecord,
  reply: OrganisedNote,
  languageTag: string,
  context: EditContext,
): MemoryRecord {
  const { rawText, capturedLocalTime: now } = record.memory;
  const hasCorrections = separateCorrections(rawText).corrections.length > 0;
  const { note, wasCorrected } = hasCorrections
    ? { note: reply, wasCorrected: false }
    : checkReplyDates(rawText, reply, { now, languageTag });
  const reminders = note.reminders.map((reminder) => adjustCourseStart(reminder, record.memory));
  const merged = mergeOrganisedNote(record, { ...note, reminders }, 'ai', context);
  const checked = { ...merged, reminders: keepStatedTimes(record, merged, languageTag) };
  const wasOverruled = wasCorrected || !isDeepEqual(checked, merged);
  const { replyNotices } = merged.memory;
  return updateMemory(checked, {
    aiStatus: 'done',
    aiError: null,
    replyNotices: wasOverruled ? [...replyNotices, 'dateCorrected'] : replyNotices,
  });
}

/** Records the user's consent and lets the next reply replace the fields that they edited. */
export function prepareReprocessing(record: MemoryRecord): MemoryRecord {
  return updateMemory(record, {
    editedFields: [],
    hasAiConsent: true,
    isSentOnRequestOnly: false,
    aiStatus: 'pending',
    aiError: null,
  });
}

/** Consent does not return when `keptFromAi` is cleared: only Reprocess restores it. */
export function setKeptFromAi(record: MemoryRecord, keptFromAi: boolean): MemoryRecord {
  if (record.memory.keptFromAi === keptFromAi) return record;
  const aiStatus = record.memory.organisedBy === 'ai' ? 'done' : 'off';
  return updateMemory(record, { keptFromAi, hasAiConsent: false, aiStatus, aiError: null });
}
