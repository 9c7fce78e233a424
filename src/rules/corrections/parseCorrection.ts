import type { CorrectionStatement } from '../../types/correction';
import type { ReadingContext } from '../../types/reading';
import { extractSentences } from '../search/excerpt';
import * as patterns from './correctionPatterns';
import { parseRemoval, parseTick } from './itemStatements';
import { parseCancellation, parseMove, parseShift } from './scheduleStatements';

/** Longer texts and sentences are notes in their own right. The limits also bound the matching. */
const MAX_TEXT_LENGTH = 600;
const MAX_SENTENCE_LENGTH = 200;

/** "is swimming cancelled?" and "the dentist hasn't been moved to Monday" correct nothing. */
function isAsserted(statement: CorrectionStatement): boolean {
  const subject = 'subjects' in statement ? (statement.subjects[0] ?? '') : statement.subject;
  return !statement.sentence.endsWith('?') && !patterns.UNCERTAIN_SUBJECT.test(subject);
}

/** Lists the possible readings of `text` as a correction, the most likely first. */
export function parseCorrections(text: string, context: ReadingContext): CorrectionStatement[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  const sentences = extractSentences(text);
  return sentences
    .filter((sentence) => sentence.length <= MAX_SENTENCE_LENGTH)
    .flatMap((sentence) => [
      ...parseShift(sentence, context),
      ...parseMove(sentence, context),
      ...parseRemoval(sentence),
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
