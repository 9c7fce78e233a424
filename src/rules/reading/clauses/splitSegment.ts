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
import { BARE_INFINITIVE_VERBS, CONNECTORS, NOUN_LIKE_VERBS } from '../../vocabulary/clauseWords';
import { MEDICAL_APPOINTMENTS } from '../../vocabulary/medical';
import { PRODUCTS } from '../../vocabulary/products';
import { REPLACEMENT_REQUEST } from '../../vocabulary/requests';
import { CLAUSE_OPENERS, TASK_LEAD_INS, TASK_VERBS } from '../../vocabulary/verbs';
import { describesSameTime } from '../dates/groupTimePhrases';
import { findPurchases } from '../lists/findPurchases';
import { isProductPrefix } from '../lists/splitDictatedList';
import { findPattern, trimStart } from '../tokens';
import { readOpening, startsWithVerb } from './instructions';
import { isContent, isMoment, removeMoments } from './noteTokens';
import type { NoteToken } from './noteTokens';
import { hasFiniteVerb } from './tense';

const CONNECTING_MARKS = new Set(',;-–—…');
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
/** The number of tokens examined on each side of a possible boundary. It keeps the time linear. */
const WINDOW_LENGTH = 16;

/** Describes the tokens on one side of a possible boundary. */
function describeRun(tokens: NoteToken[]) {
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

function isConnector(token: NoteToken | undefined): boolean {
  return CONNECTORS.has(token) || CONNECTING_MARKS.has(token?.text ?? '');
}

/** In "buy milk, water and paint", the last two are things and not verbs. */
function continuesPurchase({ words, isPurchase }: Run): boolean {
  const [first, second] = words;
  if (isPurchase || DEFINITE_DETERMINERS.has(second) || OBJECT_PRONOUNS.has(second)) return false;
  if (PRODUCTS.matchAt(words, 0) === words.length) return true;
  return (PRODUCTS.has(first) || isProductPrefix(first)) && !HOME_TERMS.has(second);
}

function isBoundaryAtConnector(current: Run, next: Run): boolean {
  if (next.words.length === 0 || CORRECTION_MARKERS.matchAt(next.words, 0) > 0) return false;
  // "Wash and dry the towels" is one instruction.
  if (current.isAction && current.body.length === 1 && !current.time) return false;
  if (next.isAction) return !(current.isPurchase && continuesPurchase(next));
  if (SUBJECT_PRONOUNS.has(next.words[0])) return true;
  const hasProduct = PRODUCTS.occursIn(next.words);
  if (findPattern(next.body, REPLACEMENT_REQUEST)) return true;
  if (!current.isAction && !current.hasVerb && !current.time) {
    return Boolean(next.time) && PRODUCTS.occursIn(current.words) && !hasProduct;
  }
  if (next.hasVerb && !(current.isAction && hasProduct && !next.time)) return true;
  if (!next.time)
    return (
      !current.isAction &&
      Boolean(current.time) &&
      PRODUCTS.matchAt(next.words, 0) === next.words.length
    );
  if (current.time && !describesSameTime(current.time.fields, next.time.fields)) return true;
  const hasOwnSubject =
    !(hasProduct && (PRODUCTS.has(next.words.at(-1)) || PREPOSITIONS.occursIn(next.words))) &&
    PRODUCTS.matchAt(next.words, 0) < next.words.length &&
    SUBJECT_LEXICONS.some((lexicon) => lexicon.occursIn(next.words));
  return hasOwnSubject && (current.isPurchase || !current.isAction || next.words.length === 1);
}

/** Finds the start of a new clause in speech with no punctuation. */
function isUnmarkedBoundary(current: Run, previous: NoteToken, following: NoteToken[]): boolean {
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

/** No clause starts inside "salt and vinegar" or directly after "no wait". */
function isInsidePhrase(tokens: NoteToken[], index: number): boolean {
  return (
    PRODUCTS.matchAt(tokens, index - 1) > 1 || CORRECTION_MARKERS.matchAt(tokens, index - 2) === 2
  );
}

function takeUntilConnector(tokens: NoteToken[], startIndex: number): NoteToken[] {
  const window = tokens.slice(startIndex, startIndex + WINDOW_LENGTH);
  const connectorIndex = window.findIndex(isConnector);
  return connectorIndex < 0 ? window : window.slice(0, connectorIndex);
}

/** Splits a run of tokens wherever a new instruction or statement starts. */
export function splitSegment(tokens: NoteToken[]): NoteToken[][] {
  const clauses: NoteToken[][] = [];
  let startIndex = 0;
  let time: Run['time'];

  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    if (!previous) return;
    if (isMoment(previous)) time = previous.time;
    const mayOpenClause =
      isMoment(previous) || TASK_VERBS.has(token) || CLAUSE_OPENERS.matchAt(tokens, index) > 0;
    if (!isConnector(token) && !(mayOpenClause && isContent(token) && !isConnector(previous)))
      return;

    const following = takeUntilConnector(tokens, isConnector(token) ? index + 1 : index);
    if (following.length === 0 || isInsidePhrase(tokens, index)) return;
    const current = {
      ...describeRun(tokens.slice(startIndex, Math.min(index, startIndex + WINDOW_LENGTH))),
      time,
    };
    if (current.body.length === 0) return;
    const isBoundary = isConnector(token)
      ? isBoundaryAtConnector(current, describeRun(following))
      : isUnmarkedBoundary(current, previous, following);
    if (!isBoundary) return;
    clauses.push(tokens.slice(startIndex, index));
    startIndex = index;
    time = undefined;
  });
  return [...clauses, tokens.slice(startIndex)];
}
