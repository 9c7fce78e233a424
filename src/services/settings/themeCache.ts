// A copy of the theme setting that is readable before the database opens, or when it cannot.
import { DEFAULT_SETTINGS } from '../../constants/defaults';
import { THEME_PREFERENCES } from '../../types/settings';
import type { ThemePreference } from '../../types/settings';
import type { KeyValueStore } from '../ports/stores';

const THEME_KEY = 'theme';

export async function readCachedTheme(store: KeyValueStore): Promise<ThemePreference> {
  const cachedTheme = await store.getItem(THEME_KEY).catch(() => null);
  return THEME_PREFERENCES.find((theme) => theme === cachedTheme) ?? DEFAULT_SETTINGS.theme;
}

export function writeCachedTheme(store: KeyValueStore, theme: ThemePreference): Promise<void> {
  return store.setItem(THEME_KEY, theme);
}
