import {
  CORRECTION_MARKERS,
  DEFINITE_DETERMINERS,
  LEADING_FILLERS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PEOPLE,
  PREPOSITIONS,
  PRESENT_VERBS,
  QUESTION_STARTS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../vocabulary/grammar';
import { ADMIN_TERMS, EVENT_TERMS, HOME_TERMS, UPKEEP_TERMS } from '../../vocabulary/household';
import {
  BARE_INFINITIVE_VERBS,
  FIRST_OCCURRENCE_WORDS,
  NOUN_LIKE_VERBS,
} from '../../vocabulary/clauseWords';
import { MEDICAL_APPOINTMENTS } from '../../vocabulary/medical';
import { PRODUCTS } from '../../vocabulary/products';
import { REPLACEMENT_REQUEST } from '../../vocabulary/requests';
import { CLAUSE_OPENERS, TASK_LEAD_INS } from '../../vocabulary/verbs';
import { describesSameTime } from '../dates/groupTimePhrases';
import { hasDay } from '../dates/timeFields';
import { findPurchases } from '../lists/findPurchases';
import { findProducts, isProductPrefix } from '../lists/splitDictatedList';
import { findPattern, trimStart } from '../tokens';
import { readOpening, startsWithVerb } from './instructions';
import { isMoment, removeMoments } from './noteTokens';
import type { NoteToken } from './noteTokens';
import { hasFiniteVerb } from './tense';

const SUBJECT_LEXICONS = [EVENT_TERMS, MEDICAL_APPOINTMENTS, UPKEEP_TERMS, ADMIN_TERMS];
const OBJECT_LEXICONS = [PEOPLE, HOME_TERMS, MEDICAL_APPOINTMENTS, ADMIN_TERMS];
/** A clause cannot end with one of these words. */
const NON_FINAL_WORDS = [
  DEFINITE_DETERMINERS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
  NEGATIONS,
  TASK_LEAD_INS,
  LEADING_FILLERS,
];

/** Describes the tokens on one side of a possible boundary. */
export function describeRun(tokens: NoteToken[]) {
  const words = trimStart(removeMoments(tokens), LEADING_FILLERS);
  const { body, isInstruction } = readOpening(words);
  const subordinatorIndex = SUBORDINATORS.findIndex(words);
  const isPurchase = findPurchases(body) !== null;
  return {
    words,
    body,
    isPurchase,
    isAction: isInstruction || isPurchase,
    hasVerb: hasFiniteVerb(subordinatorIndex > 0 ? words.slice(0, subordinatorIndex) : words),
    time: tokens.find(isMoment)?.time,
  };
}
type Run = ReturnType<typeof describeRun>;

/** In "buy milk, water and paint", the last two are things and not verbs. */
function continuesPurchase({ words, isPurchase }: Run): boolean {
  const [first, second] = words;
  if (isPurchase || DEFINITE_DETERMINERS.has(second) || OBJECT_PRONOUNS.has(second)) return false;
  if (PRODUCTS.matchAt(words, 0) === words.length) return true;
  return (PRODUCTS.has(first) || isProductPrefix(first)) && !HOME_TERMS.has(second);
}

/** Whether a dated run with no verb, such as "dentist Tuesday", is about something new. */
function hasOwnSubject(current: Run, { words }: Run, connector: NoteToken): boolean {
  const isProduct = findProducts(words).some(
    ({ endIndex }) => endIndex === words.length || PREPOSITIONS.has(words[endIndex]),
  );
  if (isProduct) return false;
  if (current.isPurchase && connector.word !== 'and' && words.length > 1) return true;
  const isObjectList =
    current.isAction && !current.isPurchase && connector.word === 'and' && words.length > 1;
  return !isObjectList && SUBJECT_LEXICONS.some((lexicon) => lexicon.occursIn(words));
}

export function isBoundaryAtConnector(current: Run, next: Run, connector: NoteToken): boolean {
  if (next.words.length === 0 || CORRECTION_MARKERS.matchAt(next.words, 0) > 0) return false;
  // "Wash and dry the towels" is one instruction.
  if (current.isAction && current.body.length === 1 && !current.time) return false;
  const isInList =
    current.isPurchase ||
    (!current.isAction && !current.hasVerb && PRODUCTS.occursIn(current.words));
  if (next.isAction) return !(isInList && continuesPurchase(next));
  if (SUBJECT_PRONOUNS.has(next.words[0])) return true;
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
  if (!next.time)
    return (
      !current.isAction &&
      Boolean(current.time) &&
      PRODUCTS.matchAt(next.words, 0) === next.words.length
    );
  if (current.time && !describesSameTime(current.time.fields, next.time.fields)) return true;
  return hasOwnSubject(current, next, connector);
}

/** Finds the start of a new clause in speech with no punctuation. */
export function isUnmarkedBoundary(
  current: Run,
  previous: NoteToken,
  following: NoteToken[],
): boolean {
  if (
    NON_FINAL_WORDS.some((lexicon) => lexicon.has(previous)) ||
    CORRECTION_MARKERS.matchAt(following, 0) > 0
  )
    return false;
  const isComplete =
    (current.isAction && current.body.length > 1) || current.hasVerb || Boolean(current.time);
  if (CLAUSE_OPENERS.matchAt(following, 0) > 0)
    return (
      isComplete && !PRESENT_VERBS.has(previous) && QUESTION_STARTS.matchAt(current.body, 0) === 0
    );
  if (previous.time) {
    if (PREPOSITIONS.has(following[0]) || SUBORDINATORS.has(following[0])) return false;
    const next = describeRun(following);
    if (next.isAction && next.body.length > 1) return true;
    return next.time !== undefined && !describesSameTime(previous.time.fields, next.time.fields);
  }
  if (!current.isAction || !isComplete || isProductPrefix(previous) || !startsWithVerb(following))
    return false;
  if (BARE_INFINITIVE_VERBS.has(current.body[0])) return false;
  const object = following[PARTICLES.has(following[1]) && !PREPOSITIONS.has(following[1]) ? 2 : 1];
  if (DEFINITE_DETERMINERS.has(object)) return true;
  const isNounLike = PRODUCTS.has(following[0]) || NOUN_LIKE_VERBS.has(following[0]);
  return (
    !isNounLike &&
    !PARTICLES.has(previous) &&
    OBJECT_LEXICONS.some((lexicon) => lexicon.has(object))
  );
}
