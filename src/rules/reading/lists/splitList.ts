import {
  CONJUNCTIONS,
  CORRECTION_FILLERS,
  CORRECTION_MARKERS,
  DANGLING_WORDS,
  LEADING_FILLERS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
  TRAILING_FILLERS,
} from '../../vocabulary/grammar';
import { defineWords } from '../../vocabulary/lexicon';
import { PRODUCTS } from '../../vocabulary/products';
import { skipFillers, splitTokens, trimEnd, trimStart } from '../tokens';
import type { Token } from '../tokens';
import { findProducts, isQuantity, splitDictatedList } from './splitDictatedList';

const SEPARATORS = new Set(',;•·|/');
const ARTICLES = defineWords('some, more, any, the, another');
const INDEFINITE_ARTICLES = defineWords('a, an');
const REMARK_STARTS = defineWords(
  'from, at, on, after, before, to, left, during, next time, in the, for when',
);
const LOOKAHEAD_LENGTH = 3;

/** Splits at separators and conjunctions, except inside brackets, a product name or "for A and B". */
function splitAtSeparators(tokens: readonly Token[]): Token[][] {
  const productTokens = new Set(
    findProducts(tokens).flatMap(({ startIndex, endIndex }) => tokens.slice(startIndex, endIndex)),
  );
  let isInBrackets = false;
  let isInQualifier = false;
  return splitTokens(tokens, (token, index) => {
    if (token.text === '(' || token.text === ')') isInBrackets = token.text === '(';
    if (isInBrackets || productTokens.has(token)) return false;
    isInQualifier ||= PREPOSITIONS.has(token);
    if (!SEPARATORS.has(token.text)) {
      if (!CONJUNCTIONS.has(token)) return false;
      const following = tokens.slice(index + 1, index + 1 + LOOKAHEAD_LENGTH);
      if (isInQualifier && !isQuantity(following[0]) && !PRODUCTS.occursIn(following)) return false;
    }
    isInQualifier = false;
    return true;
  });
}

/** Cuts off where, when or why: "milk on the way home" is "milk". */
function removeRemark(entry: Token[]): Token[] {
  for (let index = 0; index < entry.length && entry[index]?.text !== '(';) {
    const productLength = PRODUCTS.matchAt(entry, index);
    const isRemark =
      REMARK_STARTS.matchAt(entry, index) > 0 ||
      SUBJECT_PRONOUNS.has(entry[index]) ||
      (index > 0 && SUBORDINATORS.has(entry[index]));
    if (isRemark && productLength === 0) return entry.slice(0, index);
    index += productLength || 1;
  }
  return entry;
}

function tidyEntry(entry: Token[]): Token[] {
  const content = removeRemark(trimStart(entry, LEADING_FILLERS, ARTICLES));
  const [first, second] = content;
  if (NEGATIONS.has(first) || (SUBORDINATORS.has(first) && first?.word !== 'that')) return [];
  if (OBJECT_PRONOUNS.has(first) && !second) return [];
  const isCounted = isQuantity(second) || content.some(({ word }) => word === 'of');
  const name = isCounted ? content : trimStart(content, INDEFINITE_ARTICLES);
  return trimEnd(name, TRAILING_FILLERS, DANGLING_WORDS);
}

/** Splits `tokens` into the runs between self-corrections such as "no wait". */
function splitAtCorrections(tokens: readonly Token[]): Token[][] {
  const runs: Token[][] = [];
  let startIndex = 0;
  for (let index = 0; index < tokens.length; index += 1) {
    if (index < startIndex || CORRECTION_MARKERS.matchAt(tokens, index) === 0) continue;
    runs.push(trimEnd(tokens.slice(startIndex, index), CORRECTION_FILLERS));
    startIndex = skipFillers(tokens, index, CORRECTION_MARKERS, CORRECTION_FILLERS);
  }
  return [...runs, tokens.slice(startIndex)];
}

/**
 * Splits one line of things into its entries. `isDelimited` says that the writer separates entries
 * explicitly, so adjacent products are split only where three or more run together.
 */
export function splitList(tokens: readonly Token[], isDelimited = false): Token[][] {
  const hasSeparators = isDelimited || tokens.some(({ text }) => SEPARATORS.has(text));
  const entries: Token[][] = [];
  for (const run of splitAtCorrections(tokens)) {
    const runEntries = splitAtSeparators(run)
      .flatMap((part) => {
        const dictatedEntries = splitDictatedList(removeRemark(trimStart(part, LEADING_FILLERS)));
        return hasSeparators && dictatedEntries.length < 3 ? [part] : dictatedEntries;
      })
      .map(tidyEntry)
      .filter((entry) => entry.length > 0);
    // A correction replaces the entry before it.
    if (runEntries.length > 0) entries.splice(-1, 1, ...runEntries);
  }
  return entries;
}
