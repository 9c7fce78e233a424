import { useEffect, useState } from 'react';
import type { Memory } from '../types/memory';
import { useServices } from './useServices';

const JUST_SAVED_DURATION_MS = 1200;

/** Returns the id of `newestMemory` for a moment if it was created after this hook mounted. */
export function useJustSavedMemoryId(newestMemory: Memory | undefined): string | null {
  const { clock } = useServices();
  const [mountedAt] = useState(() => clock.getCurrentTime().now);
  const [expiredIds, setExpiredIds] = useState<string[]>([]);
  const isJustSaved =
    newestMemory && newestMemory.createdAt >= mountedAt && !expiredIds.includes(newestMemory.id);
  const memoryId = isJustSaved ? newestMemory.id : null;

  useEffect(() => {
    if (!memoryId) return;
    const expireId = () => setExpiredIds((ids) => [...ids, memoryId]);
    return clock.startTimer(expireId, JUST_SAVED_DURATION_MS);
  }, [clock, memoryId]);

  return memoryId;
}
