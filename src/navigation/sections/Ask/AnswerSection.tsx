import { useNavigation } from '@react-navigation/native';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { AiAnswerView } from '../../../components/Ask/AiAnswerView';
import { AnswerLabel } from '../../../components/Ask/AnswerLabel';
import { AnswerText } from '../../../components/Ask/AnswerText';
import { FactAnswer } from '../../../components/Ask/FactAnswer';
import { SentRequestLink } from '../../../components/Ask/SentRequestLink';
import { SourceList } from '../../../components/Ask/SourceList';
import { QueryFallback } from '../../../components/UI/QueryFallback';
import { useOpenMemory } from '../../../hooks/useOpenMemory';
import { useStoredData } from '../../../hooks/useStoredData';
import type { PreparedAnswer } from '../../../types/answer';
import { AnswerListSection } from './AnswerListSection';
import { SortNotesOffer } from '../Sorting/SortNotesOffer';

interface AnswerSectionProps extends PreparedAnswer {
  onCancel: () => void;
  onSourcesSorted: () => void;
}

export function AnswerSection({ plan, aiAnswer, onCancel, onSourcesSorted }: AnswerSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMemory = useOpenMemory();
  const deviceAnswer = useStoredData(
    ['deviceAnswer', useId(), plan.sourceIds, plan.list?.itemIds],
    ({ ask }) => ask.loadDeviceAnswer(plan),
  );
  if (!deviceAnswer.data) return <QueryFallback query={deviceAnswer} />;

  const { list, fact, sources } = deviceAnswer.data;
  const request = 'request' in aiAnswer ? aiAnswer.request : null;
  const sentIds = new Set(request?.memories.map((memory) => memory.id));
  if (!list && !request && sources.length === 0) return <AnswerText text={t('ask.noMatch')} />;

  // Sorting answers the question again, which must not repeat a request to the AI.
  const canOfferSorting = !request && list?.request.type !== 'agenda';
  const unsortedIds = plan.list?.unsortedIds ?? [];

  return (
    <>
      <AiAnswerView
        aiAnswer={aiAnswer}
        onCancel={onCancel}
        onOpenSettings={() => navigation.navigate('AiSettings')}
      />
      {request && (list ?? fact) && <AnswerLabel text={t('ask.fromDevice')} />}
      {fact && <FactAnswer fact={fact} />}
      {list && <AnswerListSection list={list} hasSources={sources.length > 0} />}
      {canOfferSorting && unsortedIds.length > 0 && (
        <SortNotesOffer
          message={t('ask.unsortedItems', { count: unsortedIds.length })}
          memoryIds={unsortedIds}
          onSorted={onSourcesSorted}
        />
      )}
      <SourceList
        sources={sources}
        citedIds={aiAnswer.status === 'answered' ? aiAnswer.reply.citedIds : []}
        unsentIds={plan.sourceIds.filter((id) => !sentIds.has(id))}
        onOpenMemory={openMemory}
      />
      {request && <SentRequestLink request={request} />}
    </>
  );
}
