import type { Memory, Origin } from './memory';
import type { Instant, LocalDateTime, LocalTime } from './time';

/**
 * - `scheduled`: an occurrence is still to come.
 * - `fired`: the last occurrence has passed.
 * - `dismissed`: in the past when saved, or dismissed by the user.
 * - `cancelled`: silenced before it fired.
 */
export const REMINDER_STATES = ['scheduled', 'fired', 'dismissed', 'cancelled'] as const;
export type ReminderState = (typeof REMINDER_STATES)[number];

export const ADVANCE_NOTICES = ['hourBefore', 'eveningBefore'] as const;
export type AdvanceNotice = (typeof ADVANCE_NOTICES)[number];

export const OCCURRENCE_ACTIONS = ['done', 'skipped', 'snoozed', 'moved'] as const;
export type OccurrenceAction = (typeof OCCURRENCE_ACTIONS)[number];

export interface Repeat {
  /** An RFC 5545 RRULE value without DTSTART, for example `FREQ=WEEKLY;BYDAY=TU`. */
  rule: string;
  /**
   * The clock times on each day that `rule` selects; empty means the time of the first occurrence.
   * COUNT counts occurrences, so 3 times a day for 7 days is `FREQ=DAILY;COUNT=21` with 3 times.
   */
  timesOfDay: LocalTime[];
  /** Whether the interval restarts at each completion. */
  fromCompletion: boolean;
}

/** A repeat anchored at its first occurrence. Hourly rules use `startAt`, others `startLocalTime`. */
export interface AnchoredRepeat extends Repeat {
  startAt: Instant;
  startLocalTime: LocalDateTime;
}

/** A change to a single occurrence. `fireAt` is the new time of a snoozed or moved one. */
export interface OccurrenceOverride {
  occurrenceKey: string;
  action: OccurrenceAction;
  fireAt: Instant | null;
}

export interface Reminder {
  id: string;
  memoryId: string;
  label: string;
  /** The next occurrence, or the last one when none remains. */
  fireAt: Instant;
  notificationId: string | null;
  state: ReminderState;
  origin: Origin;
  /** The item whose completion silences this reminder. */
  itemId: string | null;
  advanceNotices: AdvanceNotice[];
  repeat: AnchoredRepeat | null;
  overrides: OccurrenceOverride[];
  /** The latest occurrence that passed unanswered, until the user deals with it. */
  missedAt: Instant | null;
  /** The time that an organiser proposed. It identifies the reminder when a later result merges. */
  proposedAt: Instant | null;
}

/** The part of a reminder that a user or an organiser specifies. */
export interface ReminderFields extends Pick<Reminder, 'label' | 'itemId' | 'advanceNotices'> {
  /** The first occurrence. */
  fireAt: Instant;
  repeat: Repeat | null;
}

export type ReminderReference = Pick<Reminder, 'id' | 'memoryId'>;

/** One entry of a memory's history. It holds no user text and outlives its reminder and item. */
export interface OccurrenceLogEntry {
  id: string;
  memoryId: string;
  reminderId: string;
  itemId: string | null;
  occurrenceKey: string;
  action: OccurrenceAction;
  recordedAt: Instant;
}

/** A reminder with the fields of its memory that lists and notifications need. */
export interface ListedReminder {
  reminder: Reminder;
  memory: Pick<Memory, 'id' | 'title' | 'category' | 'priority' | 'isEvent'>;
}

/**
 * - `missed`: it passed unanswered, and no later occurrence has replaced it.
 * - `past`: it passed and needs no answer.
 */
export type OccurrenceStatus = 'upcoming' | 'missed' | 'past' | 'done' | 'skipped';

/** One time at which a reminder fires. It is derived from the reminder and never stored. */
export interface Occurrence {
  /** Identifies it within its reminder. A snooze or a change of time zone keeps the key. */
  key: string;
  fireAt: Instant;
  status: OccurrenceStatus;
  /** Why `fireAt` differs from the regular time, while the occurrence is unanswered. */
  rescheduledBy: 'snoozed' | 'moved' | null;
  /** Its position in a repeat that has a COUNT. `number` starts at 1. */
  dose: { number: number; count: number } | null;
}

export interface OccurrenceReference {
  reminderId: string;
  occurrenceKey: string;
}

export interface ListedOccurrence extends ListedReminder {
  occurrence: Occurrence;
}

/** A reminder with what reconciliation needs of its memory and its item. */
export interface SchedulableReminder extends ListedReminder {
  /** The memory's text while it is unsorted, when its category says nothing about it. */
  unsortedText: string | null;
  itemDoneAt: Instant | null;
}
