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

/** Assembles the services in three layers. A service depends only on the layers before its own. */
export function createServices(context: ServiceContext) {
  const base = { ...context, ...createBaseServices(context) };
  const core = {
    ...base,
    ...createOrganisingServices(base),
    ...createReminderServices(base),
    ...createShoppingServices(base),
    capture: createCaptureService(base),
    dictation: createDictationService(base),
    drafts: createDraftService(base),
    items: createItemService(base),
    sorting: createSortingService(base),
  };
  return {
    ...core,
    ...createAskServices(core),
    ...createBackupServices(core),
    briefing: createBriefingService(core),
    briefingIntro: createBriefingIntroService(core),
    memories: createMemoryService(core),
  };
}
