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

/** The provider form as typed. An empty `key` keeps the key saved for the same origin. */
export interface ProviderInput {
  address: string;
  model: string;
  key: string;
}

export type AddressErrorCode =
  'addressEmpty' | 'addressMalformed' | 'addressInsecure' | 'addressHasCredentials';

export interface ProviderInputErrors {
  address?: AddressErrorCode;
  model?: 'modelEmpty' | 'modelMalformed';
  key?: 'keyEmpty' | 'keyForOtherOrigin' | 'keyMalformed';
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
