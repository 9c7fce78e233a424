import type { DocumentProperties, SearchDocument } from '../../types/search';
import { listMarkers } from './markers';
import { createSpellingDictionary } from './spelling';
import { extractDocumentWords, toTerm } from './words';

interface IndexedWord {
  word: string;
  term: string;
  documentCount: number;
  /** The slots of the documents that contain `term`. All forms of a word share this set. */
  postings: Set<number>;
}

export interface IndexedDocument extends DocumentProperties {
  id: string;
  createdAtMs: number;
  words: IndexedWord[];
}

const NO_POSTINGS: ReadonlySet<number> = new Set();

export type SearchIndex = ReturnType<typeof createSearchIndex>;

/**
 * An inverted index. Each document has a numeric slot, so ranking can keep its scores in typed
 * arrays. A word leaves the index with the last document that contains it.
 */
export function createSearchIndex() {
  const documents: (IndexedDocument | undefined)[] = [];
  const freeSlots: number[] = [];
  const slotsById = new Map<string, number>();
  const indexedWords = new Map<string, IndexedWord>();
  const postingsByTerm = new Map<string, Set<number>>();
  const spelling = createSpellingDictionary();

  function addWord(word: string): IndexedWord {
    const term = toTerm(word);
    const postings = postingsByTerm.get(term) ?? new Set();
    const indexedWord = { word, term, documentCount: 0, postings };
    postingsByTerm.set(term, postings);
    indexedWords.set(word, indexedWord);
    spelling.addWord(word);
    return indexedWord;
  }

  function removeWord({ word, term, postings }: IndexedWord) {
    if (postings.size === 0) postingsByTerm.delete(term);
    indexedWords.delete(word);
    spelling.removeWord(word);
  }

  function removeDocument(id: string): void {
    const slot = slotsById.get(id);
    if (slot === undefined) return;
    for (const indexedWord of documents[slot]?.words ?? []) {
      indexedWord.postings.delete(slot);
      indexedWord.documentCount -= 1;
      if (indexedWord.documentCount === 0) removeWord(indexedWord);
    }
    documents[slot] = undefined;
    slotsById.delete(id);
    freeSlots.push(slot);
  }

  /** Adds `document`, replacing any that has the same id. */
  function setDocument(document: SearchDocument): void {
    const { id, isUnsorted, hasOpenEntries } = document;
    removeDocument(id);
    const slot = freeSlots.pop() ?? documents.length;
    const uniqueWords = new Set(extractDocumentWords(document.text).concat(listMarkers(document)));
    const words = Array.from(uniqueWords, (word) => indexedWords.get(word) ?? addWord(word));
    for (const indexedWord of words) {
      indexedWord.postings.add(slot);
      indexedWord.documentCount += 1;
    }
    const createdAtMs = Date.parse(document.createdAt);
    documents[slot] = { id, createdAtMs, words, isUnsorted, hasOpenEntries };
    slotsById.set(id, slot);
  }

  return {
    setDocument,
    removeDocument,
    getDocument: (slot: number) => documents[slot],
    getPostings: (term: string): ReadonlySet<number> => postingsByTerm.get(term) ?? NO_POSTINGS,
    countSlots: () => documents.length,
    countDocumentsWith: (word: string) => postingsByTerm.get(toTerm(word))?.size ?? 0,
    listCompletions: spelling.listCompletions,
    listSimilarWords: spelling.listSimilarWords,
  };
}
