import { MONTH_NAMES, WEEKDAY_NAMES, WORKING_WEEKDAYS } from '../../vocabulary/calendar';
import { parseDayPart } from './clockParsers';
import { parseWeekday, WEEKDAY } from './dayParsers';
import { defineParser } from './fragments';
import { isAtPhraseEnd } from './surroundings';
import { ONE_DAY } from './timeFields';
import type { TimeSpan } from './timeFields';
import { parseSpan, SPAN, UNIT } from './timeSpans';

const ONE_WEEK: TimeSpan = { amount: 1, unit: 'week' };
const ONE_MONTH: TimeSpan = { amount: 1, unit: 'month' };
const EVERY = '(?:every|each)(?: single)?';
const ADVERB_INTERVALS: Record<string, string> = {
  hourly: 'hour',
  daily: 'day',
  nightly: 'day',
  weekly: 'week',
  fortnightly: '2 weeks',
  biweekly: '2 weeks',
  'bi-weekly': '2 weeks',
  monthly: 'month',
  quarterly: '3 months',
  yearly: 'year',
  annually: 'year',
  annual: 'year',
};
const COUNT_WORDS: Record<string, number> = { once: 1, twice: 2, thrice: 3 };

function multiplySpan({ amount, unit }: TimeSpan, factor: number): TimeSpan {
  return { amount: amount * factor, unit };
}

/** Reads "other" and "3rd" in "every other week" and "every 3rd day". */
function parseFactor(word: string): number {
  return word ? parseInt(word, 10) || 2 : 1;
}

const intervalParser = defineParser(
  `${EVERY} (?:(other|[2-9](?:nd|rd|th)) )?(\\d{1,2}(?: ?- ?| to | or ))?(${SPAN}|${UNIT}|quarter)`,
  ([factor = '', lowerBound, span = '']) => ({
    interval: multiplySpan(parseSpan(span === 'quarter' ? '3 months' : span), parseFactor(factor)),
    ...((lowerBound || span.includes('few')) && { isVague: true }),
  }),
);

const adverbParser = defineParser(
  `(?:(?:repeat(?:s|ing)?|recurring) )?(?:(\\d{1,2})[ -](?=hourly))?(${Object.keys(ADVERB_INTERVALS).join('|')})`,
  ([factor = '', adverb = ''], surroundings) => {
    const isAdverb =
      isAtPhraseEnd(surroundings) ||
      /^ (?:(?:\w+ )?(?:reminder|alarm|alert)|starting|until|after|before|\w+days?\b)/.test(
        surroundings.after,
      );
    // "The monthly report" names an item and asks for no repeat.
    if (
      !isAdverb ||
      (/\b(?:the|my|our) $/.test(surroundings.before) && !/^ remind/.test(surroundings.after))
    ) {
      return null;
    }
    const interval = multiplySpan(parseSpan(ADVERB_INTERVALS[adverb] ?? ''), parseFactor(factor));
    return adverb === 'nightly' ? { interval, dayParts: ['evening'] } : { interval };
  },
);

const everyWeekdayParser = defineParser(
  `(?:${EVERY} (?:(other|2nd)|([134])(?:st|rd|th)|(last))? ?|(alternate) )(${WEEKDAY})s?|(${WEEKDAY_NAMES})(?:s|(?= (?:morning|afternoon|evening|night)s))`,
  ([second = '', position, last, alternate, name = '', pluralName = ''], { after }) => {
    const weekdays = [parseWeekday(name + pluralName)];
    if (position || last || (second && /^(?: \w+)? (?:of|in) \w+ month/.test(after))) {
      return { weekdays, weekdayPosition: last ? -1 : Number(position) || 2, interval: ONE_MONTH };
    }
    return { weekdays, interval: multiplySpan(ONE_WEEK, second || alternate ? 2 : 1) };
  },
);

const workingWeekParser = defineParser(
  `${EVERY} (?:week ?day|work ?day|working day|school day)|weekdays|weekday(?= (?:morning|afternoon|evening)s)|((?:${EVERY} (?:week|school )night)|(?:week|school )nights)|(?:${EVERY} )?mon(?:day)?(?: ?- ?| (?:to|thru|through) )fri(?:day)?`,
  ([nights], { before }) =>
    /\b(?:away|off|closed|staying|visiting)(?: from)? $/.test(before)
      ? null
      : {
          weekdays: WORKING_WEEKDAYS,
          interval: ONE_WEEK,
          ...(nights && { dayParts: ['evening'] }),
        },
);

const rateParser = defineParser(
  `(once|twice|thrice|\\d{1,2} ?(?:times?|x)|x ?\\d) (?:(?:a|an|per|every|each) (${UNIT})|daily)`,
  ([countText = '', unit]) => {
    const count = COUNT_WORDS[countText] ?? Number(countText.replace(/\D/g, ''));
    const interval = parseSpan(unit || 'day');
    if (count <= 1) return { interval };
    if (interval.unit === 'day') return { interval, timesPerDay: count };
    const isWholeMonths = interval.unit === 'year' && 12 % count === 0;
    // "Twice a week" does not say on which days.
    return isWholeMonths
      ? { interval: multiplySpan(ONE_MONTH, 12 / count) }
      : { interval, isVague: true };
  },
);

const completionParser = defineParser(
  `(?:every )?(${SPAN}) (?:after|from|since) (?:(?:when |the )?(?:(?:i|we|it was|they were) )?last(?: time)?(?: (?:i|we))?(?: (?:did|done|\\w+ed|1|change|service|clean|dose))?(?: it| them)?|(?:i|we) (?:do|did|finish) (?:it|them)|it'?s done|completion)`,
  ([span = '']) => ({ interval: parseSpan(span), fromCompletion: true }),
);

export const REPEAT_PARSERS = [
  intervalParser,
  adverbParser,
  everyWeekdayParser,
  workingWeekParser,
  rateParser,
  completionParser,
  defineParser(
    `${EVERY} (other )?(morning|afternoon|evening|night|lunchtime|bedtime)|in the (morning|afternoon|evening)s`,
    ([factor = '', word = '', plural = '']) => ({
      interval: multiplySpan(ONE_DAY, parseFactor(factor)),
      dayParts: [parseDayPart(word + plural)],
    }),
  ),
  defineParser(`${EVERY} (other )?weekend|(?:on|at) (?:the )?weekends`, ([factor = '']) => ({
    interval: multiplySpan(ONE_WEEK, parseFactor(factor)),
    weekdays: [parseWeekday('saturday')],
  })),
  defineParser(`${EVERY}(?= (?:\\d\\w{0,3} (?:of )?)?(?:${MONTH_NAMES}))`, () => ({
    interval: parseSpan('year'),
  })),
  defineParser(`${EVERY}(?= \\d{1,2}(?:st|nd|rd|th))`, () => ({
    interval: ONE_MONTH,
    requiredNeighbour: 'either',
  })),
  defineParser('(?:of|in) the month', () => ({ interval: ONE_MONTH, requiredNeighbour: 'before' })),
  defineParser('7 days a week', () => ({ interval: ONE_DAY })),
  defineParser(
    `for (?:the next |another )?(${SPAN})|for the next (${UNIT})|(\\d{1,2})[ -]day course`,
    ([span, unit, dayCount], { before }) =>
      /(?:timer|alarm|reminder) $/.test(before)
        ? null
        : { length: parseSpan(span || unit || `${dayCount} days`) },
  ),
];
