import {
  CORRECTION_MARKERS,
  DEFINITE_DETERMINERS,
  LEADING_FILLERS,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
  TRAILING_FILLERS,
} from '../../vocabulary/grammar';
import {
  ADMIN_TERMS,
  EVENT_TERMS,
  HOME_TERMS,
  STORAGE_PLACES,
  UPKEEP_TERMS,
} from '../../vocabulary/household';
import {
  FIRST_OCCURRENCE_WORDS,
  NOUN_LIKE_VERBS,
  TEMPORAL_SUBORDINATORS,
} from '../../vocabulary/clauseWords';
import { MEDICAL_APPOINTMENTS } from '../../vocabulary/medical';
import { PRODUCTS } from '../../vocabulary/products';
import { REPLACEMENT_REQUEST } from '../../vocabulary/requests';
import { SHOPS } from '../../vocabulary/shopping';
import { REPORTING_VERBS } from '../../vocabulary/statementWords';
import { CARRYING_VERBS } from '../../vocabulary/verbs';
import { describesSameTime } from '../dates/groupTimePhrases';
import { hasDay } from '../dates/timeFields';
import { findPurchases, isConsumable, isProduct } from '../lists/findPurchases';
import { findProducts, isProductPrefix } from '../lists/nounPhrases';
import { findPattern, trimEnd, trimStart } from '../tokens';
import { readOpening } from './instructions';
import { isMoment, removeMoments } from './noteTokens';
import type { NoteToken } from './noteTokens';
import { hasFiniteVerb } from './tense';

const SUBJECT_LEXICONS = [EVENT_TERMS, MEDICAL_APPOINTMENTS, UPKEEP_TERMS, ADMIN_TERMS];

/** Describes the tokens on one side of a possible boundary. */
export function describeRun(tokens: NoteToken[]) {
  const words = trimStart(removeMoments(tokens), LEADING_FILLERS);
  const { body, isInstruction } = readOpening(words);
  const subordinatorIndex = words.findIndex(
    (token) => SUBORDINATORS.has(token) || TEMPORAL_SUBORDINATORS.has(token),
  );
  const isPurchase = findPurchases(trimEnd(body, TRAILING_FILLERS)) !== null;
  return {
    words,
    body,
    isPurchase,
    isAction: isInstruction || isPurchase,
    hasVerb: hasFiniteVerb(subordinatorIndex > 0 ? words.slice(0, subordinatorIndex) : words),
    time: tokens.find(isMoment)?.time,
  };
}
export type Run = ReturnType<typeof describeRun>;

/** In "buy milk, water and paint", the last two are items and not verbs. */
function continuesPurchase({ words, isPurchase }: Run): boolean {
  const [first, second] = words;
  if (isPurchase || DEFINITE_DETERMINERS.has(second) || OBJECT_PRONOUNS.has(second)) return false;
  if (PRODUCTS.matchAt(words, 0) === words.length) return true;
  return (
    (PRODUCTS.has(first) ||
      isProductPrefix(first) ||
      (NOUN_LIKE_VERBS.has(first) && isProduct(words))) &&
    !HOME_TERMS.has(second)
  );
}

/** Whether a dated run with no verb, such as "dentist Tuesday", is about something new. */
function hasOwnSubject(current: Run, { words }: Run, connector: NoteToken): boolean {
  const isProduct = findProducts(words).some(
    ({ endIndex }) => endIndex === words.length || PREPOSITIONS.has(words[endIndex]),
  );
  if (isProduct) return false;
  if (current.isPurchase && connector.word !== 'and' && words.length > 1) return true;
  const isObjectList =
    current.isAction &&
    !current.isPurchase &&
    connector.word === 'and' &&
    (words.length > 1 || (UPKEEP_TERMS.has(words[0]) && HOME_TERMS.has(current.words.at(-1))));
  return !isObjectList && SUBJECT_LEXICONS.some((lexicon) => lexicon.occursIn(words));
}

/** True for "dentist Tuesday, milk" and "ring the bank, milk", and false for "pack hats, milk". */
function startsShoppingList(current: Run, { words }: Run, connector: NoteToken): boolean {
  if (!current.isAction) return Boolean(current.time) && trimStart(words, PRODUCTS).length === 0;
  const takesObjectList =
    current.isPurchase ||
    CARRYING_VERBS.has(current.body[0]) ||
    PRODUCTS.has(current.words.at(-1)) ||
    STORAGE_PLACES.has(current.words.at(-1));
  if (takesObjectList || connector.text !== ',' || DEFINITE_DETERMINERS.has(words[0])) return false;
  return isConsumable(words) || (isProduct(words) && SHOPS.occursIn(words));
}

export function isBoundaryAtConnector(current: Run, next: Run, connector: NoteToken): boolean {
  if (next.words.length === 0 || CORRECTION_MARKERS.matchAt(next.words, 0) > 0) return false;
  // "Wash and dry the towels" is one instruction.
  if (current.isAction && current.body.length === 1 && !current.time) return false;
  const isInList =
    current.isPurchase ||
    (!current.isAction && !current.hasVerb && PRODUCTS.occursIn(current.words));
  if (next.isAction) return !(isInList && continuesPurchase(next));
  // After "the garage rang" comes the news, which has its own tense.
  if (SUBJECT_PRONOUNS.has(next.words[0]) || REPORTING_VERBS.has(current.words.at(-1))) return true;
  const hasProduct = PRODUCTS.occursIn(next.words);
  if (findPattern(next.body, REPLACEMENT_REQUEST)) return true;
  if (!current.isAction && !current.hasVerb && !current.time) {
    return Boolean(next.time) && PRODUCTS.occursIn(current.words) && !hasProduct;
  }
  // "Monthly, due on the 5th" is one repeat.
  const awaitsFirstDay = current.time?.fields.interval && !hasDay(current.time.fields);
  if (awaitsFirstDay && next.time && FIRST_OCCURRENCE_WORDS.has(next.words[0])) return false;
  // In "get the oil changed and the tyres checked", the last word is a participle.
  const isObject =
    current.isAction &&
    !next.time &&
    (hasProduct || (current.body[0]?.word === 'get' && !hasFiniteVerb(next.words.slice(0, -1))));
  if (next.hasVerb && !isObject) return true;
  if (!next.time) return startsShoppingList(current, next, connector);
  if (current.time && !describesSameTime(current.time.fields, next.time.fields)) return true;
  return hasOwnSubject(current, next, connector);
}
