import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { CATEGORY_ICONS } from '../../constants/icons';
import type { IconName } from '../../constants/icons';
import { useWording } from '../../hooks/useWording';
import { describeRecurrence, describeStatus } from '../../rules/reminders/describeOccurrence';
import type { ListedOccurrence } from '../../types/reminder';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../UI/ListRow';

interface OccurrenceRowProps {
  listed: ListedOccurrence;
  /** Whether an occurrence that is not today also displays its date. */
  showsDate: boolean;
  onPress: (listed: ListedOccurrence) => void;
}

function chooseIcon({ reminder, memory }: ListedOccurrence): IconName {
  if (memory.category === 'medical') return CATEGORY_ICONS.medical;
  if (memory.isEvent) return 'people-outline';
  return reminder.repeat ? 'repeat-outline' : 'notifications-outline';
}

/** It renders again only when its own data changes. */
export const OccurrenceRow = memo(function OccurrenceRow({
  listed,
  showsDate,
  onPress,
}: OccurrenceRowProps) {
  const wording = useWording();
  const { dates } = wording;
  const { fireAt, status } = listed.occurrence;
  const { date, time } = dates.splitInstant(fireAt);
  const hasDate = showsDate && date !== dates.today;
  return (
    <ListRow
      icon={chooseIcon(listed)}
      title={listed.reminder.label}
      subtitle={joinDetails([describeStatus(listed, wording), describeRecurrence(listed, wording)])}
      value={hasDate ? dates.formatRelativeDateTime(fireAt) : dates.formatLocalTime(time)}
      valueTone={status === 'missed' ? 'error' : 'muted'}
      tone={status === 'skipped' ? 'muted' : 'default'}
      isStruckThrough={status === 'done'}
      onPress={() => onPress(listed)}
    />
  );
}, isDeepEqual);
