import { FUNCTION_WORDS, PEOPLE, PREPOSITIONS } from '../../vocabulary/grammar';
import { DETAIL_HEADS } from '../../vocabulary/listWords';
import { PRODUCTS } from '../../vocabulary/products';
import { CONTAINERS, PRODUCT_MODIFIERS, QUANTITY_WORDS } from '../../vocabulary/shopping';
import { isCapitalised, isNumeric } from '../tokens';
import type { Token, TokenRange } from '../tokens';

export function isQuantity(token: Token | undefined): boolean {
  return isNumeric(token) || QUANTITY_WORDS.has(token);
}

/** Whether `token` counts or describes a product after it. */
export function isProductPrefix(token: Token | undefined): boolean {
  return isQuantity(token) || PRODUCT_MODIFIERS.has(token) || CONTAINERS.has(token);
}

/** Whether `token` could name an item, known or not. */
export function isNameWord(token: Token | undefined): boolean {
  return (
    /^[a-z]{2}/.test(token?.word ?? '') &&
    !isProductPrefix(token) &&
    !DETAIL_HEADS.has(token) &&
    !FUNCTION_WORDS.some((lexicon) => lexicon.has(token))
  );
}

/** True for "Mum" and for a capitalised word that is neither a product nor an amount. */
export function isPersonName(token: Token | undefined): boolean {
  return PEOPLE.has(token) || (isCapitalised(token) && !PRODUCTS.has(token) && !isQuantity(token));
}

export function isPlural(token: Token | undefined): boolean {
  return token !== undefined && /[^su'’]s$/i.test(token.text);
}

/** Whether the word at `index` is the "and" of "one and a half". */
export function isFractionLink(tokens: readonly Token[], index: number): boolean {
  const previous = tokens[index - 1];
  return (
    tokens[index]?.word === 'and' &&
    /^(?:half|quarters?)$/.test(tokens[index + 2]?.word ?? '') &&
    (isQuantity(previous) || (CONTAINERS.has(previous) && !PRODUCTS.has(previous)))
  );
}

export function findProducts(tokens: readonly Token[]): TokenRange[] {
  const products: TokenRange[] = [];
  for (let index = 0; index < tokens.length;) {
    const length = PRODUCTS.matchAt(tokens, index);
    const isContainer = CONTAINERS.has(tokens[index]) && tokens[index + 1]?.word === 'of';
    if (length > 0 && !isContainer) products.push({ startIndex: index, endIndex: index + length });
    index += length || 1;
  }
  return products;
}

/** Returns the words of `entry` before its first preposition or bracket. */
export function getNounPhrase(entry: readonly Token[]): readonly Token[] {
  const endIndex = entry.findIndex((token) => PREPOSITIONS.has(token) || token.text === '(');
  return endIndex < 0 ? entry : entry.slice(0, endIndex);
}
