import type { ApiClient } from '../../common/api/client';
import { hasErrorCode } from '../../common/api/errors';
import type { Schemas, Source } from '../../common/api/types';

export type QuestionRequest = Omit<Schemas['AskRequest'], 'askId' | 'aiConsent'>;

export async function listSources(api: ApiClient, request: QuestionRequest): Promise<Source[]> {
  return (await api.post<Schemas['SourcesResponse']>('/ask/sources', request)).data.sources;
}

/** Also succeeds if another device has deleted the answer already. */
export async function deleteAnswer(api: ApiClient, askId: string): Promise<void> {
  try {
    await api.delete(`/ask/${askId}`);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
