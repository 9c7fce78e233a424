import type { ItemKind } from '../../../types/memory';
import {
  CALENDAR_REQUEST,
  LIST_REQUEST,
  REMINDER_REQUEST,
  TASK_HEADINGS,
} from '../../vocabulary/requests';
import { TASK_VERBS } from '../../vocabulary/verbs';
import { findPattern, splitTokens } from '../tokens';
import type { NoteToken } from './noteTokens';

/** What a sentence asks the app to do. */
export interface Request {
  /** Whether it asks for a reminder or a calendar entry. */
  isRequested: boolean;
  /** Whether it asks for an alarm, which with no other subject is for waking up. */
  isAlarm: boolean;
  /** The kind of the list that it names, as in "add milk to my shopping list". */
  listKind: ItemKind | null;
  /** Whether it puts something on a list or in the calendar. */
  hasDestination: boolean;
}

export const NO_REQUEST: Request = {
  isRequested: false,
  isAlarm: false,
  listKind: null,
  hasDestination: false,
};

const MAX_REQUEST_COUNT = 4;
const MAX_ADDRESSEE_LENGTH = 4;

/** Returns the index after "the kids to" in "remind the kids to tidy up". */
function skipAddressee(words: NoteToken[], startIndex: number): number {
  const canTakeAddressee = /^(?:remind|for|to)$/.test(words[startIndex - 1]?.word ?? '');
  if (!canTakeAddressee || TASK_VERBS.matchAt(words, startIndex) > 0) return startIndex;
  const offset = words
    .slice(startIndex, startIndex + MAX_ADDRESSEE_LENGTH + 1)
    .findIndex(({ word }, index) => word === 'to' && TASK_VERBS.has(words[startIndex + index + 1]));
  return startIndex + offset + 1;
}

function findRequestWords(sentence: NoteToken[], pattern: Pick<RegExp, 'exec'>): NoteToken[] {
  const words = sentence.filter(({ time }) => !time);
  const requestWords: NoteToken[] = [];
  for (let count = 0; count < MAX_REQUEST_COUNT; count += 1) {
    const range = findPattern(words, pattern);
    if (!range) break;
    const endIndex = skipAddressee(words, range.endIndex);
    const matchedWords = words.splice(range.startIndex, endIndex - range.startIndex);
    // A final "to" stays in the sentence, where it marks the next word as a verb.
    requestWords.push(
      ...(matchedWords.at(-1)?.word === 'to' ? matchedWords.slice(0, -1) : matchedWords),
    );
  }
  return requestWords;
}

/** Splits `sentence` at wording such as "can you remind me to", and records what that asked for. */
export function splitAtRequests(sentence: NoteToken[]): {
  segments: NoteToken[][];
  request: Request;
} {
  const reminderWords = findRequestWords(sentence, REMINDER_REQUEST);
  const calendarWords = findRequestWords(sentence, CALENDAR_REQUEST);
  const listWords = findRequestWords(sentence, LIST_REQUEST);
  const requestWords = new Set([...reminderWords, ...calendarWords, ...listWords]);
  const listKind = TASK_HEADINGS.occursIn(listWords) ? 'task' : 'buy';
  return {
    segments: splitTokens(sentence, (token) => requestWords.has(token)),
    request: {
      isRequested: reminderWords.length + calendarWords.length > 0,
      isAlarm: reminderWords.some(({ word }) => word === 'alarm' || word === 'wake'),
      listKind: listWords.length > 0 ? listKind : null,
      hasDestination: listWords.length + calendarWords.length > 0,
    },
  };
}
