import { useNavigation } from '@react-navigation/native';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { AiAnswerView } from '../../components/Ask/AiAnswerView';
import { AnswerLabel } from '../../components/Ask/AnswerLabel';
import { AnswerText } from '../../components/Ask/AnswerText';
import { FactAnswer } from '../../components/Ask/FactAnswer';
import { SentRequestLink } from '../../components/Ask/SentRequestLink';
import { SourceList } from '../../components/Ask/SourceList';
import { QueryFallback } from '../../components/UI/QueryFallback';
import { useOpenMemory } from '../../hooks/useOpenMemory';
import { useStoredData } from '../../hooks/useStoredData';
import type { PreparedAnswer } from '../../types/answer';
import { AnswerListSection } from './AnswerListSection';

interface AnswerSectionProps extends PreparedAnswer {
  onCancel: () => void;
}

export function AnswerSection({ plan, aiAnswer, onCancel }: AnswerSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMemory = useOpenMemory();
  const deviceAnswer = useStoredData(['deviceAnswer', useId()], ({ ask }) =>
    ask.loadDeviceAnswer(plan),
  );
  if (!deviceAnswer.data) return <QueryFallback query={deviceAnswer} />;

  const { list, fact, sources } = deviceAnswer.data;
  const request = 'request' in aiAnswer ? aiAnswer.request : null;
  const sentIds = new Set(request?.memories.map((memory) => memory.id));
  if (!list && !request && sources.length === 0) return <AnswerText text={t('ask.noMatch')} />;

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
