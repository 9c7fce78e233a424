import { ENGLISH_WORDS, FOREIGN_WORDS } from '../vocabulary/foreignWords';
import { EVENT_TERMS } from '../vocabulary/household';
import { PRODUCTS } from '../vocabulary/products';
import { TASK_VERBS } from '../vocabulary/verbs';
import type { Token } from './tokens';

const NON_LATIN_LETTER = /(?![\u0000-\u024f\u1e00-\u1eff])\p{L}/u;
const ENGLISH_LEXICONS = [ENGLISH_WORDS, TASK_VERBS, PRODUCTS, EVENT_TERMS];
/** One foreign word is enough only in a note of at most this many tokens. */
const SHORT_NOTE_LENGTH = 3;

/** False only where foreign words outnumber English ones, so a note of unknown words passes. */
export function isEnglish(tokens: readonly Token[]): boolean {
  const nonLatinCount = tokens.filter(({ text }) => NON_LATIN_LETTER.test(text)).length;
  const foreignCount = nonLatinCount + FOREIGN_WORDS.countMatches(tokens);
  const minimumCount = nonLatinCount > 0 || tokens.length <= SHORT_NOTE_LENGTH ? 1 : 2;
  if (foreignCount < minimumCount) return true;
  const englishTokens = tokens.filter((_, index) =>
    ENGLISH_LEXICONS.some((lexicon) => lexicon.matchAt(tokens, index) > 0),
  );
  return englishTokens.length >= foreignCount;
}
