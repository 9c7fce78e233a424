import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AnswerText } from '../../../components/Ask/AnswerText';
import { ItemRow } from '../../../components/Items/ItemRow';
import { TextLink } from '../../../components/UI/TextLink';
import { PAGE_SIZE } from '../../../constants/limits';
import { useItemToggle } from '../../../hooks/useItemToggle';
import { useOpenMemory } from '../../../hooks/useOpenMemory';
import { useWording } from '../../../hooks/useWording';
import type { AnswerList } from '../../../types/answer';
import { OccurrenceList } from '../Reminders/OccurrenceList';

interface AnswerListSectionProps {
  list: AnswerList;
  /** An empty list can have sources: unsorted notes, which have no items or reminders yet. */
  hasSources: boolean;
}

const INITIAL_ROW_COUNT = 12;
const FULL_LIST_ROUTES = {
  agenda: 'Calendar',
  toBuy: 'ToBuy',
  outstanding: 'Tasks',
  chores: 'Tasks',
  overdue: 'Tasks',
} as const;

export function AnswerListSection({ list, hasSources }: AnswerListSectionProps) {
  const { request, occurrences, items } = list;
  const { t, dates } = useWording();
  const navigation = useNavigation();
  const openMemory = useOpenMemory();
  const toggleItem = useItemToggle({ offersUndo: false });
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const hasHiddenRows = Math.max(occurrences.length, items.length) > rowLimit;
  const route = FULL_LIST_ROUTES[request.type];

  function describeList() {
    const days = request.type === 'agenda' ? new Set([request.firstDate, request.lastDate]) : [];
    const span = Array.from(days, dates.formatDate).join(' – ');
    if (occurrences.length + items.length > 0) return t(`ask.lists.${request.type}`, { span });
    return hasSources ? t('ask.onlyUnsorted') : t(`ask.emptyLists.${request.type}`, { span });
  }

  return (
    <>
      <AnswerText text={describeList()} />
      <OccurrenceList occurrences={occurrences.slice(0, rowLimit)} />
      {items.slice(0, rowLimit).map((item) => (
        <ItemRow key={item.id} item={item} onToggle={toggleItem} onOpenMemory={openMemory} />
      ))}
      {hasHiddenRows && (
        <TextLink label={t('ask.showMore')} onPress={() => setRowLimit(rowLimit + PAGE_SIZE)} />
      )}
      {list.isTruncated && !hasHiddenRows && (
        <TextLink label={t(`ask.fullLists.${route}`)} onPress={() => navigation.navigate(route)} />
      )}
    </>
  );
}
