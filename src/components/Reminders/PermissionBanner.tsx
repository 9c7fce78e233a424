import { useTranslation } from 'react-i18next';
import type { NotificationPermission } from '../../types/notification';
import { NoticeBanner } from '../UI/NoticeBanner';

interface PermissionBannerProps {
  permission: NotificationPermission | undefined;
  onRequest: () => void;
  onOpenSettings: () => void;
  onDismiss?: () => void;
}

export function PermissionBanner({
  permission,
  onRequest,
  onOpenSettings,
  onDismiss,
}: PermissionBannerProps) {
  const { t } = useTranslation();
  if (!permission || permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? { label: t('common.openSystemSettings'), onPress: onOpenSettings }
      : { label: t('reminders.access.allow'), onPress: onRequest };
  return (
    <NoticeBanner
      icon="notifications-off-outline"
      message={t(`reminders.access.${permission}`)}
      action={action}
      onDismiss={onDismiss}
    />
  );
}
