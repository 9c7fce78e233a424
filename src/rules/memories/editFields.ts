import isDeepEqual from 'fast-deep-equal';
import { MAX_LENGTH } from '../../constants/limits';
import { EDITABLE_FIELDS } from '../../types/memory';
import type { EditableField, Memory } from '../../types/memory';
import type { MemoryRecord } from '../../types/record';
import { validateText } from './validation';

export type MemoryChanges = Partial<Pick<Memory, EditableField | 'rawText'>>;

export const MEMORY_TEXT_CONSTRAINTS = {
  title: { maxLength: MAX_LENGTH.title },
  summary: { maxLength: MAX_LENGTH.summary, isOptional: true },
  rawText: { maxLength: MAX_LENGTH.rawText },
};

/** Applies a manual edit and records the changed fields, so that no organiser overwrites them. */
export function editFields(record: MemoryRecord, changes: MemoryChanges): MemoryRecord {
  const previous = record.memory;
  const next = { ...previous, ...changes };
  const editedFields = EDITABLE_FIELDS.filter(
    (field) => previous.editedFields.includes(field) || !isDeepEqual(previous[field], next[field]),
  );
  const memory = {
    ...next,
    title: validateText(next.title, MEMORY_TEXT_CONSTRAINTS.title),
    summary: validateText(next.summary, MEMORY_TEXT_CONSTRAINTS.summary),
    rawText: validateText(next.rawText, MEMORY_TEXT_CONSTRAINTS.rawText),
    editedFields,
  };
  return { ...record, memory };
}
