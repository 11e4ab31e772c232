import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { SearchResult } from '../../common/api/types';
import {
  SEARCH_PAGE_SIZE,
  searchItems,
  type LocalSearchPage,
  type LocalSearchRequest,
} from '../database/search';
import { DATABASE_QUERY_OPTIONS } from './useDatabaseQuery';
import { getLibraryQueryKey, useLibrary } from './useLibrary';

function selectResults({ pages }: InfiniteData<LocalSearchPage>): SearchResult[] {
  return pages.flatMap((page) => page.results);
}

/** Searches this device's index. The previous results stay until the next ones are ready. */
export function useLocalSearch(
  request: Omit<LocalSearchRequest, 'offset'>,
): UseInfiniteQueryResult<SearchResult[]> {
  const library = useLibrary();
  return useInfiniteQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [...getLibraryQueryKey(library), 'search', request],
    queryFn: ({ pageParam: offset }) =>
      library.database.read((sql) => searchItems(sql, { ...request, offset })),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.hasMore ? offset + SEARCH_PAGE_SIZE : null),
    placeholderData: keepPreviousData,
    select: selectResults,
  });
}
