import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChecklistRow } from '../../../components/Items/ChecklistRow';
import { ItemDialog } from '../../../components/Items/ItemDialog';
import { ReorderRow } from '../../../components/Items/ReorderRow';
import { ListRow } from '../../../components/UI/ListRow';
import { RoundButton } from '../../../components/UI/RoundButton';
import { SectionHeading } from '../../../components/UI/SectionHeading';
import { useFeedback } from '../../../hooks/useFeedback';
import { useItemToggle } from '../../../hooks/useItemToggle';
import { useServices } from '../../../hooks/useServices';
import { getDefaultItemKind } from '../../../rules/items/editItems';
import type { ChecklistItem } from '../../../types/memory';
import type { MemoryRecord } from '../../../types/record';

interface ChecklistSectionProps {
  record: MemoryRecord;
}

export function ChecklistSection({ record }: ChecklistSectionProps) {
  const { memory } = record;
  const { t } = useTranslation();
  const { items } = useServices();
  const { runAction, offerUndo } = useFeedback();
  const toggleItem = useItemToggle({ offersUndo: false });
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const itemCount = record.items.length;
  const doneItemCount = record.items.filter((item) => item.done).length;

  async function removeItem(item: ChecklistItem) {
    const undo = await items.deleteItem(item);
    setEditedItem(null);
    offerUndo(t('memory.item.removed', { text: item.text }), undo);
  }

  const reorderButton = (
    <RoundButton
      icon={isReordering ? 'checkmark' : 'swap-vertical-outline'}
      accessibilityLabel={t(isReordering ? 'memory.item.finishReorder' : 'memory.item.reorder')}
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <>
      <SectionHeading
        title={t('memory.checklist')}
        detail={itemCount > 0 ? `${doneItemCount}/${itemCount}` : undefined}
        detailLabel={t('common.checklistProgress', { doneCount: doneItemCount, itemCount })}
      />
      {record.items.map((item, index) =>
        isReordering ? (
          <ReorderRow
            key={item.id}
            text={item.text}
            isFirst={index === 0}
            isLast={index === itemCount - 1}
            onMove={(direction) => runAction(() => items.moveItem(item, direction))}
          />
        ) : (
          <ChecklistRow key={item.id} item={item} onToggle={toggleItem} onEdit={setEditedItem} />
        ),
      )}
      <ListRow
        icon="add"
        tone="muted"
        title={t('memory.item.add')}
        onPress={() => setIsAdding(true)}
        trailing={(itemCount > 1 || isReordering) && reorderButton}
      />
      {isAdding && (
        <ItemDialog
          title={t('memory.item.addTitle')}
          initialFields={{
            text: '',
            dueDate: null,
            priority: memory.priority,
            kind: getDefaultItemKind(memory.category),
          }}
          onSubmit={(fields) => items.addItem(memory.id, fields)}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedItem && (
        <ItemDialog
          title={t('memory.item.editTitle')}
          initialFields={editedItem}
          onSubmit={(fields) => items.updateItem(editedItem, fields)}
          onRemove={() => runAction(() => removeItem(editedItem))}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
