import { stemmer } from 'stemmer';
import { foldText, splitWords } from '../../utils/text';
import { CJK_STOP_WORDS, STOP_WORDS } from './data/functionWords';
import { IRREGULAR_FORMS } from './data/wordForms';

/** A run of Han, hiragana or katakana characters. These scripts put no spaces between words. */
export const CJK_RUN = /[\u3005\u3400-\u9fff]+|[\u3041-\u309f]+|[\u30a1-\u30fa\u30fc]+/g;
const CJK_STOP_WORD = new RegExp(splitWords(CJK_STOP_WORDS).join('|'), 'g');
const HIRAGANA_CHARACTER = /^[\u3041-\u309f]$/;
const POSSESSIVE_SUFFIX = /['’]s\b/gi;
const ELIDED_ARTICLE = /\b(?:l|un|[dn]?[ae]ll|sull)['’]/gi;
const NUMBER_WITH_UNIT = /(\d)([a-z])/g;
const INNER_PUNCTUATION = /\w[-.\u2010\u2013]\w/;

const stopWords = new Set(splitWords(STOP_WORDS));
const baseForms = new Map(
  IRREGULAR_FORMS.split(',').flatMap((group) => {
    const [baseForm = '', ...variants] = splitWords(group);
    return variants.map((variant) => [variant, baseForm] as const);
  }),
);

export function isStopWord(word: string): boolean {
  return stopWords.has(word) || HIRAGANA_CHARACTER.test(word);
}

/** Returns the index key that all forms of the folded `word` share. */
export function toTerm(word: string): string {
  return stemmer(baseForms.get(word) ?? word);
}

function normaliseText(text: string): string {
  const withoutClitics = text.replace(POSSESSIVE_SUFFIX, '').replace(ELIDED_ARTICLE, '');
  return foldText(withoutClitics).replace(NUMBER_WITH_UNIT, '$1 $2');
}

function listBigrams(run: string): string[] {
  return Array.from({ length: run.length - 1 }, (_, index) => run.slice(index, index + 2));
}

/** Splits stored text. It adds "deicer" for "de-icer", and CJK characters and their bigrams. */
export function extractDocumentWords(text: string): string[] {
  const spacedText = normaliseText(text).replace(
    CJK_RUN,
    (run) => ` ${[...run, ...listBigrams(run)].join(' ')} `,
  );
  const words = splitWords(spacedText);
  if (!INNER_PUNCTUATION.test(spacedText)) return words;
  const compounds = spacedText.split(/\s/).filter((chunk) => INNER_PUNCTUATION.test(chunk));
  return [...words, ...compounds.map((compound) => splitWords(compound).join(''))];
}

export function extractTerms(text: string): Set<string> {
  return new Set(extractDocumentWords(text).map(toTerm));
}

/** Splits a query into words in their original order. A CJK run becomes its bigrams. */
export function extractQueryWords(text: string): string[] {
  const spacedText = normaliseText(text)
    .replace(CJK_STOP_WORD, ' ')
    .replace(CJK_RUN, (run) => ` ${run.length === 1 ? run : listBigrams(run).join(' ')} `);
  return splitWords(spacedText);
}
