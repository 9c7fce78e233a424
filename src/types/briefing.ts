import type { ListedItem } from './memory';
import type { ListedOccurrence } from './reminder';
import type { LocalDate } from './time';

/** The first rows of a list, and the number of rows in the whole list. */
export interface ItemSelection {
  items: ListedItem[];
  totalCount: number;
}

export interface BriefingReminders {
  highPriorityReminders: ListedOccurrence[];
  familyActivities: ListedOccurrence[];
  otherRemindersToday: ListedOccurrence[];
  remindersTomorrow: ListedOccurrence[];
}

export interface BriefingItems {
  pendingTasks: ItemSelection;
  /** Items that are due or overdue but are not among `pendingTasks.items`. */
  otherDueItems: ListedItem[];
  shoppingItems: ItemSelection;
  itemsDueTomorrow: ListedItem[];
}

export interface Briefing extends BriefingReminders, BriefingItems {
  date: LocalDate;
  dayPart: 'morning' | 'afternoon' | 'evening';
  missedReminders: ListedOccurrence[];
  unsortedCount: number;
}
