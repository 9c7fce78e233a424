import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExportDialogs } from '../../../components/Backup/ExportDialogs';
import { RestoreDialogs } from '../../../components/Backup/RestoreDialogs';
import { CorruptionBanner } from '../../../components/Recovery/CorruptionBanner';
import { FormDialog } from '../../../components/UI/FormDialog';
import { ListRow } from '../../../components/UI/ListRow';
import { SectionHeading } from '../../../components/UI/SectionHeading';
import { Typography } from '../../../components/UI/Typography';
import { SPACE } from '../../../constants/theme';
import { useExport } from '../../../hooks/useExport';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { useRestore } from '../../../hooks/useRestore';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';

export function DataSettingsSection() {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { backup, deletion, i18n } = useServices();
  const { lastExportAt } = useSettings();
  const { showMessage } = useFeedback();
  const exportFlow = useExport(backup.exportAll);
  const restoreFlow = useRestore();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function deleteAllData() {
    await deletion.deleteAllData();
    // Covered screens still hold their last results, which Home would display until it reloads.
    await queryClient.resetQueries({ type: 'inactive' });
    // This also replaces a pending Undo, which could bring a deleted memory back.
    showMessage({ text: i18n.t('backup.deletion.done') });
    navigation.reset({ routes: [{ name: 'Home' }] });
  }

  return (
    <>
      <SectionHeading title={t('backup.heading')} />
      <CorruptionBanner />
      <Typography variant="bodySmall" tone="muted" style={styles.lastExport}>
        {lastExportAt
          ? t('backup.export.last', { time: dates.formatDateTime(lastExportAt) })
          : t('backup.export.never')}
      </Typography>
      <ListRow
        icon="share-outline"
        title={t('backup.export.open')}
        onPress={exportFlow.startExport}
      />
      <ListRow
        icon="download-outline"
        title={t('backup.restore.open')}
        onPress={restoreFlow.pickBackup}
      />
      <ListRow
        icon="trash-outline"
        tone="error"
        title={t('backup.deletion.open')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <ExportDialogs flow={exportFlow} />
      <RestoreDialogs flow={restoreFlow} />
      {isConfirmingDeletion && (
        <FormDialog
          title={t('backup.deletion.title')}
          submitLabel={t('backup.deletion.confirm')}
          isDestructive
          onSubmit={deleteAllData}
          onClose={() => setIsConfirmingDeletion(false)}
        >
          <Typography tone="muted">{t('backup.deletion.message')}</Typography>
        </FormDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lastExport: { paddingBottom: SPACE.xs },
});
