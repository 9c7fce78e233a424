import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OccurrenceRow } from '../../../components/Reminders/OccurrenceRow';
import { useOpenMemory } from '../../../hooks/useOpenMemory';
import type { ListedOccurrence } from '../../../types/reminder';
import { OccurrenceDialog } from './OccurrenceDialog';

interface OccurrenceListProps {
  occurrences: ListedOccurrence[];
  /** Set it to false beneath a heading that names the day. */
  showsDates?: boolean;
}

export function OccurrenceList({ occurrences, showsDates = true }: OccurrenceListProps) {
  const { t } = useTranslation();
  const openMemory = useOpenMemory();
  const [selected, setSelected] = useState<ListedOccurrence | null>(null);

  function closeAndOpenMemory(memoryId: string) {
    setSelected(null);
    openMemory(memoryId);
  }

  return (
    <>
      {occurrences.map((listed) => (
        <OccurrenceRow
          key={`${listed.reminder.id}/${listed.occurrence.key}`}
          listed={listed}
          showsDate={showsDates}
          onPress={setSelected}
        />
      ))}
      {selected && (
        <OccurrenceDialog
          listed={selected}
          extraActions={[
            {
              label: t('reminders.actions.openMemory'),
              icon: 'document-text-outline',
              onPress: () => closeAndOpenMemory(selected.memory.id),
            },
          ]}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}
