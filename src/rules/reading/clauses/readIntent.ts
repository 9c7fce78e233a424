import type { ItemKind } from '../../../types/memory';
import {
  DANGLING_WORDS,
  DEFINITE_DETERMINERS,
  LEADING_FILLERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PEOPLE,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  TRAILING_FILLERS,
} from '../../vocabulary/grammar';
import { REFERENCES, STATEMENT_LEAD_INS } from '../../vocabulary/clauseWords';
import { PRODUCTS } from '../../vocabulary/products';
import { REPEATED_ADDITION } from '../../vocabulary/requests';
import { GENERIC_HEADS } from '../../vocabulary/shopping';
import { CANCELLATIONS, FACT_CUES } from '../../vocabulary/statementWords';
import {
  DISTRIBUTIVE_VERBS,
  LIST_ADDITION_VERBS,
  LIST_CHECKS,
  LIST_PLACEMENTS,
  LIST_REMOVAL_VERBS,
  TASK_VERBS,
} from '../../vocabulary/verbs';
import { readOpening } from './instructions';
import { isMoment, removeMoments } from './noteTokens';
import type { Clause } from './splitClauses';
import { hasFiniteVerb } from './tense';
import { findBareProducts } from '../lists/findBareProducts';
import { findPurchases } from '../lists/findPurchases';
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

function trimFillerWords(words: readonly Token[]): Token[] {
  return trimEnd(trimStart(words, LEADING_FILLERS), TRAILING_FILLERS, DANGLING_WORDS);
}

/** Turns "pack shoes, a hat and sun cream" into one instruction for each item. */
function distributeVerb(body: Token[]): Token[][] {
  const [verb, ...object] = body;
  if (!verb || !DISTRIBUTIVE_VERBS.has(verb) || PARTICLES.has(object[0])) return [body];
  const separatorIndex = object.findIndex(({ word }) => word === ',' || word === 'and');
  const firstObject = object.slice(0, Math.max(0, separatorIndex));
  const isPerson = PEOPLE.has(firstObject.at(-1)) || firstObject.every(isCapitalised);
  if (isPerson || PREPOSITIONS.occursIn(firstObject)) return [body];
  const entries = splitList(object, 'typed');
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
  const words = trimFillerWords(removeMoments(tokens));
  if (!tokens.some(isMoment) && findPattern(readOpening(words).body, REPEATED_ADDITION)) return [];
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

/** True for "oil the hinges" and "washing the windows", whatever list they are put on. */
function hasObject([first, second]: readonly Token[]): boolean {
  const isVerb = TASK_VERBS.has(first) || /ing$/.test(first?.word ?? '');
  return isVerb && DEFINITE_DETERMINERS.has(second);
}

/** On a shopping list, "water" and "paint brushes" are items. */
function namesProducts({ hasDestination }: Clause, words: Token[]): boolean {
  const { body, isInstruction } = readOpening(words);
  if (hasObject(body) || SUBJECT_PRONOUNS.has(words[0]) || words[0]?.word === 'were') return false;
  if (isInstruction) {
    return body.length === 1 || PRODUCTS.has(body[0]) || GENERIC_HEADS.has(body[1]);
  }
  return hasDestination || words.length < 4 || !hasFiniteVerb(words.slice(1, 3));
}

export function readIntent(clause: Clause): Intent {
  const { listKind, listStyle } = clause;
  const words = getOwnWords(clause);
  const { body, isInstruction } = readOpening(words);
  if (clause.isHeading || body.length === 0) return createStatement(words);

  const purchases = findPurchases(body, listStyle);
  if (purchases) return { kind: 'buy', entries: purchases, subject: isInstruction ? body : words };
  if (!isInstruction && CANCELLATIONS.occursIn(words)) return createStatement(words);

  const isAppointment =
    !clause.isRequested &&
    clause.tokens.some((token) => isMoment(token) && token.time?.preposition !== 'for') &&
    PRODUCTS.countMatches(words) < 3;
  const products =
    isInstruction || isAppointment || listKind || FACT_CUES.occursIn(words)
      ? null
      : findBareProducts(words, listStyle);
  if (products) return { kind: 'buy', entries: products, subject: words };

  if (listKind === 'buy' && namesProducts(clause, words)) {
    return { kind: 'buy', entries: splitList(words, listStyle), subject: words };
  }
  if (isInstruction) return { kind: 'task', entries: distributeVerb(body), subject: body };
  if (listKind === 'task' || (listKind && hasObject(words))) {
    const isSeparator = ({ word }: Token) =>
      word === ',' || word === ';' || (clause.hasDestination && word === 'and');
    const entries = splitTokens(words, isSeparator).map(trimFillerWords);
    return { kind: 'task', entries, subject: words };
  }
  return findPattern(words, NEEDED_ACTION)
    ? { kind: 'task', entries: [words], subject: words }
    : createStatement(words);
}
