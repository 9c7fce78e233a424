import { useState } from 'react';
import { ActionDialog } from '../../../components/Reminders/ActionDialog';
import type { DialogAction } from '../../../components/Reminders/ActionDialog';
import type { IconName } from '../../../constants/icons';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { describeRepeat } from '../../../rules/reminders/describeRepeat';
import { findDisplayedOccurrence } from '../../../rules/reminders/occurrences';
import type { ListedReminder } from '../../../types/reminder';
import { OccurrenceDialog } from './OccurrenceDialog';

interface ReminderMenuProps {
  listed: ListedReminder;
  onEdit: () => void;
  onClose: () => void;
}

/** The actions for a whole reminder, beneath those for its current occurrence if it has one. */
export function ReminderMenu({ listed, onEdit, onClose }: ReminderMenuProps) {
  const { reminder } = listed;
  const { label, repeat, state } = reminder;
  const wording = useWording();
  const { t } = wording;
  const { clock, reminders } = useServices();
  const { runAction, offerUndo } = useFeedback();
  // Done must answer the occurrence that the user saw, even if the next one falls due meanwhile.
  const [occurrence] = useState(() => findDisplayedOccurrence(reminder, clock.getCurrentTime()));

  function defineAction(
    name: 'edit' | 'share' | 'remove' | 'resume',
    icon: IconName,
    perform: () => unknown,
  ): DialogAction {
    function closeAndPerform() {
      onClose();
      return runAction(async () => perform());
    }
    return { label: t(`reminders.actions.${name}`), icon, onPress: closeAndPerform };
  }

  async function removeReminder() {
    offerUndo(t('reminders.feedback.removed', { label }), await reminders.deleteReminder(reminder));
  }

  const actions = [
    defineAction('edit', 'create-outline', onEdit),
    defineAction('share', 'share-outline', () => reminders.shareAsCalendarEvent(reminder)),
    defineAction('remove', 'trash-outline', removeReminder),
  ];
  if (occurrence) {
    return (
      <OccurrenceDialog
        listed={{ ...listed, occurrence }}
        extraActions={actions}
        onClose={onClose}
      />
    );
  }

  const resumeAction = defineAction('resume', 'play-outline', () =>
    reminders.resumeReminder(reminder),
  );
  return (
    <ActionDialog
      title={label}
      details={repeat ? [describeRepeat(repeat, wording)] : []}
      actions={state === 'cancelled' ? [resumeAction, ...actions] : actions}
      onClose={onClose}
    />
  );
}
