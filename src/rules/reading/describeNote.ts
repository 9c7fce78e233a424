import { MAX_LENGTH } from '../../constants/limits';
import {
  capitaliseFirstLetter,
  collapseWhitespace,
  foldText,
  splitWords,
  truncateText,
} from '../../utils/text';
import { LEADING_FILLERS } from '../vocabulary/grammar';
import { splitLines, splitSentences } from './lines';
import type { ScheduledClause } from './scheduleClauses';
import { joinTokens, trimEnd, trimStart } from './tokens';
import type { Token } from './tokens';

const TITLE_LENGTH = MAX_LENGTH.provisionalTitle;
const LABEL_LENGTH = MAX_LENGTH.title;
const TITLE_ENTRY_COUNT = 3;

/** Cuts `text` at a word boundary and marks the cut. */
function shortenText(text: string, maxLength: number): string {
  if (truncateText(text, maxLength) === text) return text;
  return `${truncateText(text, maxLength - 1).replace(/[ ,;:]+\S{0,20}$/, '')}…`;
}

export function formatItemText(entry: readonly Token[]): string {
  return shortenText(capitaliseFirstLetter(joinTokens(entry)), MAX_LENGTH.itemText);
}

// The reader reads only English, so the words that it adds to a note's own are English too.
function describePurchases(entries: Token[][]): string {
  const names = entries.slice(0, TITLE_ENTRY_COUNT).map(joinTokens);
  if (entries.length > TITLE_ENTRY_COUNT)
    names.splice(-1, 1, `${entries.length - TITLE_ENTRY_COUNT + 1} more`);
  const lastName = names.pop();
  return `Buy ${names.length > 0 ? `${names.join(', ')} and ` : ''}${lastName}`;
}

/** The label of a single task equals the task's text, which links the reminder to the item. */
export function formatLabel({ kind, entries, subject }: ScheduledClause): string {
  if (kind === 'task' && entries.length === 1) return formatItemText(entries.flat());
  const label =
    kind === 'buy' && entries.length > 0 ? describePurchases(entries) : joinTokens(subject);
  return shortenText(capitaliseFirstLetter(label), LABEL_LENGTH);
}

function describeClauses(clauses: readonly ScheduledClause[]): string {
  if (clauses[0]?.isHeading && clauses[0].subject[0]?.word !== 'from')
    return joinTokens(clauses[0].subject);
  const activeClauses = clauses.filter(
    ({ entries, schedules }) => entries.length + schedules.length > 0,
  );
  if (activeClauses.length > 0 && activeClauses.every(({ kind }) => kind === 'buy')) {
    return describePurchases(activeClauses.flatMap(({ entries }) => entries));
  }
  const [firstLabel = '', secondLabel] = activeClauses.slice(0, 2).map(formatLabel);
  const pair = `${firstLabel} · ${secondLabel}`;
  return firstLabel && secondLabel && pair.length <= TITLE_LENGTH ? pair : firstLabel;
}

/** Prefers `name`, then what the note asks for, then its first sentence. */
export function chooseTitle(
  name: string,
  clauses: readonly ScheduledClause[],
  tokens: readonly Token[],
): string {
  const [firstSentence = []] = splitSentences(splitLines(tokens)[0] ?? []);
  const title =
    name ||
    describeClauses(clauses) ||
    joinTokens(trimEnd(trimStart(firstSentence, LEADING_FILLERS))) ||
    joinTokens(tokens);
  return shortenText(capitaliseFirstLetter(title), TITLE_LENGTH);
}

/** Returns the note's own text, or an empty string if `title` already holds all its words. */
export function writeSummary(text: string, title: string): string {
  const titleWords = new Set(splitWords(foldText(title)));
  const isCovered = splitWords(foldText(text)).every((word) => titleWords.has(word));
  return isCovered ? '' : shortenText(collapseWhitespace(text), MAX_LENGTH.summary);
}
