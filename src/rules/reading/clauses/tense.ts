import {
  IRREGULAR_PAST_VERBS,
  NON_PAST_WORDS,
  PARTICIPLE_CUES,
  POSSESSIVES,
  PRESENT_VERBS,
} from '../../vocabulary/grammar';
import { EVENT_TERMS } from '../../vocabulary/household';
import {
  BOOKINGS,
  CAUSATIVE_VERBS,
  INFINITIVE_MARKERS,
  PAST_INFINITIVE_VERBS,
  PREDICATE_STARTS,
  RESCHEDULING_VERBS,
} from '../../vocabulary/clauseWords';
import { BODY_TERMS, MEDICAL_APPOINTMENTS } from '../../vocabulary/medical';
import { PRODUCTS } from '../../vocabulary/products';
import { PRODUCT_MODIFIERS } from '../../vocabulary/shopping';
import { TASK_VERBS } from '../../vocabulary/verbs';
import { findPattern } from '../tokens';
import type { Token } from '../tokens';

type Tense = 'past' | 'present';

const MAX_OBJECT_LENGTH = 4;
/** These hold the nouns that look like verbs: "Ola's swimming", "Dad's dressing". */
const GERUND_NOUNS = [EVENT_TERMS, PRODUCTS, BODY_TERMS];
const ARRANGEMENTS = [EVENT_TERMS, MEDICAL_APPOINTMENTS, BOOKINGS];

/** True for "we're" and "the car's in", and false for the possessive in "the car's keys". */
function isContractedVerb({ text }: Token, next: Token | undefined): boolean {
  if (!/['’](?:s|re)$/i.test(text)) return false;
  const isProgressive =
    /\w{2}ing$/.test(next?.word ?? '') && !GERUND_NOUNS.some((lexicon) => lexicon.has(next));
  return /re$/i.test(text) || isProgressive || PREDICATE_STARTS.has(next);
}

/** "Tom's got football", "moved it to Monday" and "wants it signed" are past forms that describe a plan. */
function describesArrangement(tokens: readonly Token[], index: number): boolean {
  if (RESCHEDULING_VERBS.has(tokens[index])) {
    const phrase = tokens.slice(index, index + MAX_OBJECT_LENGTH * 2);
    const namesBothTimes = phrase.some(({ text }) => /^from .+ to /i.test(text));
    return namesBothTimes || findPattern(phrase, /\bto <time> /) !== null;
  }
  if (/ed$/.test(tokens[index]?.word ?? '')) {
    return CAUSATIVE_VERBS.occursIn(tokens.slice(Math.max(0, index - MAX_OBJECT_LENGTH), index));
  }
  if (!/^(?:got|made)$/.test(tokens[index]?.word ?? '')) return false;
  const object = tokens.slice(index + 1, index + 4);
  if (tokens[index]?.word === 'got' && POSSESSIVES.has(object[0])) return false;
  return ARRANGEMENTS.some((lexicon) => lexicon.occursIn(object));
}

/** Returns the tense of the finite verb at `index`, or null if the word there is none. */
function getTenseAt(tokens: readonly Token[], index: number): Tense | null {
  const token = tokens[index];
  if (!token) return null;
  if (tokens[index + 1]?.word === 'of' || PRODUCTS.matchAt(tokens, index - 1) > 1) return null;
  // "Failed its test" has a possessive and not "it's".
  if (token.text === 'its' && /ed$/.test(tokens[index - 1]?.word ?? '')) return null;
  if (isContractedVerb(token, tokens[index + 1]) || PRESENT_VERBS.matchAt(tokens, index) > 0) {
    return 'present';
  }
  if (describesArrangement(tokens, index)) return 'present';
  const isRegularPast = /[^e]ed$/.test(token.word) && !PRODUCT_MODIFIERS.has(token);
  if (!isRegularPast && IRREGULAR_PAST_VERBS.matchAt(tokens, index) === 0) return null;
  if (NON_PAST_WORDS.matchAt(tokens, index) > 0 || NON_PAST_WORDS.matchAt(tokens, index - 1) > 1) {
    return null;
  }
  return PARTICIPLE_CUES.has(tokens[index - 1]) || PRODUCTS.matchAt(tokens, index) > 0
    ? null
    : 'past';
}

export function hasFiniteVerb(tokens: readonly Token[]): boolean {
  return tokens.some((_, index) => getTenseAt(tokens, index) !== null);
}

/** Returns for each token the tense of the nearest verb before it, or else of the first verb. */
export function listGoverningTenses(tokens: readonly Token[]): (Tense | null)[] {
  const ownTenses = tokens.map((token, index): Tense | null => {
    const isInfinitive = INFINITIVE_MARKERS.has(tokens[index - 1]) && TASK_VERBS.has(token);
    return isInfinitive && !PAST_INFINITIVE_VERBS.has(tokens[index - 2])
      ? 'present'
      : getTenseAt(tokens, index);
  });
  let tense = ownTenses.find(Boolean) ?? null;
  return ownTenses.map((ownTense) => {
    tense = ownTense ?? tense;
    return tense;
  });
}
