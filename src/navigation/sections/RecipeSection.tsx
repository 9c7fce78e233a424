import type { MemoryRecord } from '../../types/record';

export function RecipeSection(_props: { record: MemoryRecord }) {
  return null;
}
