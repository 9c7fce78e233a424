import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AiErrorCode } from '../../types/aiError';
import { NoticeBanner } from '../UI/NoticeBanner';

interface TestResultBannerProps {
  /** Null when the test passed. */
  errorCode: AiErrorCode | null;
  isSaved: boolean;
}

export function TestResultBanner({ errorCode, isSaved }: TestResultBannerProps) {
  const { t } = useTranslation();
  const successMessage = t(isSaved ? 'ai.test.passed' : 'ai.test.passedUnsaved');
  useAnnouncement(errorCode ? null : successMessage);

  if (!errorCode) return <NoticeBanner icon="checkmark-circle-outline" message={successMessage} />;
  const message =
    errorCode === 'unreachable' ? t('ai.test.unreachable') : t(`ai.errors.${errorCode}`);
  return <NoticeBanner variant="error" message={message} />;
}
