import { DEFAULT_SETTINGS } from '../../constants/defaults';
import type { Settings } from '../../types/settings';
import type { Connection } from './database';
import { settings } from './schema';

const SETTINGS_ROW_ID = 1;

export async function selectSettings(connection: Connection): Promise<Settings> {
  const [row] = await connection.select().from(settings);
  if (!row) return DEFAULT_SETTINGS;
  const { id, ...storedSettings } = row;
  return storedSettings;
}

export async function writeSettings(
  transaction: Connection,
  changes: Partial<Settings>,
): Promise<void> {
  await transaction
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes });
}
