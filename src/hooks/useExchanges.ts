import { useCallback, useEffect, useRef, useState } from 'react';
import type { Exchange } from '../types/answer';
import { useServices } from './useServices';

function markCancelled(exchange: Exchange): Exchange {
  const { answer } = exchange;
  if (answer?.aiAnswer.status !== 'waiting') return exchange;
  return {
    ...exchange,
    answer: { ...answer, aiAnswer: { ...answer.aiAnswer, status: 'cancelled' } },
  };
}

/** Holds the questions and answers of one visit to Ask. Unmounting aborts every request. */
export function useExchanges() {
  const { ask } = useServices();
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const controllersRef = useRef(new Map<number, AbortController>());

  useEffect(() => {
    const controllers = controllersRef.current;
    return () => controllers.forEach((controller) => controller.abort());
  }, []);

  const updateExchange = useCallback((id: number, transform: (exchange: Exchange) => Exchange) => {
    setExchanges((current) =>
      current.map((exchange) => (exchange.id === id ? transform(exchange) : exchange)),
    );
  }, []);

  const answerExchange = useCallback(
    async ({ id, question }: Exchange) => {
      const controller = new AbortController();
      controllersRef.current.set(id, controller);

      function setResult(status: Exchange['status'], answer: Exchange['answer']) {
        if (!controller.signal.aborted) {
          updateExchange(id, () => ({ id, question, status, answer }));
        }
      }

      try {
        const { plan, aiAnswer } = await ask.prepareAnswer(question);
        setResult('success', { plan, aiAnswer });
        if (aiAnswer.status !== 'waiting' || controller.signal.aborted) return;
        const finalAiAnswer = await ask.requestAiAnswer(aiAnswer.request, controller.signal);
        setResult('success', { plan, aiAnswer: finalAiAnswer });
      } catch {
        setResult('error', null);
      }
    },
    [ask, updateExchange],
  );

  const submitQuestion = useCallback(
    (question: string) => {
      const id = controllersRef.current.size;
      const exchange: Exchange = { id, question: question.trim(), status: 'pending', answer: null };
      setExchanges((current) => [...current, exchange]);
      void answerExchange(exchange);
    },
    [answerExchange],
  );

  const cancelAiAnswer = useCallback(
    ({ id }: Exchange) => {
      controllersRef.current.get(id)?.abort();
      updateExchange(id, markCancelled);
    },
    [updateExchange],
  );

  return { exchanges, submitQuestion, retryExchange: answerExchange, cancelAiAnswer };
}
