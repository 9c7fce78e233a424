import { CONNECTORS, PURCHASE_VERBS } from '../../vocabulary/clauseWords';
import { CORRECTION_MARKERS } from '../../vocabulary/grammar';
import { PRODUCTS } from '../../vocabulary/products';
import { CLAUSE_OPENERS, TASK_VERBS } from '../../vocabulary/verbs';
import type { TimePhrase } from '../dates/timeFields';
import { isCapitalised } from '../tokens';
import { describeRun, isBoundaryAtConnector } from './boundaries';
import type { Run } from './boundaries';
import { isContent, isMoment } from './noteTokens';
import type { NoteToken } from './noteTokens';
import { isUnmarkedBoundary } from './unmarkedBoundaries';

const CONNECTING_MARKS = new Set(',;-–—…');
/** The number of tokens examined on each side of a possible boundary. It keeps the time linear. */
const WINDOW_LENGTH = 16;

function isConnector(token: NoteToken | undefined): boolean {
  return CONNECTORS.has(token) || CONNECTING_MARKS.has(token?.text ?? '');
}

/** No clause starts inside "salt and vinegar" or a capitalised name, or directly after "no wait". */
function isInsidePhrase(tokens: NoteToken[], index: number): boolean {
  const isInName =
    tokens[index]?.word === 'and' &&
    index > 1 &&
    isCapitalised(tokens[index - 1]) &&
    isCapitalised(tokens[index + 1]) &&
    !tokens[index - 1]?.time &&
    TASK_VERBS.has(tokens[index + 1]);
  return (
    isInName ||
    PRODUCTS.matchAt(tokens, index - 1) > 1 ||
    CORRECTION_MARKERS.matchAt(tokens, index - 2) === 2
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
  let time: TimePhrase | undefined;
  // The start of the current clause, which no longer changes once it fills the window.
  let opening: { run: Run; endIndex: number } | undefined;

  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    if (!previous) return;
    if (isMoment(previous)) time = previous.time;
    const mayOpenClause =
      isMoment(previous) ||
      TASK_VERBS.has(token) ||
      PURCHASE_VERBS.has(token) ||
      CLAUSE_OPENERS.matchAt(tokens, index) > 0;
    if (!isConnector(token) && !(mayOpenClause && isContent(token) && !isConnector(previous))) {
      return;
    }

    const following = takeUntilConnector(tokens, isConnector(token) ? index + 1 : index);
    if (following.length === 0 || isInsidePhrase(tokens, index)) return;
    if (!opening || opening.endIndex < startIndex + WINDOW_LENGTH) {
      const endIndex = Math.min(index, startIndex + WINDOW_LENGTH);
      opening = { run: describeRun(tokens.slice(startIndex, endIndex)), endIndex };
    }
    const current = { ...opening.run, time };
    if (current.body.length === 0) return;
    const isBoundary = isConnector(token)
      ? isBoundaryAtConnector(current, describeRun(following), token)
      : isUnmarkedBoundary(current, previous, following);
    if (!isBoundary) return;
    clauses.push(tokens.slice(startIndex, index));
    startIndex = index;
    time = undefined;
  });
  return [...clauses, tokens.slice(startIndex)];
}
