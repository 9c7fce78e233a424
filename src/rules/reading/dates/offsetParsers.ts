// Times that are counted from now, such as "in 20 minutes", or from another time.
import { parseDirection, WEEKDAY } from './dayParsers';
import { defineParser, restrictParsers } from './fragments';
import type { FragmentFields } from './fragments';
import { followsCorrection, isAtPhraseEnd } from './surroundings';
import { TODAY } from './timeFields';
import { negateSpan, parseSpan, SPAN, UNIT } from './timeSpans';

const EARLIER_DISTANCE = new RegExp(`\\bin \\d+ (${UNIT})\\b`);

function readDistance(spanText: string): FragmentFields {
  const span = parseSpan(spanText);
  const isVague = spanText.includes('few');
  return span.unit === 'minute'
    ? { elapsedMinutes: span.amount, isVague }
    : { fromToday: span, isVague };
}

const distanceParsers = [
  defineParser(
    `(?:in|within|after) (?:about |around |another |like |exactly |roughly )?(${SPAN})(?:'?s?'? time| from now)?`,
    ([span = '']) => readDistance(span),
  ),
  defineParser(`(${SPAN}) (?:from now|(?:from|after) this day)`, ([span = '']) =>
    readDistance(span),
  ),
  defineParser(`(${SPAN})`, ([span = ''], { before, after }) => {
    const isTimer =
      /(?:timer|alarm|reminder)(?: for| of)? $/.test(before) || after.startsWith(' timer');
    return isTimer ? readDistance(span) : null;
  }),
  // "In 20 minutes, no, make it 30" keeps the unit.
  defineParser('(\\d{1,3})', ([amount], surroundings) => {
    if (!followsCorrection(surroundings) || !isAtPhraseEnd(surroundings)) return null;
    const [, unit] = EARLIER_DISTANCE.exec(surroundings.before) ?? [];
    return unit ? readDistance(`${amount} ${unit}`) : null;
  }),
  defineParser(`(${SPAN}) ago`, ([text = '']) => {
    const span = parseSpan(text);
    return { fromToday: span.unit === 'minute' ? TODAY : negateSpan(span), direction: 'last' };
  }),
  defineParser(
    `(?:within |over )?(?:the )?(next|coming|last|past) (${SPAN})`,
    ([word = '', span = '']) =>
      parseDirection(word).direction === 'last'
        ? { window: negateSpan(parseSpan(span)), direction: 'last' }
        : { window: parseSpan(span) },
  ),
];

const shiftParsers = [
  defineParser(
    `(?:(${SPAN})|the (day|week|night|evening)) (?:before(?:hand)?|prior(?: to)?|ahead(?: of time| of)?|in advance|earlier|early)`,
    ([span, unit = '']) => ({
      shift: negateSpan(parseSpan(span || unit)),
      ...(/night|evening/.test(unit) && { dayParts: ['evening'] }),
    }),
  ),
  defineParser(
    `(?:in )?(${SPAN})(?: from| on| after)?(?= (?:this |next )?(?:today|tomorrow|${WEEKDAY})\\b)`,
    ([text = ''], { before }) => {
      const shift = parseSpan(text);
      const isRate = /\b(?:once|twice|times|every|for|per|days|\d+) $/.test(before);
      return shift.unit === 'minute' || isRate ? null : { shift };
    },
  ),
];

export const OFFSET_PARSERS = restrictParsers(
  new RegExp(`(?:\\b|\\d)(?:${UNIT}|night|evening)s?\\b`),
  [...distanceParsers, ...shiftParsers],
);
