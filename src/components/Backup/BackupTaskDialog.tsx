import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADIUS } from '../../constants/theme';
import type { BackupTask } from '../../hooks/useBackupTask';
import { DialogFrame } from '../UI/DialogFrame';
import { PillButton } from '../UI/PillButton';
import { Typography } from '../UI/Typography';
import { MessageDialog } from './MessageDialog';

interface BackupTaskDialogProps {
  task: BackupTask;
  progressTitle: string;
  errorTitle: string;
}

/** Displays the progress of `task` while it runs, and then its error, if any. */
export function BackupTaskDialog({ task, progressTitle, errorTitle }: BackupTaskDialogProps) {
  const { t } = useTranslation();
  const { percentage, errorMessage, cancelOperation, dismissError } = task;

  if (errorMessage) {
    return <MessageDialog title={errorTitle} message={errorMessage} onClose={dismissError} />;
  }
  if (percentage === null) return null;
  return (
    <DialogFrame
      title={progressTitle}
      isDismissable={false}
      onDismiss={cancelOperation}
      buttons={<PillButton label={t('common.cancel')} variant="text" onPress={cancelOperation} />}
    >
      <View>
        <ProgressBar progress={percentage / 100} aria-label={progressTitle} style={styles.bar} />
      </View>
      <Typography variant="bodySmall" tone="muted">
        {t('backup.progress', { percentage })}
      </Typography>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.tag },
});
