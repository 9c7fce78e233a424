import { useTranslation } from 'react-i18next';
import { AnswerLabel } from '../../../components/Ask/AnswerLabel';
import { SourceCard } from '../../../components/Ask/SourceCard';
import { QueryFallback } from '../../../components/UI/QueryFallback';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useOpenMemory } from '../../../hooks/useOpenMemory';
import { useStoredData } from '../../../hooks/useStoredData';

interface LiveMatchesSectionProps {
  text: string;
  isIndexReady: boolean;
}

export function LiveMatchesSection({ text, isIndexReady }: LiveMatchesSectionProps) {
  const { t } = useTranslation();
  const openMemory = useOpenMemory();
  const query = useStoredData(
    ['liveMatches', text, isIndexReady],
    ({ ask }) => ask.listLiveMatches(text),
    {
      keepsPreviousData: true,
    },
  );
  const matches = query.data ?? [];
  const countLabel = matches.length > 0 ? t('ask.liveMatches', { count: matches.length }) : null;
  useAnnouncement(countLabel);

  if (query.isError) return <QueryFallback query={query} />;
  return (
    <>
      <AnswerLabel text={countLabel ?? t(isIndexReady ? 'ask.noLiveMatches' : 'ask.indexing')} />
      {matches.map((match) => (
        <SourceCard key={match.id} match={match} onOpenMemory={openMemory} />
      ))}
    </>
  );
}
