import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemoryHeader } from '../../../components/Memories/MemoryHeader';
import { MemoryTextDialog } from '../../../components/Memories/MemoryTextDialog';
import type { MemoryTextField } from '../../../components/Memories/MemoryTextDialog';
import { OriginalTextCard } from '../../../components/Memories/OriginalTextCard';
import { FormDialog } from '../../../components/UI/FormDialog';
import { ListRow } from '../../../components/UI/ListRow';
import { Typography } from '../../../components/UI/Typography';
import { useAiAvailability } from '../../../hooks/useAiAvailability';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { getSortingStatus, isSuggestionOffered } from '../../../rules/memories/sortingStatus';
import type { MemoryRecord } from '../../../types/record';
import { ChecklistSection } from './ChecklistSection';
import { DeviceSortingOffer } from '../Sorting/DeviceSortingOffer';
import { MemoryAiSection } from '../Provider/MemoryAiSection';
import { MemoryRemindersSection } from '../Reminders/MemoryRemindersSection';
import { RecipeSection } from './RecipeSection';
import { SuggestionOffer } from '../Sorting/SuggestionOffer';

interface MemoryContentProps {
  record: MemoryRecord;
  onDeleted: () => void;
}

export function MemoryContent({ record, onDeleted }: MemoryContentProps) {
  const { memory } = record;
  const { t } = useTranslation();
  const { memories } = useServices();
  const { runAction, offerUndo } = useFeedback();
  const availability = useAiAvailability();
  const [editedField, setEditedField] = useState<MemoryTextField | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function deleteMemory() {
    const undo = await memories.deleteMemory(memory.id);
    onDeleted();
    offerUndo(t('memory.deletion.done'), undo);
  }

  return (
    <>
      <MemoryHeader
        memory={memory}
        status={getSortingStatus(memory, availability)}
        onEditText={setEditedField}
        onChange={(changes) => runAction(() => memories.updateMemory(memory.id, changes))}
      />
      {isSuggestionOffered(memory, availability) && <SuggestionOffer memory={memory} />}
      {memory.organisedBy === 'device' && <DeviceSortingOffer />}
      <RecipeSection record={record} />
      <ChecklistSection record={record} />
      <MemoryRemindersSection record={record} />
      <OriginalTextCard memory={memory} onEdit={() => setEditedField('rawText')} />
      <MemoryAiSection record={record} />
      <ListRow
        icon="trash-outline"
        tone="error"
        title={t('memory.deletion.open')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {editedField && (
        <MemoryTextDialog
          field={editedField}
          initialText={memory[editedField]}
          onSubmit={(text) => memories.updateMemory(memory.id, { [editedField]: text })}
          onClose={() => setEditedField(null)}
        />
      )}
      {isConfirmingDeletion && (
        <FormDialog
          title={t('memory.deletion.title')}
          submitLabel={t('common.delete')}
          isDestructive
          onSubmit={deleteMemory}
          onClose={() => setIsConfirmingDeletion(false)}
        >
          <Typography tone="muted">{t('memory.deletion.message')}</Typography>
        </FormDialog>
      )}
    </>
  );
}
