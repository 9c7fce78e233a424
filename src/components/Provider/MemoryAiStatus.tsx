import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { AiAvailability } from '../../types/ai';
import type { Memory } from '../../types/memory';
import { NoticeBanner } from '../UI/NoticeBanner';

interface MemoryAiStatusProps {
  memory: Memory;
  availability: AiAvailability;
  onRetry: () => void;
}

function describeJob(memory: Memory, availability: AiAvailability, t: TFunction): string | null {
  const { aiStatus, aiError, organisedBy } = memory;
  const cause = aiError ? t(`ai.errors.${aiError}`) : '';
  if (aiStatus === 'processing') return t('ai.memory.processing');
  if (aiStatus === 'failed') return t('ai.memory.failed', { cause });
  if (aiStatus !== 'pending' || availability === 'notConfigured') return null;
  if (availability === 'ready' && aiError) return t('ai.memory.retrying', { cause });
  if (availability !== 'ready' && organisedBy === 'device') return null;
  return t(`ai.memory.pending.${availability}`);
}

/** Describes an unfinished job, and the changes that the device made to the last reply. */
export function MemoryAiStatus({ memory, availability, onRetry }: MemoryAiStatusProps) {
  const { t } = useTranslation();
  const message = describeJob(memory, availability, t);
  const hasFailed = memory.aiStatus === 'failed';
  const canRetry = hasFailed || (memory.aiError !== null && availability === 'ready');

  return (
    <>
      {message && (
        <NoticeBanner
          variant={hasFailed ? 'error' : 'info'}
          icon={hasFailed ? undefined : 'time-outline'}
          message={message}
          action={canRetry ? { label: t('ai.memory.retry'), onPress: onRetry } : undefined}
        />
      )}
      {memory.replyNotices.map((notice) => (
        <NoticeBanner key={notice} icon="calendar-outline" message={t(`ai.notices.${notice}`)} />
      ))}
    </>
  );
}
