import { ABBREVIATIONS } from '../vocabulary/grammar';
import { findPattern, isCapitalised, splitTokens, trimStart } from './tokens';
import type { Token } from './tokens';

const LIST_MARKER = /^(?:(?:step )?\(? ?\d{1,2} [.):] |[a-z] \) |\[ (?:x )?\] )/;
const MAX_MARKER_LENGTH = 3;
const MIN_WRAP_WIDTH = 60;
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

/** Rejoins the sentences of a pasted email that its sender's program broke at a fixed width. */
export function unwrapLines(text: string): string {
  return text
    .split(/\r?\n/)
    .map((line, index, lines) => {
      const nextLine = lines[index + 1];
      if (nextLine === undefined) return line;
      const isLongProse =
        line.length >= MIN_WRAP_WIDTH &&
        /[\w,]$/.test(line) &&
        /\w\.(?: |$)/.test(nextLine.slice(2));
      const continues =
        /^[a-z]/.test(nextLine) ||
        (/^\w/.test(nextLine) && /(?:\d|day| (?:on|by|at|the))$/.test(line));
      return line + (isLongProse && continues ? ' ' : '\n');
    })
    .join('');
}

/** Whether a first line with no bullet or number stands above a line that has one. */
export function hasTitleLine(tokens: readonly Token[]): boolean {
  const [first = [], second = []] = splitTokens(tokens, ({ text }) => text === '\n');
  return (
    removeListMarker(first).length === first.length &&
    removeListMarker(second).length < second.length
  );
}
