import { QueryClient } from '@tanstack/react-query';

/**
 * Most queries read SQLite, so none waits for a network, and nothing is kept for a closed screen.
 * Screens offer Retry themselves.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
