import type { i18n as I18n } from 'i18next';
import type { Settings } from '../types/settings';
import { combineSubscriptions } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';
import { createServices } from './createServices';
import type { Services } from './createServices';
import type { Ports } from './ports';
import { openDatabase } from './storage/database';

export interface Runtime {
  services: Services;
  initialSettings: Settings;
  /** Stops background work and closes the database. */
  stop: () => Promise<void>;
}

interface BackgroundService {
  startBackgroundWork: () => Unsubscribe;
}

function isBackgroundService(service: object): service is BackgroundService {
  return 'startBackgroundWork' in service;
}

/** Opens the database, assembles the services and starts their background work. */
export async function startRuntime(ports: Ports, i18n: I18n): Promise<Runtime> {
  const database = await openDatabase(ports.databaseFile);
  try {
    const services = createServices({
      ...ports,
      database,
      i18n,
      getEditContext: () => ({ ...ports.clock.getCurrentTime(), generateId: ports.generateId }),
    });
    const initialSettings = await services.settings.applySettings();
    const stopBackgroundWork = combineSubscriptions(
      Object.values<object>(services)
        .filter(isBackgroundService)
        .map((service) => service.startBackgroundWork()),
    );
    return {
      services,
      initialSettings,
      stop() {
        stopBackgroundWork();
        return database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
