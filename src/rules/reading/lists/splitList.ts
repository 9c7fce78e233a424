import {
  CONJUNCTIONS,
  DANGLING_WORDS,
  LEADING_FILLERS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  SUBORDINATORS,
  TRAILING_FILLERS,
} from '../../vocabulary/grammar';
import type { Lexicon } from '../../vocabulary/lexicon';
import {
  ARTICLES,
  COLOURS,
  INDEFINITE_ARTICLES,
  HESITATIONS,
  SOURCE_WORDS,
} from '../../vocabulary/listWords';
import { PRODUCTS } from '../../vocabulary/products';
import { SHOPS } from '../../vocabulary/shopping';
import { skipFillers, splitTokens, trimEnd, trimStart } from '../tokens';
import type { Token } from '../tokens';
import { applyListCorrections } from './applyListCorrections';
import { findProducts, isFractionLink, isQuantity } from './nounPhrases';
import { isAside, isDetail, removeRemark } from './remarks';
import { splitDictatedList } from './splitDictatedList';
import type { ListStyle } from './splitDictatedList';

const SEPARATORS = new Set(',;•·|/');
const DASHES = new Set('-–—');
const LOOKAHEAD_LENGTH = 3;
const MAX_PART_LENGTH = 8;

/** Whether the mark or conjunction at `index` ends an entry. `isInQualifier` is true after "for". */
function isSeparator(tokens: readonly Token[], index: number, isInQualifier: boolean): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token?.text === ',') {
    const [nextPart = []] = splitTokens(
      tokens.slice(index + 1, index + 1 + MAX_PART_LENGTH),
      (other) => SEPARATORS.has(other.text) || CONJUNCTIONS.has(other),
    );
    return !isDetail(nextPart);
  }
  const isDash = DASHES.has(token?.text ?? '');
  if (!isDash && !CONJUNCTIONS.has(token)) return SEPARATORS.has(token?.text ?? '');

  const precedesProduct = PRODUCTS.occursIn(tokens.slice(index + 1, index + 1 + LOOKAHEAD_LENGTH));
  if (isDash) return precedesProduct && !isQuantity(previous);
  if (isFractionLink(tokens, index) || (COLOURS.has(previous) && COLOURS.has(next))) return false;
  return !isInQualifier || isQuantity(next) || precedesProduct;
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
    const endsEntry = isSeparator(tokens, index, isInQualifier);
    isInQualifier = !endsEntry && (isInQualifier || PREPOSITIONS.has(token));
    return endsEntry;
  });
}

/** Removes the shop from "from Lidl rice", "Lidl for rice" and "Lidl: rice". */
function removeSource(part: Token[]): Token[] {
  const colonIndex = part.findIndex(({ text }) => text === ':');
  if (colonIndex > 0 && PRODUCTS.occursIn(part.slice(colonIndex))) {
    return part.slice(colonIndex + 1);
  }
  const source = part.slice(0, skipFillers(part, 0, SHOPS, SOURCE_WORDS));
  const isSource = SHOPS.occursIn(source) && (PREPOSITIONS.occursIn(source) || colonIndex > 0);
  return isSource ? part.slice(source.length) : part;
}

/** Removes "maybe" and "some" from the start, but not the first word of "still water". */
function removeLeadIn(words: Token[], ...fillers: Lexicon[]): Token[] {
  const nameIndex = skipFillers(words, 0, ...fillers);
  return words.slice(PRODUCTS.matchAt(words, nameIndex - 1) > 1 ? nameIndex - 1 : nameIndex);
}

function normaliseEntry(entry: Token[]): Token[] {
  const content = removeLeadIn(entry, LEADING_FILLERS, ARTICLES);
  const [first, second] = content;
  if (NEGATIONS.has(first) || (SUBORDINATORS.has(first) && first?.word !== 'that')) return [];
  if ((OBJECT_PRONOUNS.has(first) && !second) || first?.word === 'for') return [];
  const isCounted = isQuantity(second) || content.some(({ word }) => word === 'of');
  const name = isCounted ? content : trimStart(content, INDEFINITE_ARTICLES);
  return trimEnd(name, TRAILING_FILLERS, DANGLING_WORDS);
}

/** Splits one line of items into its entries. */
export function splitList(tokens: readonly Token[], style: ListStyle): Token[][] {
  const words = trimEnd(trimStart(tokens), TRAILING_FILLERS);
  const ownStyle =
    words.some(({ text }) => SEPARATORS.has(text)) && style === 'dictated' ? 'typed' : style;
  return applyListCorrections(words, (run) =>
    splitAtSeparators(run.filter((token) => !HESITATIONS.has(token)))
      .map((part) => removeRemark(removeSource(removeLeadIn(part, LEADING_FILLERS))))
      .flatMap((part) => splitDictatedList(part, ownStyle))
      .map(normaliseEntry)
      .filter((entry, index) => entry.length > 0 && (index === 0 || !isAside(entry))),
  );
}
