import type { Alternative } from '../../types/search';
import { removeDuplicates } from '../../utils/collections';
import { listPetNames } from './petNames';
import type { Lexicon } from './segmentQuery';
import { isStopWord, toTerm } from './words';

const VARIANT_WEIGHT = 0.7;
const MAX_COMPLETION_COUNT = 50;
const MIN_PART_LENGTH = 3;
const MAX_COMPOUND_LENGTH = 20;
const MIN_MISSPELLING_LENGTH = 7;

/** Lists the ways to write `word` as two stored words: "nightlight" as "night light". */
function listSplits(word: string, { index }: Lexicon): string[][] {
  if (word.length > MAX_COMPOUND_LENGTH) return [];
  const splits: string[][] = [];
  for (let offset = MIN_PART_LENGTH; offset <= word.length - MIN_PART_LENGTH; offset += 1) {
    const parts = [word.slice(0, offset), word.slice(offset)];
    if (parts.every((part) => !isStopWord(part) && index.countDocumentsWith(part) > 0)) {
      splits.push(parts);
    }
  }
  return splits;
}

/** Lists stored words that look like typos of `word`, such as "pasport". */
function listMisspellings(word: string, { index, vocabulary }: Lexicon): string[] {
  if (word.length < MIN_MISSPELLING_LENGTH) return [];
  return index.listSimilarWords(word).filter((candidate) => !vocabulary.findEntry([candidate]));
}

/** Lists the ways in which a document can match the word or phrase `words`, strongest first. */
export function listAlternatives(
  words: string[],
  isPrefix: boolean,
  lexicon: Lexicon,
): Alternative[] {
  const { index, vocabulary } = lexicon;
  const joinedWord = words.join('');
  const entry = vocabulary.findEntry(words) ?? vocabulary.findEntry([joinedWord]);
  const completions = isPrefix
    ? index.listCompletions(joinedWord).filter((word) => !isStopWord(word))
    : [];
  const exactForms = isStopWord(joinedWord) ? [] : [words, [joinedWord]];
  const variants = [
    ...completions.slice(0, MAX_COMPLETION_COUNT).map((word) => [word]),
    ...listMisspellings(joinedWord, lexicon).map((word) => [word]),
    ...listSplits(joinedWord, lexicon),
    ...listPetNames(joinedWord, entry?.alternatives ?? [], index).map((name) => [name]),
  ];
  const alternatives = [
    ...exactForms.map((form) => ({ terms: form.map(toTerm), weight: 1 })),
    ...variants.map((variant) => ({ terms: variant.map(toTerm), weight: VARIANT_WEIGHT })),
    ...(entry?.alternatives ?? []),
  ];
  const storedAlternatives = alternatives
    .filter(({ terms }) => terms.every((term) => index.getPostings(term).size > 0))
    .sort((first, second) => second.weight - first.weight);
  return removeDuplicates(storedAlternatives, ({ terms }) => terms.join(' '));
}
