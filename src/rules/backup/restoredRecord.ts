import { Info } from 'luxon';
import type { MemoryRecord } from '../../types/record';
import type { BackupEntry } from './format';

/** Converts a file's entry to a record that no AI request includes until the user asks. */
export function toRestoredRecord(entry: BackupEntry, deviceTimeZone: string): MemoryRecord {
  const { items, reminders, log, ...memory } = entry;
  const memoryId = memory.id;
  // An older phone may not know a zone that was added or renamed recently.
  const isZoneKnown = Info.normalizeZone(memory.capturedTimeZone).isValid;
  const itemIds = new Set<string | null>(items.map((item) => item.id));
  return {
    memory: {
      ...memory,
      isSentOnRequestOnly: true,
      // The other statuses describe a job, and no job is restored.
      aiStatus: memory.aiStatus === 'done' ? 'done' : 'off',
      aiError: null,
      capturedTimeZone: isZoneKnown ? memory.capturedTimeZone : deviceTimeZone,
    },
    items: items.map((item) => ({ ...item, memoryId })),
    reminders: reminders.map((reminder) => ({
      ...reminder,
      memoryId,
      notificationId: null,
      // An export of a damaged database can lack the item.
      itemId: itemIds.has(reminder.itemId) ? reminder.itemId : null,
    })),
    log: log.map((logEntry) => ({ ...logEntry, memoryId })).reverse(),
  };
}
