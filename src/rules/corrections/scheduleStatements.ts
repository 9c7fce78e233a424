import type { CorrectionStatement, ScheduleSubject } from '../../types/correction';
import type { ReadingContext } from '../../types/reading';
import { findDateSpan } from '../reading/findDateSpan';
import { findMentionedTime } from '../reading/findMentionedTime';
import { getTimePart, joinDateAndTime, parseLocalDate } from '../time/calendar';
import * as patterns from './correctionPatterns';
import { hasContent, listMatches } from './matchSentence';

/** Separates the entry's name from the days that identify its occurrence: "Tuesday's swimming". */
function parseSubject(text: string, context: ReadingContext): ScheduleSubject {
  const span = findDateSpan(text.replace(/(day|morrow|night|week)'s\b/gi, '$1'), context);
  return { subject: span?.remainingText ?? text, span };
}

function removeTimes(text: string, context: ReadingContext): string {
  return (findMentionedTime(text, context)?.remainingText ?? text).replace(/^[\d.:]+/, '');
}

export function parseMove(sentence: string, context: ReadingContext): CorrectionStatement[] {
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
      hasOtherText:
        hasContent(newTime.remainingText) || hasContent(removeTimes(groups.oldTime ?? '', context)),
    };
  });
}

/** Returns 0 when the reader does not know `duration`. */
function parseMinuteCount(duration: string, context: ReadingContext): number {
  const end = findMentionedTime(`in ${duration}`, context);
  if (!end?.date) return 0;
  const endTime = joinDateAndTime(end.date, end.time ?? getTimePart(context.now));
  return parseLocalDate(endTime).diff(parseLocalDate(context.now), 'minute');
}

/** People use "moved forward" for both directions. */
function listSigns(direction: string): number[] {
  if (patterns.EARLIER.test(direction)) return [-1];
  return patterns.LATER.test(direction) ? [1] : [-1, 1];
}

export function parseShift(sentence: string, context: ReadingContext): CorrectionStatement[] {
  return listMatches(sentence, patterns.SHIFT_PATTERNS).map(
    ({ subject = '', duration = '', direction = '' }) => ({
      action: 'shift',
      sentence,
      ...parseSubject(subject, context),
      minuteOffsets: listSigns(direction).map((sign) => sign * parseMinuteCount(duration, context)),
      hasOtherText: false,
    }),
  );
}

export function parseCancellation(
  sentence: string,
  context: ReadingContext,
): CorrectionStatement[] {
  return listMatches(sentence, patterns.CANCEL_PATTERNS).flatMap((groups) => {
    const { subject, span } = parseSubject(
      `${groups.person ?? ''} ${groups.subject}`.replace(patterns.PERMANENT, '').trim(),
      context,
    );
    const rest = parseSubject((groups.rest ?? '').replace(patterns.PERMANENT, ''), context);
    const statesEnd = groups.ending !== undefined || patterns.PERMANENT.test(sentence);
    const isPermanent = statesEnd && !span && !rest.span;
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
