// What reconciliation stores. None of it is an edit, so `updatedAt` and `userEdited` do not move.
import isDeepEqual from 'fast-deep-equal';
import { ALERT_WINDOW_SIZE } from '../../rules/reminders/alertWindow';
import { getDueReminderId } from '../../rules/reminders/notificationRequests';
import { findReopeningTime, refreshRecord } from '../../rules/reminders/refreshRecord';
import { refreshReminder } from '../../rules/reminders/refreshReminder';
import type { NotificationRequest } from '../../types/notification';
import type { SchedulableReminder } from '../../types/reminder';
import type { CurrentTime } from '../../types/time';
import { splitIntoBatches } from '../../utils/collections';
import type { Database } from '../storage/database';
import { selectRecord, writeRecordChanges } from '../storage/records';
import { selectSchedulableReminders, writeNotificationIds } from '../storage/reminderSchedule';
import type { ServiceContext } from '../context';

// After a long absence or a restore, the screens' reads run between the batches.
const REFRESH_BATCH_SIZE = 50;

export function readSchedulableReminders(
  database: Database,
  { now }: CurrentTime,
  includesAllRepeats: boolean,
): Promise<SchedulableReminder[]> {
  const scope = { now, upcomingCount: ALERT_WINDOW_SIZE + 1, includesAllRepeats };
  return database.read((connection) => selectSchedulableReminders(connection, scope));
}

function isOutdated({ reminder, itemDoneAt }: SchedulableReminder, time: CurrentTime): boolean {
  return (
    !isDeepEqual(refreshReminder(reminder, time), reminder) ||
    findReopeningTime(reminder, itemDoneAt, time) !== null
  );
}

/** Stores what the clock has changed: fired and missed reminders, next times and reopened items. */
export async function refreshOutdatedRecords(
  { clock, database }: ServiceContext,
  rows: SchedulableReminder[],
): Promise<void> {
  const time = clock.getCurrentTime();
  const memoryIds = new Set(
    rows.filter((row) => isOutdated(row, time)).map((row) => row.memory.id),
  );
  for (const batch of splitIntoBatches([...memoryIds], REFRESH_BATCH_SIZE)) {
    await database.write(async (transaction) => {
      for (const memoryId of batch) {
        const record = await selectRecord(transaction, memoryId);
        if (!record) continue;
        await writeRecordChanges(
          transaction,
          record,
          refreshRecord(record, clock.getCurrentTime()),
        );
      }
    });
  }
}

/** Stores the id of each reminder's soonest request in `armedRequests`, which is in time order. */
export async function storeNotificationIds(
  database: Database,
  rows: SchedulableReminder[],
  armedRequests: NotificationRequest[],
): Promise<void> {
  const idsByReminder = new Map<string, string>();
  for (const request of armedRequests) {
    const reminderId = getDueReminderId(request);
    if (reminderId && !idsByReminder.has(reminderId)) idsByReminder.set(reminderId, request.id);
  }
  const changes = rows.flatMap(({ reminder }) => {
    const notificationId = idsByReminder.get(reminder.id) ?? null;
    return notificationId === reminder.notificationId ? [] : { id: reminder.id, notificationId };
  });
  if (changes.length === 0) return;
  await database.write((transaction) => writeNotificationIds(transaction, changes));
}
