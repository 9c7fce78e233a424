import { useState } from 'react';
import { ActionDialog } from '../../../components/Reminders/ActionDialog';
import type { DialogAction } from '../../../components/Reminders/ActionDialog';
import { MoveDialog } from '../../../components/Reminders/MoveDialog';
import { FormDialog } from '../../../components/UI/FormDialog';
import { Typography } from '../../../components/UI/Typography';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { useStoredData } from '../../../hooks/useStoredData';
import { useWording } from '../../../hooks/useWording';
import { describeRecurrence, describeStatus } from '../../../rules/reminders/describeOccurrence';
import { getSnoozeTime } from '../../../rules/reminders/editOccurrences';
import { describeLastCompletion, isEarlyDose } from '../../../rules/reminders/history';
import { isAnswered } from '../../../rules/reminders/occurrences';
import type { Undo } from '../../../types/record';
import type { ListedOccurrence } from '../../../types/reminder';
import type { Instant } from '../../../types/time';
import { joinDetails } from '../../../utils/text';

interface OccurrenceDialogProps {
  listed: ListedOccurrence;
  /** Listed after Snooze, Move and Skip. */
  extraActions: DialogAction[];
  onClose: () => void;
}

/** Offers Done, Snooze, Move and Skip for one occurrence, each with Undo. */
export function OccurrenceDialog({ listed, extraActions, onClose }: OccurrenceDialogProps) {
  const { reminder, occurrence } = listed;
  const { label, memoryId } = reminder;
  const wording = useWording();
  const { t, dates } = wording;
  const { clock, reminders, systemUi } = useServices();
  const { snoozeMinutes } = useSettings();
  const { runAction, offerUndo } = useFeedback();
  const [step, setStep] = useState<'menu' | 'move' | 'earlyDose'>('menu');
  const { data: record } = useStoredData(['occurrenceRecord', memoryId], ({ memories }) =>
    memories.getRecord(memoryId),
  );
  const time = clock.getCurrentTime();
  const log = record?.log ?? [];
  const lastCompletion = describeLastCompletion(listed, log, wording);

  function applyEdit(message: string, edit: () => Promise<Undo>) {
    onClose();
    return runAction(async () => offerUndo(message, await edit()));
  }

  async function completeOccurrence() {
    systemUi.playHaptic();
    offerUndo(t('reminders.feedback.done', { label }), await reminders.completeOccurrence(listed));
  }

  function requestCompletion() {
    if (isEarlyDose(listed, log, clock.getCurrentTime().now)) return setStep('earlyDose');
    onClose();
    return runAction(completeOccurrence);
  }

  function describeSnooze() {
    if (occurrence.status !== 'upcoming') {
      return t('reminders.actions.snoozeFor', { count: snoozeMinutes });
    }
    const snoozeTime = getSnoozeTime(occurrence, snoozeMinutes, time.now);
    return t('reminders.actions.snoozeUntil', { time: dates.formatDateTime(snoozeTime) });
  }

  async function moveOccurrence(fireAt: Instant) {
    const undo = await reminders.moveOccurrence(listed, fireAt);
    offerUndo(t('reminders.feedback.moved', { time: dates.formatDateTime(fireAt) }), undo);
  }

  if (step === 'earlyDose') {
    return (
      <FormDialog
        title={t('reminders.earlyDose.title')}
        submitLabel={t('reminders.earlyDose.confirm')}
        onSubmit={completeOccurrence}
        onClose={onClose}
      >
        <Typography>
          {t('reminders.earlyDose.message', { time: dates.formatDateTime(occurrence.fireAt) })}
        </Typography>
        {lastCompletion && <Typography tone="muted">{lastCompletion}</Typography>}
      </FormDialog>
    );
  }

  if (step === 'move') {
    return <MoveDialog listed={listed} time={time} onSubmit={moveOccurrence} onClose={onClose} />;
  }

  const skipName = reminder.repeat ? 'skip' : 'dismiss';
  const unansweredActions: DialogAction[] = [
    {
      label: describeSnooze(),
      icon: 'alarm-outline',
      onPress: () =>
        applyEdit(t('reminders.feedback.snooze', { label }), () =>
          reminders.snoozeOccurrence(listed),
        ),
    },
    {
      label: t('reminders.actions.move'),
      icon: 'calendar-outline',
      onPress: () => setStep('move'),
    },
    {
      label: t(`reminders.actions.${skipName}`),
      icon: reminder.repeat ? 'play-skip-forward-outline' : 'notifications-off-outline',
      onPress: () =>
        applyEdit(t(`reminders.feedback.${skipName}`, { label }), () =>
          reminders.skipOccurrences([listed]),
        ),
    },
  ];
  const restoreAction: DialogAction = {
    label: t(
      occurrence.status === 'done'
        ? 'reminders.actions.markNotDone'
        : 'reminders.actions.bringBack',
    ),
    icon: 'arrow-undo-outline',
    onPress: () =>
      applyEdit(t('reminders.feedback.restored', { label }), () =>
        reminders.restoreOccurrence(listed),
      ),
  };
  const details = [
    joinDetails([dates.formatDateTime(occurrence.fireAt), describeStatus(listed, wording)]),
    describeRecurrence(listed, wording),
    lastCompletion,
  ];
  const canAnswer = !isAnswered(occurrence);

  return (
    <ActionDialog
      title={label}
      details={details.filter((detail) => detail !== null)}
      mainAction={
        canAnswer
          ? { label: t('reminders.actions.markDone'), onPress: requestCompletion }
          : undefined
      }
      actions={[...(canAnswer ? unansweredActions : [restoreAction]), ...extraActions]}
      onClose={onClose}
    />
  );
}
