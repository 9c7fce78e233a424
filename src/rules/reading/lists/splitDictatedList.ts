import { PREPOSITIONS, TRAILING_FILLERS } from '../../vocabulary/grammar';
import { INDEFINITE_ARTICLES } from '../../vocabulary/listWords';
import { FOODS, PRODUCTS } from '../../vocabulary/products';
import {
  CONTAINERS,
  GENERIC_HEADS,
  PRODUCT_COMPOUNDS,
  PRODUCT_MODIFIERS,
  QUANTITY_WORDS,
} from '../../vocabulary/shopping';
import { isNumeric, trimEnd } from '../tokens';
import type { Token, TokenRange } from '../tokens';

const MAX_NAME_LENGTH = 4;

export function isQuantity(token: Token | undefined): boolean {
  return isNumeric(token) || QUANTITY_WORDS.has(token);
}

/** Whether `token` counts or describes a product after it. */
export function isProductPrefix(token: Token | undefined): boolean {
  return isQuantity(token) || PRODUCT_MODIFIERS.has(token) || CONTAINERS.has(token);
}

function isPlural(token: Token | undefined): boolean {
  return token !== undefined && /[^su'’]s$/i.test(token.text);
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

/** "A dress shirt" is one thing. Foods are exempt, because many take no article: "a lemon rice". */
function namesOneThing(words: readonly Token[]): boolean {
  return INDEFINITE_ARTICLES.has(words[0]) && !isPlural(words.at(-1)) && !FOODS.occursIn(words);
}

function isCompound(tokens: readonly Token[], head: TokenRange): boolean {
  const modifier = tokens[head.startIndex - 1];
  const headLength = head.endIndex - head.startIndex;
  if (CONTAINERS.has(modifier) && isQuantity(tokens[head.startIndex - 2])) return true;
  if (isPlural(modifier)) return false;
  if (head.endIndex <= MAX_NAME_LENGTH && namesOneThing(tokens.slice(0, head.endIndex)))
    return true;
  return (
    GENERIC_HEADS.matchAt(tokens, head.startIndex) === headLength ||
    PRODUCT_COMPOUNDS.some(
      ({ modifiers, heads }) =>
        modifiers.has(modifier) && heads.matchAt(tokens, head.startIndex) === headLength,
    )
  );
}

/** Returns the index at which the item of `next` starts, or null if it continues `previous`. */
function findItemStart(tokens: readonly Token[], previous: TokenRange, next: TokenRange) {
  const gap = tokens.slice(previous.endIndex, next.startIndex);
  if (gap.length === 0) return isCompound(tokens, next) ? null : next.startIndex;
  if (gap.some(({ word }) => ['or', 'and', '&', '(', '/', 'not'].includes(word))) return null;
  if (gap[0]?.word === 'of') return null;
  if (/^x ?\d/.test(gap.map(({ word }) => word).join(' '))) {
    return previous.endIndex + (gap[0]?.word === 'x' ? 2 : 1);
  }

  let startIndex = next.startIndex;
  while (startIndex > previous.endIndex && isProductPrefix(tokens[startIndex - 1])) startIndex -= 1;
  if (PREPOSITIONS.has(tokens[startIndex - 1])) return null;
  // An unknown word directly before a product is taken as its brand or variety.
  const hasClearStart = isQuantity(tokens[startIndex]) || PREPOSITIONS.occursIn(gap);
  return hasClearStart || isPlural(tokens[startIndex - 1]) ? startIndex : previous.endIndex;
}

/** Finds an unknown thing that its quantity or a plural sets apart at either end of a list. */
function findOuterItemStarts(tokens: readonly Token[], products: TokenRange[]) {
  const [firstProduct, lastProduct] = [products[0], products.at(-1)];
  if (!firstProduct || !lastProduct) return { leading: [], trailing: [] };
  const wordBefore = tokens[firstProduct.startIndex - 1];
  const tail = trimEnd(tokens.slice(lastProduct.endIndex), TRAILING_FILLERS);
  const isTailName =
    tail.length > 0 &&
    !isProductPrefix(tail.at(-1)) &&
    !PREPOSITIONS.occursIn(tail) &&
    tail.every(({ word }) => /^(?!x|or$|size$)\w/.test(word));
  const isLongList = products.length > 1;
  const hasLeading = isLongList && isPlural(wordBefore) && !isProductPrefix(wordBefore);
  const hasTrailing =
    isTailName &&
    (isQuantity(tail[0])
      ? tail.length > 2
      : isLongList && isPlural(tokens[lastProduct.endIndex - 1]));
  return {
    leading: hasLeading ? [firstProduct.startIndex] : [],
    trailing: hasTrailing ? [lastProduct.endIndex] : [],
  };
}

/** Splits a list that has no separators, such as "eggs cheese orange juice", between products. */
export function splitDictatedList(tokens: readonly Token[]): Token[][] {
  const products = findProducts(tokens);
  const innerIndexes = products.flatMap((product, index) => {
    const previous = products[index - 1];
    return previous ? (findItemStart(tokens, previous, product) ?? []) : [];
  });
  const { leading, trailing } = findOuterItemStarts(tokens, products);
  const startIndexes = [...leading, ...innerIndexes, ...trailing];
  return [0, ...startIndexes].map((start, index) => tokens.slice(start, startIndexes[index]));
}
