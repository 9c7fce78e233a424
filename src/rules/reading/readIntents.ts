import { DEFINITE_DETERMINERS } from '../vocabulary/grammar';
import { LIST_TITLE_HEADS } from '../vocabulary/listWords';
import { PRODUCTS } from '../vocabulary/products';
import {
  ECHO,
  MESSAGE_CUES,
  MESSAGE_LEAD_IN,
  PROHIBITION,
  REPLACEMENT_REQUEST,
} from '../vocabulary/requests';
import { DISTRIBUTIVE_VERBS } from '../vocabulary/verbs';
import { isMoment } from './clauses/noteTokens';
import { readIntent } from './clauses/readIntent';
import type { Intent } from './clauses/readIntent';
import type { Clause } from './clauses/splitClauses';
import { hasFiniteVerb } from './clauses/tense';
import { hasDay } from './dates/timeFields';
import { hasEnoughProducts } from './lists/findBareProducts';
import { isPurchasable, removeContraction } from './lists/findPurchases';
import { findProducts, isNameWord } from './lists/nounPhrases';
import { splitList } from './lists/splitList';
import { findPattern } from './tokens';
import type { Token } from './tokens';

export interface ReadClause extends Clause, Intent {
  /** Whether the note is a letter or a text message that someone else wrote. */
  isInMessage: boolean;
}

const MIN_MESSAGE_TOKEN_COUNT = 25;
const MAX_ENTRY_LENGTH = 5;

function isPastedMessage(clauses: Clause[]): boolean {
  const tokens = clauses.flatMap((clause) => clause.tokens);
  return tokens.length >= MIN_MESSAGE_TOKEN_COUNT && MESSAGE_CUES.countMatches(tokens) > 1;
}

/** A letter's "reply STOP" and "call us with questions" are no tasks for its reader. */
function dropCourtesyInstruction(clause: ReadClause): ReadClause {
  const isAction =
    clause.kind === 'task' &&
    (clause.tokens.some(({ time }) => time && hasDay(time.fields)) ||
      DISTRIBUTIVE_VERBS.has(clause.subject[0]));
  const leadIn = findPattern(clause.subject, MESSAGE_LEAD_IN);
  const subject = clause.subject.slice(leadIn?.endIndex ?? 0);
  // "A reminder that…" in a letter is the sender's wording and not a request.
  return isAction
    ? clause
    : { ...clause, subject, kind: null, entries: [], isHeading: false, isRequested: false };
}

function isUnknownEntry({ kind, isHeading, listStyle, tokens, subject }: ReadClause): boolean {
  const isBare =
    kind === null || (kind === 'task' && (subject.length === 1 || subject.every(PRODUCTS.has)));
  return (
    isBare &&
    listStyle === 'typed' &&
    !isHeading &&
    tokens.length <= MAX_ENTRY_LENGTH &&
    tokens.at(-1)?.text !== ':' &&
    !tokens.some(isMoment) &&
    !hasFiniteVerb(subject.slice(1)) &&
    !LIST_TITLE_HEADS.has(subject.at(-1)) &&
    isPurchasable(subject, subject)
  );
}

/** In a list of lines that are mostly products, a line with an unknown noun is one more. */
function completeShoppingList(clauses: ReadClause[]): ReadClause[] {
  const purchaseCount = clauses.filter(({ kind }) => kind === 'buy').length;
  const entryCount = clauses.filter(({ isHeading }) => !isHeading).length;
  if (purchaseCount < 2 || !hasEnoughProducts(purchaseCount, entryCount)) return clauses;
  return clauses.map((clause) =>
    isUnknownEntry(clause) ? { ...clause, kind: 'buy', entries: [clause.subject] } : clause,
  );
}

/** Returns the last known product in `clause`, or else the subject of "the wok's cracked". */
function findLastNounPhrase({ kind, subject }: ReadClause): Token[] {
  const words = subject.slice(kind === 'task' ? 1 : 0);
  const product = findProducts(words).at(-1);
  if (product) {
    let { startIndex } = product;
    while (isNameWord(words[startIndex - 1])) startIndex -= 1;
    return words.slice(startIndex, product.endIndex);
  }
  if (!DEFINITE_DETERMINERS.has(words[0])) return [];
  const endIndex = words.findIndex(
    (token, index) =>
      index > 0 && (!isNameWord(token) || /['’]s$/.test(words[index - 1]?.text ?? '')),
  );
  const name = words.slice(1, endIndex < 0 ? undefined : endIndex);
  return isPurchasable(name, name) ? name : [];
}

/** In "last roll of foil, need more", the item to buy is in the clause before. */
function resolveReplacement(clause: ReadClause, previous: ReadClause | undefined): ReadClause {
  const echo = previous?.kind === 'buy' && findPattern(clause.tokens, ECHO);
  if (echo) {
    const entries = splitList(clause.tokens.slice(echo.endIndex), clause.listStyle);
    return { ...clause, kind: 'buy', entries };
  }
  if (!previous || !findPattern(clause.subject, REPLACEMENT_REQUEST)) return clause;
  if (previous.kind === 'buy') return { ...clause, kind: 'buy', entries: previous.entries };
  const name = findLastNounPhrase(previous);
  return name.length > 0 ? { ...clause, kind: 'buy', entries: [removeContraction(name)] } : clause;
}

/** After an appointment, "no nuts" is a rule and not a shortage. */
function dropProhibitions(clauses: ReadClause[]): ReadClause[] {
  const eventIndex = clauses.findIndex(({ kind, tokens }) => !kind && tokens.some(isMoment));
  return clauses.map((clause, index) =>
    eventIndex >= 0 && index > eventIndex && findPattern(clause.subject, PROHIBITION)
      ? { ...clause, kind: null, entries: [] }
      : clause,
  );
}

/** Reads each clause alone, and then in the light of the whole note. */
export function readIntents(clauses: Clause[]): ReadClause[] {
  const isInMessage = isPastedMessage(clauses);
  const readClauses = clauses
    .map((clause) => ({ ...clause, ...readIntent(clause), isInMessage }))
    .map((clause, index, all) => resolveReplacement(clause, all[index - 1]));
  return isInMessage
    ? readClauses.map(dropCourtesyInstruction)
    : completeShoppingList(dropProhibitions(readClauses));
}
