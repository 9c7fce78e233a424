import { foldText, splitWords } from '../../utils/text';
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
const DECIMAL_COMMA = /\d,\d/;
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

/** The English reader also trims qualifiers such as "from the market", which the list must keep. */
function splitSegment(segment: string): string[] {
  if (DECIMAL_COMMA.test(segment)) return [segment];
  const entries = splitShoppingText(segment);
  return isLossless(segment, entries) ? entries : [segment];
}

/** Splits the composer's text into item texts. Punctuation and line breaks work in any language. */
export function splitIntoItemTexts(text: string): string[] {
  return text
    .split(SEPARATOR)
    .map((segment) => segment.trim())
    .filter((segment) => segment !== '')
    .flatMap(splitSegment);
}

/** Separates the entry that the user is still typing from the text before it. */
export function splitOffLastEntry(text: string): { earlierText: string; lastEntry: string } {
  const segments = text.split(SEPARATOR);
  const lastEntry = segments.pop()?.trim() ?? '';
  return { earlierText: segments.join('\n'), lastEntry };
}
