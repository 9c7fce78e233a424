import { useTranslation } from 'react-i18next';
import { useIsDatabaseCorrupted, useOpenRecovery } from '../../hooks/useRecovery';
import { NoticeBanner } from '../UI/NoticeBanner';

/** Appears once any read or write, including background work, has found damage in the file. */
export function CorruptionBanner() {
  const { t } = useTranslation();
  const openRecovery = useOpenRecovery();
  const isCorrupted = useIsDatabaseCorrupted();
  if (!isCorrupted) return null;
  return (
    <NoticeBanner
      variant="error"
      message={t('recovery.corruptionBanner')}
      action={{ label: t('recovery.rescue'), onPress: () => openRecovery('corrupted') }}
    />
  );
}
