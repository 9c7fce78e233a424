import { MAX_LENGTH } from '../../constants/limits';
import {
  capitaliseFirstLetter,
  collapseWhitespace,
  foldText,
  splitWords,
  truncateText,
} from '../../utils/text';
import { LEADING_FILLERS } from '../vocabulary/grammar';
import { UPPER_CASE_WORDS } from '../vocabulary/noteWords';
import { PRODUCTS } from '../vocabulary/products';
import { splitLines, splitSentences } from './lines';
import { isProductPrefix } from './lists/nounPhrases';
import type { ScheduledClause } from './scheduleClauses';
import { isCapitalised, isPunctuation, joinTokens, trimEnd, trimStart } from './tokens';
import type { Token } from './tokens';

const TITLE_LENGTH = MAX_LENGTH.provisionalTitle;
const LABEL_LENGTH = MAX_LENGTH.title;
const TITLE_ENTRY_COUNT = 3;
const MAX_CUT_LENGTH = 30;

/** Cuts `text` at a late comma, or else after a word of some length, and marks the cut. */
function shortenText(text: string, maxLength: number): string {
  if (truncateText(text, maxLength) === text) return text;
  const start = truncateText(text, maxLength - 1);
  const clauseEnd = start.lastIndexOf(', ');
  const isClauseCut = clauseEnd > start.length - MAX_CUT_LENGTH;
  return `${isClauseCut ? start.slice(0, clauseEnd) : start.replace(/(?: \S{1,3})*[ ,;:]+\S{0,20}$/, '')}…`;
}

/** Writes `tokens` for display, without the doubled commas that a removed date leaves. */
function formatWords(tokens: readonly Token[]): string {
  return joinTokens(
    tokens
      .filter((token, index) => !(token.text === ',' && isPunctuation(tokens[index + 1])))
      .map((token, index) => {
        const isVitamin = token.text.length === 1 && tokens[index - 1]?.word === 'vitamin';
        return isVitamin || UPPER_CASE_WORDS.has(token)
          ? { ...token, text: token.text.toUpperCase() }
          : token;
      }),
  ).replace(/ ?\( ?\)/g, '');
}

export function formatItemText(entry: readonly Token[]): string {
  return shortenText(capitaliseFirstLetter(formatWords(entry)), MAX_LENGTH.itemText);
}

/** Inside a title, an entry loses the capital that it had only for starting a line. */
function formatInlineEntry(entry: readonly Token[]): string {
  const text = formatWords(entry);
  const isCommonWord = isProductPrefix(entry[0]) || PRODUCTS.matchAt(entry, 0) > 0;
  const isLineCapital = isCommonWord && isCapitalised(entry[0]) && !isCapitalised(entry[1]);
  return isLineCapital ? text.charAt(0).toLowerCase() + text.slice(1) : text;
}

// The reader reads only English, so the words that it adds to a note's own are English too.
function listEntries(entries: Token[][]): string {
  const names = entries.slice(0, TITLE_ENTRY_COUNT).map(formatInlineEntry);
  if (entries.length > TITLE_ENTRY_COUNT) {
    names.splice(-1, 1, `${entries.length - TITLE_ENTRY_COUNT + 1} more`);
  }
  const lastName = names.pop();
  return `${names.length > 0 ? `${names.join(', ')} and ` : ''}${lastName}`;
}

/** The label of a single task equals the task's text, which links the reminder to the item. */
export function formatLabel({ kind, entries, subject }: ScheduledClause): string {
  if (kind === 'task' && entries.length === 1) return formatItemText(entries.flat());
  const label =
    kind === 'buy' && entries.length > 0 ? `Buy ${listEntries(entries)}` : formatWords(subject);
  return shortenText(capitaliseFirstLetter(label), LABEL_LENGTH);
}

function describeClauses(clauses: readonly ScheduledClause[]): string {
  const [first] = clauses;
  const heading = first?.isHeading ? formatWords(first.subject) : '';
  const activeClauses = clauses.filter(
    ({ entries, schedules }) => entries.length + schedules.length > 0,
  );
  if (activeClauses.length > 0 && activeClauses.every(({ kind }) => kind === 'buy')) {
    const purchases = listEntries([...new Set(activeClauses.flatMap(({ entries }) => entries))]);
    if (!heading) return `Buy ${purchases}`;
    const title = `${heading}: ${purchases}`;
    return title.length <= TITLE_LENGTH ? title : heading;
  }
  if (heading) return heading;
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
    formatWords(trimEnd(trimStart(firstSentence, LEADING_FILLERS))) ||
    joinTokens(tokens);
  return shortenText(capitaliseFirstLetter(title), TITLE_LENGTH);
}

/** Returns the note's own text, or an empty string if `title` already holds all its words. */
export function writeSummary(text: string, title: string): string {
  const titleWords = new Set(splitWords(foldText(title)));
  const isCovered = splitWords(foldText(text)).every((word) => titleWords.has(word));
  return isCovered ? '' : shortenText(collapseWhitespace(text), MAX_LENGTH.summary);
}
