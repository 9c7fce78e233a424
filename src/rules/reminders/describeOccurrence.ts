import type { ListedOccurrence, ListedReminder } from '../../types/reminder';
import { describeRepeat } from './describeRepeat';
import type { Wording } from './describeRepeat';
import { countEarlierUnanswered } from './occurrences';
import { mayBePruned } from './overrides';
import { parseRepeat } from './parseRepeat';
import { isSeveralTimesADay } from './repeatCoverage';

const MAX_EARLIER_COUNT = 20;

/** Whether occurrences are called doses. A course in a memory that is not sorted yet counts. */
export function hasDoses({ reminder, memory }: ListedReminder): boolean {
  const pattern = reminder.repeat && parseRepeat(reminder.repeat);
  if (!pattern || (pattern.unit !== 'hour' && pattern.unit !== 'day')) return false;
  if (memory.category === 'medical') return true;
  return (
    memory.category === 'general' && pattern.count !== null && isSeveralTimesADay(reminder.repeat)
  );
}

/** "Dose 8 of 21", or null outside a repeat that has a count. */
export function describeDose(listed: ListedOccurrence, { t }: Wording): string | null {
  const { dose } = listed.occurrence;
  if (!dose) return null;
  const values = { number: dose.number, total: dose.count };
  return t(hasDoses(listed) ? 'reminders.dose' : 'reminders.position', values);
}

/** The dose or the repeat of an occurrence, or null for a one-off reminder. */
export function describeRecurrence(listed: ListedOccurrence, wording: Wording): string | null {
  const { repeat } = listed.reminder;
  return describeDose(listed, wording) ?? (repeat && describeRepeat(repeat, wording));
}

/** "Missed", or "Missed, and 2 earlier". */
function describeMissed({ reminder, occurrence }: ListedOccurrence, { t, dates }: Wording): string {
  const count = countEarlierUnanswered(
    reminder,
    occurrence.key,
    MAX_EARLIER_COUNT + 1,
    dates.timeZone,
  );
  if (count === 0) return t('reminders.status.missed');
  return count > MAX_EARLIER_COUNT
    ? t('reminders.status.missedWithMany', { max: MAX_EARLIER_COUNT })
    : t('reminders.status.missedWithEarlier', { count });
}

/** "Missed", "Snoozed" and so on, or null where there is nothing to say. */
export function describeStatus(listed: ListedOccurrence, wording: Wording): string | null {
  const { reminder, occurrence } = listed;
  const { key, status, rescheduledBy } = occurrence;
  const { t } = wording;
  if (status === 'missed') return describeMissed(listed, wording);
  if (status === 'past') {
    return reminder.repeat && !mayBePruned(reminder, key) ? t('reminders.status.unanswered') : null;
  }
  if (status === 'upcoming') return rescheduledBy && t(`reminders.status.${rescheduledBy}`);
  const isDismissed = status === 'skipped' && !reminder.repeat;
  return t(`reminders.status.${isDismissed ? 'dismissed' : status}`);
}
