import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportDialogs } from '../../components/Backup/ExportDialogs';
import { RecoveryLayout } from '../../components/Recovery/RecoveryLayout';
import { FormDialog } from '../../components/UI/FormDialog';
import { NoticeBanner } from '../../components/UI/NoticeBanner';
import { PillButton } from '../../components/UI/PillButton';
import { Typography } from '../../components/UI/Typography';
import type { IconName } from '../../constants/icons';
import { useExport } from '../../hooks/useExport';
import type { RecoveryCause } from '../../hooks/useRecovery';
import { exportReadableData, resetInstallation } from '../../services/backup/recovery';
import type { Ports } from '../../services/ports';

interface RecoveryScreenProps {
  ports: Ports;
  cause: RecoveryCause;
  hasRetryFailed: boolean;
  onRetry: () => void;
}

const ICONS: Record<RecoveryCause, IconName> = {
  diskFull: 'server-outline',
  corrupted: 'bandage-outline',
  migrationFailed: 'construct-outline',
  newerVersion: 'arrow-up-circle-outline',
  queryFailed: 'server-outline',
  crash: 'alert-circle-outline',
};

/** Replaces the app while its database is closed. It has no services, only the ports. */
export function RecoveryScreen({ ports, cause, hasRetryFailed, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const exportFlow = useExport((options) => exportReadableData(ports, options));
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  async function startAfresh() {
    await resetInstallation(ports);
    onRetry();
  }

  const retryAction = { label: t('common.tryAgain'), onPress: onRetry };
  const exportAction = { label: t('recovery.export'), onPress: exportFlow.startExport };
  const isCorrupted = cause === 'corrupted';
  return (
    <RecoveryLayout
      icon={ICONS[cause]}
      title={t(`recovery.causes.${cause}.title`)}
      explanation={t(`recovery.causes.${cause}.explanation`)}
    >
      {hasRetryFailed && <NoticeBanner variant="error" message={t('recovery.retryFailed')} />}
      <PillButton {...(isCorrupted ? exportAction : retryAction)} />
      <PillButton variant="outlined" {...(isCorrupted ? retryAction : exportAction)} />
      {cause !== 'diskFull' && (
        <PillButton
          label={t('recovery.reset.open')}
          variant="text"
          onPress={() => setIsConfirmingReset(true)}
        />
      )}
      <ExportDialogs flow={exportFlow} />
      {isConfirmingReset && (
        <FormDialog
          title={t('recovery.reset.title')}
          submitLabel={t('recovery.reset.confirm')}
          isDestructive
          onSubmit={startAfresh}
          onClose={() => setIsConfirmingReset(false)}
        >
          <Typography tone="muted">{t('recovery.reset.message')}</Typography>
        </FormDialog>
      )}
    </RecoveryLayout>
  );
}
