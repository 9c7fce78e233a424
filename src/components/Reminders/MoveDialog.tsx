import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDefaultStart } from '../../rules/reminders/timePresets';
import { toInstant, toLocalDateTime } from '../../rules/time/zones';
import type { ListedOccurrence } from '../../types/reminder';
import type { CurrentTime, Instant } from '../../types/time';
import { FormDialog } from '../UI/FormDialog';
import { NoticeBanner } from '../UI/NoticeBanner';
import { Typography } from '../UI/Typography';
import { DateTimeFields } from './DateTimeFields';
import { TimePresetChips } from './TimePresetChips';

interface MoveDialogProps {
  listed: ListedOccurrence;
  time: CurrentTime;
  onSubmit: (fireAt: Instant) => Promise<unknown>;
  onClose: () => void;
}

export function MoveDialog({ listed, time, onSubmit, onClose }: MoveDialogProps) {
  const { t } = useTranslation();
  const { reminder, occurrence } = listed;
  const [localTime, setLocalTime] = useState(() =>
    occurrence.fireAt > time.now
      ? toLocalDateTime(occurrence.fireAt, time.timeZone)
      : getDefaultStart(time),
  );
  const fireAt = toInstant(localTime, time.timeZone);
  const isPast = fireAt <= time.now;
  return (
    <FormDialog
      title={t('reminders.move.title', { label: reminder.label })}
      canSubmit={!isPast}
      onSubmit={() => onSubmit(fireAt)}
      onClose={onClose}
    >
      {reminder.repeat && <Typography tone="muted">{t('reminders.move.onlyThisTime')}</Typography>}
      <TimePresetChips value={localTime} time={time} onSelect={setLocalTime} />
      <DateTimeFields
        value={localTime}
        dateLabel={t('reminders.editor.date')}
        onChange={setLocalTime}
      />
      {isPast && <NoticeBanner variant="error" message={t('reminders.move.pastTime')} />}
    </FormDialog>
  );
}
