import type { AiAvailability, AskReply, AskRequest } from './ai';
import type { AiErrorCode } from './aiError';
import type { ItemKind, ListedItem, Memory } from './memory';
import type { ListedOccurrence } from './reminder';
import type { Concept, ExcerptPart } from './search';
import type { Instant, LocalDate } from './time';

export interface AgendaRequest {
  type: 'agenda';
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export type ListRequest = AgendaRequest | { type: 'toBuy' | 'outstanding' | 'chores' | 'overdue' };

/** `status` asks whether something is done, so an open item answers it too. */
export type FactType = 'lastDone' | 'status' | 'nextDue' | 'location';

/** Selects open items. An absent property matches every item. */
export interface OpenItemFilter {
  kind?: ItemKind;
  category?: Memory['category'];
  dueDates?: { firstDate: LocalDate; lastDate: LocalDate };
}

/** What a question selected when it was asked. It holds ids, so its answer follows later edits. */
export interface AnswerPlan {
  /** Best first. */
  sourceIds: string[];
  concepts: Concept[];
  list: {
    request: ListRequest;
    itemIds: string[];
    /** The unsorted sources, whose items exist only after sorting. */
    unsortedIds: string[];
    isTruncated: boolean;
  } | null;
  /** `memoryIds` are the sources that match `concepts` well enough to state a fact from. */
  fact: { type: FactType; concepts: Concept[]; memoryIds: string[] } | null;
}

export interface MemoryMatch extends Pick<Memory, 'id' | 'title' | 'category'> {
  savedOn: LocalDate;
  openItemCount: number;
  excerpt: ExcerptPart[];
  /** The latest correction, which may supersede `excerpt`. */
  correction: string | null;
}

export interface AnswerList {
  request: ListRequest;
  occurrences: ListedOccurrence[];
  items: ListedItem[];
  isTruncated: boolean;
}

export type Fact =
  | { type: 'done' | 'bought' | 'next' | 'past' | 'cancelled'; label: string; instant: Instant }
  | { type: 'due' | 'toDo' | 'toBuy'; label: string; date: LocalDate }
  | { type: 'quote'; text: string; date: LocalDate };

/** The answer that the phone makes without the AI. */
export interface DeviceAnswer {
  list: AnswerList | null;
  fact: Fact | null;
  sources: MemoryMatch[];
}

export type AiAnswer =
  /** `withheld` means that no matching memory may be sent. */
  | { status: 'noMatch' | 'withheld' }
  | { status: 'unavailable'; reason: Exclude<AiAvailability, 'ready'> }
  | { status: 'waiting' | 'cancelled'; request: AskRequest }
  | { status: 'failed'; request: AskRequest; errorCode: AiErrorCode }
  | { status: 'answered'; request: AskRequest; reply: AskReply };

export interface PreparedAnswer {
  plan: AnswerPlan;
  aiAnswer: AiAnswer;
}

/** A question on the Ask screen. It exists only in component state. */
export interface Exchange {
  id: number;
  question: string;
  status: 'pending' | 'error' | 'success';
  answer: PreparedAnswer | null;
}

export type SuggestedQuestion =
  | { type: 'today' | 'comingUp' | 'toBuy' | 'overdue' | 'outstanding' }
  | { type: 'nextDue' | 'lastDone' | 'whereIs' | 'whereAre' | 'about'; subject: string };
