import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChecklistItem } from '../types/memory';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Returns the checkbox handler for items. Lists that hide a completed item offer Undo. */
export function useItemToggle({ offersUndo }: { offersUndo: boolean }) {
  const { t } = useTranslation();
  const { items, systemUi } = useServices();
  const { runAction, offerUndo } = useFeedback();
  return useCallback(
    (item: ChecklistItem, done: boolean) =>
      runAction(async () => {
        systemUi.playHaptic();
        const undo = await items.setItemDone(item, done);
        if (!offersUndo) return;
        offerUndo(t(done ? 'tasks.itemDone' : 'tasks.itemReopened', { text: item.text }), undo);
      }),
    [items, offerUndo, offersUndo, runAction, systemUi, t],
  );
}
