import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import type { Settings } from '../../types/settings';
import { Tag } from '../UI/Tag';

interface KeyStatusTagProps {
  status: Settings['keyStatus'];
}

const STATUS_ICONS: Record<Settings['keyStatus'], IconName> = {
  untested: 'help-circle-outline',
  valid: 'checkmark-circle-outline',
  invalid: 'alert-circle-outline',
};

export function KeyStatusTag({ status }: KeyStatusTagProps) {
  const { t } = useTranslation();
  return (
    <Tag
      icon={STATUS_ICONS[status]}
      label={t(`ai.keyStatus.${status}`)}
      tone={status === 'invalid' ? 'error' : 'muted'}
    />
  );
}
