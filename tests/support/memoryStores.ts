import type { Services } from '../../src/services';

export function createMemoryStores(): Pick<Services, 'preferences' | 'tokenStore'> {
  const values = new Map<string, string>();
  const preferences = {
    get: async (key: string) => values.get(key) ?? null,
    set: async (key: string, value: string) => void values.set(key, value),
    delete: async (key: string) => void values.delete(key),
  };
  return {
    preferences,
    tokenStore: {
      get: () => preferences.get('token'),
      set: (token) => preferences.set('token', token),
      delete: () => preferences.delete('token'),
    },
  };
}
