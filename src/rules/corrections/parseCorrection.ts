import type { CorrectionStatement, ScheduleSubject } from '../../types/correction';
import { collapseWhitespace } from '../../utils/text';
import { findDateSpan } from '../reading/findDateSpan';
import { findMentionedTime } from '../reading/findMentionedTime';
import type { ReadingContext } from '../../types/reading';
import { extractSentences } from '../search/excerpt';
import { extractQueryWords, isStopWord } from '../search/words';
import * as patterns from './correctionPatterns';

/** Longer texts and sentences are notes in their own right. The limits also bound the matching. */
const MAX_TEXT_LENGTH = 600;
const MAX_SENTENCE_LENGTH = 200;

type Groups = Partial<
  Record<'subject' | 'oldTime' | 'newTime' | 'rest' | 'verb' | 'absence', string>
>;

function listMatches(sentence: string, sentencePatterns: RegExp[]): Groups[] {
  const text = collapseWhitespace(sentence.replace(/’/g, "'").replace(/[.!]+$/, ''));
  return sentencePatterns.flatMap<Groups>((pattern) => pattern.exec(text)?.groups ?? []);
}

function hasContent(text: string): boolean {
  return !extractQueryWords(text.replace(/\binstead\b/i, '')).every(isStopWord);
}

/** Separates the entry's name from the days that identify its occurrence: "Tuesday's swimming". */
function parseSubject(text: string, context: ReadingContext): ScheduleSubject {
  const span = findDateSpan(text.replace(/(day|morrow|night|week)'s\b/gi, '$1'), context);
  return { subject: span?.remainingText ?? text, span };
}

function parseMove(sentence: string, context: ReadingContext): CorrectionStatement[] {
  return listMatches(sentence, patterns.MOVE_PATTERNS).flatMap((groups) => {
    // "moved to 4" names a clock time, which the reader recognises only after "at".
    const newTimeText = (groups.newTime ?? '').replace(/^\d{1,2}(?:[.:]\d\d)?$/, 'at $&');
    const newTime = findMentionedTime(newTimeText, context);
    if (!newTime) return [];
    const { subject, span } = parseSubject(groups.subject ?? '', context);
    return {
      action: 'move',
      sentence,
      subject,
      span: span ?? findDateSpan(groups.oldTime ?? '', context),
      date: newTime.date,
      time: newTime.time,
      isWeekdayOnly: patterns.WEEKDAY_ONLY.test(newTimeText),
      isMeridiemStated: patterns.STATED_MERIDIEM.test(newTimeText),
      hasOtherText: hasContent(newTime.remainingText),
    };
  });
}

function parseCancellation(sentence: string, context: ReadingContext): CorrectionStatement[] {
  return listMatches(sentence, patterns.CANCEL_PATTERNS).flatMap((groups) => {
    const { subject, span } = parseSubject(
      (groups.subject ?? '').replace(patterns.PERMANENT, ''),
      context,
    );
    const rest = parseSubject((groups.rest ?? '').replace(patterns.PERMANENT, ''), context);
    const isPermanent = patterns.PERMANENT.test(sentence) && !span && !rest.span;
    // Without a date, "no milk" says that something has run out.
    if (groups.absence && !span && !isPermanent) return [];
    return {
      action: 'cancel',
      sentence,
      subject,
      span: span ?? rest.span,
      isPermanent,
      hasOtherText: hasContent(rest.subject),
    };
  });
}

function normaliseVerb(verb: string): string | null {
  if (patterns.GENERAL_VERB.test(verb)) return null;
  return patterns.PURCHASE_VERB.test(verb) ? 'buy' : verb;
}

function parseTick(sentence: string): CorrectionStatement[] {
  return listMatches(sentence, patterns.TICK_PATTERNS).map(({ subject = '', verb = '' }) => ({
    action: 'tick',
    sentence,
    subjects: subject
      .replace(patterns.CIRCUMSTANCE, '')
      .split(patterns.LIST_SEPARATOR)
      .filter(hasContent),
    verb: normaliseVerb(verb),
    hasOtherText: false,
  }));
}

/** "is swimming cancelled?" and "the dentist hasn't been moved to Monday" correct nothing. */
function isAsserted(statement: CorrectionStatement): boolean {
  const subject = statement.action === 'tick' ? (statement.subjects[0] ?? '') : statement.subject;
  return !statement.sentence.endsWith('?') && !patterns.UNCERTAIN_SUBJECT.test(subject);
}

/** Lists the possible readings of `text` as a correction, the most likely first. */
export function parseCorrections(text: string, context: ReadingContext): CorrectionStatement[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  const sentences = extractSentences(text);
  return sentences
    .filter((sentence) => sentence.length <= MAX_SENTENCE_LENGTH)
    .flatMap((sentence) => [
      ...parseMove(sentence, context),
      // Before cancellations, so that "cancelled the gym" ticks the task "Cancel the gym".
      ...parseTick(sentence),
      ...parseCancellation(sentence, context),
    ])
    .filter(isAsserted)
    .map((statement) => ({
      ...statement,
      hasOtherText: statement.hasOtherText || sentences.length > 1,
    }));
}
