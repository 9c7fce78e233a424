import type { ServiceContext } from './context';
import { createLocalisationService } from './localisation';
import { createRecordEditor } from './memories/recordEditor';
import { createSettingsService } from './settings/settingsService';

export type BaseDependencies = ServiceContext & ReturnType<typeof createBaseServices>;

export function createBaseServices(context: ServiceContext) {
  return {
    editor: createRecordEditor(context),
    localisation: createLocalisationService(context),
    settings: createSettingsService(context),
  };
}
