import { findMissedOccurrence, listOccurrences } from '../../rules/reminders/occurrences';
import { compareFireTimes } from '../../rules/reminders/series';
import { listBusyDates } from '../../rules/reminders/busyDates';
import { getDateRange, getDayRange } from '../../rules/time/zones';
import type { ListedOccurrence } from '../../types/reminder';
import type { InstantRange, LocalDate } from '../../types/time';
import type { ServiceContext } from '../context';
import {
  hasScheduledReminder,
  selectDueDates,
  selectItemsDueOn,
  selectMissedReminders,
  selectRemindersInRange,
} from '../storage/reminders';

const DEFAULT_MISSED_LIMIT = 50;

function sortByFireTime(occurrences: ListedOccurrence[]): ListedOccurrence[] {
  return occurrences.sort((first, second) => compareFireTimes(first.occurrence, second.occurrence));
}

export function createReminderQueries({ clock, database }: ServiceContext) {
  function readRemindersInRange(range: InstantRange) {
    return database.read((connection) => selectRemindersInRange(connection, range));
  }

  /** Lists the occurrences in `range`, soonest first. By default it omits the skipped ones. */
  async function listOccurrencesInRange(
    range: InstantRange,
    options?: { includesSkipped: boolean },
  ): Promise<ListedOccurrence[]> {
    const rows = await readRemindersInRange(range);
    const time = clock.getCurrentTime();
    return sortByFireTime(
      rows.flatMap((row) =>
        listOccurrences(row.reminder, range, time, options).map((occurrence) => ({
          ...row,
          occurrence,
        })),
      ),
    );
  }

  /** Lists the missed occurrence of each reminder that has one, most recent first. */
  async function listMissedOccurrences(
    maxCount = DEFAULT_MISSED_LIMIT,
  ): Promise<ListedOccurrence[]> {
    const time = clock.getCurrentTime();
    const rows = await database.read((connection) =>
      selectMissedReminders(connection, time.now, maxCount),
    );
    const occurrences = rows.flatMap((row) => {
      const occurrence = findMissedOccurrence(row.reminder, time);
      return occurrence ? { ...row, occurrence } : [];
    });
    return sortByFireTime(occurrences).reverse().slice(0, maxCount);
  }

  /** Returns the first `maxCount` occurrences and due items of `date`, answered ones included. */
  async function getAgenda(date: LocalDate, maxCount: number) {
    const range = getDayRange(date, clock.getCurrentTime().timeZone);
    const occurrences = await listOccurrencesInRange(range, { includesSkipped: true });
    const dueItems = await database.read((connection) =>
      selectItemsDueOn(connection, date, maxCount),
    );
    return { occurrences: occurrences.slice(0, maxCount), dueItems };
  }

  /** Lists the dates from `firstDate` to `lastDate` that have an occurrence or an open due item. */
  async function listBusyDatesBetween(
    firstDate: LocalDate,
    lastDate: LocalDate,
  ): Promise<LocalDate[]> {
    const time = clock.getCurrentTime();
    const rows = await readRemindersInRange(getDateRange(firstDate, lastDate, time.timeZone));
    const dueDates = await database.read((connection) =>
      selectDueDates(connection, firstDate, lastDate),
    );
    const reminderDates = listBusyDates(
      rows.map((row) => row.reminder),
      firstDate,
      lastDate,
      time,
    );
    return [...new Set([...dueDates, ...reminderDates])].sort();
  }

  return {
    listOccurrences: listOccurrencesInRange,
    listMissedOccurrences,
    getAgenda,
    listBusyDates: listBusyDatesBetween,
    hasScheduledReminder: () => database.read(hasScheduledReminder),
  };
}
