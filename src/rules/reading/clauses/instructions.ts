import {
  DEFINITE_DETERMINERS,
  FUNCTION_WORDS,
  LEADING_FILLERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../vocabulary/grammar';
import { ADMIN_TERMS, EVENT_TERMS, UPKEEP_TERMS } from '../../vocabulary/household';
import {
  ADVERBIAL_STARTS,
  LINKING_VERBS,
  OBLIGATIONS,
  PAST_ADVERBS,
  UNINFLECTED_VERBS,
} from '../../vocabulary/clauseWords';
import { MEDICAL_TERMS } from '../../vocabulary/medical';
import { PRODUCTS } from '../../vocabulary/products';
import { REPORTED_REQUEST } from '../../vocabulary/requests';
import {
  MAIN_CLAUSE_STARTS,
  NON_INSTRUCTIONS,
  SPEAKER_WORDS,
  TASK_LEAD_INS,
  TASK_VERBS,
} from '../../vocabulary/verbs';
import { findPattern, isNumeric, isPunctuation, skipFillers } from '../tokens';
import type { Token } from '../tokens';
import { hasFiniteVerb } from './tense';

const NOUN_LEXICONS = [PRODUCTS, EVENT_TERMS, UPKEEP_TERMS, ADMIN_TERMS, MEDICAL_TERMS];
const OBJECT_STARTS = [DEFINITE_DETERMINERS, OBJECT_PRONOUNS, SUBJECT_PRONOUNS, PARTICLES];
const MAX_SUBJECT_LENGTH = 5;

/** Whether the first word is the start of a subject, as in "water bill is due". */
function startsWithSubject(words: readonly Token[]): boolean {
  const isNoun = NOUN_LEXICONS.some((lexicon) => lexicon.has(words[0]));
  if (isNoun && hasFiniteVerb(words.slice(1, 2)) && words[1]?.word !== 'will') return true;
  let hasPreposition = false;
  for (const token of words.slice(1, MAX_SUBJECT_LENGTH + 1)) {
    if (LINKING_VERBS.has(token)) {
      return words[0]?.word !== 'pay' && !(token.word === 'will' && token === words[1]);
    }
    hasPreposition ||= PREPOSITIONS.has(token) && (token !== words[1] || token.word === 'to');
    const startsObject = !hasPreposition && OBJECT_STARTS.some((lexicon) => lexicon.has(token));
    const endsClause =
      isPunctuation(token) || /^(?:and|before|after)$/.test(token.word) || SUBORDINATORS.has(token);
    if (startsObject || endsClause) return false;
  }
  return false;
}

/** Whether `words` start with a verb in the imperative, and not a noun that is spelt like one. */
export function startsWithVerb(words: readonly Token[]): boolean {
  const verbLength = TASK_VERBS.matchAt(words, 0);
  if (verbLength === 0 || startsWithSubject(words)) return false;
  const startsList = PRODUCTS.has(words[0]) && words[1]?.text === ',';
  const isPast = UNINFLECTED_VERBS.has(words[0]) && PAST_ADVERBS.has(words.at(-1));
  if (startsList || isPast || NON_INSTRUCTIONS.matchAt(words, 0) > 0) return false;
  return NOUN_LEXICONS.every((lexicon) => lexicon.matchAt(words, 0) <= verbLength);
}

/** A plain lower-case word before "the" is a verb, as in "creosote the fence". */
function startsWithUnknownVerb(words: readonly Token[]): boolean {
  const [first, second] = words;
  if (!/^(?:the|my|our)$/.test(second?.word ?? '') || !/^[a-z-]{4,}$/.test(first?.text ?? '')) {
    return false;
  }
  const isOtherWord =
    /(?:ing|ly|s)$/.test(first?.word ?? '') ||
    [...NOUN_LEXICONS, ...FUNCTION_WORDS].some((lexicon) => lexicon.has(first));
  return (
    !isOtherWord &&
    !hasFiniteVerb(words) &&
    !words.some(isNumeric) &&
    !/^(?:love|hate|half)$/.test(first?.word ?? '')
  );
}

/** Returns the index after "for the party" in "for the party we need cups". */
function skipAdverbial(words: readonly Token[], startIndex: number): number {
  if (!ADVERBIAL_STARTS.has(words[startIndex])) return startIndex;
  const mainIndex = words.findIndex(
    (_, index) =>
      MAIN_CLAUSE_STARTS.matchAt(words, index) > 0 && !SUBJECT_PRONOUNS.has(words[index - 1]),
  );
  return Math.max(startIndex, mainIndex);
}

/** Returns the index of "to" in "Mum asked me to get stamps". */
function skipRequester(words: readonly Token[], startIndex: number): number {
  const opening = words.slice(startIndex, startIndex + MAX_SUBJECT_LENGTH + 1);
  const request = findPattern(opening, REPORTED_REQUEST);
  return startIndex + (request?.endIndex ?? 0);
}

interface Opening {
  /** The words after "um, I really need to". */
  body: Token[];
  isInstruction: boolean;
}

export function readOpening(words: readonly Token[]): Opening {
  const contentIndex = skipRequester(
    words,
    skipAdverbial(words, skipFillers(words, 0, LEADING_FILLERS)),
  );
  const bodyIndex = skipFillers(words, contentIndex, TASK_LEAD_INS, LEADING_FILLERS, SPEAKER_WORDS);
  const body = words.slice(bodyIndex);
  const leadIn = words.slice(contentIndex, bodyIndex);
  // "I walk on Tuesdays" has a verb but gives no instruction.
  const isImperative =
    (leadIn.length === 0 || TASK_LEAD_INS.occursIn(leadIn)) &&
    (startsWithVerb(body) || startsWithUnknownVerb(body));
  const isInfinitive = leadIn[0]?.word === 'to' && !DEFINITE_DETERMINERS.has(body[0]);
  return {
    body,
    isInstruction:
      isImperative || ((isInfinitive || OBLIGATIONS.occursIn(leadIn)) && body.length > 0),
  };
}
