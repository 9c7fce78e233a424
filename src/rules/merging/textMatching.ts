import { stemmer } from 'stemmer';
import { foldText, splitWords } from '../../utils/text';
import { findProductAisle } from '../vocabulary/products';

// Words in which two phrasings of the same item commonly differ: "Buy some milk" and "milk".
const FILLER_WORDS = new Set(
  'a an the some more my our of to buy get pick up purchase order need'.split(' '),
);
const CANONICAL_VERBS = new Map([
  ['ring', 'call'],
  ['phone', 'call'],
  ['schedule', 'book'],
  ['arrange', 'book'],
  ['repair', 'fix'],
  ['mend', 'fix'],
]);

function extractWords(text: string): string[] {
  return splitWords(foldText(text))
    .map((word, index) => (index === 0 && CANONICAL_VERBS.get(word)) || word)
    .filter((word) => !FILLER_WORDS.has(word));
}

/** Lists the significant words of `text` that `otherText` has in no form. */
function listExtraWords(text: string, otherText: string): string[] {
  const otherStems = new Set(extractWords(otherText).map(stemmer));
  return extractWords(text).filter((word) => !otherStems.has(stemmer(word)));
}

/** Texts that differ only in case, accents, word forms, word order or filler share a key. */
export function getMatchKey(text: string): string {
  return extractWords(text).map(stemmer).sort().join(' ') || foldText(text).trim();
}

/** Whether `text` has all significant words of `part`: "2 pints of milk" includes "milk". */
export function includesWords(text: string, part: string): boolean {
  return extractWords(part).length > 0 && listExtraWords(part, text).length === 0;
}

export function isSimilarText(first: string, second: string): boolean {
  return first === second || includesWords(first, second) || includesWords(second, first);
}

/** Like `isSimilarText`, unless the extra words name a product: "oat milk" is not "milk". */
export function isSimilarProduct(first: string, second: string): boolean {
  if (!isSimilarText(first, second)) return false;
  const extraWords = [...listExtraWords(first, second), ...listExtraWords(second, first)];
  const aisle = findProductAisle(extraWords.join(' '));
  // Containers such as "bottle" and "box" are in the aisle `other`.
  return aisle === null || aisle === 'other';
}
