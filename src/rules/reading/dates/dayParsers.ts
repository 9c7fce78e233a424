// Days that are named relative to today. chrono's own parsers read written calendar dates.
import {
  AMBIGUOUS_WEEKDAY_ABBREVIATIONS,
  HOLIDAYS,
  MONTH_NAMES,
  SEASON_MONTHS,
  WEEKDAY_ABBREVIATIONS,
  WEEKDAY_NAMES,
  WEEKDAY_PREFIXES,
} from '../../vocabulary/calendar';
import { defineParser } from './fragments';
import type { FragmentFields } from './fragments';
import { followsCorrection, isAtPhraseEnd } from './surroundings';
import type { Period, TimeFields } from './timeFields';

export const WEEKDAY = `${WEEKDAY_NAMES}|${WEEKDAY_ABBREVIATIONS}|${AMBIGUOUS_WEEKDAY_ABBREVIATIONS}`;
const DIRECTION = 'th(?:is|e) (?:up)?coming|this past|this next|this|next|following|last';
const ORDINAL = '(\\d{1,2})(?:st|nd|rd|th)';
const EDGE = '(?:the )?(start|beginning|middle|end|1st week|last week) of|(early|mid|late)';
const PERIOD_UNITS = ['weekend', 'week', 'month', 'year'] as const;
const PERIOD = PERIOD_UNITS.join('|');
const DAY_OFFSETS: Record<string, number> = { yesterday: -1, today: 0, tomorrow: 1 };

export function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 2));
}

export function parseDirection(word: string): Pick<TimeFields, 'direction'> {
  if (/last|past/.test(word)) return { direction: 'last' };
  if (/next|following/.test(word)) return { direction: 'next' };
  return word === 'this' ? { direction: 'this' } : {};
}

function parsePeriod(directionWord: string, unitWord: string): Period {
  const { direction = 'this' } = parseDirection(directionWord);
  const unit = PERIOD_UNITS.find((name) => name === unitWord) ?? 'week';
  return { unit, offset: { last: -1, this: 0, next: 1 }[direction] };
}

function parseEdge(word: string): Pick<TimeFields, 'edge'> {
  if (word === '') return {};
  if (word.startsWith('mid')) return { edge: 'middle' };
  return { edge: /end|late|last/.test(word) ? 'end' : 'start' };
}

function parseMonth(name: string): number {
  return MONTH_NAMES.split('|').findIndex((month) => month.startsWith(name)) + 1;
}

const relativeDayParser = defineParser(
  `(?:later )?((?:the )?day (?:after|before) )?(yesterday|today|tomorrow)(?:'?s)?`,
  ([extraDay, name = '']) => ({
    fromToday: { amount: (DAY_OFFSETS[name] ?? 0) * (extraDay ? 2 : 1), unit: 'day' },
  }),
);

const weekdayParser = defineParser(
  `(?:(${DIRECTION}) )?(${WEEKDAY})(?:'s)?( week| after next)?`,
  ([direction = '', name = '', weekSuffix], surroundings) => {
    const fields: FragmentFields = { weekdays: [parseWeekday(name)], ...parseDirection(direction) };
    if (/\b(?:mrs?|ms|miss|called|named)\.? $/.test(surroundings.before)) return null;
    if (weekSuffix) fields.shift = { amount: 1, unit: 'week' };
    if (direction || !AMBIGUOUS_WEEKDAY_ABBREVIATIONS.includes(name)) return fields;
    if (
      /\b(?:the|of|most|full|some|no|i|we|he|she|they|gets?|morning|afternoon|evening) $/.test(
        surroundings.before,
      )
    ) {
      return null;
    }
    const hasCue = /\b(?:on|by|until|till|due|is) $/.test(surroundings.before);
    const isLastWord = name !== 'sun' && /^(?:$|[\n,.])/.test(surroundings.after);
    const isDay = isLastWord || (hasCue && isAtPhraseEnd(surroundings));
    return isDay ? fields : { ...fields, requiredNeighbour: 'either' };
  },
);

const weekdayPositionParser = defineParser(
  `(?:([1-4])(?:st|nd|rd|th)|last) (${WEEKDAY})(?=(?: [a-z]+)? (?:(?:of|in) (?:(?:the|every|each|next|this) month|${MONTH_NAMES})|every month|each month|monthly))`,
  ([position, name = '']) => ({
    weekdays: [parseWeekday(name)],
    weekdayPosition: Number(position) || -1,
  }),
);

