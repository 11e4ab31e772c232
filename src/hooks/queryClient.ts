import { QueryClient } from '@tanstack/react-query';

/** Most queries read SQLite, so none waits for a network; screens offer Retry themselves. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}
