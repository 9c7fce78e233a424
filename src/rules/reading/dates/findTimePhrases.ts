import { findFragments } from './findFragments';
import type { FragmentFields, FragmentMatch } from './fragments';
import { joinFragments, MAX_GAP_LENGTH, NEGATION } from './joinFragments';
import { normaliseText } from './normaliseText';
import { getSurroundings } from './surroundings';
import type { Surroundings } from './surroundings';
import { hasDay } from './timeFields';
import type { TimePhrase } from './timeFields';

const PREPOSITION =
  /\b((?:starting |beginning )?(?:(?:at|on|by|for|from|before|after|between|until|till|in|during|no later than) )?(?:around |about )?)(?:the )?$/;
const ARTICLE_LEAD_IN = /\b(?:the|a|our|my|that) $/;
const ORIGIN_LEAD_IN =
  /\b(?!away|off|closed|shut|open|starts|moved|changed|switched|rescheduled|postponed)\w+ from $/;
const CORRECTION_LEAD_IN =
  /\b(?:actually,? no|no,? (?:wait|sorry|actually)|wait,? no|i meant?|make that|scratch that|actually,? make it|sorry)\b(?:[ ,.]+(?:no|wait|actually|i meant?|make (?:it|that)|it'?s|at|on|the))*[ ,.]*$/;

/** In "turn the heating on tomorrow" and "the train gets in Thursday", the word is the verb's. */
function endsWithParticle(before: string, phrase: string, fields: FragmentFields): boolean {
  const namesOneDay = Boolean(fields.weekdays ?? fields.dayOfMonth);
  if (before.endsWith(' in ')) return namesOneDay || !(fields.month ?? fields.window);
  return before.endsWith(' on ') && (!namesOneDay || /^(?:every|each|this|next) /.test(phrase));
}

/** In "Tuesday dentist 3.30", a day earlier in the sentence shows the number to be a clock time. */
function isConfirmed(
  text: string,
  match: FragmentMatch,
  previous: FragmentMatch | undefined,
): boolean {
  const { requiredNeighbour, clocks } = match.fields;
  if (!requiredNeighbour) return true;
  if (requiredNeighbour !== 'either' || !clocks || !previous) return false;
  const gap = text.slice(previous.end, match.start);
  const isOpenDay =
    hasDay(previous.fields) && !previous.fields.clocks && !previous.fields.requiredNeighbour;
  return isOpenDay && gap.length <= MAX_GAP_LENGTH && !/[.\n]|\bpay|(?:for|about|on) $/.test(gap);
}

/** True for "the Friday bus", "leftovers from Sunday" and "the photos from 4 July are here". */
function describesNoun(
  fields: FragmentFields,
  phrase: string,
  { before, after }: Surroundings,
): boolean {
  const isWeekday = Boolean(fields.weekdays) && !fields.dayOfMonth && !fields.weekdayPosition;
  if (ORIGIN_LEAD_IN.test(before)) return isWeekday || /^ (?:is|are) /.test(after);
  return isWeekday && (ARTICLE_LEAD_IN.test(before) || phrase.endsWith("'s"));
}

/** Finds each run of words in `source` that states a date, a time or a repeat. */
export function findTimePhrases(source: string, languageTag: string): TimePhrase[] {
  const { text, sourceOffsets } = normaliseText(source);
  return joinFragments(text, findFragments(text, languageTag))
    .filter((match, index, matches) => isConfirmed(text, match, matches[index - 1]))
    .flatMap(({ start, end, fields }) => {
      const surroundings = getSurroundings(text, start, end);
      const { before } = surroundings;
      if (NEGATION.test(before)) return [];
      const hasParticle = endsWithParticle(before, text.slice(start, end), fields);
      const [leadIn = '', preposition = ''] = hasParticle ? [] : (PREPOSITION.exec(before) ?? []);
      const [correction] = CORRECTION_LEAD_IN.exec(before) ?? [];
      return {
        start: sourceOffsets[start - (correction ?? leadIn).length] ?? 0,
        end: sourceOffsets[end] ?? source.length,
        preposition: preposition.trim(),
        fields: {
          ...fields,
          isBound: /start|begin|from|til/.test(preposition),
          isCorrection: correction !== undefined,
          isAttributive: describesNoun(fields, text.slice(start, end), surroundings),
        },
      };
    });
}
