import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AnswerLabel } from '../../../components/Ask/AnswerLabel';
import { ChoiceChip } from '../../../components/UI/ChoiceChip';
import { EmptyMessage } from '../../../components/UI/EmptyMessage';
import { QueryFallback } from '../../../components/UI/QueryFallback';
import { WrappingRow } from '../../../components/UI/WrappingRow';
import { useStoredData } from '../../../hooks/useStoredData';

export function SuggestedQuestionsSection({ onAsk }: { onAsk: (question: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useStoredData(['suggestedQuestions'], ({ ask }) => ask.listSuggestedQuestions());
  if (!query.data) return <QueryFallback query={query} />;

  if (query.data.length === 0) {
    return (
      <EmptyMessage
        icon="chatbubble-ellipses-outline"
        message={t('ask.empty')}
        action={{ label: t('home.capture'), onPress: () => navigation.navigate('Capture') }}
      />
    );
  }

  const questions = query.data.map(({ type, ...values }) => t(`ask.suggestions.${type}`, values));
  return (
    <>
      <AnswerLabel text={t('ask.tryAsking')} />
      <WrappingRow>
        {questions.map((question) => (
          <ChoiceChip key={question} label={question} onPress={() => onAsk(question)} />
        ))}
      </WrappingRow>
    </>
  );
}
