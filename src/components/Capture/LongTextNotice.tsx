import { useTranslation } from 'react-i18next';
import { MAX_LENGTH, MAX_SPLITTABLE_LENGTH } from '../../constants/limits';
import { NoticeBanner } from '../UI/NoticeBanner';

interface LongTextNoticeProps {
  length: number;
  onSplit: () => void;
}

export function LongTextNotice({ length, onSplit }: LongTextNoticeProps) {
  const { t } = useTranslation();
  if (length > MAX_SPLITTABLE_LENGTH) {
    const message = t('capture.tooLongToSplit', { maxLength: MAX_SPLITTABLE_LENGTH });
    return <NoticeBanner variant="error" message={message} />;
  }
  return (
    <NoticeBanner
      variant="error"
      message={t('capture.tooLong', { maxLength: MAX_LENGTH.rawText })}
      action={{ label: t('capture.split'), onPress: onSplit }}
    />
  );
}
