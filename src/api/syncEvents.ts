import { createParser } from 'eventsource-parser';

import { getBackoffDelayMs, startTimeout, type StartTimer } from '../../common/sync/backoff';

/** The server pings more often than this, so a longer silence means a dead connection. */
const IDLE_TIMEOUT_MS = 75_000;

/** The part of fetch that is needed. On a phone it is expo/fetch, which can stream. */
type StreamingFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>;

interface SyncEventOptions {
  fetch: StreamingFetch;
  baseUrl: string;
  token: string;
  /** Called when a sync is due: on a change, and on a connect or disconnect, which can hide one. */
  onChange: () => void;
  startTimer?: StartTimer;
}

/** Listens to GET /sync/events and reconnects until a 401. Returns the function that stops it. */
export function listenToSyncEvents(options: SyncEventOptions): () => void {
  const { fetch, baseUrl, token, onChange, startTimer = startTimeout } = options;
  let isStopped = false;
  let failureCount = 0;
  let abortController = new AbortController();
  let cancelTimer = (): void => undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    cancelTimer();
    if (!isStopped) cancelTimer = startTimer(callback, delayMs);
  }

  async function readEvents(body: ReadableStream<Uint8Array>): Promise<void> {
    const parser = createParser({ onEvent: ({ event }) => event === 'changed' && onChange() });
    const decoder = new TextDecoder();
    const reader = body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      failureCount = 0;
      restartTimer(() => abortController.abort(), IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  /** Resolves with the response's status when the stream has ended, or null without a response. */
  async function openStream(): Promise<number | null> {
    abortController = new AbortController();
    restartTimer(() => abortController.abort(), IDLE_TIMEOUT_MS);
    const response = await fetch(`${baseUrl}/sync/events`, {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
      signal: abortController.signal,
    }).catch(() => null);
    if (response?.status === 200 && response.body) {
      onChange();
      // A broken stream and one that ends are handled alike, by reconnecting.
      await readEvents(response.body).catch(() => undefined);
    }
    return response?.status ?? null;
  }

  async function connectAndScheduleRetry(): Promise<void> {
    const status = await openStream();
    if (isStopped) return;
    // The sync finds out whether the server is down or the token is revoked, and reports it.
    if (status === 200 || status === 401) onChange();
    if (status === 401) return cancelTimer();
    restartTimer(() => void connectAndScheduleRetry(), getBackoffDelayMs(failureCount));
    failureCount += 1;
  }

  void connectAndScheduleRetry();
  return () => {
    isStopped = true;
    cancelTimer();
    abortController.abort();
  };
}
