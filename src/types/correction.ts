import type { ListedItem } from './memory';
import type { ListedOccurrence } from './reminder';
import type { Instant, LocalDate, LocalTime } from './time';

/** What a captured sentence says, before it is matched to stored entries. */
export type CorrectionStatement = {
  sentence: string;
  /** Whether the sentence says more than the correction. */
  hasOtherText: boolean;
} & (MoveStatement | ShiftStatement | CancelStatement | ItemStatement);

export interface ScheduleSubject {
  subject: string;
  /** The days on which the entry is now, if the sentence names them. */
  span: { firstDate: LocalDate; lastDate: LocalDate } | null;
}

export interface MoveStatement extends ScheduleSubject {
  action: 'move';
  date: LocalDate | null;
  time: LocalTime | null;
  /** Whether `date` comes from a bare weekday. */
  isWeekdayOnly: boolean;
  /** False when `time` could also mean the other half of the day. */
  isMeridiemStated: boolean;
}

export interface ShiftStatement extends ScheduleSubject {
  action: 'shift';
  /** Negative is earlier. There are two when the direction is ambiguous. */
  minuteOffsets: number[];
}

export interface CancelStatement extends ScheduleSubject {
  action: 'cancel';
  isPermanent: boolean;
}

export interface ItemStatement {
  action: 'tick' | 'remove';
  subjects: string[];
  /** The verb that an entry must have. "buy" fits any purchase, "finish" any task, null both. */
  verb: string | null;
}

export type EntryChange =
  | { type: 'tickItem'; item: ListedItem }
  | { type: 'removeItem'; item: ListedItem }
  | { type: 'moveItem'; item: ListedItem; dueDate: LocalDate }
  | { type: 'tickOccurrence' | 'cancelOccurrence' | 'cancelRepeat'; listed: ListedOccurrence }
  | { type: 'moveOccurrence'; listed: ListedOccurrence; fireAt: Instant };

export interface CorrectionProposal {
  sentence: string;
  /** Whether the captured text says more than the correction. */
  hasOtherText: boolean;
  /** The alternatives. One tap applies all changes of one option. */
  options: EntryChange[][];
}
