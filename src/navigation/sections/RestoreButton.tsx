import { useTranslation } from 'react-i18next';
import { RestoreDialogs } from '../../components/Backup/RestoreDialogs';
import { PillButton } from '../../components/UI/PillButton';
import { useRestore } from '../../hooks/useRestore';

/** Restores during the first run, which then continues with its remaining steps. */
export function RestoreButton() {
  const { t } = useTranslation();
  const flow = useRestore();
  return (
    <>
      <PillButton label={t('backup.restore.open')} variant="text" onPress={flow.pickBackup} />
      <RestoreDialogs flow={flow} />
    </>
  );
}
