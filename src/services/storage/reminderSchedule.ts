// The reads and writes of reconciliation. Each uses an index, whatever the number of memories.
import { eq, inArray, sql } from 'drizzle-orm';
import type { Reminder, SchedulableReminder } from '../../types/reminder';
import type { Instant } from '../../types/time';
import type { Connection } from './database';
import { LISTED_REMINDER_COLUMNS } from './reminders';
import { items, memories, reminders } from './schema';

interface ScheduleScope {
  now: Instant;
  /** The number of upcoming reminders to select at least. */
  upcomingCount: number;
  /** Also selects every running repeat, whose `fireAt` a change of zone or clock invalidates. */
  includesAllRepeats: boolean;
}

const UNSORTED_TEXT = sql<
  string | null
>`CASE WHEN memories.organisedBy IS NULL THEN memories.rawText END`;

function buildIdQuery({ now, upcomingCount, includesAllRepeats }: ScheduleScope) {
  // The margin covers advance notices, and a `fireAt` that was computed in another time zone.
  const horizon = sql`
    SELECT strftime('%Y-%m-%dT%H:%M', fireAt, '+3 days') FROM reminders
    WHERE state = 'scheduled' AND fireAt > ${now}
    ORDER BY fireAt LIMIT 1 OFFSET ${upcomingCount - 1}`;
  const allRepeats = sql`
    UNION ALL SELECT id FROM reminders WHERE state = 'scheduled' AND repeat IS NOT NULL`;
  // An ended reminder is upcoming again after the clock is set back, or a repeat after travel west.
  return sql`(
    SELECT id FROM reminders WHERE state = 'scheduled' AND fireAt < coalesce((${horizon}), '9999')
    UNION ALL SELECT id FROM reminders WHERE state = 'fired' AND fireAt > ${now}
    UNION ALL SELECT id FROM reminders
      WHERE state IN ('fired', 'dismissed') AND repeat IS NOT NULL
        AND fireAt > date(${now}, '-2 days')
    UNION ALL SELECT id FROM reminders WHERE notificationId IS NOT NULL
    ${includesAllRepeats ? allRepeats : sql.empty()})`;
}

/** Selects the reminders that are due, that fire soonest, or that have a notification. */
export function selectSchedulableReminders(
  connection: Connection,
  scope: ScheduleScope,
): Promise<SchedulableReminder[]> {
  return connection
    .select({ ...LISTED_REMINDER_COLUMNS, unsortedText: UNSORTED_TEXT, itemDoneAt: items.doneAt })
    .from(reminders)
    .innerJoin(memories, eq(memories.id, reminders.memoryId))
    .leftJoin(items, eq(items.id, reminders.itemId))
    .where(inArray(reminders.id, buildIdQuery(scope)))
    .orderBy(reminders.id);
}

export async function selectRemindersOfMemories(
  connection: Connection,
  memoryIds: string[],
): Promise<Reminder[]> {
  if (memoryIds.length === 0) return [];
  return connection.select().from(reminders).where(inArray(reminders.memoryId, memoryIds));
}

export async function writeNotificationIds(
  transaction: Connection,
  changes: Pick<Reminder, 'id' | 'notificationId'>[],
): Promise<void> {
  for (const { id, notificationId } of changes) {
    await transaction.update(reminders).set({ notificationId }).where(eq(reminders.id, id));
  }
}
