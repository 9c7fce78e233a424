import { useCallback, useEffect, useRef, useState } from 'react';
import type { ShoppingList } from '../rules/shopping/buildList';
import { markRow } from '../rules/shopping/markRow';
import type { ShoppingRow } from '../types/shopping';
import type { Unsubscribe } from '../utils/emitter';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useShoppingList } from './useShoppingList';

const UNFREEZE_DELAY_MS = 2000;

/**
 * The shopping list with its checkbox handler. A tick is stored at once, but the displayed list is
 * frozen until the user has paused for `UNFREEZE_DELAY_MS`, so no row moves between two ticks.
 */
export function useTickableList() {
  const { clock, shopping, systemUi } = useServices();
  const { runAction } = useFeedback();
  const query = useShoppingList();
  const { data: storedList, refetch } = query;
  const [frozenList, setFrozenList] = useState<ShoppingList>();
  // Null while the list is not frozen.
  const cancelTimerRef = useRef<Unsubscribe | null>(null);
  // A ref keeps `toggleRow` stable across reloads, so that memoised rows do not render again.
  const storedListRef = useRef(storedList);
  useEffect(() => {
    storedListRef.current = storedList;
  }, [storedList]);
  useEffect(() => () => cancelTimerRef.current?.(), []);

  const unfreezeList = useCallback(async () => {
    const cancelTimer = cancelTimerRef.current;
    if (!cancelTimer) return;
    cancelTimer();
    // This read queues behind the last tick's write, so a ticked row cannot reappear as open.
    const { data: latestList } = await refetch();
    if (cancelTimerRef.current !== cancelTimer) return;
    cancelTimerRef.current = null;
    storedListRef.current = latestList;
    setFrozenList(undefined);
  }, [refetch]);

  const restartTimer = useCallback(() => {
    cancelTimerRef.current?.();
    cancelTimerRef.current = clock.startTimer(unfreezeList, UNFREEZE_DELAY_MS);
  }, [clock, unfreezeList]);

  const toggleRow = useCallback(
    async (row: ShoppingRow, done: boolean) => {
      function displayRowAs(isDone: boolean) {
        setFrozenList(
          (current = storedListRef.current) => current && markRow(current, row.key, isDone),
        );
        restartTimer();
      }

      systemUi.playHaptic();
      displayRowAs(done);
      const isStored = await runAction(() => shopping.setRowDone(row, done));
      if (!isStored) displayRowAs(!done);
    },
    [restartTimer, runAction, shopping, systemUi],
  );

  function postponeUnfreeze() {
    if (cancelTimerRef.current) restartTimer();
  }

  return { query, list: frozenList ?? storedList, toggleRow, postponeUnfreeze, unfreezeList };
}
