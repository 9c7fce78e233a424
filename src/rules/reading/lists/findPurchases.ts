import {
  DEFINITE_DETERMINERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PEOPLE,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
} from '../../vocabulary/grammar';
import { ADMIN_TERMS, EVENT_TERMS } from '../../vocabulary/household';
import {
  CAUSATIVE_PARTICIPLES,
  INDEFINITE_ARTICLES,
  RESTOCK_WORDS,
} from '../../vocabulary/listWords';
import { MEDICAL_APPOINTMENTS } from '../../vocabulary/medical';
import { PRODUCTS } from '../../vocabulary/products';
import { PURCHASE_CUES } from '../../vocabulary/requests';
import { COLLECTION_POINTS, NON_PRODUCTS, SHOPS } from '../../vocabulary/shopping';
import { hasFiniteVerb } from '../clauses/tense';
import { findPattern, isCapitalised, joinTokens, tokeniseText } from '../tokens';
import type { Token } from '../tokens';
import { findProducts, isProductPrefix, isQuantity } from './splitDictatedList';
import { splitList } from './splitList';

const NON_PRODUCT_LEXICONS = [NON_PRODUCTS, MEDICAL_APPOINTMENTS, ADMIN_TERMS, PEOPLE];

/** Returns the words of `entry` before its first preposition or bracket. */
function getNounPhrase(entry: readonly Token[]): readonly Token[] {
  const endIndex = entry.findIndex((token) => PREPOSITIONS.has(token) || token.text === '(');
  return endIndex < 0 ? entry : entry.slice(0, endIndex);
}

/** Whether the head of `entry` is a known product: true for "oat milk x2", false for "water bill". */
function isProduct(entry: readonly Token[]): boolean {
  const nounPhrase = getNounPhrase(entry);
  const head = findProducts(nounPhrase).at(-1);
  return (
    head !== undefined &&
    nounPhrase
      .slice(head.endIndex)
      .every((token) => isProductPrefix(token) || /^x\d*$/.test(token.word))
  );
}

/** Whether `object` is something that a shop could sell, unlike "a haircut" or "the car washed". */
function isThing(object: readonly Token[], entry: readonly Token[]): boolean {
  const [first] = object;
  const nounPhrase = getNounPhrase(entry);
  const last = nounPhrase.at(-1);
  if (!last || PARTICLES.has(first) || OBJECT_PRONOUNS.has(first)) return false;
  if (
    CAUSATIVE_PARTICIPLES.occursIn(entry.slice(1, nounPhrase.length + 1)) &&
    !PRODUCTS.has(entry.at(-1))
  )
    return false;
  if (isProduct(entry)) return true;
  const hasServiceHead = NON_PRODUCT_LEXICONS.some(
    (lexicon) => lexicon.has(last) || lexicon.matchAt(nounPhrase, nounPhrase.length - 2) === 2,
  );
  const isName = nounPhrase.length === 1 && isCapitalised(first) && PREPOSITIONS.has(object[1]);
  return (
    !hasServiceHead && !isName && !DEFINITE_DETERMINERS.has(first) && !/[^e]ed$/.test(last.word)
  );
}

/** Removes "Dad" from "Dad some slippers". */
function removeRecipient(object: Token[]): Token[] {
  const [first, second] = object;
  const isPerson =
    PEOPLE.has(first) || (isCapitalised(first) && !PRODUCTS.has(first) && !isQuantity(first));
  return isPerson && (RESTOCK_WORDS.has(second) || INDEFINITE_ARTICLES.has(second))
    ? object.slice(1)
    : object;
}

/** Turns the subject of "the milk's nearly gone" into "the milk". */
function removeContraction(subject: Token[]): Token[] {
  return tokeniseText(joinTokens(subject).replace(/['’]s$/, ''));
}

/** Returns the things that `body` says to buy, or null if it has no wording for a purchase. */
export function findPurchases(body: readonly Token[], isDelimited = false): Token[][] | null {
  for (const { pattern, evidence } of PURCHASE_CUES) {
    const cue = findPattern(body, pattern);
    if (!cue) continue;
    const object =
      cue.startIndex === 0
        ? removeRecipient(body.slice(cue.endIndex))
        : removeContraction(body.slice(0, cue.startIndex));
    const entries = splitList(object, isDelimited);
    const isCollection = body[0]?.word.startsWith('pick') ?? false;
    const isErrand =
      COLLECTION_POINTS.occursIn(object) ||
      (isCollection && entries.length === 1 && DEFINITE_DETERMINERS.has(object[0]));
    const things = isErrand ? [] : entries.filter((entry) => isThing(object, entry));
    const isKnown =
      things.some(isProduct) ||
      RESTOCK_WORDS.matchAt(object, 0) > 0 ||
      (isCollection && (SHOPS.occursIn(object) || isQuantity(object[0])));
    const hasEvidence = {
      none: entries.length > 0,
      thing: things.length > 0,
      product: things.length > 0 && isKnown,
    };
    if (hasEvidence[evidence]) return entries;
  }
  return null;
}

/** Returns the entries of a list of products that has no verb, such as "milk, eggs, kitchen roll". */
export function findBareProducts(words: readonly Token[], isDelimited: boolean): Token[][] | null {
  const isRestock = RESTOCK_WORDS.matchAt(words, 0) > 0;
  if ((!isRestock && !PRODUCTS.occursIn(words)) || SUBJECT_PRONOUNS.has(words[0])) return null;
  const colonIndex = words.findIndex(({ text }) => text === ':');
  const entries = splitList(words.slice(colonIndex + 1), isDelimited);
  const [firstEntry] = entries;
  // Further into a long list, a word such as "whipped" or "can" is no verb.
  const isLongList = entries.length > 2 && (colonIndex >= 0 || isProduct(firstEntry ?? []));
  const opening = isLongList
    ? words.slice(
        colonIndex + 1,
        words.findIndex((token) => token === entries[1]?.[0]),
      )
    : words;
  if (!firstEntry || hasFiniteVerb(opening)) return null;
  if (entries.length > 1)
    return entries.filter(isProduct).length * 2 >= entries.length ? entries : null;
  // "Batteries in the top drawer" and "shoe size 4" record a fact about a thing.
  const isPlaced = words.some(
    (token) => PREPOSITIONS.has(token) && !/^f(?:or|rom)$/.test(token.word),
  );
  const isRecord =
    words.some(({ word }) => /^(?:size|\d{3,})$/.test(word)) && !PRODUCTS.has(words.at(-1));
  if (colonIndex >= 0 || isRecord || (isPlaced && !SHOPS.occursIn(words))) return null;
  const isNewThing =
    isRestock &&
    isThing(words, firstEntry) &&
    !EVENT_TERMS.has(firstEntry.at(-1)) &&
    !/\d/.test(firstEntry.at(-1)?.word ?? '');
  return isNewThing || isProduct(firstEntry) ? entries : null;
}
