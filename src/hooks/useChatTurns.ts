import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Turn } from '../../common/api/types';
import { findTurnPageStart, getTurnPage, TURN_PAGE_SIZE, type TurnPage } from '../database/turns';
import { DATABASE_QUERY_OPTIONS } from './useDatabaseQuery';
import { getLibraryQueryKey, useLibrary } from './useLibrary';

function selectTurns({ pages }: InfiniteData<TurnPage>): Turn[] {
  return pages.flatMap((page) => page.turns);
}

/**
 * A chat's turns, in pages. The first page that loads holds initialTurnId if that is given;
 * fetchPreviousPage and fetchNextPage extend `data` from there.
 */
export function useChatTurns(
  itemId: string,
  initialTurnId?: string | null,
): UseInfiniteQueryResult<Turn[]> {
  const library = useLibrary();
  return useInfiniteQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [...getLibraryQueryKey(library), 'turns', itemId, initialTurnId],
    queryFn: ({ pageParam }) =>
      library.database.read(async (sql) => {
        const startPosition =
          pageParam ?? (initialTurnId ? await findTurnPageStart(sql, itemId, initialTurnId) : 0);
        return getTurnPage(sql, itemId, startPosition);
      }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => (page.hasMore ? page.startPosition + TURN_PAGE_SIZE : null),
    getPreviousPageParam: (page) =>
      page.startPosition > 0 ? page.startPosition - TURN_PAGE_SIZE : null,
    select: selectTurns,
  });
}
