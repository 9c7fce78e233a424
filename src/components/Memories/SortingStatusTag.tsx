import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import type { SortingStatus } from '../../rules/memories/sortingStatus';
import { Tag } from '../UI/Tag';

interface SortingStatusTagProps {
  status: SortingStatus;
}

const STATUS_ICONS: Record<SortingStatus, IconName> = {
  pending: 'time-outline',
  processing: 'sparkles-outline',
  unavailable: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
  off: 'remove-circle-outline',
  keptFromAi: 'lock-closed-outline',
  sortedOnDevice: 'phone-portrait-outline',
};

export function SortingStatusTag({ status }: SortingStatusTagProps) {
  const { t } = useTranslation();
  return (
    <Tag
      icon={STATUS_ICONS[status]}
      label={t(`memory.status.${status}`)}
      tone={status === 'failed' ? 'error' : 'muted'}
    />
  );
}
