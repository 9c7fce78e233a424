import {
  DEFINITE_DETERMINERS,
  LEADING_FILLERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../vocabulary/grammar';
import { ADMIN_TERMS, EVENT_TERMS, UPKEEP_TERMS } from '../../vocabulary/household';
import { defineWords } from '../../vocabulary/lexicon';
import { MEDICAL_TERMS } from '../../vocabulary/medical';
import { PRODUCTS } from '../../vocabulary/products';
import { SPEAKER_WORDS, TASK_LEAD_INS, TASK_VERBS } from '../../vocabulary/verbs';
import { isPunctuation, skipFillers } from '../tokens';
import type { Token } from '../tokens';

const NOUN_LEXICONS = [PRODUCTS, EVENT_TERMS, UPKEEP_TERMS, ADMIN_TERMS, MEDICAL_TERMS];
const OBJECT_STARTS = [DEFINITE_DETERMINERS, OBJECT_PRONOUNS, SUBJECT_PRONOUNS, PARTICLES];
const LINKING_VERBS = defineWords(
  'is, are, was, were, has, due, closes, opens, expires, renews, starts, ends, coming, needs, keeps',
);
const OBLIGATIONS = defineWords('need to, have to, got to, gotta, remember to, forget to, sure to');
const MAX_SUBJECT_LENGTH = 5;

/** Whether the first word is the start of a subject, as in "water bill is due". */
function startsWithSubject(words: readonly Token[]): boolean {
  let hasPreposition = false;
  for (const token of words.slice(1, MAX_SUBJECT_LENGTH + 1)) {
    if (LINKING_VERBS.has(token)) return words[0]?.word !== 'pay';
    hasPreposition ||= PREPOSITIONS.has(token) && !PARTICLES.has(token);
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
  return NOUN_LEXICONS.every((lexicon) => lexicon.matchAt(words, 0) <= verbLength);
}

interface Opening {
  /** The words after "um, I really need to". */
  body: Token[];
  isInstruction: boolean;
}

export function readOpening(words: readonly Token[]): Opening {
  const contentIndex = skipFillers(words, 0, LEADING_FILLERS);
  const bodyIndex = skipFillers(words, 0, TASK_LEAD_INS, LEADING_FILLERS, SPEAKER_WORDS);
  const body = words.slice(bodyIndex);
  const leadIn = words.slice(contentIndex, bodyIndex);
  // "I walk on Tuesdays" has a verb but gives no instruction.
  const isImperative =
    (leadIn.length === 0 || TASK_LEAD_INS.occursIn(leadIn)) && startsWithVerb(body);
  return { body, isInstruction: isImperative || (OBLIGATIONS.occursIn(leadIn) && body.length > 0) };
}
