import type { AgendaRequest, ListRequest, OpenItemFilter } from '../../types/answer';
import type { MemoryRecord } from '../../types/record';
import type { ListedOccurrence } from '../../types/reminder';
import type { CurrentTime, LocalDate } from '../../types/time';
import { listOccurrences } from '../reminders/occurrences';
import { compareFireTimes } from '../reminders/series';
import { addDays, countDaysBetween, parseLocalDate } from '../time/calendar';
import { getDateRange, getToday } from '../time/zones';

const EARLIEST_DATE = '0000-01-01';
/** A longer agenda lists only the first occurrence of each repeat. */
const MAX_DETAILED_DAY_COUNT = 7;

export function getOpenItemFilter(request: ListRequest, today: LocalDate): OpenItemFilter {
  switch (request.type) {
    case 'agenda':
      return { dueDates: request };
    case 'overdue':
      return { dueDates: { firstDate: EARLIEST_DATE, lastDate: addDays(today, -1) } };
    case 'toBuy':
      return { kind: 'buy' };
    case 'chores':
      return { kind: 'task', category: 'home' };
    case 'outstanding':
      return { kind: 'task' };
  }
}

export function listAgendaOccurrences(
  records: MemoryRecord[],
  { firstDate, lastDate }: AgendaRequest,
  time: CurrentTime,
): ListedOccurrence[] {
  const range = getDateRange(firstDate, lastDate, time.timeZone);
  const isDetailed = countDaysBetween(firstDate, lastDate) < MAX_DETAILED_DAY_COUNT;
  return records
    .flatMap(({ memory, reminders }) => reminders.map((reminder) => ({ memory, reminder })))
    .flatMap((listed) =>
      listOccurrences(listed.reminder, range, time)
        .slice(0, isDetailed ? undefined : 1)
        .map((occurrence) => ({ ...listed, occurrence })),
    )
    .sort((first, second) => compareFireTimes(first.occurrence, second.occurrence));
}

/** Whether `record`, which need not be stored, has an item or an occurrence for `request`. */
export function hasListEntry(
  record: MemoryRecord,
  request: ListRequest,
  time: CurrentTime,
): boolean {
  const { kind, category, dueDates } = getOpenItemFilter(request, getToday(time));
  if (category && record.memory.category !== category) return false;
  const isDueInRange = (dueDate: LocalDate | null) =>
    !dueDates ||
    (dueDate !== null && dueDate >= dueDates.firstDate && dueDate <= dueDates.lastDate);
  const hasItem = record.items.some(
    (item) => !item.done && (!kind || item.kind === kind) && isDueInRange(item.dueDate),
  );
  return (
    hasItem ||
    (request.type === 'agenda' && listAgendaOccurrences([record], request, time).length > 0)
  );
}

/** Returns the words with which a note may name the agenda's first days: "13 14 March Mar". */
export function buildDateQuery({ firstDate, lastDate }: AgendaRequest): string {
  const dayCount = Math.min(countDaysBetween(firstDate, lastDate) + 1, MAX_DETAILED_DAY_COUNT);
  const days = Array.from({ length: dayCount }, (_, index) =>
    parseLocalDate(addDays(firstDate, index)),
  );
  return [...new Set(days.flatMap((day) => day.format('D MMMM MMM').split(' ')))].join(' ');
}
