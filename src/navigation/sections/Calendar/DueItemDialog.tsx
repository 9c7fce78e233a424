import { useState } from 'react';
import { ActionDialog } from '../../../components/Reminders/ActionDialog';
import type { DialogAction } from '../../../components/Reminders/ActionDialog';
import { DatePickerDialog } from '../../../components/UI/DatePickerDialog';
import { useFeedback } from '../../../hooks/useFeedback';
import { useOpenMemory } from '../../../hooks/useOpenMemory';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { addDays } from '../../../rules/time/calendar';
import type { ListedItem } from '../../../types/memory';
import type { LocalDate } from '../../../types/time';

interface DueItemDialogProps {
  item: ListedItem;
  onClose: () => void;
}

/** Postpones, moves or removes the due date of an item in the agenda, each with Undo. */
export function DueItemDialog({ item, onClose }: DueItemDialogProps) {
  const { text, kind, priority } = item;
  const { t, dates } = useWording();
  const { items } = useServices();
  const { runAction, offerUndo } = useFeedback();
  const openMemory = useOpenMemory();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const followingDate = addDays(
    item.dueDate && item.dueDate > dates.today ? item.dueDate : dates.today,
    1,
  );

  function changeDueDate(dueDate: LocalDate | null) {
    onClose();
    const message = dueDate
      ? t('reminders.feedback.moved', { time: dates.formatDate(dueDate) })
      : t('calendar.dueDateRemoved', { text });
    return runAction(async () =>
      offerUndo(message, await items.updateItem(item, { text, kind, priority, dueDate })),
    );
  }

  function closeAndOpenMemory() {
    onClose();
    openMemory(item.memoryId);
  }

  if (isPickingDate) {
    return <DatePickerDialog date={item.dueDate} onSelect={changeDueDate} onClose={onClose} />;
  }

  const actions: DialogAction[] = [
    {
      label: t('calendar.postpone', { date: dates.formatDate(followingDate) }),
      icon: 'alarm-outline',
      onPress: () => changeDueDate(followingDate),
    },
    {
      label: t('reminders.actions.move'),
      icon: 'calendar-outline',
      onPress: () => setIsPickingDate(true),
    },
    { label: t('calendar.removeDueDate'), icon: 'close', onPress: () => changeDueDate(null) },
    {
      label: t('reminders.actions.openMemory'),
      icon: 'document-text-outline',
      onPress: closeAndOpenMemory,
    },
  ];
  return (
    <ActionDialog title={text} details={[item.memoryTitle]} actions={actions} onClose={onClose} />
  );
}
