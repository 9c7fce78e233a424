import type { Alternative } from '../../types/search';
import { groupBy } from '../../utils/collections';
import { parseNameMarker } from './markers';
import type { SearchIndex } from './searchIndex';
import { toTerm } from './words';

const PET_TERMS = new Set(['pet', 'dog', 'puppy', 'cat', 'kitten', 'rabbit'].map(toTerm));
const MAX_SAMPLE_SIZE = 100;
const MIN_PET_NOTE_FRACTION = 0.3;

/**
 * Notes call a pet by its name, and questions say "the dog". If `word` is a kind of pet, this lists
 * the names that often occur beside its `alternatives`, such as "vet".
 */
export function listPetNames(
  word: string,
  alternatives: Alternative[],
  index: SearchIndex,
): string[] {
  if (!PET_TERMS.has(toTerm(word))) return [];
  const terms = alternatives.flatMap((alternative) =>
    alternative.terms.length === 1 ? alternative.terms : [],
  );
  const slots = [...new Set(terms.flatMap((term) => [...index.getPostings(term)]))];
  const names = slots
    .slice(0, MAX_SAMPLE_SIZE)
    .flatMap((slot) => index.getDocument(slot)?.words ?? [])
    .flatMap((indexedWord) => parseNameMarker(indexedWord.word) ?? []);
  return [...groupBy(names, (name) => name)]
    .filter(
      ([name, mentions]) =>
        mentions.length >= index.countDocumentsWith(name) * MIN_PET_NOTE_FRACTION,
    )
    .map(([name]) => name);
}
