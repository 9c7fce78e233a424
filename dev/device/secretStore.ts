import type { SecretStore } from '../../src/services/ports/stores';
import type { DeviceStore } from './deviceState';

/** A browser has no keychain, so the secret is stored in localStorage as plain text. */
export function createBrowserSecretStore(store: DeviceStore): SecretStore {
  return {
    readSecret: async () => store.getState().secret,
    writeSecret: async (secret) => store.updateState({ secret }),
    deleteSecret: async () => store.updateState({ secret: null }),
  };
}
