import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Citation, Source } from '../../../common/api/types';
import { listSources, type QuestionRequest } from '../../api/ask';
import { listCitedSources, type CitedSource } from '../../database/conversations';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useLibrary } from '../useLibrary';
import { pushPendingChanges } from './pushPendingChanges';

/** The passages that the server would give to the model for request. Takes no credit. */
export function useSourcePreview(request: QuestionRequest): UseQueryResult<Source[]> {
  const library = useLibrary();
  return useQuery({
    queryKey: ['sourcePreview', library.accountId, request],
    async queryFn() {
      await pushPendingChanges(library);
      return listSources(library.api, request);
    },
    // A cached preview could show a passage that has since been excluded.
    gcTime: 0,
  });
}

export function useCitedSources(citations: Citation[]): UseQueryResult<CitedSource[]> {
  return useDatabaseQuery(['citedSources', citations], (sql) => listCitedSources(sql, citations));
}
