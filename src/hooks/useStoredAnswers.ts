import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { AskQuery } from '../../common/api/types';
import { getAskQuery, listAskQueries } from '../database/askQueries';
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery';

/** The answers on this device, newest first. */
export function useStoredAnswers(): UseInfiniteQueryResult<AskQuery[]> {
  return usePagedDatabaseQuery(['askQueries'], listAskQueries);
}

export function useStoredAnswer(askId: string): UseQueryResult<AskQuery | null> {
  return useDatabaseQuery(['askQuery', askId], (sql) => getAskQuery(sql, askId));
}
