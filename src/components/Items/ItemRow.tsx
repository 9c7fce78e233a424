import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { isOverdue } from '../../rules/items/dueDates';
import type { ListedItem } from '../../types/memory';
import { CheckboxRow } from '../UI/CheckboxRow';

interface ItemRowProps {
  item: ListedItem;
  onToggle: (item: ListedItem, done: boolean) => void;
  onOpenMemory: (memoryId: string) => void;
}

/** An item in a list that spans memories. It renders again only when its own data changes. */
export const ItemRow = memo(function ItemRow({ item, onToggle, onOpenMemory }: ItemRowProps) {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const isItemOverdue = isOverdue(item, dates.today);

  function formatTiming() {
    if (item.doneAt) return dates.formatRelativeDateTime(item.doneAt);
    if (isItemOverdue) return t('tasks.overdue');
    return item.dueDate ? dates.formatRelativeDate(item.dueDate) : undefined;
  }

  function describeTiming() {
    if (item.doneAt) return t('memory.item.doneAt', { time: dates.formatDateTime(item.doneAt) });
    if (isItemOverdue || !item.dueDate) return undefined;
    return t('memory.item.dueOn', { date: dates.formatDate(item.dueDate) });
  }

  return (
    <CheckboxRow
      title={item.text}
      subtitle={item.memoryTitle === item.text ? undefined : item.memoryTitle}
      value={formatTiming()}
      valueLabel={describeTiming()}
      valueTone={isItemOverdue ? 'error' : 'muted'}
      isChecked={item.done}
      onChange={(done) => onToggle(item, done)}
      onPress={() => onOpenMemory(item.memoryId)}
    />
  );
}, isDeepEqual);
