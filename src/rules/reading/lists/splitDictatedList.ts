import { BRANDS } from '../../vocabulary/brands';
import { PREPOSITIONS } from '../../vocabulary/grammar';
import { INDEFINITE_ARTICLES } from '../../vocabulary/listWords';
import { FOODS, PRODUCTS } from '../../vocabulary/products';
import {
  CONTAINERS,
  FINAL_NOUNS,
  FOOD_HEADS,
  GENERIC_HEADS,
  PRODUCT_COMPOUNDS,
  PRODUCT_MODIFIERS,
} from '../../vocabulary/shopping';
import { findPattern, isNumeric } from '../tokens';
import type { Token } from '../tokens';
import {
  findProducts,
  isFractionLink,
  isNameWord,
  isPlural,
  isProductPrefix,
  isQuantity,
} from './nounPhrases';

/** How a writer marks the end of an entry: not at all, as a rule, or every time. */
export type ListStyle = 'dictated' | 'typed' | 'delimited';

/** The number of names that must run together before a space alone separates them. */
const MIN_RUN_LENGTH: Record<ListStyle, number> = { dictated: 2, typed: 3, delimited: 4 };
const MAX_PHRASE_LENGTH = 8;
const MAX_NAME_LENGTH = 3;
/** Words that belong to the name before them: "bag of", "shoes size", "sugar free". */
const NAME_CONTINUATION = /^(?:of|size|free(?! range)|flavou?r(?:ed)?|scented) /;

/** Returns how the noun phrase at the start of `words` names its item, or null if there is none. */
function classifyPhrase(words: readonly Token[]): 'known' | 'unknown' | null {
  const nameIndex = words.findIndex(
    (token, index) =>
      PRODUCTS.matchAt(words, index) > 0 ||
      !(isProductPrefix(token) || isFractionLink(words, index)),
  );
  if (nameIndex < 0) return null;
  for (let index = nameIndex; index < nameIndex + MAX_NAME_LENGTH; index += 1) {
    if (PRODUCTS.matchAt(words, index) > 0) return 'known';
    if (isNameWord(words[index])) continue;
    // An unknown word before a place may be a verb: "candles live under the stairs".
    const hasLocation = PREPOSITIONS.has(words[index]) && words[index]?.word !== 'for';
    return index > nameIndex && !hasLocation ? 'unknown' : null;
  }
  return 'unknown';
}

/** Whether the last word of `entry` describes the product that starts `words`: "tomato soup". */
function isCompound(entry: readonly Token[], words: readonly Token[]): boolean {
  const modifier = entry.at(-1);
  const head = words.slice(0, PRODUCTS.matchAt(words, 0));
  if (BRANDS.has(modifier) || PRODUCT_MODIFIERS.has(modifier)) return !isQuantity(words[0]);
  if (CONTAINERS.has(modifier) && isQuantity(entry.at(-2)) && !isQuantity(words[0])) return true;
  if (head.length === 0 || (isPlural(modifier) && PRODUCTS.occursIn(entry))) return false;
  // "A dress shirt" is one item. Foods are exempt, because many take no article: "a lemon rice".
  const isCompoundNoun =
    INDEFINITE_ARTICLES.has(entry[0]) &&
    entry.length <= MAX_NAME_LENGTH &&
    !isPlural(head.at(-1)) &&
    !FOODS.occursIn(head);
  return (
    isCompoundNoun ||
    GENERIC_HEADS.matchAt(head, 0) === head.length ||
    (FOOD_HEADS.matchAt(head, 0) === head.length && !FINAL_NOUNS.has(modifier)) ||
    PRODUCT_COMPOUNDS.some(
      ({ modifiers, heads }) => modifiers.has(modifier) && heads.matchAt(head, 0) === head.length,
    )
  );
}

/** True for "tofu x2" and "nappies size 4". */
function endsWithCount(entry: readonly Token[]): boolean {
  const ending = entry
    .slice(1)
    .slice(-2)
    .map(({ word }) => word)
    .join(' ');
  return /(?:^| )(?:x ?|size )\w?\d+$/.test(ending);
}

/**
 * Whether a new entry starts with `words`. In English a noun phrase starts with its quantity and
 * ends with its head, and only the head is plural, so most boundaries need no vocabulary.
 */
function startsEntry(
  entry: readonly Token[],
  words: readonly Token[],
  isLongList: boolean,
): boolean {
  const phrase = classifyPhrase(words);
  if (!phrase || findPattern(words.slice(0, 2), NAME_CONTINUATION)) return false;
  if (endsWithCount(entry)) return true;
  const last = entry.at(-1);
  const endsWithProduct = findProducts(entry).at(-1)?.endIndex === entry.length;
  if (!(endsWithProduct || isNameWord(last)) || /['’]s$/.test(last?.text ?? '')) return false;
  if (isCompound(entry, words)) return false;
  // A number after an unknown word may be a model: "omega 3 capsules".
  if (isQuantity(words[0])) return endsWithProduct || isPlural(last) || !isNumeric(words[0]);
  // "For Ola" is complete, but in "for mashed potatoes" the word before the product describes it.
  const endsQualifier = PREPOSITIONS.occursIn(entry) && !/ed$/.test(last?.word ?? '');
  if (phrase === 'known' && (endsWithProduct || endsQualifier)) return true;
  return isLongList && (isPlural(last) || FINAL_NOUNS.has(last)) && !PREPOSITIONS.occursIn(entry);
}

/** Splits a list that has no separators, such as "eggs cheese orange juice". */
export function splitDictatedList(tokens: readonly Token[], style: ListStyle): Token[][] {
  const products = findProducts(tokens);
  const innerTokens = new Set(
    products.flatMap(({ startIndex, endIndex }) => tokens.slice(startIndex + 1, endIndex)),
  );
  const isLongList = products.length > 1 || tokens.filter(isPlural).length > 1;
  const entries: Token[][] = [];
  let isInBrackets = false;
  tokens.forEach((token, index) => {
    if (token.text === '(' || token.text === ')') isInBrackets = token.text === '(';
    const entry = entries.at(-1);
    const words = tokens.slice(index, index + MAX_PHRASE_LENGTH);
    const isJoined = isInBrackets || innerTokens.has(token);
    if (entry && (isJoined || !startsEntry(entry.slice(-MAX_PHRASE_LENGTH), words, isLongList))) {
      entry.push(token);
    } else entries.push([token]);
  });
  return entries.length >= MIN_RUN_LENGTH[style] ? entries : [[...tokens]];
}
