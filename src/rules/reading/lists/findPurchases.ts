import {
  DEFINITE_DETERMINERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PEOPLE,
  POSSESSIVES,
  PREPOSITIONS,
} from '../../vocabulary/grammar';
import { ADMIN_TERMS } from '../../vocabulary/household';
import {
  CAUSATIVE_PARTICIPLES,
  INDEFINITE_ARTICLES,
  RESTOCK_WORDS,
} from '../../vocabulary/listWords';
import { MEDICAL_APPOINTMENTS } from '../../vocabulary/medical';
import { findProductAisle, PRODUCTS } from '../../vocabulary/products';
import { PURCHASE_CUES } from '../../vocabulary/purchaseCues';
import { COLLECTION_POINTS, NON_PRODUCTS, SHOPS } from '../../vocabulary/shopping';
import { findPattern, isCapitalised, joinTokens, splitTokens, tokeniseText } from '../tokens';
import type { Token } from '../tokens';
import {
  findProducts,
  getNounPhrase,
  isPersonName,
  isProductPrefix,
  isQuantity,
} from './nounPhrases';
import type { ListStyle } from './splitDictatedList';
import { splitList } from './splitList';

const NON_PRODUCT_LEXICONS = [NON_PRODUCTS, MEDICAL_APPOINTMENTS, ADMIN_TERMS, PEOPLE];

/** Whether the head of `entry` is a known product: true for "oat milk x2", false for "water bill". */
export function isProduct(entry: readonly Token[]): boolean {
  const nounPhrase = getNounPhrase(entry);
  const head = findProducts(nounPhrase).at(-1);
  return (
    head !== undefined &&
    ADMIN_TERMS.matchAt(nounPhrase, head.startIndex - 1) < 2 &&
    nounPhrase
      .slice(head.endIndex)
      .every((token) => isProductPrefix(token) || /^x\d*$/.test(token.word))
  );
}

export function isConsumable(entry: readonly Token[]): boolean {
  return isProduct(entry) && findProductAisle(joinTokens(entry)) !== 'other';
}

/** Whether the head of `entry` is known to be nothing that a shop stocks. */
export function isService(entry: readonly Token[]): boolean {
  const nounPhrase = getNounPhrase(entry);
  return (
    !isProduct(entry) &&
    NON_PRODUCT_LEXICONS.some(
      (lexicon) =>
        lexicon.has(nounPhrase.at(-1)) || lexicon.matchAt(nounPhrase, nounPhrase.length - 2) === 2,
    )
  );
}

/** Whether `object` is something that a shop could sell, unlike "a haircut" or "the car washed". */
export function isPurchasable(object: readonly Token[], entry: readonly Token[]): boolean {
  const [first] = object;
  const nounPhrase = getNounPhrase(entry);
  const last = nounPhrase.at(-1);
  const isPronoun = OBJECT_PRONOUNS.has(first) && !POSSESSIVES.has(first);
  if (!last || PARTICLES.has(first) || isPronoun) return false;
  if (
    CAUSATIVE_PARTICIPLES.occursIn(entry.slice(1, nounPhrase.length + 1)) &&
    !PRODUCTS.has(entry.at(-1))
  ) {
    return false;
  }
  if (isProduct(entry)) return true;
  const isName = nounPhrase.length === 1 && isCapitalised(first) && PREPOSITIONS.has(object[1]);
  return (
    !isService(entry) && !isName && !DEFINITE_DETERMINERS.has(first) && !/[^e]ed$/.test(last.word)
  );
}

/** Removes "Dad" from "Dad some slippers". */
function removeRecipient(object: Token[]): Token[] {
  const endIndex = object.findIndex(
    (token) =>
      !(isPersonName(token) || OBJECT_PRONOUNS.has(token) || DEFINITE_DETERMINERS.has(token)),
  );
  const [last, next] = [object[endIndex - 1], object[endIndex]];
  const isRecipient = isPersonName(last) || OBJECT_PRONOUNS.has(last);
  return isRecipient && (RESTOCK_WORDS.has(next) || INDEFINITE_ARTICLES.has(next))
    ? object.slice(endIndex)
    : object;
}

/** Turns the subject of "the milk's nearly gone" into "the milk". */
export function removeContraction(subject: Token[]): Token[] {
  return tokeniseText(joinTokens(subject).replace(/['’]s$/, ''));
}

/** Returns the items that `body` says to buy, or null if it has no wording for a purchase. */
export function findPurchases(
  body: readonly Token[],
  style: ListStyle = 'dictated',
): Token[][] | null {
  for (const { pattern, evidence } of PURCHASE_CUES) {
    const cue = findPattern(body, pattern);
    if (!cue) continue;
    const object =
      cue.startIndex === 0
        ? removeRecipient(body.slice(cue.endIndex))
        : removeContraction(body.slice(0, cue.startIndex));
    // "No onions or garlic" lacks both.
    const isNegative =
      findPattern(body.slice(0, cue.endIndex), /\b(?:no|not|dont|havent) /) !== null;
    const entries = splitTokens(object, ({ word }) => isNegative && word === 'or').flatMap((part) =>
      splitList(part, style),
    );
    const isCollection = body[0]?.word.startsWith('pick') ?? false;
    const isErrand =
      COLLECTION_POINTS.occursIn(object) ||
      (isCollection && entries.length === 1 && DEFINITE_DETERMINERS.has(object[0]));
    const purchases = isErrand ? [] : entries.filter((entry) => isPurchasable(object, entry));
    const isKnown =
      purchases.some(isProduct) ||
      RESTOCK_WORDS.occursIn(getNounPhrase(object)) ||
      (isCollection && (SHOPS.occursIn(object) || isQuantity(object[0])));
    const hasEvidence = {
      none: entries.length > 0,
      purchasable: purchases.length > 0,
      product: purchases.length > 0 && isKnown,
      consumable: evidence === 'consumable' && purchases.some(isConsumable),
    };
    if (hasEvidence[evidence]) return entries;
  }
  return null;
}
