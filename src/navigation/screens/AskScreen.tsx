import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Conversation } from '../../components/Ask/Conversation';
import type { ConversationBlock } from '../../components/Ask/Conversation';
import { DictationComposer } from '../../components/Dictation/DictationComposer';
import { NoticeBanner } from '../../components/UI/NoticeBanner';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useDictation } from '../../hooks/useDictation';
import { useExchanges } from '../../hooks/useExchanges';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsIndexReady } from '../../hooks/useIsIndexReady';
import { QUESTION_CONSTRAINTS } from '../../rules/answers/parseQuestion';
import { findTextError } from '../../rules/memories/validation';
import { countCodePoints } from '../../utils/text';
import { ExchangeSection } from '../sections/Ask/ExchangeSection';
import { LiveMatchesSection } from '../sections/Ask/LiveMatchesSection';
import { SuggestedQuestionsSection } from '../sections/Ask/SuggestedQuestionsSection';

export function AskScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isIndexReady = useIsIndexReady();
  const { exchanges, submitQuestion, retryExchange, cancelAiAnswer } = useExchanges();
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text);
  const dictation = useDictation(text, (nextText) => setText(nextText));
  const textError = findTextError(text, QUESTION_CONSTRAINTS);

  function askQuestion(question: string) {
    if (findTextError(question, QUESTION_CONSTRAINTS)) return;
    Keyboard.dismiss();
    setText('');
    submitQuestion(question);
  }

  const blocks = exchanges.map((exchange): ConversationBlock => ({
    key: `exchange-${exchange.id}`,
    content: (
      <ExchangeSection exchange={exchange} onRetry={retryExchange} onCancel={cancelAiAnswer} />
    ),
  }));
  if (textError !== 'emptyText') {
    const content = <LiveMatchesSection text={deferredText} isIndexReady={isIndexReady} />;
    blocks.push({ key: `matches-${exchanges.length}`, content });
  } else if (exchanges.length === 0) {
    blocks.push({ key: 'suggestions', content: <SuggestedQuestionsSection onAsk={askQuestion} /> });
  }

  const lengths = { ...QUESTION_CONSTRAINTS, length: countCodePoints(text) };
  const footer = (
    <>
      {textError === 'textTooLong' && (
        <NoticeBanner variant="error" message={t('common.fieldErrors.textTooLong', lengths)} />
      )}
      <DictationComposer
        dictation={dictation}
        fieldLabel={t('ask.question')}
        placeholder={t('ask.placeholder')}
        submitLabel={t('ask.send')}
        submitIcon="arrow-up"
        onSubmit={() => askQuestion(text)}
        autoFocus
      />
    </>
  );

  return (
    <ScreenFrame title={t('ask.title')} onBack={goBack} footer={footer} isScrollable={false}>
      <Conversation blocks={blocks} />
    </ScreenFrame>
  );
}
