import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { ItemType, SearchResult } from '../../common/api/types';
import { searchLibrary } from '../api/search';
import { getItemSummaries } from '../database/itemQueries';
import { SEARCH_PAGE_SIZE } from '../database/search';
import type { ItemSummary } from '../database/types';
import { mergeSearchResults } from '../utils/searchResults';
import { DATABASE_QUERY_OPTIONS } from './useDatabaseQuery';
import { useDebouncedValue } from './useDebouncedValue';
import { getLibraryQueryKey, useLibrary } from './useLibrary';
import { useLocalSearch } from './useLocalSearch';
import { useSyncStatus } from './useSyncStatus';

const SERVER_DEBOUNCE_MS = 200;

export interface SearchRow {
  result: SearchResult;
  item: ItemSummary;
}

interface SearchState {
  rows: SearchRow[];
  hasMore: boolean;
  fetchMore: () => void;
  /** True until both indexes have answered for the current query. */
  isSearching: boolean;
  /** True when the server did not take part, because it is unreachable or failed. */
  isLocalOnly: boolean;
  suggestion: string | null;
  /** A failure of the device's own index. */
  error: Error | null;
  retry: () => void;
}

/** Searches the device's index at once, and adds what the server's index finds. */
export function useSearch(
  query: string,
  type: ItemType | null,
  contextId: string | null,
): SearchState {
  const library = useLibrary();
  const { isOffline } = useSyncStatus();
  const request = { query, types: type ? [type] : undefined, contextId };
  const isTyping = useDebouncedValue(query, SERVER_DEBOUNCE_MS) !== query;

  const local = useLocalSearch(request);
  const server = useInfiniteQuery({
    queryKey: ['serverSearch', request],
    queryFn: ({ pageParam: offset, signal }) =>
      searchLibrary(library.api, { ...request, offset }, signal),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.hasMore ? offset + page.results.length : null,
    enabled: query !== '' && !isTyping && !isOffline,
    gcTime: 0,
  });

  const serverResults = server.data?.pages.flatMap((page) => page.results) ?? [];
  const results = mergeSearchResults(local.data ?? [], serverResults, SEARCH_PAGE_SIZE);
  const rows = useQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [...getLibraryQueryKey(library), 'searchRows', results, contextId],
    queryFn: async (): Promise<SearchRow[]> => {
      const itemIds = results.map(({ itemId }) => itemId);
      const items = await library.database.read((sql) => getItemSummaries(sql, itemIds));
      return results.flatMap((result) => {
        // The server may not know yet that an item was deleted or moved on this device.
        const item = items.find(({ id, deletedAt }) => id === result.itemId && deletedAt === null);
        return item && (contextId === null || item.contextId === contextId)
          ? [{ result, item }]
          : [];
      });
    },
    placeholderData: keepPreviousData,
  });

  const isLocalOnly = isOffline || server.isError;
  const isLocalPending = [local, rows].some(
    (source) => source.isPending || source.isPlaceholderData,
  );

  async function fetchMore(): Promise<void> {
    if (local.hasNextPage) await local.fetchNextPage({ cancelRefetch: false });
    if (server.hasNextPage && !isOffline) await server.fetchNextPage({ cancelRefetch: false });
  }

  return {
    rows: rows.data ?? [],
    hasMore: local.hasNextPage || server.hasNextPage,
    fetchMore,
    isSearching: isLocalPending || (server.isPending && !isLocalOnly),
    isLocalOnly,
    suggestion: server.data?.pages[0]?.suggestion ?? null,
    error: local.error ?? rows.error,
    retry: local.refetch,
  };
}
