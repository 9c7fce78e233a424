import { useTranslation } from 'react-i18next';
import { ExportDialogs } from '../../../components/Backup/ExportDialogs';
import { CorruptionBanner } from '../../../components/Recovery/CorruptionBanner';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { useExport } from '../../../hooks/useExport';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { useIsDatabaseCorrupted } from '../../../hooks/useRecovery';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { useStoredData } from '../../../hooks/useStoredData';

/** Suggests an export once there is much to lose, or a rescue once the database is damaged. */
export function ExportPromptBanner() {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const { backup } = useServices();
  const { lastExportAt } = useSettings();
  const { runAction } = useFeedback();
  const isCorrupted = useIsDatabaseCorrupted();
  const exportFlow = useExport(backup.exportAll);
  const { data: isDue } = useStoredData(['exportPrompt'], backup.isExportPromptDue);

  function describeLastExport() {
    if (!lastExportAt) return t('backup.prompt.neverExported');
    const date = dates.formatDate(dates.splitInstant(lastExportAt).date);
    return t('backup.prompt.outdated', { date });
  }

  return (
    <>
      <CorruptionBanner />
      {isDue && !isCorrupted && (
        <NoticeBanner
          icon="archive-outline"
          message={describeLastExport()}
          action={{ label: t('backup.prompt.action'), onPress: exportFlow.startExport }}
          onDismiss={() => runAction(backup.dismissExportPrompt)}
        />
      )}
      <ExportDialogs flow={exportFlow} />
    </>
  );
}
