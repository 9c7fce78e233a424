const NUMBER_WORDS = [
  'one two three four five six seven eight nine ten eleven twelve',
  'uno due tre quattro cinque sei sette otto nove dieci undici dodici',
];
const NUMBERS_BY_WORD = new Map(
  NUMBER_WORDS.flatMap((words) => words.split(' ').map((word, index) => [word, index + 1])),
);
const NUMBER_WORD = `(?:${[...NUMBERS_BY_WORD.keys()].join('|')})`;
const LEADING_NUMBER_WORDS = new RegExp(`^${NUMBER_WORD}(?: (?:or|to|o) ${NUMBER_WORD})? `, 'i');

// Applied in order, each to the start of the text.
const REWRITES: [RegExp, string][] = [
  [/^(?:half an?|a half|mezz[oa]) /i, '0.5 '],
  [/^(?:a )?couple (?:of )?/i, '2 '],
  [/^(?:an?|una?) (?!(?:few|little|bit|lot|load|paio|po['’]?|pò) )/i, '1 '],
  [/^(\d+) and a half /i, '$1.5 '],
  [/^(?:(\d+) ?[x×](?: |(?=\d))|[x×] ?(\d+) )/i, '$1$2 '],
  // "chili" is a unit only in Italian.
  [/^([\d.,]+) chili di /i, '$1 kg '],
  // Before three digits, the unit decides between a thousands and a decimal separator.
  [/^([1-9]\d?)\.(\d{3})(?= ?(?:g|gr|ml) )/i, '$1$2'],
  [/^([1-9]\d?),(\d{3})(?! ?(?:kg|l) )/i, '$1$2'],
];

function replaceNumberWords(words: string): string {
  return words.replace(/\w+/g, (word) => String(NUMBERS_BY_WORD.get(word.toLowerCase()) ?? word));
}

/** Rewrites a leading amount in the notation of parse-ingredient: digits with a decimal point. */
export function normaliseAmount(text: string): string {
  let result = text.replace(LEADING_NUMBER_WORDS, replaceNumberWords);
  for (const [pattern, replacement] of REWRITES) result = result.replace(pattern, replacement);
  return result.replace(/^\d[\d,–-]*\d/, (amount) => amount.replace(/,/g, '.'));
}
