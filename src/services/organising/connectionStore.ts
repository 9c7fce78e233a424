import pLimit from 'p-limit';
import { z } from 'zod';
import { UNTESTED_STATUS } from '../../rules/organising/failurePolicy';
import { getSavedOrigin, validateProviderAddress } from '../../rules/organising/providerInput';
import type { ProviderConnection } from '../../types/ai';
import { parseJson } from '../../utils/parseJson';
import type { ServiceContext } from '../context';
import type { Connection } from '../storage/database';
import { selectSettings, writeSettings } from '../storage/settings';

/** The secret binds the key to its origin, so a changed database row cannot redirect the key. */
const secretSchema = z.object({ origin: z.string(), key: z.string().nullable() });

export interface SavedConnection {
  connection: ProviderConnection;
  /** False once the provider has been saved again or its key removed. */
  isCurrent: () => boolean;
}

export type ConnectionStore = ReturnType<typeof createConnectionStore>;

/**
 * Keeps the address and model in the settings row, and the key in the secret store. `hasCustomKey`
 * is true while the secret exists, also for a home server whose key is null.
 */
export function createConnectionStore({ database, secretStore }: ServiceContext) {
  // The two stores share no transaction, so no reader may run between their writes.
  const runExclusively = pLimit(1);
  let revision = 0;

  async function deleteKey() {
    revision += 1;
    await secretStore.deleteSecret();
    await database.write((transaction) =>
      writeSettings(transaction, { hasCustomKey: false, ...UNTESTED_STATUS }),
    );
  }

  async function readConnection(): Promise<SavedConnection | null> {
    const settings = await database.read(selectSettings);
    const secretText = await secretStore.readSecret();
    if (!settings.hasCustomKey) {
      // The keychain outlives an uninstall, so this secret belongs to an earlier install.
      if (secretText !== null) await secretStore.deleteSecret();
      return null;
    }

    const secret = secretSchema.safeParse(parseJson(secretText ?? '')).data;
    if (!secret || secret.origin !== getSavedOrigin(settings)) {
      // A phone's own backup restores the database without the secret.
      await deleteKey();
      return null;
    }
    const readRevision = revision;
    return {
      connection: { address: settings.providerAddress, model: settings.model, key: secret.key },
      isCurrent: () => revision === readRevision,
    };
  }

  async function writeConnection(
    { address, model, key }: ProviderConnection,
    writeRelatedRows: (transaction: Connection) => Promise<void>,
  ) {
    const { origin } = validateProviderAddress(address);
    const previousSecret = await secretStore.readSecret();
    revision += 1;
    await secretStore.writeSecret(JSON.stringify({ origin, key }));
    try {
      await database.write(async (transaction) => {
        await writeSettings(transaction, { hasCustomKey: true, providerAddress: address, model });
        await writeRelatedRows(transaction);
      });
    } catch (error) {
      if (previousSecret === null) await secretStore.deleteSecret();
      else await secretStore.writeSecret(previousSecret);
      throw error;
    }
  }

  return {
    /** Also repairs a disagreement between the two stores. Rejects while the device is locked. */
    loadConnection: () => runExclusively(readConnection),
    /** `writeRelatedRows` runs in the transaction that stores the address and model. */
    saveConnection: (...parameters: Parameters<typeof writeConnection>) =>
      runExclusively(writeConnection, ...parameters),
    removeKey: () => runExclusively(deleteKey),
  };
}
