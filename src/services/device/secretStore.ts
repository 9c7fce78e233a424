import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../ports/stores';

const SECRET_NAME = 'aiKey';
// A keychain item with this accessibility is never restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
  readSecret: () => SecureStore.getItemAsync(SECRET_NAME, OPTIONS),
  writeSecret: (secret) => SecureStore.setItemAsync(SECRET_NAME, secret, OPTIONS),
  deleteSecret: () => SecureStore.deleteItemAsync(SECRET_NAME, OPTIONS),
};
