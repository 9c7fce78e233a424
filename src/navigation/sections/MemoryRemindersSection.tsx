import type { MemoryRecord } from '../../types/record';

export function MemoryRemindersSection(_props: { record: MemoryRecord }) {
  return null;
}
