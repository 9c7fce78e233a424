import { createTerm } from '../vocabulary/lexicon';
import type { Lexicon, Term } from '../vocabulary/lexicon';

/** A word, a number, a line break or a symbol. */
export interface Token extends Term {
  text: string;
  hasSpaceBefore: boolean;
}

export interface TokenRange {
  startIndex: number;
  endIndex: number;
}

const TOKEN =
  /https?:\/\/\S+|\bw\/|(?:\d[.:/](?=\d)|\b[aA]\/(?=[cC]\b)|\b\d{1,3},(?=\d)|[\p{L}\p{M}\p{N}](?:['’&@-](?=[\p{L}\p{N}]))?)+|\n|\S/gu;
const PUNCTUATION = new Set('\n.,;:!?-–—…•*·|>☐□▪◦');
const MAX_FILLER_LENGTH = 3;

export function tokeniseText(text: string, isAtTextStart = true): Token[] {
  return Array.from(text.matchAll(TOKEN), ({ 0: tokenText, index }) => {
    const { word, singular } = createTerm(tokenText === 'n' ? 'and' : tokenText);
    const hasSpaceBefore = index === 0 ? isAtTextStart : text.charAt(index - 1).trim() === '';
    return { word, singular, text: tokenText, hasSpaceBefore };
  });
}

/** Writes `tokens` on one line, with their original spelling and spacing. */
export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .filter(({ text }) => text !== '\n')
    .map(({ text, hasSpaceBefore }) => (hasSpaceBefore ? ` ${text}` : text))
    .join('')
    .trim();
}

export function isPunctuation(token: Token | undefined): boolean {
  return token !== undefined && PUNCTUATION.has(token.text);
}

export function isNumeric(token: Token | undefined): boolean {
  return token !== undefined && /^\d/.test(token.word);
}

export function isCapitalised(token: Token | undefined): boolean {
  return token !== undefined && /^[A-Z][a-z]/.test(token.text);
}

/** Removes punctuation and entries of `fillers` from the start of `tokens`. */
export function trimStart<T extends Token>(tokens: readonly T[], ...fillers: Lexicon[]): T[] {
  return tokens.slice(skipFillers(tokens, 0, ...fillers));
}

/** Returns the first index from `startIndex` that is neither punctuation nor in `fillers`. */
export function skipFillers(
  tokens: readonly Token[],
  startIndex: number,
  ...fillers: Lexicon[]
): number {
  let index = startIndex;
  for (;;) {
    let length = isPunctuation(tokens[index]) ? 1 : 0;
    for (const lexicon of fillers) length ||= lexicon.matchAt(tokens, index);
    if (length === 0) return index;
    index += length;
  }
}

/** Removes punctuation and entries of `fillers` from the end of `tokens`. */
export function trimEnd<T extends Token>(tokens: readonly T[], ...fillers: Lexicon[]): T[] {
  function measureFillerBefore(endIndex: number): number {
    for (let length = Math.min(MAX_FILLER_LENGTH, endIndex); length > 0; length -= 1) {
      const tail = tokens.slice(endIndex - length, endIndex);
      if (fillers.some((lexicon) => lexicon.matchAt(tail, 0) === length)) return length;
    }
    return 0;
  }

  let endIndex = tokens.length;
  for (;;) {
    const length = isPunctuation(tokens[endIndex - 1]) ? 1 : measureFillerBefore(endIndex);
    if (length === 0) return tokens.slice(0, endIndex);
    endIndex -= length;
  }
}

/** Splits `tokens` at each separator. Separators and empty parts are dropped. */
export function splitTokens<T extends Token>(
  tokens: readonly T[],
  isSeparator: (token: T, index: number) => boolean,
): T[][] {
  const parts: T[][] = [[]];
  tokens.forEach((token, index) => {
    if (isSeparator(token, index)) parts.push([]);
    else parts.at(-1)?.push(token);
  });
  return parts.filter((part) => part.length > 0);
}

/**
 * Matches `pattern` against the folded words of `tokens`, each followed by one space, and returns
 * the tokens that it covers. A pattern must therefore end each of its words with a space.
 */
export function findPattern(
  tokens: readonly Token[],
  pattern: Pick<RegExp, 'exec'>,
): TokenRange | null {
  const match = pattern.exec(`${tokens.map(({ word }) => word).join(' ')} `);
  if (!match) return null;
  const range = { startIndex: 0, endIndex: 0 };
  let offset = 0;
  for (const { word } of tokens) {
    if (offset >= match.index + match[0].length) break;
    offset += word.length + 1;
    if (offset <= match.index) range.startIndex += 1;
    range.endIndex += 1;
  }
  return range;
}
