import type { Instant, LocalDate } from './time';

export interface AiJob {
  /** Reprocess replaces the id, so a reply applies only while its job id is still stored. */
  id: string;
  memoryId: string;
  kind: 'organise';
  attempts: number;
  nextTryAt: Instant;
}

export interface ProviderConnection {
  address: string;
  model: string;
  /** Null for a server that needs no key. */
  key: string | null;
}

export interface OrganiseRequest {
  rawText: string;
  today: LocalDate;
  timezone: string;
}

export interface AskMemory {
  id: string;
  title: string;
  summary: string;
  openItems: string[];
}

export interface AskRequest {
  question: string;
  memories: AskMemory[];
}

export interface AskReply {
  answer: string;
  citedIds: string[];
}

/** Whether a request can be sent now and, if not, the reason. */
export type AiAvailability = 'ready' | 'disabled' | 'notConfigured' | 'paused' | 'offline';
