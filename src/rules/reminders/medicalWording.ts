import type { SchedulableReminder } from '../../types/reminder';
import { hasDoses } from './describeOccurrence';

export function hasMedicalWording(row: SchedulableReminder): boolean {
  return row.memory.category === 'medical' || hasDoses(row);
}