const dayOfMonthParser = defineParser(
  `(?:${ORDINAL}|last(?= day of (?:(?:the|every|each|next|this) month|${MONTH_NAMES})))(?: day(?= of))?`,
  ([day], surroundings) => {
    const dayOfMonth = day ? Number(day) : -1;
    if (dayOfMonth === 0 || dayOfMonth > 31) return null;
    if (
      !day ||
      /^ (?:of )?(?:the|every|each|next|this)(?: other)? month/.test(surroundings.after)
    ) {
      return { dayOfMonth };
    }
    const hasCue = /\b(?:the|on|by|due|every|\d+(?:st|nd|rd|th) and) $/.test(surroundings.before);
    if (hasCue && isAtPhraseEnd(surroundings)) return { dayOfMonth };
    return /day,? (?:the )?$/.test(surroundings.before) || isAtPhraseEnd(surroundings)
      ? { dayOfMonth, requiredNeighbour: 'either' }
      : null;
  },
);

const periodParser = defineParser(
  `(?:(?:${EDGE}) )?(?:later |sometime )?(?:(the|${DIRECTION}) )?(${PERIOD})(?:'s)?( after next)?`,
  ([edgeNoun = '', edgeAdjective = '', direction = '', unit = '', afterNext], { before }) => {
    const period = parsePeriod(direction, unit);
    if (afterNext) return { period: { ...period, offset: 2 } };
    const isComingWeekend = unit === 'weekend' && /\b(?:at|on|over|by|for|before) $/.test(before);
    const isNamed = direction === 'the' ? isComingWeekend : direction !== '';
    return isNamed || edgeNoun ? { period, ...parseEdge(edgeNoun + edgeAdjective) } : null;
  },
);

const monthEdgeParser = defineParser(
  `(start|beginning|middle|end)(?= of (?:every|each) month)`,
  ([word = '']) => ({
    dayOfMonth: { start: 1, middle: 15, end: -1 }[parseEdge(word).edge ?? 'start'],
  }),
);

const monthParser = defineParser(
  `(?:(?:${EDGE})[ -])?(?:(${DIRECTION}) )?(${MONTH_NAMES}|jan|feb|aug|sept|oct|nov|dec)(?: (\\d{4}))?(?!')`,
  ([edgeNoun = '', edgeAdjective = '', direction = '', name = '', year], surroundings) => {
    const { before } = surroundings;
    if (followsCorrection(surroundings)) {
      return { month: parseMonth(name), requiredNeighbour: 'before' };
    }
    const edge = parseEdge(edgeNoun + edgeAdjective);
    const hasCue = /\b(?:in|until|during|before|due|expires|day of|since) $/.test(before);
    const isVerb = direction === 'this' && name === 'may';
    if (isVerb || !(hasCue || edge.edge || direction || year)) return null;
    return {
      month: parseMonth(name),
      ...(year && { year: Number(year) }),
      ...edge,
      ...parseDirection(direction),
    };
  },
);

const seasonParser = defineParser(
  `(in|before|by|${DIRECTION}) (?:the )?(${Object.keys(SEASON_MONTHS).join('|')})`,
  ([direction = '', name = ''], surroundings) =>
    isAtPhraseEnd(surroundings)
      ? { seasonMonth: SEASON_MONTHS[name], ...parseDirection(direction) }
      : null,
);

const holidayParser = defineParser(
  `(${Object.keys(HOLIDAYS).join('|').replace(/s /g, "'?s ").replace('st ', 'st\\.? ')})`,
  ([name = ''], surroundings) => {
    if (!/\b(?:on|by|before) $/.test(surroundings.before) || !isAtPhraseEnd(surroundings)) {
      return null;
    }
    const [, fields] =
      Object.entries(HOLIDAYS).find(([key]) => key === name.replace(/['.]/g, '')) ?? [];
    return { ...fields, isVague: !surroundings.before.endsWith('on ') };
  },
);

export const DAY_PARSERS = [
  relativeDayParser,
  weekdayPositionParser,
  weekdayParser,
  dayOfMonthParser,
  periodParser,
  monthEdgeParser,
  monthParser,
  seasonParser,
  holidayParser,
];
