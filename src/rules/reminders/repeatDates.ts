// rrule always iterates from DTSTART. To make the cost independent of a repeat's age, its dates are
// expanded in blocks of whole intervals, each with its own DTSTART.
import type { Dayjs } from 'dayjs';
import { RRule } from 'rrule';
import type { RepeatPattern, RepeatUnit } from '../../types/repeatPattern';
import type { LocalDate } from '../../types/time';
import { memoise } from '../../utils/memoise';
import { getDatePart, parseLocalDate } from '../time/calendar';
import { buildDateOptions, getWeekday } from './repeatPattern';

const INTERVALS_PER_BLOCK: Record<RepeatUnit, number> = {
  hour: 1,
  day: 32,
  week: 8,
  month: 4,
  year: 1,
};
const MAX_YEAR = 9000;

function formatDates(dates: Date[]): LocalDate[] {
  return dates.map((date) => getDatePart(date.toISOString()));
}

function getFirstBlockStart({ unit }: RepeatPattern, startDate: LocalDate): Dayjs {
  const start = parseLocalDate(startDate);
  return unit === 'week' ? start.subtract(getWeekday(startDate), 'day') : start.startOf(unit);
}

function getBlockLength({ unit, interval }: RepeatPattern): number {
  return interval * INTERVALS_PER_BLOCK[unit];
}

const getBlockIndex = memoise((pattern: RepeatPattern, startDate: LocalDate, date: LocalDate) => {
  const unitCount = parseLocalDate(date).diff(getFirstBlockStart(pattern, startDate), pattern.unit);
  return Math.max(0, Math.floor(unitCount / getBlockLength(pattern)));
});

/** Returns null for a block after `MAX_YEAR`. */
const expandBlock = memoise((pattern: RepeatPattern, startDate: LocalDate, blockIndex: number) => {
  const { unit } = pattern;
  const blockLength = getBlockLength(pattern);
  const blockStart = getFirstBlockStart(pattern, startDate).add(blockIndex * blockLength, unit);
  if (blockStart.year() > MAX_YEAR) return null;
  const rule = new RRule({
    ...buildDateOptions(pattern, startDate),
    dtstart: blockStart.toDate(),
    until: blockStart.add(blockLength, unit).subtract(1, 'day').toDate(),
  });
  return formatDates(rule.all()).filter((date) => date >= startDate);
});

export const listFirstDates = memoise(
  (pattern: RepeatPattern, startDate: LocalDate, count: number) => {
    const dtstart = parseLocalDate(startDate).toDate();
    return formatDates(
      new RRule({ ...buildDateOptions(pattern, startDate), dtstart, count }).all(),
    );
  },
);

/** Yields the dates of `pattern` from `firstDate` on. It ignores the pattern's end. */
export function* iterateDatesForward(
  pattern: RepeatPattern,
  startDate: LocalDate,
  firstDate: LocalDate,
): Generator<LocalDate> {
  for (let index = getBlockIndex(pattern, startDate, firstDate); ; index += 1) {
    const dates = expandBlock(pattern, startDate, index);
    if (!dates) return;
    yield* dates.filter((date) => date >= firstDate);
  }
}

/** Yields the dates of `pattern` from `lastDate` back to `startDate`. */
export function* iterateDatesBackward(
  pattern: RepeatPattern,
  startDate: LocalDate,
  lastDate: LocalDate,
): Generator<LocalDate> {
  for (let index = getBlockIndex(pattern, startDate, lastDate); index >= 0; index -= 1) {
    const dates = expandBlock(pattern, startDate, index) ?? [];
    yield* dates.filter((date) => date <= lastDate).reverse();
  }
}
