import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ExportDialogs } from '../components/Backup/ExportDialogs';
import { RecoveryLayout } from '../components/Recovery/RecoveryLayout';
import { PillButton } from '../components/UI/PillButton';
import { useExport } from '../hooks/useExport';
import { useGoBack } from '../hooks/useGoBack';
import { useOpenRecovery } from '../hooks/useRecovery';
import { useServices } from '../hooks/useServices';

function ScreenErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const openRecovery = useOpenRecovery();
  const exportFlow = useExport(useServices().backup.exportAll);
  return (
    <RecoveryLayout
      icon="alert-circle-outline"
      title={t('recovery.screenCrash.title')}
      explanation={t('recovery.screenCrash.explanation')}
      onBack={navigation.canGoBack() ? goBack : undefined}
    >
      <PillButton label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      <PillButton
        label={t('backup.export.open')}
        variant="outlined"
        onPress={exportFlow.startExport}
      />
      <PillButton
        label={t('recovery.openOptions')}
        variant="text"
        onPress={() => openRecovery('crash')}
      />
      <ExportDialogs flow={exportFlow} />
    </RecoveryLayout>
  );
}

/** Confines a rendering error to its screen. Other screens and background work continue. */
export function ScreenErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={ScreenErrorFallback}>{children}</ErrorBoundary>;
}
