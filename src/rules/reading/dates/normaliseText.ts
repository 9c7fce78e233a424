import {
  CARDINAL_WORDS,
  ORDINAL_WORDS,
  SPELLING_VARIANTS,
  TENS_WORDS,
} from '../../vocabulary/calendar';

interface NormalisedText {
  text: string;
  /** For each offset in `text`, and for its end, the offset in the source text. */
  sourceOffsets: number[];
}

const SMALL_NUMBERS = [...ORDINAL_WORDS, ...CARDINAL_WORDS].join('|');
const DIGIT_WORDS = [...ORDINAL_WORDS.slice(1, 10), ...CARDINAL_WORDS.slice(1, 10)].join('|');

/** Before one of these, the full stop of "p.m." ends no sentence. */
const PHRASE_CONTINUATIONS = 'on|and|to|every|each|this|next|daily|tonight|tomorrow|[a-z]{2,6}day';

function convertNumberWords(numberWords: string): string {
  const words = numberWords.split(/[ -]/);
  const values = words.map((word) =>
    TENS_WORDS.includes(word)
      ? (TENS_WORDS.indexOf(word) + 2) * 10
      : Math.max(0, CARDINAL_WORDS.indexOf(word), ORDINAL_WORDS.indexOf(word)),
  );
  const prefix = words[0] === 'oh' ? '0' : '';
  const isOrdinal = words.some((word) => ORDINAL_WORDS.includes(word));
  // "first" ends as "1st" does.
  const suffix = isOrdinal ? numberWords.slice(-2) : '';
  return `${prefix}${values.reduce((sum, value) => sum + value)}${suffix}`;
}

const REWRITES: [pattern: string, rewrite: (match: string) => string][] = [
  ['\\s{2,}|[^\\S \\n]', (spaces) => (spaces.includes('\n') ? '\n' : ' ')],
  [
    `[ap]\\. ?m\\b(?:\\.(?=,| ?-| (?:${PHRASE_CONTINUATIONS})\\b))?`,
    (meridiem) => `${meridiem.charAt(0)}m`,
  ],
  ['\\d:\\d\\d[ap]\\b(?!\\. ?m)', (clock) => `${clock}m`],
  ...Object.entries(SPELLING_VARIANTS).map(([spelling, variants]): (typeof REWRITES)[number] => [
    `\\b(?:${variants})\\b`,
    () => spelling,
  ]),
  [
    `\\b(?:(?:${TENS_WORDS.join('|')})(?:[ -](?:${DIGIT_WORDS}))?|oh (?:${DIGIT_WORDS})|${SMALL_NUMBERS})\\b`,
    convertNumberWords,
  ],
  ['https?://\\S+', () => 'link'],
  ['[–—]', () => '-'],
  ['’', () => "'"],
  ['@ ?(?=\\d)', () => 'at '],
];
const REWRITE_PATTERN = new RegExp(REWRITES.map(([pattern]) => `(${pattern})`).join('|'), 'g');

/** Gives the date parsers lower case, single spaces, digits for numbers and standard spellings. */
export function normaliseText(source: string): NormalisedText {
  // Only ASCII is lower-cased, because other letters can change the text's length.
  const lowerCase = source.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
  const sourceOffsets: number[] = [];
  let text = '';
  let offset = 0;

  function copyUntil(endOffset: number) {
    text += lowerCase.slice(offset, endOffset);
    for (; offset < endOffset; offset += 1) sourceOffsets.push(offset);
  }

  for (const match of lowerCase.matchAll(REWRITE_PATTERN)) {
    const rule = REWRITES.find((_, index) => match[index + 1] !== undefined);
    const replacement = rule?.[1](match[0]) ?? '';
    copyUntil(match.index);
    text += replacement;
    sourceOffsets.push(...Array.from(replacement, () => match.index));
    offset += match[0].length;
  }
  copyUntil(source.length);
  return { text, sourceOffsets: [...sourceOffsets, source.length] };
}
