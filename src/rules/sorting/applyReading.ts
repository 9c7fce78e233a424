import type { Draft } from '../../types/draft';
import type { Memory } from '../../types/memory';
import type { OrganisedNote } from '../../types/organisedNote';
import type { NoteReading } from '../../types/reading';
import type { EditContext, MemoryRecord } from '../../types/record';
import { editFields } from '../memories/editFields';
import { mergeOrganisedNote } from '../merging/mergeOrganisedNote';
import { toLocalDate } from '../time/zones';
import { groupSuggestions, isSuggestionAdded, listSuggestions } from './suggestions';
import type { Suggestion } from './suggestions';

interface CaptureChoices {
  choices: Draft['suggestionChoices'];
  isDeviceSortingEnabled: boolean;
}

// A date that the user removed as a reminder was not meant as a due date either.
function clearRejectedDueDates(note: OrganisedNote, memory: Memory): OrganisedNote {
  const rejectedDates = new Set<string | null>(
    memory.rejectedSuggestions.reminderTimes.map((fireAt) =>
      toLocalDate(fireAt, memory.capturedTimeZone),
    ),
  );
  const items = note.items.map((item) =>
    rejectedDates.has(item.dueDate) ? { ...item, dueDate: null } : item,
  );
  return { ...note, items };
}

/** Applies a whole reading, after which the memory counts as sorted on the device. */
export function applyReading(
  record: MemoryRecord,
  reading: OrganisedNote,
  context: EditContext,
): MemoryRecord {
  const note = clearRejectedDueDates(reading, record.memory);
  const sorted = mergeOrganisedNote(record, note, 'device', context);
  if (sorted.memory.aiStatus !== 'failed') return sorted;
  return { ...sorted, memory: { ...sorted.memory, aiStatus: 'off', aiError: null } };
}

function recordRejections(record: MemoryRecord, suggestions: Suggestion[]): MemoryRecord {
  if (suggestions.length === 0) return record;
  const { category, items, reminders } = groupSuggestions(suggestions);
  const rejectedSuggestions = {
    category,
    itemTexts: items.map((item) => item.text),
    reminderTimes: reminders.map((suggestion) => suggestion.fireAt),
  };
  return { ...record, memory: { ...record.memory, rejectedSuggestions } };
}

// A suggestion that the user added with a tap is theirs, so no later result replaces it.
function transferToUser(record: MemoryRecord, suggestions: Suggestion[]): MemoryRecord {
  const { category, items: addedItems } = groupSuggestions(suggestions);
  const items = record.items.map((item) =>
    addedItems.some(({ text }) => text === item.text) ? { ...item, origin: 'user' as const } : item,
  );
  return editFields({ ...record, items }, category ? { category } : {});
}

/** Applies the chips of Capture to a new record. It stays unsorted unless device sorting is on. */
export function applyCaptureChoices(
  newRecord: MemoryRecord,
  reading: NoteReading,
  { choices, isDeviceSortingEnabled }: CaptureChoices,
  context: EditContext,
): MemoryRecord {
  const suggestions = listSuggestions(reading, newRecord.memory);
  const addedByUser = suggestions.filter(({ key }) => choices[key] === true);
  const removedByUser = suggestions.filter(({ key }) => choices[key] === false);
  const record = recordRejections(newRecord, removedByUser);
  if (isDeviceSortingEnabled) {
    return transferToUser(applyReading(record, reading, context), addedByUser);
  }

  // Removed suggestions stay in the note, so each rejection pairs with its own proposal.
  const { items, reminders } = groupSuggestions([
    ...suggestions.filter((suggestion) => isSuggestionAdded(suggestion, choices, false)),
    ...removedByUser,
  ]);
  const note = { ...reading, items, reminders: reminders.map(({ reminder }) => reminder) };
  const unsorted = { ...applyReading(record, note, context), memory: record.memory };
  return transferToUser(unsorted, addedByUser);
}
