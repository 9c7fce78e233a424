import type { OccurrenceLogEntry, ListedReminder } from '../../types/reminder';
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
