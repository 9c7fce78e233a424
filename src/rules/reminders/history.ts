import { HOUR_MS } from '../../constants/durations';
import type { MemoryRecord } from '../../types/record';
import type { ListedOccurrence, ListedReminder, OccurrenceLogEntry } from '../../types/reminder';
import type { Instant } from '../../types/time';
import { addMilliseconds } from '../time/calendar';
import { hasDoses } from './describeOccurrence';
import type { Wording } from './describeRepeat';
import { isNearlyDue } from './occurrences';

const RECENT_DOSE_AGE_MS = HOUR_MS / 2;

function findLastCompletion(reminderId: string, log: OccurrenceLogEntry[]) {
  return log.find((entry) => entry.reminderId === reminderId && entry.action === 'done');
}

/** Whether an upcoming dose is not nearly due, or directly follows another in `log`. */
export function isEarlyDose(
  listed: ListedOccurrence,
  log: OccurrenceLogEntry[],
  now: Instant,
): boolean {
  const { status, fireAt } = listed.occurrence;
  if (!hasDoses(listed) || status !== 'upcoming') return false;
  if (!isNearlyDue(fireAt, now)) return true;
  const lastDose = findLastCompletion(listed.reminder.id, log);
  return lastDose !== undefined && lastDose.recordedAt > addMilliseconds(now, -RECENT_DOSE_AGE_MS);
}

/** "Last dose: Today 08:05", or null for a one-off reminder or a repeat that was never done. */
export function describeLastCompletion(
  listed: ListedReminder,
  log: OccurrenceLogEntry[],
  { t, dates }: Wording,
): string | null {
  const { id, repeat } = listed.reminder;
  const entry = findLastCompletion(id, log);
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
