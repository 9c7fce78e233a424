import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { useAiAvailability } from '../../../hooks/useAiAvailability';
import { useLocale } from '../../../hooks/useLocale';
import { useSettings } from '../../../hooks/useSettings';
import { useStoredData } from '../../../hooks/useStoredData';

/** Explains, once for all cards, why the whole queue is paused or waiting. */
export function AiQueueBanner() {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const navigation = useNavigation();
  const availability = useAiAvailability();
  const { aiPauseReason } = useSettings();
  const { data: rateLimitEnd } = useStoredData(['rateLimitEnd'], ({ aiQueue }) =>
    aiQueue.getRateLimitEnd(),
  );

  if (availability === 'paused' && aiPauseReason) {
    return (
      <NoticeBanner
        variant="error"
        message={t('ai.queue.paused', { cause: t(`ai.errors.${aiPauseReason}`) })}
        action={{ label: t('ai.openSettings'), onPress: () => navigation.navigate('AiSettings') }}
      />
    );
  }
  if (availability === 'ready' && rateLimitEnd) {
    const time = dates.formatTime(rateLimitEnd);
    return <NoticeBanner icon="time-outline" message={t('ai.queue.rateLimited', { time })} />;
  }
  return null;
}
