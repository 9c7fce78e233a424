import { memo } from 'react';
import { View } from 'react-native';
import { QuestionBubble } from '../../../components/Ask/QuestionBubble';
import { QueryFallback } from '../../../components/UI/QueryFallback';
import type { Exchange } from '../../../types/answer';
import { AnswerSection } from './AnswerSection';

interface ExchangeSectionProps {
  exchange: Exchange;
  onRetry: (exchange: Exchange) => void;
  onCancel: (exchange: Exchange) => void;
}

/** Memoised, so that typing the next question does not render the earlier answers again. */
export const ExchangeSection = memo(function ExchangeSection({
  exchange,
  onRetry,
  onCancel,
}: ExchangeSectionProps) {
  const { question, status, answer } = exchange;
  return (
    <View testID="exchange">
      <QuestionBubble question={question} />
      <QueryFallback query={{ status, refetch: () => onRetry(exchange) }}>
        {answer && (
          <AnswerSection
            {...answer}
            onCancel={() => onCancel(exchange)}
            onSourcesSorted={() => onRetry(exchange)}
          />
        )}
      </QueryFallback>
    </View>
  );
});
