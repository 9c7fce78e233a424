import { useWording } from '../../hooks/useWording';
import { describeDose, describeStatus } from '../../rules/reminders/describeOccurrence';
import { describeRepeat, joinList } from '../../rules/reminders/describeRepeat';
import { describeLastCompletion } from '../../rules/reminders/history';
import type { ListedReminder, Occurrence, OccurrenceLogEntry } from '../../types/reminder';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../UI/ListRow';

interface ReminderRowProps {
  listed: ListedReminder;
  /** Null for a repeat that has finished or was stopped. */
  occurrence: Occurrence | null;
  log: OccurrenceLogEntry[];
  onPress: () => void;
}

export function ReminderRow({ listed, occurrence, log, onPress }: ReminderRowProps) {
  const wording = useWording();
  const { t, dates } = wording;
  const { label, repeat, advanceNotices, state, fireAt } = listed.reminder;

  function formatStatus() {
    if (!occurrence) {
      return t(state === 'cancelled' ? 'reminders.status.stopped' : 'reminders.status.finished');
    }
    if (occurrence.status === 'past') return t('reminders.status.passed');
    return describeStatus({ ...listed, occurrence }, wording) ?? undefined;
  }

  const notices = joinList(
    advanceNotices.map((notice) => t(`reminders.advanceNotices.${notice}`)),
    t,
  );
  const lines = [
    joinDetails([
      label,
      repeat && describeRepeat(repeat, wording),
      notices && t('reminders.alsoWarns', { notices }),
    ]),
    joinDetails([
      occurrence && describeDose({ ...listed, occurrence }, wording),
      describeLastCompletion(listed, log, wording),
    ]),
  ];
  return (
    <ListRow
      icon={repeat ? 'repeat-outline' : 'notifications-outline'}
      title={dates.formatDateTime(occurrence?.fireAt ?? fireAt)}
      subtitle={lines.filter(Boolean).join('\n')}
      value={formatStatus()}
      valueTone={occurrence?.status === 'missed' ? 'error' : 'muted'}
      hasChevron
      onPress={onPress}
    />
  );
}
