import { Chrono, configuration } from 'chrono-node/en';
import type { ParsedResult, Refiner } from 'chrono-node/en';
import { DATE_LOOKALIKES, MONTH_FIRST_REGIONS } from '../../vocabulary/calendar';
import { CLOCK_PARSERS, isAmount } from './clockParsers';
import { DAY_PARSERS, isAtPhraseEnd } from './dayParsers';
import { defineParser, Fragment, getSurroundings } from './fragments';
import type { FragmentFields, Surroundings } from './fragments';
import { REPEAT_PARSERS } from './repeatParsers';
import type { TimeFields } from './timeFields';

function readStatedDate(components: ParsedResult['start']): TimeFields {
  const fields = {
    dayOfMonth: Number(components.get('day')),
    month: Number(components.get('month')),
  };
  return components.isCertain('year')
    ? { ...fields, year: Number(components.get('year')) }
    : fields;
}

function readLibraryDate(result: ParsedResult, surroundings: Surroundings): FragmentFields | null {
  const fields = readStatedDate(result.start);
  if (result.end) fields.until = readStatedDate(result.end);
  const hasCue =
    /\b(?:on|by|for|due|until|before|from) $/.test(surroundings.before) ||
    result.text.startsWith('on');
  if (/[a-z]/.test(result.text)) {
    const hasVerb =
      /\d may$/.test(result.text) && /^ (?:be|have|need|not|want|do)\b/.test(surroundings.after);
    const isCount =
      /^[a-z]+,? \d+$/.test(result.text) &&
      !hasCue &&
      !isAtPhraseEnd(surroundings) &&
      isAmount(surroundings);
    return hasVerb || isCount ? null : fields;
  }
  if (isAmount(surroundings)) return null;
  const isFraction = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8|[45]\/5|\d+\/10)$/.test(result.text);
  return isFraction && !hasCue ? { ...fields, requiredNeighbour: 'either' } : fields;
}

function readLibraryClock({ start, text }: ParsedResult): FragmentFields | null {
  if (!/\d ?[ap]m\b/.test(text)) return null;
  const clock = { hour: Number(start.get('hour')), minute: Number(start.get('minute')) };
  return { clocks: [{ ...clock, isAmbiguous: !start.isCertain('meridiem') && clock.hour <= 12 }] };
}

/**
 * Converts the results of chrono's own parsers. Only components that the text states are used,
 * because chrono computes the implied ones in the time zone of the process.
 */
const libraryResultRefiner: Refiner = {
  refine: (context, results) =>
    results.flatMap((result) => {
      if (result instanceof Fragment) return result;
      if (result.tags().has('result/relativeDate')) return [];
      const { index, text, start } = result;
      const surroundings = getSurroundings(context.text, index, index + text.length);
      if (/(?:[£$€#]|\d[:.]?)$/.test(surroundings.before)) return [];
      const fields = start.isCertain('day')
        ? readLibraryDate(result, surroundings)
        : readLibraryClock(result);
      // In "3 May 10 am" and "May 3, 10.30", chrono takes the hour for a year.
      const hourAsYear = /[a-z.\d],? (\d{1,2}|\d{3})$/.exec(text);
      if (!fields?.year || !hourAsYear)
        return fields ? new Fragment(context, index, text.trimEnd(), fields) : [];
      const { dayOfMonth, month } = fields;
      return new Fragment(context, index, text.slice(0, hourAsYear.index + 1), {
        dayOfMonth,
        month,
      });
    }),
};

/** Of two overlapping results, keeps the longer, or else the earlier. */
const overlapRefiner: Refiner = {
  refine(_, results) {
    const kept: typeof results = [];
    for (const result of results) {
      const previous = kept.at(-1);
      if (!previous || result.index >= previous.index + previous.text.length) kept.push(result);
      else if (result.text.length > previous.text.length) kept.splice(-1, 1, result);
    }
    return kept;
  },
};

/** Matches "Black Friday" with no fields, so that it displaces the weekday inside it. */
const lookalikeParser = defineParser(DATE_LOOKALIKES, () => ({}));

const chronoByDayOrder = new Map<boolean, Chrono>();

function getChrono(isDayFirst: boolean): Chrono {
  const chrono =
    chronoByDayOrder.get(isDayFirst) ??
    new Chrono({
      parsers: [
        lookalikeParser,
        ...REPEAT_PARSERS,
        ...DAY_PARSERS,
        ...CLOCK_PARSERS,
        ...configuration.createConfiguration(true, isDayFirst).parsers,
      ],
      refiners: [libraryResultRefiner, overlapRefiner],
    });
  chronoByDayOrder.set(isDayFirst, chrono);
  return chrono;
}

export function isInRegions(languageTag: string, regions: readonly string[]): boolean {
  return languageTag.split('-').some((subtag) => regions.includes(subtag));
}

// Fragments do not depend on the reference date. A leap year lets chrono accept 29 February.
const REFERENCE_DATE = new Date('2028-03-01T12:00Z');

/** Finds the fragments of `normalisedText`, in order and without overlaps. */
export function findFragments(normalisedText: string, languageTag: string): Fragment[] {
  return getChrono(!isInRegions(languageTag, MONTH_FIRST_REGIONS))
    .parse(normalisedText, REFERENCE_DATE)
    .filter((result) => result instanceof Fragment)
    .filter(({ fields }) => Object.keys(fields).length > 0);
}
