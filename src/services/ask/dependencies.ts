import type { BaseDependencies } from '../baseServices';
import type { DraftService } from '../capture/draftService';
import type { OrganisingServices } from '../organising';
import type { ReminderService } from '../reminders';
import type { SearchService } from './searchService';

export interface AskDependencies extends BaseDependencies {
  drafts: DraftService;
  provider: OrganisingServices['provider'];
  reminders: ReminderService;
  search: SearchService;
}
