import { keyValueStore } from '../../src/services/device/keyValueStore';
import type { KeyValueStore } from '../../src/services/ports/stores';

const PREVIEW_KEY_PREFIX = 'preview.';

export function readStoredState<State extends object>(name: string, defaults: State): State {
  const json = localStorage.getItem(PREVIEW_KEY_PREFIX + name);
  return { ...defaults, ...(json ? (JSON.parse(json) as Partial<State>) : {}) };
}

export function writeStoredState(name: string, state: object): void {
  localStorage.setItem(PREVIEW_KEY_PREFIX + name, JSON.stringify(state));
}

/** AsyncStorage's `clear` empties localStorage, which would also erase the simulated system. */
export const browserKeyValueStore: KeyValueStore = {
  ...keyValueStore,
  async clear() {
    const appKeys = Object.keys(localStorage).filter((key) => !key.startsWith(PREVIEW_KEY_PREFIX));
    appKeys.forEach((key) => localStorage.removeItem(key));
  },
};
