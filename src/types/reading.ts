import type { OrganisedNote, ProposedReminder } from './organisedNote';
import type { LocalDateTime } from './time';

export interface ReadingContext {
  /** The local time at which the text was written. */
  now: LocalDateTime;
  /** A BCP 47 tag. Its region decides whether 3/9 is in March or in September. */
  languageTag: string;
}

export interface ReadReminder extends ProposedReminder {
  /** False for a vague time such as "next week", which the user must confirm before it rings. */
  isClear: boolean;
}

/** What the on-device reader understood of a note. */
export interface NoteReading extends OrganisedNote {
  reminders: ReadReminder[];
}
