import { tourAnswers, tourLists } from './listTours';
import { tourLongText, tourMemory, tourReminders } from './memoryTours';
import { tourSettings } from './settingsTour';
import { tourCapture, tourFreshInstall, tourRecovery } from './startTours';
import { createTourContext } from './tourContext';
import type { TourOptions } from './tourContext';

/** Together, the tours show every screen and kind of dialog. Each starts from a fresh install. */
export const TOURS = Object.entries({
  'the first run and empty screens': tourFreshInstall,
  Capture: tourCapture,
  'Home and the lists': tourLists,
  'a memory and a recipe': tourMemory,
  'reminders and Calendar': tourReminders,
  'Briefing and Ask': tourAnswers,
  Settings: tourSettings,
  recovery: tourRecovery,
  'long text': tourLongText,
}).map(([tourName, tour]) => ({
  tourName,
  runTour: (options: TourOptions) => tour(createTourContext(options)),
}));
