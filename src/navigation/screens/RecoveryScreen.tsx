import { useTranslation } from 'react-i18next';
import { EmptyMessage } from '../../components/UI/EmptyMessage';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { describeError } from '../../utils/describeError';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyMessage
        icon="alert-circle-outline"
        message={describeError(error, t)}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </ScreenFrame>
  );
}
