import type { MemoryRecord } from '../../types/record';

export function MemoryAiSection(_props: { record: MemoryRecord }) {
  return null;
}
