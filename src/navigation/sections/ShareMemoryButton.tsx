import type { MemoryRecord } from '../../types/record';

export function ShareMemoryButton(_props: { record: MemoryRecord }) {
  return null;
}
