// Times as people say them. chrono's own parsers read "3pm", "15:30" and their ranges.
import { DAY_PART_WORDS, MONTH_PREFIXES, ZONE_NAMES } from '../../vocabulary/calendar';
import { defineParser } from './fragments';
import type { FragmentFields } from './fragments';
import { isAmount, weighBareNumber } from './surroundings';
import { ONE_DAY, TODAY } from './timeFields';
import type { DayPart } from './timeFields';

const DAY_PARTS = Object.keys(DAY_PART_WORDS) as DayPart[];
const DAY_PART = 'morning|afternoon|evening|night|lunchtime|arvo';
const MERIDIEM = '(?: ?([ap])m)?';
/** The "to 5" of "9 to 5", unless that number starts a date or has its own am or pm. */
const RANGE_END = `(?: ?- ?| (?:to|till|til|until|and|or) )\\d{1,2}(?:[.:][0-5]\\d)?(?![:./]?\\d| ?[ap]m| (?:${MONTH_PREFIXES}))`;

export function parseDayPart(word: string): DayPart {
  return DAY_PARTS.find((part) => DAY_PART_WORDS[part].split('|').includes(word)) ?? 'evening';
}

/** `minuteOffset` may be negative, as in "ten to three". */
function createClock(hourText: string, minuteOffset: number, meridiem = ''): FragmentFields | null {
  const statedHour = Number(hourText);
  if (statedHour > 23 || Math.abs(minuteOffset) > 59) return null;
  const isAmbiguous = !meridiem && statedHour <= 12 && !hourText.startsWith('0');
  const hour = meridiem ? (statedHour % 12) + (meridiem === 'p' ? 12 : 0) : statedHour;
  const minutes = ((hour + 24) * 60 + minuteOffset) % (24 * 60);
  return { clocks: [{ hour: Math.floor(minutes / 60), minute: minutes % 60, isAmbiguous }] };
}

const SPOKEN_MINUTES: Record<string, number> = { half: 30, quarter: 15 };

const spokenClockParser = defineParser(
  `(?:a )?(half|quarter|5|10|20|25)(?: min(?:ute)?s?)?[ -](?:(past|after|to|till|til|before)[ -])?(1[0-2]|[1-9])${MERIDIEM}(?: oclock)?`,
  ([minuteWord = '', relation = '', hour = '', meridiem], surroundings) => {
    if (!relation && minuteWord !== 'half') return null;
    const isPast = /^(?:past|after|)$/.test(relation);
    const isRange =
      /\b(?:from|between|open) $/.test(surroundings.before) ||
      (/\d/.test(minuteWord) && relation.startsWith('til'));
    if ((!isPast && isRange) || (!meridiem && isAmount(surroundings))) return null;
    const minutes = SPOKEN_MINUTES[minuteWord] ?? Number(minuteWord);
    const clock = createClock(hour, isPast ? minutes : -minutes, meridiem);
    const isCertain =
      relation === 'past' ||
      minuteWord === 'quarter' ||
      /\b(?:at|by|for|about|around) $/.test(surroundings.before);
    if (isCertain) return clock;
    // Without "at", "Saturday 10 to 12" is a range.
    return minutes <= 10 && !isPast ? null : { ...clock, requiredNeighbour: 'either' };
  },
);

/** "at 3", "at 9 30", "at 415", "5.20" and the start of a range such as "from 9 to 5". */
const bareClockParser = defineParser(
  `(\\d{1,2})(?:([ .:]?)([0-5]\\d))?(?: ?(oclock|ish|hrs))?${MERIDIEM}(${RANGE_END})?`,
  ([hour = '', separator, minute, suffix, meridiem, rangeEnd = ''], surroundings) => {
    const clock = createClock(hour, Number(minute), meridiem);
    if (!clock || (suffix === 'hrs' && !minute)) return null;
    if (rangeEnd.startsWith(' and') && !surroundings.before.endsWith('between ')) {
      const [secondHour = '', secondMinute = 0] = rangeEnd.slice(' and '.length).split(/[.:]/);
      clock.clocks?.push(...(createClock(secondHour, Number(secondMinute))?.clocks ?? []));
    }
    if (meridiem || (suffix && suffix !== 'ish')) return clock;
    const evidence = weighBareNumber(hour + separator + minute + rangeEnd, surroundings);
    if (evidence === 'sufficient') return clock;
    return evidence && { ...clock, requiredNeighbour: evidence };
  },
);

const namedClockParser = defineParser('(?:12 )?(noon|midday|midnight)', ([name]) => ({
  // Midnight ends the day that it is named with, so a deadline is not set a day early.
  clocks: [
    name === 'midnight'
      ? { hour: 23, minute: 59, isAmbiguous: false }
      : { hour: 12, minute: 0, isAmbiguous: false },
  ],
}));

/** A time in another zone is not converted, so the user must confirm it. */
const zoneParser = defineParser(ZONE_NAMES, () => ({ isVague: true, requiredNeighbour: 'before' }));

const dayPartParsers = [
  defineParser(`(?:later )?(?:tonight(?:'?s)?|this (${DAY_PART}))`, ([word = '']) => ({
    fromToday: TODAY,
    dayParts: [parseDayPart(word)],
  })),
  defineParser('last night', () => ({
    fromToday: { amount: -1, unit: 'day' },
    dayParts: ['evening'],
  })),
  defineParser('(?:the )?end of (?:the )?day|eod', () => ({ dayParts: ['evening'] })),
  defineParser(
    `(?:in the(?= morning| afternoon| evening)|at|before|after) (${Object.values(DAY_PART_WORDS).join('|')})|(1st thing)(?: in the morning)?`,
    ([word = '', firstThing = ''], { before }) => {
      if (firstThing && before.endsWith('the ')) return null;
      return { dayParts: [parseDayPart(word + firstThing)] };
    },
  ),
  defineParser('after (school|work)', ([word]) => ({
    dayParts: [word === 'school' ? 'afternoon' : 'evening'],
    requiredNeighbour: 'either',
  })),
  defineParser(
    `(?:in the |every |each )?morning(?:,? (noon|lunchtime|afternoon))?,? (?:and|&) (?:at )?(?:night|evening|bedtime)`,
    ([middle]) => ({
      dayParts: middle
        ? ['morning', middle === 'afternoon' ? middle : 'midday', 'evening']
        : ['morning', 'evening'],
      interval: ONE_DAY,
    }),
  ),
  defineParser(`(?:early |late )?(${DAY_PART}|eve|am|pm)s?`, ([word = ''], { before }) =>
    /\d ?$/.test(before) && word.length === 2
      ? null
      : {
          dayParts: [parseDayPart({ am: 'morning', pm: 'afternoon' }[word] ?? word)],
          requiredNeighbour: 'before',
        },
  ),
];

export const CLOCK_PARSERS = [
  spokenClockParser,
  bareClockParser,
  namedClockParser,
  zoneParser,
  ...dayPartParsers,
];
