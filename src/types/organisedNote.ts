import type { EditableField, ItemFields, Memory } from './memory';
import type { Repeat } from './reminder';

export interface ProposedReminder {
  label: string;
  /**
   * The first occurrence: a local date and time, a date, an ISO 8601 duration counted from the
   * capture, or a date and time with an offset. `resolveProposedTime` converts it to an instant.
   */
  fireAt: string;
  /** True when the clock time in `fireAt` is a default, such as 19:00 for "this evening". */
  isTimeAssumed: boolean;
  repeat: Repeat | null;
}

/** The result of organising a note. The AI and the on-device reader both produce it. */
export interface OrganisedNote extends Pick<Memory, EditableField> {
  items: ItemFields[];
  reminders: ProposedReminder[];
}
