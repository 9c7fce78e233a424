import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/UI/FormDialog';
import { Typography } from '../../components/UI/Typography';

interface UnsavedKeyGuardProps {
  hasUnsavedKey: boolean;
}

/** Asks before the screen closes, because most providers show a new key only once. */
export function UnsavedKeyGuard({ hasUnsavedKey }: UnsavedKeyGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedKey, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <FormDialog
      title={t('ai.unsavedKey.title')}
      submitLabel={t('ai.unsavedKey.discard')}
      isDestructive
      onSubmit={async () => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    >
      <Typography tone="muted">{t('ai.unsavedKey.message')}</Typography>
    </FormDialog>
  );
}
