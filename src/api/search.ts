import type { ApiClient } from '../../common/api/client';
import type { Schemas } from '../../common/api/types';

export async function searchLibrary(
  api: ApiClient,
  request: Schemas['SearchRequest'],
  signal: AbortSignal,
): Promise<Schemas['SearchResponse']> {
  return (await api.post<Schemas['SearchResponse']>('/search', request, { signal })).data;
}
