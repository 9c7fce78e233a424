import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemoryMatch } from '../../types/answer';
import { TextLink } from '../UI/TextLink';
import { AnswerLabel } from './AnswerLabel';
import { SourceCard } from './SourceCard';

interface SourceListProps {
  sources: MemoryMatch[];
  /** The sources that the AI cited. If there are any, the others start collapsed. */
  citedIds: string[];
  /** The sources that the AI was not sent. They stay visible beside the cited ones. */
  unsentIds: string[];
  onOpenMemory: (memoryId: string) => void;
}

const COLLAPSED_COUNT = 5;

export function SourceList({ sources, citedIds, unsentIds, onOpenMemory }: SourceListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const cited = sources.filter(({ id }) => citedIds.includes(id));
  const uncited = sources.filter(({ id }) => !citedIds.includes(id));
  const collapsed = uncited.filter(({ id }) => cited.length === 0 || unsentIds.includes(id));
  const visibleUncited = isExpanded ? uncited : collapsed.slice(0, COLLAPSED_COUNT);
  const hiddenCount = uncited.length - visibleUncited.length;

  function renderCard(match: MemoryMatch) {
    return <SourceCard key={match.id} match={match} onOpenMemory={onOpenMemory} />;
  }

  if (sources.length === 0) return null;
  return (
    <>
      <AnswerLabel text={t('ask.sources')} />
      {cited.map(renderCard)}
      {cited.length > 0 && visibleUncited.length > 0 && (
        <AnswerLabel text={t('ask.otherMatches')} />
      )}
      {visibleUncited.map(renderCard)}
      {hiddenCount > 0 && (
        <TextLink
          label={t('ask.moreMatches', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
