import { CORRECTION_FILLERS, CORRECTION_MARKERS } from '../../vocabulary/grammar';
import { defineWords } from '../../vocabulary/lexicon';
import { tokeniseText, trimStart } from '../tokens';
import { findFragments } from './findFragments';
import { getSurroundings } from './fragments';
import type { FragmentFields } from './fragments';
import { normaliseText } from './normaliseText';
import { canCombine, combineFields, hasDay } from './timeFields';
import type { TimeMatch, TimePhrase } from './timeFields';

interface Candidate extends TimeMatch {
  fields: FragmentFields;
}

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
  /\b((?:(?:at|on|by|for|from|around|about|before|after|between|starting|beginning|until|till|in|during|no later than) ){0,3})(?:the )?$/;
const CORRECTION_PREPOSITIONS = defineWords('at, on, the, by, for');

const joinList: JoinRule = (first, second, gap) => {
  if (!LIST_GAP.test(gap)) return null;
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
  if (first.requiredNeighbour === 'before') return null;
  if ((first.length || second.length) && !first.interval && !second.interval) return null;
  if (first.requiredNeighbour && second.requiredNeighbour && !first.weekdays) return null;
  return { ...combineFields(first, second), requiredNeighbour: undefined };
};

function replaceFields(first: FragmentFields, second: FragmentFields): FragmentFields {
  const { clocks, dayParts, interval, month } = first;
  const keptFields = hasDay(second)
    ? {
        ...(clocks && { clocks }),
        ...(dayParts && { dayParts }),
        ...(interval && { interval }),
        ...(month && second.dayOfMonth && { month }),
      }
    : first;
  return { ...keptFields, ...second, requiredNeighbour: undefined };
}

/** "Tuesday, no wait, Wednesday" and "moved from Tuesday to Wednesday" */
const joinCorrection: JoinRule = (first, second, gap, before) => {
  if (first.requiredNeighbour) return null;
  if (RANGE_GAP.test(gap) && MOVE_VERB.test(before)) return replaceFields(first, second);
  const tokens = tokeniseText(gap);
  const hasMarker = CORRECTION_MARKERS.occursIn(tokens) || /\b(?:no|actually|wait)\b/.test(gap);
  const otherWords = trimStart(
    tokens,
    CORRECTION_MARKERS,
    CORRECTION_FILLERS,
    CORRECTION_PREPOSITIONS,
  );
  return hasMarker && otherWords.length === 0 ? replaceFields(first, second) : null;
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

function applyJoinRule(text: string, candidates: Candidate[], rule: JoinRule): Candidate[] {
  const joined: Candidate[] = [];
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

/** Finds each run of words in `source` that states a date, a time or a repeat. */
export function findTimePhrases(source: string, languageTag: string): TimePhrase[] {
  const { text, sourceOffsets } = normaliseText(source);
  const fragments = findFragments(text, languageTag).map(
    ({ index, text: { length }, fields }): Candidate => ({
      start: index,
      end: index + length,
      fields,
    }),
  );
  return [joinList, joinComplement, joinCorrection, joinRange]
    .reduce((candidates, rule) => applyJoinRule(text, candidates, rule), fragments)
    .flatMap(({ start, end, fields: { requiredNeighbour, ...fields } }) => {
      const { before } = getSurroundings(text, start, end);
      if (requiredNeighbour || NEGATION.test(before)) return [];
      const [leadIn = '', preposition = ''] = PREPOSITION.exec(before) ?? [];
      return {
        start: sourceOffsets[start - leadIn.length] ?? 0,
        end: sourceOffsets[end] ?? source.length,
        fields,
        preposition: preposition.trim(),
      };
    });
}
