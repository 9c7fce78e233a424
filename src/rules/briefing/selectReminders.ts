import { DAY_MS } from '../../constants/durations';
import type { BriefingReminders } from '../../types/briefing';
import type { ListedOccurrence } from '../../types/reminder';
import type { CurrentTime, InstantRange } from '../../types/time';
import { addDays, addMilliseconds } from '../time/calendar';
import { getDateRange, getToday } from '../time/zones';

/** Today and tomorrow, and one more day: before a clock change, 24 hours reach past tomorrow. */
export function getBriefingRange(time: CurrentTime): InstantRange {
  const today = getToday(time);
  return getDateRange(today, addDays(today, 2), time.timeZone);
}

function filterByRange(occurrences: ListedOccurrence[], { start, end }: InstantRange) {
  return occurrences.filter(({ occurrence: { fireAt } }) => fireAt >= start && fireAt < end);
}

/** Distributes the occurrences in `getBriefingRange` over the briefing's sections. */
export function selectBriefingReminders(
  occurrences: ListedOccurrence[],
  time: CurrentTime,
): BriefingReminders {
  const today = getToday(time);
  const tomorrow = addDays(today, 1);
  const occurrencesToday = filterByRange(occurrences, getDateRange(today, today, time.timeZone));
  const lastInstant = addMilliseconds(time.now, DAY_MS);

  const highPriorityReminders = occurrences.filter(
    ({ memory, occurrence }) =>
      memory.priority === 'high' &&
      occurrence.status === 'upcoming' &&
      occurrence.fireAt <= lastInstant,
  );
  const isUnlisted = (listed: ListedOccurrence) =>
    listed.occurrence.status === 'upcoming' && !highPriorityReminders.includes(listed);

  return {
    highPriorityReminders,
    familyActivities: occurrencesToday.filter(({ memory }) => memory.isEvent),
    otherRemindersToday: occurrencesToday
      .filter(({ memory }) => !memory.isEvent)
      .filter(isUnlisted),
    remindersTomorrow: filterByRange(
      occurrences,
      getDateRange(tomorrow, tomorrow, time.timeZone),
    ).filter(isUnlisted),
  };
}
