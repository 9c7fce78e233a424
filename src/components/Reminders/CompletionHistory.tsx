import { useState } from 'react';
import { useWording } from '../../hooks/useWording';
import type { Completion } from '../../rules/reminders/history';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';
import { TextLink } from '../UI/TextLink';

interface CompletionHistoryProps {
  completions: Completion[];
}

const COLLAPSED_ROW_COUNT = 3;

export function CompletionHistory({ completions }: CompletionHistoryProps) {
  const { t, dates } = useWording();
  const [isExpanded, setIsExpanded] = useState(false);
  if (completions.length === 0) return null;
  const visible = isExpanded ? completions : completions.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeading title={t('reminders.history.title')} />
      {visible.map(({ id, label, doneAt }) => (
        <ListRow key={id} icon="checkmark" title={dates.formatDateTime(doneAt)} subtitle={label} />
      ))}
      {visible.length < completions.length && (
        <TextLink label={t('reminders.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
