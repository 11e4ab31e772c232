import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import {
  findBookmarkByUrl,
  getItem,
  getItemSummaries,
  listConflictCopies,
  listItemIds,
  listItems,
  listTrash,
} from '../database/itemQueries';
import type { ItemDetail, ItemFilter, ItemSummary } from '../database/types';
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery';
import { useLibrary } from './useLibrary';

export { NO_CONTEXT_ID } from '../database/types';

/** The live items, newest first. */
export function useItems(filter: ItemFilter = {}): UseInfiniteQueryResult<ItemSummary[]> {
  return usePagedDatabaseQuery(['items', filter], (sql, cursor) => listItems(sql, filter, cursor));
}

/** Returns a function that reads the id of every item that matches filter, on every page. */
export function useItemIdsReader(filter: ItemFilter): () => Promise<string[]> {
  const { database } = useLibrary();
  return () => database.read((sql) => listItemIds(sql, filter));
}

/** The deleted items, most recently deleted first. */
export function useTrash(): UseInfiniteQueryResult<ItemSummary[]> {
  return usePagedDatabaseQuery(['trash'], listTrash);
}

/** The item, in Trash or not; null if it is not on this device. */
export function useItem(itemId: string): UseQueryResult<ItemDetail | null> {
  return useDatabaseQuery(['item', itemId], (sql) => getItem(sql, itemId));
}

/** Those of itemIds that are on this device, in Trash or not. */
export function useItemSummaries(itemIds: string[]): UseQueryResult<ItemSummary[]> {
  return useDatabaseQuery(['itemSummaries', itemIds], (sql) => getItemSummaries(sql, itemIds));
}

/** The unresolved conflict copies, of one note if originalId is given. */
export function useConflictCopies(originalId?: string): UseQueryResult<ItemSummary[]> {
  return useDatabaseQuery(['conflictCopies', originalId], (sql) =>
    listConflictCopies(sql, originalId),
  );
}

export function useBookmarkByUrl(url: string | null): UseQueryResult<ItemSummary | null> {
  return useDatabaseQuery(['bookmarkByUrl', url], async (sql) =>
    url === null ? null : findBookmarkByUrl(sql, url),
  );
}
