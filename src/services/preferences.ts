import Storage from 'expo-sqlite/kv-store';

/** Small values that belong to the device, and not to an account's library. */
export interface Preferences {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

export const sqlitePreferences: Preferences = {
  get: (key) => Storage.getItem(key),
  set: (key, value) => Storage.setItem(key, value),
  delete: (key) => Storage.removeItem(key),
};
