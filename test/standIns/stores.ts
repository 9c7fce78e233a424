import type { KeyValueStore, SecretStore } from '../../src/services/ports/stores';

export function createKeyValueStoreStandIn() {
  const values = new Map<string, string>();
  const store: KeyValueStore = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    clear: async () => values.clear(),
  };
  return { ...store, values };
}

export function createSecretStoreStandIn() {
  const state = { secret: null as string | null, isLocked: false };

  function assertUnlocked() {
    if (state.isLocked) throw new Error('User interaction is not allowed');
  }

  const store: SecretStore = {
    async readSecret() {
      assertUnlocked();
      return state.secret;
    },
    async writeSecret(secret) {
      assertUnlocked();
      state.secret = secret;
    },
    async deleteSecret() {
      assertUnlocked();
      state.secret = null;
    },
  };
  return { ...store, state };
}
