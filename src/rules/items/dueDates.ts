import type { ChecklistItem } from '../../types/memory';
import type { LocalDate } from '../../types/time';

export function isOverdue({ done, dueDate }: ChecklistItem, today: LocalDate): boolean {
  return !done && dueDate !== null && dueDate < today;
}
