import { stemmer } from 'stemmer';
import { foldText, splitWords } from '../../utils/text';

// Words in which two phrasings of the same item commonly differ: "Buy some milk" and "milk".
const FILLER_WORDS = new Set(
  'a an the some more my our of to buy get pick up purchase order need'.split(' '),
);

function extractStems(text: string): string[] {
  return splitWords(foldText(text))
    .filter((word) => !FILLER_WORDS.has(word))
    .map(stemmer);
}

/** Texts that differ only in case, accents, word forms, word order or filler share a key. */
export function getMatchKey(text: string): string {
  return extractStems(text).sort().join(' ') || foldText(text).trim();
}

/** Whether one text contains all significant words of the other: "2 pints of milk" and "milk". */
export function isSimilarText(first: string, second: string): boolean {
  const firstStems = extractStems(first);
  const secondStems = extractStems(second);
  if (firstStems.length === 0 || secondStems.length === 0) return first === second;
  return (
    firstStems.every((stem) => secondStems.includes(stem)) ||
    secondStems.every((stem) => firstStems.includes(stem))
  );
}
