import { and, eq, gt } from 'drizzle-orm';
import type { ListedReminder } from '../../types/reminder';
import type { Instant } from '../../types/time';
import type { Connection } from './database';
import { memories, reminders } from './schema';

export function selectUpcomingReminders(
  connection: Connection,
  now: Instant,
  rowLimit: number,
): Promise<ListedReminder[]> {
  const { id, title, category, priority, isEvent } = memories;
  return connection
    .select({ reminder: reminders, memory: { id, title, category, priority, isEvent } })
    .from(reminders)
    .innerJoin(memories, eq(memories.id, reminders.memoryId))
    .where(and(eq(reminders.state, 'scheduled'), gt(reminders.fireAt, now)))
    .orderBy(reminders.fireAt)
    .limit(rowLimit);
}
