import { MAX_LENGTH } from '../../constants/limits';
import type { EditableField, Memory, Organiser, ReplyNotice } from '../../types/memory';
import type { OrganisedNote } from '../../types/organisedNote';
import type { EditContext, MemoryRecord } from '../../types/record';
import { collapseWhitespace, truncateText } from '../../utils/text';
import { isValidLocalDate } from '../time/calendar';
import { resolveProposedTime } from '../time/proposedTime';
import { mergeItems } from './mergeItems';
import { hasInvalidRepeat, mergeReminders } from './mergeReminders';

function clampText(text: string, maxLength: number): string {
  return truncateText(collapseWhitespace(text), maxLength);
}

function clampNote(note: OrganisedNote, fallbackTitle: string): OrganisedNote {
  const title = clampText(note.title, MAX_LENGTH.title) || fallbackTitle;
  const items = note.items
    .map((item) => ({
      ...item,
      text: clampText(item.text, MAX_LENGTH.itemText),
      dueDate: item.dueDate && isValidLocalDate(item.dueDate) ? item.dueDate : null,
    }))
    .filter((item) => item.text !== '');
  const reminders = note.reminders.map((reminder) => ({
    ...reminder,
    label: clampText(reminder.label, MAX_LENGTH.reminderLabel) || title,
  }));
  return { ...note, title, summary: clampText(note.summary, MAX_LENGTH.summary), items, reminders };
}

function listReplyNotices({ reminders }: OrganisedNote, memory: Memory): ReplyNotice[] {
  const notices: ReplyNotice[] = [];
  if (reminders.some((reminder) => resolveProposedTime(reminder, memory) === null)) {
    notices.push('reminderDropped');
  }
  if (reminders.some((reminder) => hasInvalidRepeat(reminder, memory))) {
    notices.push('repeatDropped');
  }
  return notices;
}

function mergeFields(memory: Memory, note: OrganisedNote, organiser: Organiser): Memory {
  function chooseValue<Field extends EditableField>(field: Field) {
    return memory.editedFields.includes(field) ? memory[field] : note[field];
  }

  const isCategoryRejected = note.category === memory.rejectedSuggestions.category;
  return {
    ...memory,
    title: chooseValue('title'),
    summary: chooseValue('summary'),
    category: isCategoryRejected ? memory.category : chooseValue('category'),
    priority: chooseValue('priority'),
    isEvent: chooseValue('isEvent'),
    ingredients: chooseValue('ingredients'),
    methodSteps: chooseValue('methodSteps'),
    organisedBy: organiser,
    replyNotices: listReplyNotices(note, memory),
  };
}

/** Applies an organiser's result to a record. It is idempotent, and the user's edits win. */
export function mergeOrganisedNote(
  record: MemoryRecord,
  result: OrganisedNote,
  organiser: Organiser,
  context: EditContext,
): MemoryRecord {
  const note = clampNote(result, record.memory.title);
  const withFields = { ...record, memory: mergeFields(record.memory, note, organiser) };
  const withItems = mergeItems(withFields, note.items, organiser, context);
  return mergeReminders(withItems, note.reminders, organiser, context);
}
