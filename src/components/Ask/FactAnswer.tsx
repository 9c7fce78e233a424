import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import type { Fact } from '../../types/answer';
import { AnswerText } from './AnswerText';

export function FactAnswer({ fact }: { fact: Fact }) {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const date = 'date' in fact ? dates.formatDate(fact.date) : dates.formatDateTime(fact.instant);
  const text = fact.type === 'quote' ? fact.text : fact.label;
  return <AnswerText text={t(`ask.facts.${fact.type}`, { text, date })} />;
}
