import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { FormDialog } from '../../components/UI/FormDialog';
import { Typography } from '../../components/UI/Typography';

interface UnsavedInputGuardProps {
  hasUnsavedInput: boolean;
  title: string;
  message: string;
  discardLabel: string;
}

/** Asks before the screen closes with input that is stored nowhere. */
export function UnsavedInputGuard(props: UnsavedInputGuardProps) {
  const { hasUnsavedInput, title, message, discardLabel } = props;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <FormDialog
      title={title}
      submitLabel={discardLabel}
      isDestructive
      onSubmit={async () => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    >
      <Typography tone="muted">{message}</Typography>
    </FormDialog>
  );
}
