import type { Category } from './memory';
import type { Instant } from './time';

/** In "Tom's new piano teacher's number": a person, a modifier, two topics and an attribute. */
export type WordKind = 'topic' | 'person' | 'attribute' | 'modifier';

/** The properties by which a search can be restricted. */
export interface DocumentProperties {
  id: string;
  isUnsorted: boolean;
  /** Whether an item is open, or a reminder is scheduled or missed. */
  hasOpenEntries: boolean;
}

export interface SearchDocument extends DocumentProperties {
  createdAt: Instant;
  category: Category;
  /** All searchable text of the memory, a field on each line. */
  text: string;
}

/** One way to match a concept: a document must contain all of `terms`. */
export interface Alternative {
  terms: string[];
  /** From 0 to 1, where 1 is the word as it was typed. */
  weight: number;
}

/** A word or phrase of a query. */
export interface Concept {
  kind: WordKind;
  /** Whether the vocabulary lists it. */
  isKnown: boolean;
  /** A document matches a query when it has one `sufficient` concept or two `partial` ones. */
  role: 'sufficient' | 'partial' | 'optional';
  alternatives: Alternative[];
}

export interface SearchHit {
  id: string;
  /** The score as a fraction of the best hit's. */
  relevance: number;
}

export interface SearchResult {
  concepts: Concept[];
  /** Best first, and newest first among equals. */
  hits: SearchHit[];
}

export interface SearchOptions {
  /** Whether the last word may be incomplete. */
  isTyping?: boolean;
  filter?: (document: DocumentProperties) => boolean;
}

export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}
