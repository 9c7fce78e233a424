import { ABBREVIATIONS } from '../vocabulary/grammar';
import { findPattern, isCapitalised, splitTokens, trimStart } from './tokens';
import type { Token } from './tokens';

const LIST_MARKER = /^(?:(?:step )?\(? ?\d{1,2} [.):] |[a-z] \) |\[ (?:x )?\] )/;
const MAX_MARKER_LENGTH = 3;
const SENTENCE_ENDS = new Set('.!?');

function removeListMarker<T extends Token>(line: T[]): T[] {
  const content = trimStart(line);
  const marker = findPattern(content.slice(0, MAX_MARKER_LENGTH), LIST_MARKER);
  return marker ? content.slice(marker.endIndex) : content;
}

/** Returns the lines that have content, without their bullets or numbers. */
export function splitLines<T extends Token>(tokens: readonly T[]): T[][] {
  return splitTokens(tokens, ({ text }) => text === '\n')
    .map(removeListMarker)
    .filter((line) => line.length > 0);
}

export function splitSentences<T extends Token>(line: readonly T[]): T[][] {
  return splitTokens(line, ({ text }, index) => {
    if (!SENTENCE_ENDS.has(text) || line[index + 1]?.hasSpaceBefore === false) return false;
    const previous = line[index - 1];
    const isInitial = previous?.text.length === 1 && line[index - 2]?.text === '.';
    const isMeridiem = /[ap]\.m$/i.test(previous?.text ?? '') && !isCapitalised(line[index + 1]);
    return text !== '.' || !(ABBREVIATIONS.has(previous) || isInitial || isMeridiem);
  });
}
