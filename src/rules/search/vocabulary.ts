import type { Alternative, WordKind } from '../../types/search';
import type { VocabularyLine } from './data';
import { createSpellingDictionary } from './spelling';
import { toTerm } from './words';

const SYNONYM_WEIGHT = 0.8;
export const RELATED_WEIGHT = 0.4;

interface VocabularyEntry {
  terms: string[];
  kind: WordKind;
  alternatives: Alternative[];
}

export type Vocabulary = ReturnType<typeof createVocabulary>;

/** Everyday words and phrases with their synonyms. It starts empty, so it can load in slices. */
export function createVocabulary() {
  const entries = new Map<string, VocabularyEntry>();
  const spelling = createSpellingDictionary();

  function findEntry(words: string[]): VocabularyEntry | undefined {
    return entries.get(words.map(toTerm).join(' '));
  }

  function addPhrase(phrase: string): VocabularyEntry {
    const words = phrase.trim().split(' ');
    const terms = words.map(toTerm);
    const entry = entries.get(terms.join(' ')) ?? { terms, kind: 'topic', alternatives: [] };
    entries.set(terms.join(' '), entry);
    words.forEach(spelling.addWord);
    return entry;
  }

  function addLine({ kind, text }: VocabularyLine): void {
    const [synonyms = [], relatedEntries = []] = text
      .split('>')
      .map((phrases) => phrases.split(',').map(addPhrase));
    for (const entry of synonyms) {
      entry.kind = kind;
      entry.alternatives.push(
        ...synonyms.map(({ terms }) => ({ terms, weight: SYNONYM_WEIGHT })),
        ...relatedEntries.map(({ terms }) => ({ terms, weight: RELATED_WEIGHT })),
      );
    }
  }

  return { addLine, findEntry, listSimilarWords: spelling.listSimilarWords };
}
