import {
  CONJUNCTIONS,
  DANGLING_WORDS,
  LEADING_FILLERS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
  TRAILING_FILLERS,
} from '../../vocabulary/grammar';
import {
  ARTICLES,
  COLOURS,
  DETAIL_HEADS,
  INDEFINITE_ARTICLES,
  REMARK_STARTS,
} from '../../vocabulary/listWords';
import { PRODUCTS } from '../../vocabulary/products';
import { splitTokens, trimEnd, trimStart } from '../tokens';
import type { Token } from '../tokens';
import { applyListCorrections } from './applyListCorrections';
import { findProducts, isProductPrefix, isQuantity, splitDictatedList } from './splitDictatedList';

const SEPARATORS = new Set(',;•·|/');
const LOOKAHEAD_LENGTH = 3;
const MAX_DETAIL_LENGTH = 8;

/** After a comma, "free range" and "the blue one" describe the entry before them. */
function startsWithDetail(tokens: readonly Token[]): boolean {
  const [part = []] = splitTokens(
    tokens,
    (token) => SEPARATORS.has(token.text) || CONJUNCTIONS.has(token),
  );
  return (
    part.length > 0 &&
    !PRODUCTS.occursIn(part) &&
    (part.every(isProductPrefix) || DETAIL_HEADS.has(part.at(-1)))
  );
}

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
      const joinsModifiers = COLOURS.has(tokens[index - 1]) && COLOURS.has(following[0]);
      if (joinsModifiers) return false;
      if (isInQualifier && !isQuantity(following[0]) && !PRODUCTS.occursIn(following)) return false;
    }
    isInQualifier = false;
    return (
      token.text !== ',' ||
      !startsWithDetail(tokens.slice(index + 1, index + 1 + MAX_DETAIL_LENGTH))
    );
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
  if ((OBJECT_PRONOUNS.has(first) && !second) || first?.word === 'for') return [];
  const isCounted = isQuantity(second) || content.some(({ word }) => word === 'of');
  const name = isCounted ? content : trimStart(content, INDEFINITE_ARTICLES);
  return trimEnd(name, TRAILING_FILLERS, DANGLING_WORDS);
}

/**
 * Splits one line of things into its entries. `isDelimited` says that the writer separates entries
 * explicitly, so adjacent products are split only where three or more run together.
 */
export function splitList(tokens: readonly Token[], isDelimited = false): Token[][] {
  const hasSeparators = isDelimited || tokens.some(({ text }) => SEPARATORS.has(text));
  return applyListCorrections(tokens, (run) =>
    splitAtSeparators(run)
      .flatMap((part) => {
        const dictatedEntries = splitDictatedList(removeRemark(trimStart(part, LEADING_FILLERS)));
        return hasSeparators && dictatedEntries.length < 3 ? [part] : dictatedEntries;
      })
      .map(tidyEntry)
      .filter((entry) => entry.length > 0),
  );
}
