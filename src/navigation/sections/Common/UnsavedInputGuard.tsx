import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from '../../../components/UI/DiscardDialog';
import type { DiscardTexts } from '../../../components/UI/DiscardDialog';

interface UnsavedInputGuardProps extends DiscardTexts {
  hasUnsavedInput: boolean;
}

/** Asks before the screen closes with input that is stored nowhere. */
export function UnsavedInputGuard({ hasUnsavedInput, ...texts }: UnsavedInputGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      {...texts}
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
