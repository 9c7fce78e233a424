import type { AiAvailability } from '../../types/ai';
import type { Memory } from '../../types/memory';

export type SortingStatus =
  'pending' | 'processing' | 'unavailable' | 'failed' | 'off' | 'keptFromAi' | 'sortedOnDevice';

/** Returns the status that a memory displays, or null when the AI has organised it. */
export function getSortingStatus(
  memory: Memory,
  availability: AiAvailability,
): SortingStatus | null {
  const { aiStatus, aiError, organisedBy } = memory;
  if (memory.keptFromAi) return 'keptFromAi';
  if (aiStatus === 'processing' || aiStatus === 'failed') return aiStatus;

  const canRun = availability === 'ready' && aiError !== 'unreachable';
  if (aiStatus === 'pending' && canRun) return 'pending';
  if (organisedBy === 'device') return 'sortedOnDevice';
  if (aiStatus === 'pending') return 'unavailable';
  return organisedBy === 'ai' ? null : 'off';
}

/** An unsorted memory offers the device's suggestion unless the AI's result is about to arrive. */
export function isSuggestionOffered(memory: Memory, availability: AiAvailability): boolean {
  const status = getSortingStatus(memory, availability);
  const isReplyImminent = (status === 'pending' || status === 'processing') && !memory.aiError;
  return memory.organisedBy === null && !isReplyImminent;
}
