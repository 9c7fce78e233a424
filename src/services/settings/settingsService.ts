import { resolveLanguage } from '../../rules/language';
import type { Settings } from '../../types/settings';
import { ignoreRejection } from '../../utils/async';
import type { ServiceContext } from '../context';
import { selectSettings, writeSettings } from '../storage/settings';
import { writeCachedTheme } from './themeCache';

export type SettingsService = ReturnType<typeof createSettingsService>;

export function createSettingsService(context: ServiceContext) {
  const { database, i18n, keyValueStore, systemSettings } = context;

  function getSettings(): Promise<Settings> {
    return database.read(selectSettings);
  }

  /** Copies the stored language and theme to the translator and the first-frame cache. */
  async function applySettings(): Promise<Settings> {
    const settings = await getSettings();
    const language = resolveLanguage(settings.language, systemSettings.getLocale().languageTag);
    if (language !== i18n.language) await i18n.changeLanguage(language);
    ignoreRejection(writeCachedTheme(keyValueStore, settings.theme));
    return settings;
  }

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    await database.write((transaction) => writeSettings(transaction, changes));
    await applySettings();
  }

  return { getSettings, applySettings, updateSettings };
}
