import type { ItemKind } from '../../../types/memory';
import { HEADING_FILLERS, HEADING_WORDS, SHOPPING_VERBS } from '../../vocabulary/clauseWords';
import { LEADING_FILLERS } from '../../vocabulary/grammar';
import { PRODUCTS } from '../../vocabulary/products';
import { TASK_HEADINGS } from '../../vocabulary/requests';
import { SHOPPING_HEADINGS, SHOPS } from '../../vocabulary/shopping';
import { findPurchases } from '../lists/findPurchases';
import { skipFillers } from '../tokens';
import { readOpening, startsWithVerb } from './instructions';
import { isMoment, removeMoments } from './noteTokens';
import type { NoteToken } from './noteTokens';
import { hasFiniteVerb } from './tense';

interface HeadedLine {
  heading: NoteToken[];
  /** Null where only the entries can tell. */
  listKind: ItemKind | null;
  content: NoteToken[];
}

const MAX_HEADING_LENGTH = 8;
const HEADING_MARKS = new Set(':-–—');

/** Returns the index of the colon or dash that ends a heading, or -1. */
export function findHeadingEnd(line: readonly NoteToken[]): number {
  return line.slice(0, MAX_HEADING_LENGTH + 1).findIndex(({ text }) => HEADING_MARKS.has(text));
}

function classifyHeading(heading: NoteToken[]): ItemKind | null {
  const words = removeMoments(heading);
  const { body, isInstruction } = readOpening(words);
  if (TASK_HEADINGS.occursIn(words)) {
    return isInstruction && body.length > 1 && !HEADING_WORDS.has(body[1]) ? null : 'task';
  }
  // "Buy milk - the blue one" has its product before the dash.
  if (findPurchases(body) && !HEADING_WORDS.has(body[1])) return null;
  if (isInstruction && body.length > 1 && SHOPPING_VERBS.matchAt(body, 0) === 0) return null;
  return SHOPPING_HEADINGS.occursIn(words) || (SHOPS.occursIn(words) && !hasFiniteVerb(words))
    ? 'buy'
    : null;
}

/** Recognises "Tesco: milk", "to do" on a line of its own, and "from the shop milk eggs". */
export function readHeading(line: NoteToken[], hasFollowingLines: boolean): HeadedLine | null {
  const markIndex = findHeadingEnd(line);
  const markedKind = markIndex > 0 ? classifyHeading(line.slice(0, markIndex)) : null;
  if (markedKind) {
    return {
      heading: line.slice(0, markIndex),
      listKind: markedKind,
      content: line.slice(markIndex + 1),
    };
  }

  const endIndex = skipFillers(line, 0, SHOPS, TASK_HEADINGS, HEADING_FILLERS, LEADING_FILLERS);
  const [heading, content] = [line.slice(0, endIndex), line.slice(endIndex)];
  const listKind = endIndex === 0 || startsWithVerb(line) ? null : classifyHeading(heading);
  const hasEntries =
    listKind === 'buy'
      ? PRODUCTS.occursIn(content) && !hasFiniteVerb(content)
      : startsWithVerb(content);
  if (listKind && hasEntries) return { heading, listKind, content };

  const isOwnLine =
    hasFollowingLines && line.length <= MAX_HEADING_LENGTH && !/^\d/.test(line[0]?.word ?? '');
  const isProduct = PRODUCTS.has(line.at(-1)) && !SHOPPING_HEADINGS.has(line.at(-1));
  const lineKind = isOwnLine && !isProduct ? classifyHeading(line) : null;
  return lineKind && { heading: line, listKind: lineKind, content: [] };
}

/** Takes a line such as "Christmas food" as the heading of the bullets below it. */
export function readTitle(line: NoteToken[]): HeadedLine | null {
  const isName =
    line.length <= MAX_HEADING_LENGTH &&
    !line.some(isMoment) &&
    !readOpening(line).isInstruction &&
    !findPurchases(line);
  return isName ? { heading: line, listKind: null, content: [] } : null;
}
