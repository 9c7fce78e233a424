import { BRANDS } from '../../vocabulary/brands';
import { DISHES, RECIPE_TERMS } from '../../vocabulary/cooking';
import { NEGATIONS, PREPOSITIONS, SUBJECT_PRONOUNS, SUBORDINATORS } from '../../vocabulary/grammar';
import { EVENT_TERMS } from '../../vocabulary/household';
import { REMARK_VERBS, RESTOCK_WORDS } from '../../vocabulary/listWords';
import { FOODS, PRODUCTS } from '../../vocabulary/products';
import { SHOPS } from '../../vocabulary/shopping';
import { hasFiniteVerb } from '../clauses/tense';
import { isCapitalised } from '../tokens';
import type { Token } from '../tokens';
import { isProduct, isService, isPurchasable } from './findPurchases';
import { getNounPhrase, isNameWord } from './nounPhrases';
import type { ListStyle } from './splitDictatedList';
import { splitList } from './splitList';

const MIN_DISH_TITLE_LENGTH = 3;

/** A list is a shopping list if half its entries are known products, or a third and at least two. */
export function hasEnoughProducts(productCount: number, entryCount: number): boolean {
  return productCount * (productCount > 1 ? 3 : 2) >= entryCount;
}

/** True for "Chicken and Leek Pie". */
function isDishTitle(words: readonly Token[]): boolean {
  return (
    (DISHES.occursIn(words) || RECIPE_TERMS.occursIn(words)) &&
    words.filter(isCapitalised).length >= MIN_DISH_TITLE_LENGTH &&
    PRODUCTS.matchAt(words, 0) < words.length &&
    words.every(({ text }) => text !== ',')
  );
}

/** True for "Ola cooked rice", in which "cooked" could otherwise describe the rice. */
function startsWithSubject([first, second]: readonly Token[]): boolean {
  const isName =
    isCapitalised(first) &&
    isNameWord(first) &&
    ![FOODS, SHOPS, BRANDS].some((lexicon) => lexicon.has(first));
  return SUBJECT_PRONOUNS.has(first) || (isName && /^[a-z]+[^e]ed$/.test(second?.text ?? ''));
}

/** "Batteries in the top drawer" and "shoe size 4" record a fact about an item. */
function isRecord(words: readonly Token[]): boolean {
  const hasLocation = words.some(
    (token) => PREPOSITIONS.has(token) && !/^f(?:or|rom)$/.test(token.word),
  );
  const hasNumber =
    words.some(({ word }) => /^(?:size|\d{3,})$/.test(word)) && !PRODUCTS.has(words.at(-1));
  return hasNumber || (hasLocation && !SHOPS.occursIn(words));
}

function isSingleProduct(words: readonly Token[], entry: readonly Token[]): boolean {
  if (
    isRecord(words) ||
    REMARK_VERBS.has(words[entry.length]) ||
    NEGATIONS.occursIn(getNounPhrase(entry))
  ) {
    return false;
  }
  const last = entry.at(-1);
  const isUnknownProduct =
    RESTOCK_WORDS.matchAt(words, 0) > 0 &&
    isPurchasable(words, entry) &&
    !EVENT_TERMS.has(last) &&
    !/\d/.test(last?.word ?? '');
  return isUnknownProduct || isProduct(entry);
}

/** Removes "party food" from "party food: crisps" and "party food - crisps". */
function removeLabel(words: readonly Token[]): readonly Token[] {
  const markIndex = words.findIndex(({ text }) => /^[:,\-–—]$/.test(text));
  const isLabel = words[markIndex]?.text !== ',' && !isProduct(words.slice(0, markIndex));
  return words.slice((isLabel ? markIndex : words.findIndex(({ text }) => text === ':')) + 1);
}

/** Returns the words in which a verb would make a sentence. Later ones may be in a remark. */
function getOpening(
  words: readonly Token[],
  entries: Token[][],
  hasLabel: boolean,
): readonly Token[] {
  const [first = [], second = []] = entries;
  const firstPart = words.slice(
    0,
    Math.max(
      0,
      words.findIndex((token) => token === second[0]),
    ),
  );
  const isList = entries.length > 2 || firstPart.some(({ text }) => text === ',');
  const opening = isList && (hasLabel || isProduct(first)) ? firstPart : words;
  const remarkIndex = opening.findIndex((token) => SUBORDINATORS.has(token) || token.text === '(');
  return remarkIndex > 0 ? opening.slice(0, remarkIndex) : opening;
}

/** Returns the entries of a list of products that has no verb, such as "milk, eggs, kitchen roll". */
export function findBareProducts(words: readonly Token[], style: ListStyle): Token[][] | null {
  if (RESTOCK_WORDS.matchAt(words, 0) === 0 && !PRODUCTS.occursIn(words)) return null;
  if (startsWithSubject(words) || (style === 'dictated' && isDishTitle(words))) return null;
  const content = removeLabel(words);
  const hasLabel = content.length < words.length;
  const entries = splitList(content, style);
  const [first] = entries;
  if (!first || hasFiniteVerb(getOpening(content, entries, hasLabel))) return null;
  if (entries.length === 1) return !hasLabel && isSingleProduct(words, first) ? entries : null;
  return hasEnoughProducts(entries.filter(isProduct).length, entries.length)
    ? entries.filter((entry) => !isService(entry))
    : null;
}
