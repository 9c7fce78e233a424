import {
  CONJUNCTIONS,
  DANGLING_WORDS,
  LEADING_FILLERS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  PEOPLE,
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
  HESITATIONS,
  REMARK_STARTS,
  REMARK_VERBS,
  SOURCE_WORDS,
} from '../../vocabulary/listWords';
import { FOODS, PRODUCTS } from '../../vocabulary/products';
import { SHOPS } from '../../vocabulary/shopping';
import { isCapitalised, skipFillers, splitTokens, trimEnd, trimStart } from '../tokens';
import type { Token } from '../tokens';
import { applyListCorrections } from './applyListCorrections';
import { findProducts, isFractionLink, isProductPrefix, isQuantity } from './nounPhrases';
import { splitDictatedList } from './splitDictatedList';
import type { ListStyle } from './splitDictatedList';

const SEPARATORS = new Set(',;•·|/-–—');
const DETAIL_MARKS = new Set(',-–—');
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
    const isInRange =
      /^[–/]$/.test(token.text) && isQuantity(tokens[index - 1]) && isQuantity(tokens[index + 1]);
    if (isInBrackets || isInRange || productTokens.has(token)) return false;
    isInQualifier ||= PREPOSITIONS.has(token);
    if (!SEPARATORS.has(token.text)) {
      if (!CONJUNCTIONS.has(token)) return false;
      const following = tokens.slice(index + 1, index + 1 + LOOKAHEAD_LENGTH);
      const joinsModifiers = COLOURS.has(tokens[index - 1]) && COLOURS.has(following[0]);
      if (joinsModifiers || isFractionLink(tokens, index)) return false;
      if (isInQualifier && !isQuantity(following[0]) && !PRODUCTS.occursIn(following)) return false;
    }
    isInQualifier = false;
    return (
      !DETAIL_MARKS.has(token.text) ||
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
      (index > 0 && SUBORDINATORS.has(entry[index])) ||
      (/ing$/.test(entry[index]?.word ?? '') && FOODS.has(entry[index - 1]));
    if (isRemark && productLength === 0) return entry.slice(0, index);
    index += productLength || 1;
  }
  return entry;
}

/** Removes the shop from "from Lidl rice", "Lidl for rice" and "Lidl: rice". */
function removeSource(part: Token[]): Token[] {
  const colonIndex = part.findIndex(({ text }) => text === ':');
  if (colonIndex > 0 && PRODUCTS.occursIn(part.slice(colonIndex)))
    return part.slice(colonIndex + 1);
  const source = part.slice(0, skipFillers(part, 0, SHOPS, SOURCE_WORDS));
  const isSource = SHOPS.occursIn(source) && (PREPOSITIONS.occursIn(source) || colonIndex > 0);
  return isSource ? part.slice(source.length) : part;
}

function tidyEntry(entry: Token[]): Token[] {
  const content = trimStart(entry, LEADING_FILLERS, ARTICLES);
  const [first, second] = content;
  if (NEGATIONS.has(first) || (SUBORDINATORS.has(first) && first?.word !== 'that')) return [];
  if ((OBJECT_PRONOUNS.has(first) && !second) || first?.word === 'for') return [];
  const isCounted = isQuantity(second) || content.some(({ word }) => word === 'of');
  const name = isCounted ? content : trimStart(content, INDEFINITE_ARTICLES);
  return trimEnd(name, TRAILING_FILLERS, DANGLING_WORDS);
}

/** True for "the old one is broken", and false for "that cheese Jo had", which names a thing. */
function isAside(entry: Token[]): boolean {
  const [words = []] = splitTokens(entry, ({ text }) => text === '(');
  const verbIndex = REMARK_VERBS.findIndex(words);
  if (verbIndex < 0) return false;
  const subject = words[verbIndex - 1];
  const isPerson = PEOPLE.has(subject) || isCapitalised(subject);
  return !(isPerson && PRODUCTS.occursIn(words.slice(0, verbIndex - 1)));
}

/** Splits one line of things into its entries. */
export function splitList(tokens: readonly Token[], style: ListStyle): Token[][] {
  const words = trimEnd(trimStart(tokens), TRAILING_FILLERS);
  const ownStyle =
    words.some(({ text }) => SEPARATORS.has(text)) && style === 'dictated' ? 'typed' : style;
  return applyListCorrections(words, (run) =>
    splitAtSeparators(run.filter((token) => !HESITATIONS.has(token)))
      .map((part) => removeRemark(removeSource(trimStart(part, LEADING_FILLERS))))
      .flatMap((part) => splitDictatedList(part, ownStyle))
      .map(tidyEntry)
      .filter((entry, index) => entry.length > 0 && (index === 0 || !isAside(entry))),
  );
}
