import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  get(): Promise<string | null>;
  set(token: string): Promise<void>;
  delete(): Promise<void>;
}

const TOKEN_KEY = 'authToken';
// Keeps the token out of device backups, and readable while a recording runs on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  get: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  set: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  delete: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
