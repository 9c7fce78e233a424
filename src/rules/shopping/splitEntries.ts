import type { Memory } from '../../types/memory';
import { capitaliseFirstLetter, collapseWhitespace, foldText, splitWords } from '../../utils/text';
import { splitShoppingText } from '../reading/splitShoppingText';

const SEPARATOR = new RegExp(
  [
    String.raw`[\r\n;；，、،]`,
    // A comma that is neither decimal nor inside brackets.
    String.raw`(?:(?<!\b\d+),|,(?!\d))(?![^()]{0,100}\))`,
    // The Italian "and".
    String.raw`(?<!\d|[Vv]itamina?) e `,
  ].join('|'),
);
// Amounts that the reader would split.
const COMPOUND_AMOUNT = /\d,\d| and a half /i;
const DISPENSABLE_WORDS = new Set(
  splitWords(
    'a add also an and buy get grab i more need oh pick please plus some the then to um up we',
  ),
);

function isLossless(segment: string, entries: string[]): boolean {
  const keptWords = new Set(splitWords(foldText(entries.join(' '))));
  return splitWords(foldText(segment)).every(
    (word) => keptWords.has(word) || DISPENSABLE_WORDS.has(word),
  );
}

/** Joins the entries that only a space separates in `segment`. */
function joinAdjacentEntries(segment: string, entries: string[]): string[] {
  const lowerCaseSegment = segment.toLowerCase();
  const joinedEntries: string[] = [];
  for (const entry of entries) {
    const previous = joinedEntries[joinedEntries.length - 1];
    const pair = `${previous} ${entry}`;
    const index = previous ? lowerCaseSegment.indexOf(pair.toLowerCase()) : -1;
    if (index >= 0) joinedEntries.splice(-1, 1, segment.slice(index, index + pair.length));
    else joinedEntries.push(entry);
  }
  return joinedEntries;
}

/** Splits at spaces only if the reader finds at least `minSpaceSplitCount` such boundaries. */
function splitSegment(segment: string, minSpaceSplitCount: number): string[] {
  if (COMPOUND_AMOUNT.test(segment)) return [segment];
  const entries = splitShoppingText(segment);
  // The reader also trims qualifiers such as "from the market", which the list must keep.
  if (!isLossless(segment, entries)) return [segment];
  const joinedEntries = joinAdjacentEntries(segment, entries);
  return entries.length - joinedEntries.length >= minSpaceSplitCount ? entries : joinedEntries;
}

// Dictation has no commas. Typed, "milk chocolate" is one product and "milk eggs bread" is three,
// and someone who types commas has already marked every boundary.
function getMinSpaceSplitCount(source: Memory['source'], segmentCount: number): number {
  if (source === 'voice') return 1;
  return segmentCount === 1 ? 2 : Infinity;
}

/** Splits the composer's text into item texts. Punctuation and line breaks work in any language. */
export function splitIntoItemTexts(text: string, source: Memory['source']): string[] {
  const segments = text.split(SEPARATOR).map(collapseWhitespace);
  const minSpaceSplitCount = getMinSpaceSplitCount(source, segments.length);
  return segments
    .filter((segment) => segment !== '')
    .flatMap((segment) => splitSegment(segment, minSpaceSplitCount))
    .map(capitaliseFirstLetter);
}

/** Separates the entry that the user is still typing from the text before it. */
export function splitOffLastEntry(text: string): { earlierText: string; lastEntry: string } {
  const segments = text.split(SEPARATOR);
  const lastEntry = segments.pop()?.trim() ?? '';
  return { earlierText: segments.join('\n'), lastEntry };
}
