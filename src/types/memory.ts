import type { AiErrorCode } from './aiError';
import type { Instant, LocalDate, LocalDateTime } from './time';

export const CATEGORIES = ['shopping', 'home', 'medical', 'recipes', 'tasks', 'general'] as const;
export type Category = (typeof CATEGORIES)[number];

/** In sort order. The database stores the index. */
export const PRIORITIES = ['high', 'medium', 'low'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const AI_STATUSES = ['pending', 'processing', 'done', 'failed', 'off'] as const;
export type AiStatus = (typeof AI_STATUSES)[number];

export const ITEM_KINDS = ['task', 'buy'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** The author of an item or reminder. A manual edit changes it to `user`. */
export const ORIGINS = ['user', 'ai', 'device'] as const;
export type Origin = (typeof ORIGINS)[number];
export type Organiser = Exclude<Origin, 'user'>;

/** The fields that an organiser fills unless the user has edited them. */
export const EDITABLE_FIELDS = [
  'title',
  'summary',
  'category',
  'priority',
  'isEvent',
  'ingredients',
  'methodSteps',
] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];

/** Changes that the device made to the last AI reply. Memory detail displays them. */
export const REPLY_NOTICES = ['reminderDropped', 'repeatDropped', 'dateCorrected'] as const;
export type ReplyNotice = (typeof REPLY_NOTICES)[number];

/** Suggestions that the user removed or reworded. No later organiser result restores them. */
export interface RejectedSuggestions {
  category: Category | null;
  itemTexts: string[];
  reminderTimes: Instant[];
}

export interface Memory {
  id: string;
  rawText: string;
  source: 'voice' | 'text';
  title: string;
  summary: string;
  category: Category;
  priority: Priority;
  aiStatus: AiStatus;
  aiError: AiErrorCode | null;
  userEdited: boolean;
  isEvent: boolean;
  createdAt: Instant;
  updatedAt: Instant;
  capturedLocalTime: LocalDateTime;
  capturedTimeZone: string;
  editedFields: EditableField[];
  ingredients: string[];
  methodSteps: string[];
  keptFromAi: boolean;
  /**
   * Whether AI requests may include this memory. False when it was captured with AI off or
   * withheld when a key was saved. Reprocess sets it. `keptFromAi` overrides it.
   */
  hasAiConsent: boolean;
  /**
   * Limits the consent to requests that the user makes, which excludes the briefing's intro. Set
   * for a memory that was restored, or sorted on the device before a key was saved.
   */
  isSentOnRequestOnly: boolean;
  /** Null while the memory is unsorted. */
  organisedBy: Organiser | null;
  replyNotices: ReplyNotice[];
  rejectedSuggestions: RejectedSuggestions;
}

export interface ChecklistItem {
  id: string;
  memoryId: string;
  text: string;
  done: boolean;
  doneAt: Instant | null;
  dueDate: LocalDate | null;
  priority: Priority;
  position: number;
  kind: ItemKind;
  origin: Origin;
  createdAt: Instant;
}

/** The part of an item that a user or an organiser specifies. */
export type ItemFields = Pick<ChecklistItem, 'text' | 'dueDate' | 'priority' | 'kind'>;

export type ItemReference = Pick<ChecklistItem, 'id' | 'memoryId'>;

/** An item in a list that spans memories. */
export interface ListedItem extends ChecklistItem {
  memoryTitle: string;
}

/** A memory with the aggregates that its card displays. */
export interface MemoryOverview {
  memory: Memory;
  itemCount: number;
  doneItemCount: number;
  nextReminder: { fireAt: Instant; isRepeating: boolean } | null;
}
