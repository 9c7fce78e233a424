import { CORRECTION_FILLERS, CORRECTION_MARKERS } from '../../vocabulary/grammar';
import { CORRECTION_PREPOSITIONS } from '../../vocabulary/noteWords';
import { tokeniseText, trimStart } from '../tokens';
import { findFragments } from './findFragments';
import type { FragmentFields, FragmentMatch } from './fragments';
import { normaliseText } from './normaliseText';
import { getSurroundings } from './surroundings';
import { canCombine, combineFields, hasDay, replaceFields } from './timeFields';
import type { TimePhrase } from './timeFields';

/** Returns the fields of two neighbours as one, or null if they stay apart. */
type JoinRule = (
  first: FragmentFields,
  second: FragmentFields,
  gap: string,
  before: string,
) => FragmentFields | null;

const MAX_GAP_LENGTH = 40;
const MAX_CLOCK_COUNT = 24;
const LIST_GAP = /^(?: ?[,/&+] ?| |,? and (?:again )?)(?:on |at |in the )?$/;
const COMPLEMENT_GAP =
  /^[ ,(-]*(?:(?:at|on|of|in|the|from|for|by|around|about|before|after|between|starting|beginning) )*$/;
const RANGE_GAP = /^(?: ?- ?| (?:to|until|till|til|through|thru) )(?:the )?$/;
const MOVE_VERB =
  /\b(?:mov|chang|reschedul|postpon|push|switch|brought)\w*\b[^.\n]* from (?:the )?$/;
const NEGATION = /\b(?:not|instead of|rather than|except|since|dated) (?:on |at |the )*$/;
const PREPOSITION =
  /\b((?:starting |beginning )?(?:(?:at|on|by|for|from|before|after|between|until|till|in|during|no later than) )?(?:around |about )?)(?:the )?$/;
const CORRECTION_LEAD_IN =
  /\b(?:actually,? no|no,? (?:wait|sorry|actually)|wait,? no|i meant?|make that|scratch that|actually,? make it|sorry)\b(?:[ ,.]+(?:no|wait|actually|i meant?|make (?:it|that)|it'?s|at|on|the))*[ ,.]*$/;

const joinList: JoinRule = (first, second, gap, before) => {
  if (!LIST_GAP.test(gap) || NEGATION.test(before)) return null;
  if (first.weekdays && second.weekdays && !second.direction) {
    const weekdays = [...new Set([...first.weekdays, ...second.weekdays])];
    return { ...combineFields(first, second), weekdays, requiredNeighbour: undefined };
  }
  if (!first.clocks || !second.clocks || first.requiredNeighbour || second.requiredNeighbour)
    return null;
  return { clocks: [...first.clocks, ...second.clocks].slice(0, MAX_CLOCK_COUNT) };
};

/** "Tuesday" + "9 February" + "at 3" */
const joinComplement: JoinRule = (first, second, gap) => {
  if (!COMPLEMENT_GAP.test(gap) || !canCombine(first, second)) return null;
  const isNumberAfterPreposition =
    second.requiredNeighbour && second.clocks && /\b(?:on|of|in|the) $/.test(gap);
  if (first.requiredNeighbour === 'before' || isNumberAfterPreposition) return null;
  if ((first.length || second.length) && !first.interval && !second.interval) return null;
  if (first.requiredNeighbour && second.requiredNeighbour && !first.weekdays) return null;
  return { ...combineFields(first, second), requiredNeighbour: undefined };
};

/** "Tuesday, no wait, Wednesday" and "moved from Tuesday to Wednesday" */
const joinCorrection: JoinRule = (first, second, gap, before) => {
  if (first.requiredNeighbour) return null;
  const correctedFields = { ...replaceFields(first, second), requiredNeighbour: undefined };
  if (RANGE_GAP.test(gap) && MOVE_VERB.test(before)) return correctedFields;
  const tokens = tokeniseText(gap);
  const hasMarker = CORRECTION_MARKERS.occursIn(tokens) || /\b(?:no|actually|wait)\b/.test(gap);
  const otherWords = trimStart(
    tokens,
    CORRECTION_MARKERS,
    CORRECTION_FILLERS,
    CORRECTION_PREPOSITIONS,
  );
  return hasMarker && otherWords.length === 0 ? correctedFields : null;
};

/** "Monday to Wednesday" and "Monday or Tuesday" */
const joinRange: JoinRule = (first, second, gap) => {
  if (first.requiredNeighbour || second.requiredNeighbour) return null;
  if (gap === ' or ') return { ...combineFields(first, second), isVague: true };
  if (!RANGE_GAP.test(gap)) return null;
  return hasDay(first) || first.interval
    ? { ...first, until: second }
    : combineFields(first, second);
};

function applyJoinRule(text: string, candidates: FragmentMatch[], rule: JoinRule): FragmentMatch[] {
  const joined: FragmentMatch[] = [];
  for (const candidate of candidates) {
    const previous = joined.at(-1);
    const isNear = previous && candidate.start - previous.end <= MAX_GAP_LENGTH;
    const fields =
      isNear &&
      rule(
        previous.fields,
        candidate.fields,
        text.slice(previous.end, candidate.start),
        getSurroundings(text, previous.start, previous.end).before,
      );
    if (previous && fields)
      joined.splice(-1, 1, { start: previous.start, end: candidate.end, fields });
    else joined.push(candidate);
  }
  return joined;
}

/** In "turn the heating on tomorrow" and "the train gets in Thursday", the word is the verb's. */
function endsWithParticle(before: string, phrase: string, fields: FragmentFields): boolean {
  const namesOneDay = Boolean(fields.weekdays ?? fields.dayOfMonth);
  if (before.endsWith(' in ')) return namesOneDay || !(fields.month ?? fields.window);
  return before.endsWith(' on ') && (!namesOneDay || /^(?:every|each|this|next) /.test(phrase));
}

/** Finds each run of words in `source` that states a date, a time or a repeat. */
export function findTimePhrases(source: string, languageTag: string): TimePhrase[] {
  const { text, sourceOffsets } = normaliseText(source);
  const fragments = findFragments(text, languageTag);
  return [joinList, joinComplement, joinCorrection, joinRange]
    .reduce((candidates, rule) => applyJoinRule(text, candidates, rule), fragments)
    .flatMap(({ start, end, fields: { requiredNeighbour, ...fields } }) => {
      const { before } = getSurroundings(text, start, end);
      if (requiredNeighbour || NEGATION.test(before)) return [];
      const [leadIn = '', preposition = ''] = endsWithParticle(
        before,
        text.slice(start, end),
        fields,
      )
        ? []
        : (PREPOSITION.exec(before) ?? []);
      const [correction] = CORRECTION_LEAD_IN.exec(before) ?? [];
      const isBound = /start|begin|from|til/.test(preposition);
      return {
        start: sourceOffsets[start - (correction ?? leadIn).length] ?? 0,
        end: sourceOffsets[end] ?? source.length,
        fields: { ...fields, isBound, isCorrection: correction !== undefined },
        preposition: preposition.trim(),
      };
    });
}
