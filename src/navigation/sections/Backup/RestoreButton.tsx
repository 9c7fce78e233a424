import { useTranslation } from 'react-i18next';
import { RestoreDialogs } from '../../../components/Backup/RestoreDialogs';
import { PillButton } from '../../../components/UI/PillButton';
import { useRestore } from '../../../hooks/useRestore';

interface RestoreButtonProps {
  onRestored: () => void;
}

/** Restores during the first run, which then continues with its remaining steps. */
export function RestoreButton({ onRestored }: RestoreButtonProps) {
  const { t } = useTranslation();
  const flow = useRestore(onRestored);
  return (
    <>
      <PillButton label={t('backup.restore.open')} variant="text" onPress={flow.pickBackup} />
      <RestoreDialogs flow={flow} />
    </>
  );
}
