import { and, between, desc, eq, gt, gte, inArray, isNotNull, isNull, lt, lte } from 'drizzle-orm';
import type { ListedItem } from '../../types/memory';
import { REMINDER_STATES } from '../../types/reminder';
import type { ListedReminder } from '../../types/reminder';
import type { Instant, InstantRange, LocalDate } from '../../types/time';
import type { Connection } from './database';
import { buildListedItemQuery } from './items';
import { items, memories, reminders } from './schema';

const IS_SCHEDULED = eq(reminders.state, 'scheduled');

export const LISTED_REMINDER_COLUMNS = {
  reminder: reminders,
  memory: {
    id: memories.id,
    title: memories.title,
    category: memories.category,
    priority: memories.priority,
    isEvent: memories.isEvent,
  },
};

function buildListedReminderQuery(connection: Connection) {
  return connection
    .select(LISTED_REMINDER_COLUMNS)
    .from(reminders)
    .innerJoin(memories, eq(memories.id, reminders.memoryId));
}

export function selectUpcomingReminders(
  connection: Connection,
  now: Instant,
  rowLimit: number,
): Promise<ListedReminder[]> {
  return buildListedReminderQuery(connection)
    .where(and(IS_SCHEDULED, gt(reminders.fireAt, now)))
    .orderBy(reminders.fireAt)
    .limit(rowLimit);
}

/** Selects the one-off reminders in `range`, and the repeats that have not ended before it. */
export async function selectRemindersInRange(
  connection: Connection,
  { start, end }: InstantRange,
): Promise<ListedReminder[]> {
  const { state, fireAt, repeat } = reminders;
  // Naming every state lets SQLite use the index on (state, fireAt).
  const oneOffs = await buildListedReminderQuery(connection).where(
    and(inArray(state, REMINDER_STATES), gte(fireAt, start), lt(fireAt, end), isNull(repeat)),
  );
  const runningRepeats = await buildListedReminderQuery(connection).where(
    and(isNotNull(repeat), IS_SCHEDULED),
  );
  const endedRepeats = await buildListedReminderQuery(connection).where(
    and(isNotNull(repeat), inArray(state, ['fired', 'dismissed']), gte(fireAt, start)),
  );
  return [...oneOffs, ...runningRepeats, ...endedRepeats];
}

/** Selects the most recently missed reminders, and due ones that are not yet marked as missed. */
export async function selectMissedReminders(
  connection: Connection,
  now: Instant,
  rowLimit: number,
): Promise<ListedReminder[]> {
  const marked = await buildListedReminderQuery(connection)
    .where(isNotNull(reminders.missedAt))
    .orderBy(desc(reminders.missedAt))
    .limit(rowLimit);
  const due = await buildListedReminderQuery(connection)
    .where(and(IS_SCHEDULED, lte(reminders.fireAt, now), isNull(reminders.missedAt)))
    .orderBy(desc(reminders.fireAt))
    .limit(rowLimit);
  return [...marked, ...due];
}

export async function hasScheduledReminder(connection: Connection): Promise<boolean> {
  const rows = await connection
    .select({ id: reminders.id })
    .from(reminders)
    .where(IS_SCHEDULED)
    .limit(1);
  return rows.length > 0;
}

export function selectItemsDueOn(
  connection: Connection,
  date: LocalDate,
  rowLimit: number,
): Promise<ListedItem[]> {
  return buildListedItemQuery(connection)
    .where(and(inArray(items.done, [false, true]), eq(items.dueDate, date)))
    .orderBy(items.priority, items.createdAt, items.position)
    .limit(rowLimit);
}

/** Selects the dates from `firstDate` to `lastDate` on which an open item is due. */
export async function selectDueDates(
  connection: Connection,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<LocalDate[]> {
  const rows = await connection
    .selectDistinct({ dueDate: items.dueDate })
    .from(items)
    .where(and(eq(items.done, false), between(items.dueDate, firstDate, lastDate)));
  return rows.flatMap((row) => row.dueDate ?? []);
}
