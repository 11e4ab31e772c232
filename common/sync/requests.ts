import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/client';
import type { Mutation, MutationResult, PullResponse, PushResponse } from '../api/types';

export interface RequestOptions {
  timeout: number;
  signal?: AbortSignal;
}

export async function pushMutations(
  api: ApiClient,
  mutations: Mutation[],
  options: RequestOptions = { timeout: REQUEST_TIMEOUT_MS },
): Promise<MutationResult[]> {
  const { data } = await api.post<PushResponse>(
    '/sync/push',
    { mutations },
    // A 402 carries the results too: the rest of the batch was committed.
    { ...options, validateStatus: (status) => status === 200 || status === 402 },
  );
  return data.results;
}

export async function pullPage(
  api: ApiClient,
  since: number,
  options: RequestOptions,
): Promise<PullResponse> {
  const { data } = await api.get<PullResponse>('/sync/pull', { ...options, params: { since } });
  return data;
}
