import type { Memory } from '../../types/memory';
import { capitaliseFirstLetter, collapseWhitespace, foldText, splitWords } from '../../utils/text';
import type { ListStyle } from '../reading/lists/splitDictatedList';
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

function splitSegment(segment: string, style: ListStyle): string[] {
  const entries = splitShoppingText(segment, style);
  // The reader also trims qualifiers such as "from the market", which the list must keep.
  return isLossless(segment, entries) ? entries : [segment];
}

function getListStyle(source: Memory['source'], segmentCount: number): ListStyle {
  if (source === 'voice') return 'dictated';
  return segmentCount === 1 ? 'typed' : 'delimited';
}

/** Splits the composer's text into item texts. Punctuation and line breaks work in any language. */
export function splitIntoItemTexts(text: string, source: Memory['source']): string[] {
  const segments = text.split(SEPARATOR).map(collapseWhitespace);
  const style = getListStyle(source, segments.length);
  return segments
    .filter((segment) => segment !== '')
    .flatMap((segment) => splitSegment(segment, style))
    .map(capitaliseFirstLetter);
}

/** Separates the entry that the user is still typing from the text before it. */
export function splitOffLastEntry(text: string): { earlierText: string; lastEntry: string } {
  const segments = text.split(SEPARATOR);
  const lastEntry = segments.pop()?.trim() ?? '';
  return { earlierText: segments.join('\n'), lastEntry };
}
