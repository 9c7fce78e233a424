import type { ChecklistItem, Memory } from './memory';
import type { OccurrenceLogEntry, Reminder } from './reminder';
import type { CurrentTime } from './time';

/** A memory with all that it owns. Rules transform a record, and storage writes the difference. */
export interface MemoryRecord {
  memory: Memory;
  /** Ordered by `position`. */
  items: ChecklistItem[];
  reminders: Reminder[];
  /** Newest first. `selectRecord` loads only the most recent entries. */
  log: OccurrenceLogEntry[];
}

/** The impure inputs of a record transform. */
export interface EditContext extends CurrentTime {
  generateId: () => string;
}

export type RecordTransform = (record: MemoryRecord, context: EditContext) => MemoryRecord;

/** Reverts the action that returned it. */
export type Undo = () => Promise<void>;
