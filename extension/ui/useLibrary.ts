import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readLibrary, type Library } from '../storage/library';

/** The paired account's stored data, or null without a pairing. It follows every change. */
export function useLibrary(): UseQueryResult<Library | null> {
  return useQuery({ queryKey: ['storage', 'library'], queryFn: readLibrary });
}
