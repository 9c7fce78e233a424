import { getDayPart } from '../../rules/briefing/briefingContent';
import { getBriefingRange, selectBriefingReminders } from '../../rules/briefing/selectReminders';
import { getDatePart, getTimePart } from '../../rules/time/calendar';
import { toLocalDateTime } from '../../rules/time/zones';
import type { Briefing } from '../../types/briefing';
import type { ServiceContext } from '../context';
import type { createReminderQueries } from '../reminders/reminderQueries';
import { selectBriefingItems } from '../storage/briefing';
import { countUnsortedMemories } from '../storage/memories';

interface Dependencies extends ServiceContext {
  reminders: ReturnType<typeof createReminderQueries>;
}

export function createBriefingService({ clock, database, reminders }: Dependencies) {
  async function getBriefing(): Promise<Briefing> {
    const time = clock.getCurrentTime();
    const localDateTime = toLocalDateTime(time.now, time.timeZone);
    const date = getDatePart(localDateTime);
    const occurrences = await reminders.listOccurrences(getBriefingRange(time));
    return {
      date,
      dayPart: getDayPart(getTimePart(localDateTime)),
      ...selectBriefingReminders(occurrences, time),
      ...(await database.read((connection) => selectBriefingItems(connection, date))),
      missedReminders: await reminders.listMissedOccurrences(),
      unsortedCount: await database.read(countUnsortedMemories),
    };
  }

  return { getBriefing };
}
