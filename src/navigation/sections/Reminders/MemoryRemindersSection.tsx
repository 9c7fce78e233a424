import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompletionHistory } from '../../../components/Reminders/CompletionHistory';
import { ReminderDialog } from '../../../components/Reminders/ReminderDialog';
import { ReminderRow } from '../../../components/Reminders/ReminderRow';
import { ListRow } from '../../../components/UI/ListRow';
import { SectionHeading } from '../../../components/UI/SectionHeading';
import { useServices } from '../../../hooks/useServices';
import { listCompletions } from '../../../rules/reminders/history';
import { findDisplayedOccurrence } from '../../../rules/reminders/occurrences';
import type { MemoryRecord } from '../../../types/record';
import type { Reminder } from '../../../types/reminder';
import { ReminderAccessBanner } from './ReminderAccessBanner';
import { ReminderMenu } from './ReminderMenu';

interface MemoryRemindersSectionProps {
  record: MemoryRecord;
}

export function MemoryRemindersSection({ record }: MemoryRemindersSectionProps) {
  const { memory, log } = record;
  const { t } = useTranslation();
  const { clock, reminders } = useServices();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // A null `reminder` means that the editor adds one.
  const [editor, setEditor] = useState<{ reminder: Reminder | null } | null>(null);
  const selected = record.reminders.find(({ id }) => id === selectedId);
  const time = clock.getCurrentTime();

  return (
    <>
      <SectionHeading title={t('reminders.title')} />
      {record.reminders.some(({ state }) => state === 'scheduled') && (
        <ReminderAccessBanner explainsDenial />
      )}
      {record.reminders.map((reminder) => (
        <ReminderRow
          key={reminder.id}
          listed={{ reminder, memory }}
          occurrence={findDisplayedOccurrence(reminder, time)}
          log={log}
          onPress={() => setSelectedId(reminder.id)}
        />
      ))}
      <ListRow
        icon="add"
        tone="muted"
        title={t('reminders.add')}
        onPress={() => setEditor({ reminder: null })}
      />
      <CompletionHistory completions={listCompletions(record)} />
      {selected && (
        <ReminderMenu
          listed={{ reminder: selected, memory }}
          onEdit={() => setEditor({ reminder: selected })}
          onClose={() => setSelectedId(null)}
        />
      )}
      {editor && (
        <ReminderDialog
          record={record}
          reminder={editor.reminder}
          time={time}
          onSubmit={(fields) =>
            editor.reminder
              ? reminders.updateReminder(editor.reminder, fields)
              : reminders.addReminder(memory.id, fields)
          }
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
