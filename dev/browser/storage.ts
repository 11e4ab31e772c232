import type { Preferences } from '../../src/services/preferences';
import type { TokenStore } from '../../src/services/tokenStore';

export const browserPreferences: Preferences = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  delete: async (key) => localStorage.removeItem(key),
};

export const browserTokenStore: TokenStore = {
  get: () => browserPreferences.get('authToken'),
  set: (token) => browserPreferences.set('authToken', token),
  delete: () => browserPreferences.delete('authToken'),
};
