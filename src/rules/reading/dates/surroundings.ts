// What the words around a match say about whether it is a time at all.
import { COUNTED_NOUNS, HOUR_FOLLOWERS, NUMBER_LABELS } from '../../vocabulary/calendar';
import { EVENT_TERMS } from '../../vocabulary/household';
import { MEDICAL_APPOINTMENTS } from '../../vocabulary/medical';
import { MEASURES } from '../../vocabulary/shopping';
import { TASK_VERBS } from '../../vocabulary/verbs';
import { tokeniseText } from '../tokens';
import type { Token } from '../tokens';

/** The text on each side of a match. Its length is bounded, so that reading time stays linear. */
export interface Surroundings {
  before: string;
  after: string;
}

const SURROUNDING_LENGTH = 40;

export function getSurroundings(text: string, start: number, end: number): Surroundings {
  return {
    before: text.slice(Math.max(0, start - SURROUNDING_LENGTH), start),
    after: text.slice(end, end + SURROUNDING_LENGTH),
  };
}

function getNextTokens({ after }: Surroundings): Token[] {
  return tokeniseText(after.split(' ', 3).join(' '));
}

function getPreviousTokens({ before }: Surroundings): Token[] {
  return tokeniseText(before.split(' ').slice(-4).join(' '));
}

/** Whether a phrase ends here, so that a number or an adverb before it describes no noun. */
export function isAtPhraseEnd(surroundings: Surroundings): boolean {
  if (/^(?: ?$| ?[\n;!?)(]|[.,:](?!\d)| [-&\d])/.test(surroundings.after)) return true;
  const [next] = getNextTokens(surroundings);
  return HOUR_FOLLOWERS.has(next) || TASK_VERBS.has(next);
}

/** Whether the words around a number show it to be an amount, a score or an address. */
export function isAmount(surroundings: Surroundings): boolean {
  if (
    /^(?:[%°"'/]|[.,:-]\d| (?:a|an|per) (?:month|week|year|kilo|pound|litre|gallon|head)\b)/.test(
      surroundings.after,
    )
  ) {
    return true;
  }
  const previous = getPreviousTokens(surroundings).filter(
    ({ word }) => !/^(?:at|is|was|of|set|changed|now|to|:)$/.test(word),
  );
  const isPlace = /\b(?:room|flat|apartment|unit) at $/.test(surroundings.before);
  if (NUMBER_LABELS.has(previous.at(-1)) && !isPlace) return true;
  const next = getNextTokens(surroundings);
  if (/^ each (?:day|night|morning|evening|week)/.test(surroundings.after)) return false;
  if (COUNTED_NOUNS.matchAt(next, 0) > 0 || MEASURES.has(next[0])) return true;
  return (
    !isAtPhraseEnd(surroundings) &&
    /^ [a-z]+ (?:street|st|road|rd|avenue|ave|lane|drive|close|way|court)\b/.test(
      surroundings.after,
    )
  );
}

export function followsCorrection({ before }: Surroundings): boolean {
  return /\b(?:no|wait|sorry|actually|i meant?|make (?:it|that)),? $/.test(before);
}

/**
 * Judges a number with no am or pm, such as "3", "5.20" or "9 to 5". It is a clock time by itself,
 * beside a day on either side, only with a day before it, or (null) not at all.
 */
export function weighBareNumber(
  numberText: string,
  surroundings: Surroundings,
): 'sufficient' | 'either' | 'before' | null {
  const { before, after } = surroundings;
  const isOvenSetting =
    /^\d{3}$/.test(numberText) &&
    /\b(?:bake|oven|roast|cook|fry|preheat)|\d ?(?:min|hour|hr)\w* at $/.test(before);
  if (
    isAmount(surroundings) ||
    isOvenSetting ||
    /\d(?:-| by | x )$|\b[23] for $|\b(?!20\d\d)\d{3,} $/.test(before)
  ) {
    return null;
  }

  const hasMinutes = /^(?:\d+[ .:]\d\d|0\d{3})/.test(numberText);
  const isAge = /^(?:1[3-9]|2\d)$/.test(numberText);
  if (numberText.includes(':') || (!isAge && /\bat (?:about |around |like )?$/.test(before))) {
    return 'sufficient';
  }

  const previous = getPreviousTokens(surroundings).at(-1);
  const followsOccasion = MEDICAL_APPOINTMENTS.has(previous) || EVENT_TERMS.has(previous);
  if (followsOccasion && /[. ]\d[05]$/.test(numberText)) return 'sufficient';

  const isYear = /^(?:19|20)\d\d/.test(numberText);
  if (isYear || !(hasMinutes || isAtPhraseEnd(surroundings) || /^ \w+day\b/.test(after))) {
    return null;
  }
  if (
    !isAge &&
    /\b(?:by|before|until|till|(?:com|arriv|leav)(?:ing|es?) (?:between|around|after)|(?:moved|changed|pushed) to|(?:alarm|reminder|alert|taxi|cab|meeting|appointment) for) $/.test(
      before,
    )
  ) {
    return 'sufficient';
  }

  const isPartySize =
    /^[1-6]$/.test(numberText) &&
    /\b(?:table|reservation|booking|dinner|lunch|room|tickets?) for $/.test(before);
  if (isPartySize) return null;
  const hasCue = /\b(?:at|for|from|between|around|about|after) $/.test(before);
  return hasCue ||
    hasMinutes ||
    /\D/.test(numberText) ||
    /^ (?:in the (?:mor|aft|eve)|tonight)/.test(after)
    ? 'either'
    : 'before';
}
