import axios, { isAxiosError, isCancel, type AxiosAdapter, type AxiosInstance } from 'axios';

import { ApiError, createResponseError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  /** Replaces axios's transport. */
  adapter?: AxiosAdapter;
}

function convertError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  if (error.response) return createResponseError(error.response.status, error.response.data);
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', null, error.message);
}

/** Creates an HTTP client whose failed requests reject with ApiError. */
export function createApiClient({ baseUrl, token, adapter }: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    adapter,
  });
  client.interceptors.response.use(undefined, (error: unknown) =>
    Promise.reject(convertError(error)),
  );
  return client;
}
