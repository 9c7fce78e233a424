import {
  CORRECTION_MARKERS,
  DEFINITE_DETERMINERS,
  LEADING_FILLERS,
  NEGATIONS,
  PARTICLES,
  PEOPLE,
  PREPOSITIONS,
  PRESENT_VERBS,
  QUESTION_STARTS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../vocabulary/grammar';
import { ADMIN_TERMS, HOME_TERMS } from '../../vocabulary/household';
import {
  BARE_INFINITIVE_VERBS,
  NOUN_LIKE_VERBS,
  PURCHASE_VERBS,
} from '../../vocabulary/clauseWords';
import { MEDICAL_APPOINTMENTS } from '../../vocabulary/medical';
import { PRODUCTS } from '../../vocabulary/products';
import { CLAUSE_OPENERS, TASK_LEAD_INS } from '../../vocabulary/verbs';
import { describesSameTime } from '../dates/groupTimePhrases';
import { isProduct } from '../lists/findPurchases';
import { isPlural, isProductPrefix } from '../lists/nounPhrases';
import { describeRun } from './boundaries';
import type { Run } from './boundaries';
import { startsWithVerb } from './instructions';
import type { NoteToken } from './noteTokens';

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
  const next = describeRun(following);
  const opensPurchase =
    PURCHASE_VERBS.has(following[0]) &&
    next.isPurchase &&
    !BARE_INFINITIVE_VERBS.has(current.body[0]);
  if (opensPurchase || CLAUSE_OPENERS.matchAt(following, 0) > 0)
    return (
      isComplete && !PRESENT_VERBS.has(previous) && QUESTION_STARTS.matchAt(current.body, 0) === 0
    );
  if (previous.time) {
    if (PREPOSITIONS.has(following[0]) || SUBORDINATORS.has(following[0])) return false;
    if (next.isAction && next.body.length > 1) return true;
    return next.time !== undefined && !describesSameTime(previous.time.fields, next.time.fields);
  }
  if (!current.isAction || !isComplete || isProductPrefix(previous) || !startsWithVerb(following))
    return false;
  if (BARE_INFINITIVE_VERBS.has(current.body[0])) return false;
  const object = following[PARTICLES.has(following[1]) && !PREPOSITIONS.has(following[1]) ? 2 : 1];
  if (DEFINITE_DETERMINERS.has(object)) return true;
  const isNounLike = PRODUCTS.has(following[0]) || NOUN_LIKE_VERBS.has(following[0]);
  if (isNounLike || PARTICLES.has(previous) || !object) return false;
  // A plural ends its noun phrase, so a verb after it is no part of a name.
  return (
    (current.isPurchase && isPlural(previous) && !isProduct(following)) ||
    OBJECT_LEXICONS.some((lexicon) => lexicon.has(object))
  );
}
