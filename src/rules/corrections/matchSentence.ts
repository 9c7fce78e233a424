import { collapseWhitespace } from '../../utils/text';
import { extractQueryWords, isStopWord } from '../search/words';

type Groups = Partial<
  Record<
    | 'subject'
    | 'person'
    | 'oldTime'
    | 'newTime'
    | 'duration'
    | 'direction'
    | 'rest'
    | 'verb'
    | 'absence'
    | 'ending',
    string
  >
>;

export function listMatches(sentence: string, sentencePatterns: RegExp[]): Groups[] {
  const text = collapseWhitespace(sentence.replace(/’/g, "'").replace(/[.!]+$/, ''));
  return sentencePatterns.flatMap<Groups>((pattern) => pattern.exec(text)?.groups ?? []);
}

export function hasContent(text: string): boolean {
  return !extractQueryWords(text.replace(/\binstead\b/i, '')).every(isStopWord);
}
