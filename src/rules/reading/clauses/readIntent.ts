import type { ItemKind } from '../../../types/memory';
import {
  DANGLING_WORDS,
  LEADING_FILLERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PEOPLE,
  PREPOSITIONS,
  TRAILING_FILLERS,
} from '../../vocabulary/grammar';
import { REFERENCES, STATEMENT_LEAD_INS } from '../../vocabulary/clauseWords';
import { PRODUCTS } from '../../vocabulary/products';
import { CANCELLATIONS, FACT_CUES } from '../../vocabulary/requests';
import {
  DISTRIBUTIVE_VERBS,
  LIST_ADDITION_VERBS,
  LIST_CHECKS,
  LIST_PLACEMENTS,
  LIST_REMOVAL_VERBS,
} from '../../vocabulary/verbs';
import { readOpening } from './instructions';
import { isMoment, removeMoments } from './noteTokens';
import type { Clause } from './splitClauses';
import { hasFiniteVerb } from './tense';
import { findBareProducts, findPurchases } from '../lists/findPurchases';
import { splitList } from '../lists/splitList';
import { findPattern, isCapitalised, splitTokens, trimEnd, trimStart } from '../tokens';
import type { Token } from '../tokens';

/** What a clause asks for. A statement has no kind and no entries. */
export interface Intent {
  kind: ItemKind | null;
  entries: Token[][];
  /** The clause without its dates, fillers and lead-in. */
  subject: Token[];
}

/** "The gutters need clearing" and "Sam has to return the form" */
const NEEDED_ACTION =
  /^(?:\S+ ){1,5}(?:needs? (?:\w+ing|to \w+|an? (?:good )?(?:clean|wash|trim|service|cut))|has to) /;

function tidyWords(words: readonly Token[]): Token[] {
  return trimEnd(trimStart(words, LEADING_FILLERS), TRAILING_FILLERS, DANGLING_WORDS);
}

/** Turns "pack shoes, a hat and sun cream" into one instruction for each thing. */
function distributeVerb(body: Token[]): Token[][] {
  const [verb, ...object] = body;
  if (!verb || !DISTRIBUTIVE_VERBS.has(verb) || PARTICLES.has(object[0])) return [body];
  const separatorIndex = object.findIndex(({ word }) => word === ',' || word === 'and');
  const firstObject = object.slice(0, Math.max(0, separatorIndex));
  const isPerson = PEOPLE.has(firstObject.at(-1)) || firstObject.every(isCapitalised);
  if (isPerson || PREPOSITIONS.occursIn(firstObject)) return [body];
  const entries = splitList(object, true);
  return entries.length > 1 ? entries.map((entry) => [verb, ...entry]) : [body];
}

function createStatement(words: Token[]): Intent {
  return { kind: null, entries: [], subject: trimStart(words, STATEMENT_LEAD_INS) };
}

/** Removes "add" from "add milk", where the rest of the sentence named the list. */
function getOwnWords(clause: Clause): Token[] {
  const tokens = clause.isRequested
    ? clause.tokens.filter(({ time }) => !time?.fields.shift)
    : clause.tokens;
  const words = tidyWords(removeMoments(tokens));
  if (!clause.hasDestination) return words;
  const { body } = readOpening(
    trimEnd(trimStart(words, LIST_CHECKS), LIST_PLACEMENTS, DANGLING_WORDS, TRAILING_FILLERS),
  );
  if (clause.listKind === 'buy' && LIST_REMOVAL_VERBS.matchAt(body, 0) > 0) return [];
  const verbLength = LIST_ADDITION_VERBS.matchAt(body, 0);
  const object = body.slice(verbLength);
  return verbLength > 0 && (OBJECT_PRONOUNS.has(object[0]) || object.every(REFERENCES.has))
    ? []
    : object;
}

export function readIntent(clause: Clause): Intent {
  const { listKind, isDelimited } = clause;
  const words = getOwnWords(clause);
  const { body, isInstruction } = readOpening(words);
  const isCancellation = !isInstruction && CANCELLATIONS.occursIn(words);
  if (clause.isHeading || body.length === 0 || isCancellation) return createStatement(words);

  const purchases = findPurchases(body, isDelimited);
  if (purchases) return { kind: 'buy', entries: purchases, subject: isInstruction ? body : words };

  const isAppointment =
    !clause.isRequested &&
    clause.tokens.some((token) => isMoment(token) && token.time?.preposition !== 'for') &&
    PRODUCTS.countMatches(words) < 3;
  const products =
    isInstruction || isAppointment || listKind || FACT_CUES.occursIn(words)
      ? null
      : findBareProducts(words, isDelimited);
  if (products) return { kind: 'buy', entries: products, subject: words };

  // Under a shopping heading, "water" and "paint brushes" are things.
  const isListed = isInstruction
    ? findBareProducts(body.slice(0, 1), true) !== null || body.length === 1
    : !hasFiniteVerb(words.slice(1, 3)) || words.length < 4 || clause.hasDestination;
  if (listKind === 'buy' && isListed)
    return { kind: 'buy', entries: splitList(words, isDelimited), subject: words };
  if (isInstruction) return { kind: 'task', entries: distributeVerb(body), subject: body };
  if (listKind === 'task') {
    const entries = splitTokens(words, ({ text }) => text === ',' || text === ';').map(tidyWords);
    return { kind: 'task', entries, subject: words };
  }
  return findPattern(words, NEEDED_ACTION)
    ? { kind: 'task', entries: [words], subject: words }
    : createStatement(words);
}
