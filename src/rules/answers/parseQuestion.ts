import type { FactType, ListRequest } from '../../types/answer';
import { collapseWhitespace, foldText } from '../../utils/text';
import { findDateSpan } from '../reading/findDateSpan';
import type { ReadingContext } from '../../types/reading';
import { extractQueryWords, isStopWord } from '../search/words';
import { addDays, getDatePart } from '../time/calendar';
import * as patterns from './questionPatterns';

export const QUESTION_CONSTRAINTS = { maxLength: 500 };

export const UPCOMING_DAY_COUNT = 30;
const LIST_PATTERNS = [
  patterns.TO_BUY,
  patterns.OVERDUE,
  patterns.CHORES,
  patterns.OUTSTANDING,
  patterns.UPCOMING,
  patterns.LIST_FILLER,
];

export interface ListQuestion {
  request: ListRequest;
  /** The remaining words, which may narrow the list: "for the party". */
  subject: string;
  /** In "anything thrilling tomorrow?", a word that the search does not know narrows nothing. */
  isOpenEnded: boolean;
}

function normaliseQuestion(question: string): string {
  return collapseWhitespace(foldText(question).replace(/[?!,]|\.\s*$/g, ' '));
}

function chooseListRequest(text: string, context: ReadingContext): ListRequest | null {
  if (text.match(patterns.OVERDUE)) return { type: 'overdue' };
  if (text.match(patterns.TO_BUY) && !text.includes('get done')) return { type: 'toBuy' };
  if (text.match(patterns.CHORES)) return { type: 'chores' };

  const today = getDatePart(context.now);
  const span = patterns.HOLIDAY_TOPIC.test(text) ? null : findDateSpan(text, context);
  if (span) {
    const { firstDate, lastDate } = span;
    const startsToday = patterns.REMAINDER.test(text) && firstDate < today && today <= lastDate;
    return { type: 'agenda', firstDate: startsToday ? today : firstDate, lastDate };
  }
  if (text.match(patterns.OUTSTANDING)) return { type: 'outstanding' };
  if (!text.match(patterns.UPCOMING)) return null;
  return { type: 'agenda', firstDate: today, lastDate: addDays(today, UPCOMING_DAY_COUNT) };
}

/** Recognises a question that may ask for a list of items or occurrences. */
export function parseListQuestion(question: string, context: ReadingContext): ListQuestion | null {
  const text = patterns.DATE_REWRITES.reduce(
    (translated, [italian, english]) => translated.replace(italian, english),
    normaliseQuestion(question),
  );
  const request = patterns.SINGLE_FACT.test(text) ? null : chooseListRequest(text, context);
  if (!request) return null;

  const subject = LIST_PATTERNS.reduce(
    (remainder, pattern) => remainder.replace(pattern, ' '),
    findDateSpan(text, context)?.remainingText ?? text,
  );
  return { request, subject, isOpenEnded: patterns.OPEN_ENDED.test(text) };
}

export function findFactType(question: string): FactType | null {
  const text = normaliseQuestion(question);
  if (text.match(patterns.LOCATION) || patterns.CJK_LOCATION.test(text)) return 'location';
  if (patterns.LAST_DONE.test(text)) return 'lastDone';
  if (patterns.STATUS.test(text)) return 'status';
  return patterns.NEXT_DUE.test(text) ? 'nextDue' : null;
}

/** Removes the words that only ask for a place: "where do we keep the tent" leaves "do we the tent". */
export function extractLocationSubject(question: string): string {
  return normaliseQuestion(question)
    .replace(patterns.LOCATION, ' ')
    .replace(patterns.STORAGE_VERB, ' ');
}

/** Returns the days of capture that a question such as "what did I note yesterday?" asks about. */
export function findCaptureSpan(question: string, context: ReadingContext) {
  const text = normaliseQuestion(question);
  if (!patterns.SAVED_NOTES.test(text)) return null;
  // The past tense makes "Tuesday" the last Tuesday.
  const span = findDateSpan(text.replace(patterns.SAVED_NOTES, 'what was'), context);
  return span && extractQueryWords(span.remainingText).every(isStopWord) ? span : null;
}
