import { Chrono, configuration } from 'chrono-node/en';
import type { ParsedResult, Refiner } from 'chrono-node/en';
import { DATE_LOOKALIKES, MONTH_FIRST_REGIONS, MONTH_PREFIXES } from '../../vocabulary/calendar';
import { CLOCK_PARSERS } from './clockParsers';
import { DAY_PARSERS } from './dayParsers';
import { defineParser, Fragment, restrictParsers } from './fragments';
import type { FragmentFields, FragmentMatch } from './fragments';
import { OFFSET_PARSERS } from './offsetParsers';
import { REPEAT_PARSERS } from './repeatParsers';
import { getSurroundings, isAmount, isAtPhraseEnd } from './surroundings';
import type { Surroundings } from './surroundings';
import type { TimeFields } from './timeFields';

/** Numbers with a later year are a reference, such as a serial number. */
const MAX_YEAR = 2099;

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
  if (isAmount(surroundings) || (fields.year ?? 0) > MAX_YEAR) return null;
  const isFraction = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8|[45]\/5|\d+\/10)$/.test(result.text);
  // After an article the numbers describe a noun: "a 7/16 socket".
  const isSize = /\ban? $/.test(surroundings.before);
  return (isFraction || isSize) && !hasCue ? { ...fields, requiredNeighbour: 'either' } : fields;
}

function readLibraryClock({ start, text }: ParsedResult): FragmentFields | null {
  if (!/\d ?[ap]m\b/.test(text)) return null;
  const clock = { hour: Number(start.get('hour')), minute: Number(start.get('minute')) };
  return { clocks: [{ ...clock, isAmbiguous: !start.isCertain('meridiem') && clock.hour <= 12 }] };
}

/** Returns the part of a chrono result that is trusted, with its fields. */
function readLibraryResult(result: ParsedResult, surroundings: Surroundings) {
  const text = result.text.trimEnd();
  if (!result.start.isCertain('day')) {
    // In "5pm until 20 January", chrono takes the day for the end of a range.
    const clockText = isAtPhraseEnd(surroundings)
      ? text
      : text.replace(/([ap]m) \D*\d{1,2}$/, '$1');
    return { text: clockText, fields: readLibraryClock(result) };
  }
  const fields = readLibraryDate(result, surroundings);
  // In "3 May 10 am" and "May 3, 10.30", chrono takes the hour for a year.
  const dateText = fields?.year ? text.replace(/,? \d{1,3}$/, '') : text;
  return { text: dateText, fields: dateText === text ? fields : { ...fields, year: undefined } };
}

/**
 * Converts the results of chrono's own parsers. Only components that the text states are used,
 * because chrono computes the implied ones in the time zone of the process.
 */
const libraryResultRefiner: Refiner = {
  refine: (context, results) =>
    results.flatMap((result) => {
      if (result instanceof Fragment) return result;
      const surroundings = getSurroundings(
        context.text,
        result.index,
        result.index + result.text.length,
      );
      const isInsideNumber = /(?:[£$€#]|\d[:.]?)$/.test(surroundings.before);
      if (isInsideNumber || result.tags().has('result/relativeDate')) return [];
      const { text, fields } = readLibraryResult(result, surroundings);
      return fields ? new Fragment(context, result.index, text, fields) : [];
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

/** Every result that `readLibraryResult` keeps has a month's name, a meridiem or joined numbers. */
const WRITTEN_TIME = new RegExp(`(?:\\b|\\d\\w{0,2})(?:${MONTH_PREFIXES})|\\d ?[ap]m|\\d[/. -]\\d`);

let chrono: Chrono | undefined;

function getChrono(): Chrono {
  // Strict and month-first. The day-first configuration would not read "June 18".
  chrono ??= new Chrono({
    parsers: [
      lookalikeParser,
      ...REPEAT_PARSERS,
      ...DAY_PARSERS,
      ...OFFSET_PARSERS,
      ...CLOCK_PARSERS,
      ...restrictParsers(WRITTEN_TIME, configuration.createConfiguration(true, false).parsers),
    ],
    refiners: [libraryResultRefiner, overlapRefiner],
  });
  return chrono;
}

/** chrono has already swapped the numbers of 25/12, in which the first cannot be a month. */
function putDayFirst({ text, fields }: Fragment): FragmentFields {
  const { dayOfMonth, month } = fields;
  const isAmbiguous =
    /^\d{1,2}[/.-]\d[\d/.-]*$/.test(text) && dayOfMonth !== undefined && dayOfMonth <= 12;
  return isAmbiguous ? { ...fields, dayOfMonth: month, month: dayOfMonth } : fields;
}

export function isInRegions(languageTag: string, regions: readonly string[]): boolean {
  return languageTag.split('-').some((subtag) => regions.includes(subtag));
}

// Fragments do not depend on the reference date. A leap year lets chrono accept 29 February.
const REFERENCE_DATE = new Date('2028-03-01T12:00Z');

/** Finds the fragments of `normalisedText`, in order and without overlaps. */
export function findFragments(normalisedText: string, languageTag: string): FragmentMatch[] {
  const isMonthFirst = isInRegions(languageTag, MONTH_FIRST_REGIONS);
  return getChrono()
    .parse(normalisedText, REFERENCE_DATE)
    .filter((result) => result instanceof Fragment)
    .filter(({ fields }) => Object.keys(fields).length > 0)
    .map((fragment) => ({
      start: fragment.index,
      end: fragment.index + fragment.text.length,
      fields: isMonthFirst ? fragment.fields : putDayFirst(fragment),
    }));
}
