import type { SearchIndex } from './searchIndex';
import type { Vocabulary } from './vocabulary';
import { isStopWord } from './words';

const PHRASE_LENGTHS = [3, 2];
const MIN_VOCABULARY_CORRECTION_LENGTH = 5;

export interface Lexicon {
  index: SearchIndex;
  vocabulary: Vocabulary;
}

function isRecognised(word: string, { index, vocabulary }: Lexicon): boolean {
  return index.countDocumentsWith(word) > 0 || vocabulary.findEntry([word]) !== undefined;
}

/** Replaces an unrecognised word with a similar one, preferring the words of stored memories. */
export function correctSpelling(word: string, lexicon: Lexicon): string {
  if (isStopWord(word) || isRecognised(word, lexicon)) return word;
  const [storedWord] = lexicon.index.listSimilarWords(word);
  if (storedWord) return storedWord;
  if (word.length < MIN_VOCABULARY_CORRECTION_LENGTH) return word;
  return lexicon.vocabulary.listSimilarWords(word)[0] ?? word;
}

/** True for a listed phrase ("fuse box") and for a word written in parts ("baby sitter"). */
function isPhrase(words: string[], lexicon: Lexicon): boolean {
  if (lexicon.vocabulary.findEntry(words)) return true;
  const [firstWord = ''] = words;
  return !isStopWord(firstWord) && isRecognised(words.join(''), lexicon);
}

/** Groups `words` into phrases and single words, taking the longest phrase at each position. */
export function segmentWords(words: string[], lexicon: Lexicon): string[][] {
  const segments: string[][] = [];
  let start = 0;
  while (start < words.length) {
    const candidates = PHRASE_LENGTHS.map((length) => words.slice(start, start + length));
    const segment =
      candidates.find((candidate) => isPhrase(candidate, lexicon)) ?? words.slice(start, start + 1);
    segments.push(segment);
    start += segment.length;
  }
  return segments;
}
