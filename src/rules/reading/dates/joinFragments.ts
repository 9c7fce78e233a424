import { CORRECTION_FILLERS, CORRECTION_MARKERS } from '../../vocabulary/grammar';
import { CORRECTION_PREPOSITIONS } from '../../vocabulary/noteWords';
import { tokeniseText, trimStart } from '../tokens';
import type { FragmentFields, FragmentMatch } from './fragments';
import { getSurroundings } from './surroundings';
import { canCombine, combineFields, hasDay, replaceFields } from './timeFields';

/** Returns the fields of two neighbours as one, or null if they stay apart. */
type JoinRule = (
  first: FragmentFields,
  second: FragmentFields,
  gap: string,
  before: string,
) => FragmentFields | null;

export const MAX_GAP_LENGTH = 40;
const MAX_CLOCK_COUNT = 24;
const LIST_GAP = /^(?: ?[,/&+] ?| |,? and (?:again )?)(?:on |at |in the )?$/;
const COMPLEMENT_GAP =
  /^[ ,(-]*(?:(?:at|on|of|in|the|from|for|by|around|about|before|after|between|starting|beginning) )*$/;
const RANGE_GAP = /^(?: ?- ?| (?:to|until|till|til|through|thru) )(?:the )?$/;
const MOVE_VERB =
  /\b(?:mov|chang|reschedul|postpon|push|switch|brought)\w*\b[^.\n]* (from|to) (?:the )?$/;
export const NEGATION = /\b(?:not|instead of|rather than|except|since|dated) (?:on |at |the )*$/;

const joinList: JoinRule = (first, second, gap, before) => {
  if (!LIST_GAP.test(gap) || NEGATION.test(before)) return null;
  if (first.weekdays && second.weekdays && !second.direction) {
    const weekdays = [...new Set([...first.weekdays, ...second.weekdays])];
    return { ...combineFields(first, second), weekdays, requiredNeighbour: undefined };
  }
  if (!first.clocks || !second.clocks || first.requiredNeighbour || second.requiredNeighbour) {
    return null;
  }
  if (before.endsWith('between ')) return first;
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
  const [, movePreposition] = MOVE_VERB.exec(before) ?? [];
  if (RANGE_GAP.test(gap) && movePreposition === 'from') return correctedFields;
  if (gap === ' from ' && movePreposition === 'to') return first;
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
    if (previous && fields) {
      joined.splice(-1, 1, { start: previous.start, end: candidate.end, fields });
    } else joined.push(candidate);
  }
  return joined;
}

/** Joins neighbouring fragments of `text` that describe one time. */
export function joinFragments(text: string, fragments: FragmentMatch[]): FragmentMatch[] {
  return [joinList, joinComplement, joinCorrection, joinRange].reduce(
    (candidates, rule) => applyJoinRule(text, candidates, rule),
    fragments,
  );
}
