import type { UseQueryResult } from '@tanstack/react-query';

import {
  listContexts,
  listContextsWithItemCounts,
  type ContextWithItemCount,
  type LocalContext,
} from '../database/contexts';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The live contexts, sorted by name. */
export function useContexts(): UseQueryResult<LocalContext[]> {
  return useDatabaseQuery(['contexts'], listContexts);
}

/** Counting takes time in proportion to the library, so use it only where the counts show. */
export function useContextsWithItemCounts(): UseQueryResult<ContextWithItemCount[]> {
  return useDatabaseQuery(['contextsWithItemCounts'], listContextsWithItemCounts);
}
