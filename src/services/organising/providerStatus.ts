import { getNextProviderStatus } from '../../rules/organising/failurePolicy';
import type { ProviderStatus } from '../../rules/organising/failurePolicy';
import type { AiErrorCode } from '../../types/aiError';
import type { Connection, Database } from '../storage/database';
import { selectSettings, writeSettings } from '../storage/settings';
import type { SavedConnection } from './connectionStore';

interface RequestOutcome {
  /** The connection with which the request was sent. */
  saved: SavedConnection;
  /** Null for a success. */
  errorCode: AiErrorCode | null;
}

async function findStatusChange(
  connection: Connection,
  { saved, errorCode }: RequestOutcome,
): Promise<ProviderStatus | null> {
  const settings = await selectSettings(connection);
  if (!settings.hasCustomKey || !saved.isCurrent()) return null;
  const status = getNextProviderStatus(settings, errorCode);
  const isUnchanged =
    status.keyStatus === settings.keyStatus && status.aiPauseReason === settings.aiPauseReason;
  return isUnchanged ? null : status;
}

/** Updates the key's status and the pause reason, unless the key has changed since the request. */
export async function writeProviderStatus(
  transaction: Connection,
  outcome: RequestOutcome,
): Promise<void> {
  const status = await findStatusChange(transaction, outcome);
  if (status) await writeSettings(transaction, status);
}

/** Runs `writeProviderStatus` in its own transaction, if there is anything to change. */
export async function commitProviderStatus(
  database: Database,
  outcome: RequestOutcome,
): Promise<void> {
  if (await database.read((connection) => findStatusChange(connection, outcome))) {
    await database.write((transaction) => writeProviderStatus(transaction, outcome));
  }
}
