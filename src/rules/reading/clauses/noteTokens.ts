import { collapseWhitespace } from '../../../utils/text';
import { findTimePhrases } from '../dates/findTimePhrases';
import { hasDay, hasTimeOfDay } from '../dates/timeFields';
import type { TimePhrase } from '../dates/timeFields';
import { isPunctuation, tokeniseText } from '../tokens';
import type { Token } from '../tokens';

/** A token, or a whole time phrase as one token. */
export interface NoteToken extends Token {
  time?: TimePhrase;
}

const TIME_WORD = '<time>';

export function tokeniseNote(text: string, languageTag: string): NoteToken[] {
  const tokens: NoteToken[] = [];
  let offset = 0;
  for (const time of findTimePhrases(text, languageTag)) {
    const start = Math.max(offset, time.start);
    tokens.push(...tokeniseText(text.slice(offset, start), offset === 0), {
      text: collapseWhitespace(text.slice(start, time.end)),
      word: TIME_WORD,
      singular: TIME_WORD,
      hasSpaceBefore: text.charAt(start - 1).trim() === '',
      time,
    });
    offset = time.end;
  }
  return [...tokens, ...tokeniseText(text.slice(offset), offset === 0)];
}

/** False for "for two hours" and "ten minutes early", which alone say nothing about when. */
export function isMoment({ time }: NoteToken): boolean {
  if (!time) return false;
  return hasDay(time.fields) || hasTimeOfDay(time.fields) || time.fields.interval !== undefined;
}

export function isContent(token: NoteToken): boolean {
  return !token.time && !isPunctuation(token);
}

export function listTimePhrases(tokens: readonly NoteToken[]): TimePhrase[] {
  return tokens.flatMap(({ time }) => time ?? []);
}

export function removeMoments(tokens: readonly NoteToken[]): NoteToken[] {
  return tokens.filter((token) => !isMoment(token));
}
