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
  DOUBTS,
  NOUN_LIKE_VERBS,
  OPENER_SUBJECTS,
  PURCHASE_VERBS,
} from '../../vocabulary/clauseWords';
import { MEDICAL_APPOINTMENTS } from '../../vocabulary/medical';
import { PRODUCTS } from '../../vocabulary/products';
import { CLAUSE_OPENERS, TASK_LEAD_INS } from '../../vocabulary/verbs';
import { describesSameTime } from '../dates/groupTimePhrases';
import { isProduct } from '../lists/findPurchases';
import { isPlural, isProductPrefix, isQuantity } from '../lists/nounPhrases';
import { describeRun } from './boundaries';
import type { Run } from './boundaries';
import { startsWithVerb } from './instructions';
import type { NoteToken } from './noteTokens';

const MAX_OBJECT_LENGTH = 3;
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

function isComplete({ isAction, body, hasVerb, time }: Run): boolean {
  return (isAction && body.length > 1) || hasVerb || Boolean(time);
}

/** Whether `following` starts with wording such as "we need" or "get some rice". */
function hasOpener(current: Run, following: NoteToken[]): boolean {
  if (CLAUSE_OPENERS.matchAt(following, 0) > 0) return true;
  return (
    PURCHASE_VERBS.has(following[0]) &&
    !BARE_INFINITIVE_VERBS.has(current.body[0]) &&
    (isQuantity(following[1]) || PRODUCTS.occursIn(following.slice(1, MAX_OBJECT_LENGTH + 1)))
  );
}

/** An opener with its own subject can follow any words but a question or a doubt: "I see we need". */
function canPrecedeOpener(current: Run, previous: NoteToken, following: NoteToken[]): boolean {
  const isOpen = PRESENT_VERBS.has(previous) || QUESTION_STARTS.matchAt(current.body, 0) > 0;
  if (isOpen || previous.word === 'do' || DOUBTS.occursIn(current.words.slice(-2))) return false;
  return isComplete(current) || OPENER_SUBJECTS.occursIn(following.slice(0, 2));
}

/** Whether the verb that starts `following` gives a new instruction, as in "mop the hall ring Jo". */
function startsNextInstruction(current: Run, previous: NoteToken, following: NoteToken[]): boolean {
  if (isProductPrefix(previous) || BARE_INFINITIVE_VERBS.has(current.body[0])) return false;
  const object = following[PARTICLES.has(following[1]) && !PREPOSITIONS.has(following[1]) ? 2 : 1];
  if (DEFINITE_DETERMINERS.has(object)) return true;
  const isNounLike = PRODUCTS.has(following[0]) || NOUN_LIKE_VERBS.has(following[0]);
  if (isNounLike || PARTICLES.has(previous) || !object) return false;
  // A plural ends its noun phrase, so a verb after it is no part of a name.
  const endsList = current.isPurchase && isPlural(previous) && !isProduct(following);
  return endsList || OBJECT_LEXICONS.some((lexicon) => lexicon.has(object));
}

/** Finds the start of a new clause in speech with no punctuation. */
export function isUnmarkedBoundary(
  current: Run,
  previous: NoteToken,
  following: NoteToken[],
): boolean {
  const isUnfinished = NON_FINAL_WORDS.some((lexicon) => lexicon.has(previous));
  if (isUnfinished || CORRECTION_MARKERS.matchAt(following, 0) > 0) return false;
  if (hasOpener(current, following)) return canPrecedeOpener(current, previous, following);
  if (previous.time) {
    if (PREPOSITIONS.has(following[0]) || SUBORDINATORS.has(following[0])) return false;
    const next = describeRun(following);
    if (next.isAction && next.body.length > 1) return true;
    return next.time !== undefined && !describesSameTime(previous.time.fields, next.time.fields);
  }
  return (
    current.isAction &&
    isComplete(current) &&
    startsWithVerb(following) &&
    startsNextInstruction(current, previous, following)
  );
}
