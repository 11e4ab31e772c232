import type { PageAccess } from './types';

const REQUEST_TIMEOUT_MS = 20_000;
const DEFAULT_RETRY_DELAY_MS = 60_000;

export class SiteRequestError extends Error {
  readonly status: number;
  /** The delay from Retry-After; 0 unless status is 429. */
  readonly retryDelayMs: number;

  constructor(response: Response) {
    super(`Site request failed with status=${response.status}`);
    this.status = response.status;
    this.retryDelayMs = response.status === 429 ? getRetryDelayMs(response) : 0;
  }
}

/** Retry-After holds seconds or an HTTP date. */
function getRetryDelayMs(response: Response): number {
  const header = response.headers.get('Retry-After') ?? '';
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : DEFAULT_RETRY_DELAY_MS;
}

/** Requests path from the page's own origin, the only one that may receive the site's tokens. */
export async function requestSite(
  page: PageAccess,
  path: string,
  options: RequestInit = {},
): Promise<Response> {
  const response = await page.fetch(page.url.origin + path, {
    ...options,
    credentials: 'include',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new SiteRequestError(response);
  return response;
}

export async function requestJson(
  page: PageAccess,
  path: string,
  options?: RequestInit,
): Promise<unknown> {
  return (await requestSite(page, path, options)).json();
}

export function getCookie(page: PageAccess, name: string): string {
  const cookie = page.document.cookie.split('; ').find((pair) => pair.startsWith(`${name}=`));
  return cookie?.slice(name.length + 1) ?? '';
}
