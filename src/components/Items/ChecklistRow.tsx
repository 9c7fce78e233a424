import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { isOverdue } from '../../rules/items/dueDates';
import type { ChecklistItem } from '../../types/memory';
import { joinDetails } from '../../utils/text';
import { CheckboxRow } from '../UI/CheckboxRow';

interface ChecklistRowProps {
  item: ChecklistItem;
  onToggle: (item: ChecklistItem, done: boolean) => void;
  onEdit: (item: ChecklistItem) => void;
}

/** An item within its own memory. It renders again only when its own data changes. */
export const ChecklistRow = memo(function ChecklistRow(props: ChecklistRowProps) {
  const { item, onToggle, onEdit } = props;
  const { t } = useTranslation();
  const { dates } = useLocale();
  const subtitle = item.doneAt
    ? t('memory.item.doneAt', { time: dates.formatDateTime(item.doneAt) })
    : joinDetails([
        item.kind === 'buy' && t('memory.item.kinds.buy'),
        item.dueDate && t('memory.item.dueOn', { date: dates.formatDate(item.dueDate) }),
        item.priority !== 'medium' && t(`memory.item.priorities.${item.priority}`),
      ]);
  return (
    <CheckboxRow
      title={item.text}
      subtitle={subtitle}
      value={isOverdue(item, dates.today) ? t('tasks.overdue') : undefined}
      valueTone="error"
      isChecked={item.done}
      onChange={(done) => onToggle(item, done)}
      onPress={() => onEdit(item)}
    />
  );
}, isDeepEqual);
