import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { FIRST_PAGE } from '../database/paging';
import type { Page, PageCursor } from '../database/types';
import type { SqlExecutor } from '../services/database';
import { getLibraryQueryKey, useLibrary } from './useLibrary';

/**
 * SQLite needs no network, and LibraryProvider invalidates after each write. Nothing is cached
 * without an observer: a screen would open with the stale value, and an editor take it as its base.
 */
export const DATABASE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
} as const;

/** Reads the database, again after every write. key must hold every value that read uses. */
export function useDatabaseQuery<Data>(
  key: unknown[],
  read: (sql: SqlExecutor) => Promise<Data>,
): UseQueryResult<Data> {
  const library = useLibrary();
  return useQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [...getLibraryQueryKey(library), ...key],
    queryFn: () => library.database.read(read),
  });
}

function selectRows<Row>({ pages }: InfiniteData<Page<Row>>): Row[] {
  return pages.flatMap((page) => page.rows);
}

/** Like useDatabaseQuery for a paged list. `data` holds the rows of all loaded pages. */
export function usePagedDatabaseQuery<Row>(
  key: unknown[],
  readPage: (sql: SqlExecutor, cursor: PageCursor) => Promise<Page<Row>>,
): UseInfiniteQueryResult<Row[]> {
  const library = useLibrary();
  return useInfiniteQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [...getLibraryQueryKey(library), ...key],
    queryFn: ({ pageParam }) => library.database.read((sql) => readPage(sql, pageParam)),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => page.nextCursor,
    select: selectRows<Row>,
  });
}
