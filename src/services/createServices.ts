import { createAskServices } from './ask';
import { createBackupServices } from './backup';
import { createBaseServices } from './baseServices';
import { createBriefingIntroService } from './briefing/briefingIntroService';
import { createBriefingService } from './briefing/briefingService';
import { createCaptureService } from './capture/captureService';
import { createDictationService } from './capture/dictationService';
import { createDraftService } from './capture/draftService';
import type { ServiceContext } from './context';
import { createItemService } from './memories/itemService';
import { createMemoryService } from './memories/memoryService';
import { createOrganisingServices } from './organising';
import { createReminderServices } from './reminders';
import { createShoppingServices } from './shopping';
import { createSortingService } from './sorting/sortingService';

export type Services = ReturnType<typeof createServices>;

export function createServices(context: ServiceContext) {
  const base = { ...context, ...createBaseServices(context) };
  const withReminders = { ...base, ...createReminderServices(base) };
  const core = {
    ...withReminders,
    briefing: createBriefingService(withReminders),
    capture: createCaptureService(withReminders),
    dictation: createDictationService(withReminders),
    drafts: createDraftService(withReminders),
    items: createItemService(withReminders),
    memories: createMemoryService(withReminders),
    sorting: createSortingService(withReminders),
  };
  const withOrganising = { ...core, ...createOrganisingServices(core) };
  const withShopping = { ...withOrganising, ...createShoppingServices(withOrganising) };
  const withAsk = { ...withShopping, ...createAskServices(withShopping) };
  return {
    ...withAsk,
    ...createBackupServices(withAsk),
    briefingIntro: createBriefingIntroService(withAsk),
  };
}
