import { useTranslation } from 'react-i18next';
import { useIsDatabaseCorrupted, useOpenRecovery } from '../../hooks/useRecovery';
import { StorageError } from '../../types/errors';
import { EmptyMessage } from '../UI/EmptyMessage';

interface ReadFailureProps {
  error: unknown;
  onRetry: () => void;
}

function getMessageKey(error: unknown) {
  if (!(error instanceof StorageError)) return 'common.loadFailed';
  return error.code === 'diskFull' ? 'recovery.read.diskFull' : 'recovery.read.queryFailed';
}

/** Names the cause of a failed read. Retrying cannot mend a damaged file, so that opens recovery. */
export function ReadFailure({ error, onRetry }: ReadFailureProps) {
  const { t } = useTranslation();
  const openRecovery = useOpenRecovery();
  const isCorrupted = useIsDatabaseCorrupted();
  const action = isCorrupted
    ? { label: t('recovery.openOptions'), onPress: () => openRecovery('corrupted') }
    : { label: t('common.tryAgain'), onPress: onRetry };
  return (
    <EmptyMessage
      icon="alert-circle-outline"
      message={t(isCorrupted ? 'recovery.read.corrupted' : getMessageKey(error))}
      action={action}
    />
  );
}
