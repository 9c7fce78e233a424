import type { MemoryRecord } from '../../types/record';
import type { OccurrenceLogEntry, ListedReminder } from '../../types/reminder';
import type { Instant } from '../../types/time';
import { hasDoses } from './describeOccurrence';
import type { Wording } from './describeRepeat';

/** "Last dose: Today 08:05", or null for a one-off reminder or a repeat that was never done. */
export function describeLastCompletion(
  listed: ListedReminder,
  log: OccurrenceLogEntry[],
  { t, dates }: Wording,
): string | null {
  const { id, repeat } = listed.reminder;
  const entry = log.find(({ reminderId, action }) => reminderId === id && action === 'done');
  if (!repeat || !entry) return null;
  const time = dates.formatRelativeDateTime(entry.recordedAt);
  return t(hasDoses(listed) ? 'reminders.lastDose' : 'reminders.lastDone', { time });
}

export interface Completion {
  id: string;
  label: string;
  doneAt: Instant;
}

/** Lists the times at which a memory's reminders were done, newest first. */
export function listCompletions({ memory, items, reminders, log }: MemoryRecord): Completion[] {
  return log
    .filter(({ action }) => action === 'done')
    .map(({ id, reminderId, itemId, recordedAt }) => {
      const reminder = reminders.find((candidate) => candidate.id === reminderId);
      const item = items.find((candidate) => candidate.id === itemId);
      return { id, label: reminder?.label ?? item?.text ?? memory.title, doneAt: recordedAt };
    });
}
