import { tourAnswers, tourLists } from './listTours';
import { tourLongText, tourMemory, tourReminders } from './memoryTours';
import { tourSettings } from './settingsTour';
import { tourFreshInstall, tourRecovery } from './startTours';
import { createTourContext } from './tourContext';
import type { TourOptions } from './tourContext';

/**
 * Together, the tours show every screen and kind of dialog. Each runs alone on a fresh install.
 * They also run in this order on one install, where Settings connects the provider for the rest.
 */
export const TOURS = Object.entries({
  'a fresh install': tourFreshInstall,
  Settings: tourSettings,
  'a memory and a recipe': tourMemory,
  'reminders and Calendar': tourReminders,
  'Home and the lists': tourLists,
  'long text': tourLongText,
  'Briefing and Ask': tourAnswers,
  recovery: tourRecovery,
}).map(([tourName, tour]) => ({
  tourName,
  runTour: (options: TourOptions) => tour(createTourContext(options)),
}));
