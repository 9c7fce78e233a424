export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Holds one secret. The value can outlive an uninstall, and access rejects on a locked device. */
export interface SecretStore {
  readSecret: () => Promise<string | null>;
  writeSecret: (secret: string) => Promise<void>;
  deleteSecret: () => Promise<void>;
}
