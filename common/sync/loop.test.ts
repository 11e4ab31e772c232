import { AxiosError, type AxiosAdapter } from 'axios';
import { expect, test } from 'vitest';

import { createApiClient, REQUEST_TIMEOUT_MS } from '../api/client';
import { SyncLoop } from './loop';
import type { SyncStore } from './store';

const EMPTY_STORE: SyncStore = {
  listOutboxEntries: async () => [],
  markEntriesSent: async () => [],
  savePushOutcomes: async () => undefined,
  getCursor: async () => 0,
  savePullPage: async () => undefined,
};

const succeed: AxiosAdapter = async (config) => {
  const data = { hasMore: false, account: { plan: 'pro' } };
  return { status: 200, statusText: '', headers: {}, config, data };
};

const timeOut: AxiosAdapter = async () => {
  throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
};

function failWith(status: number, code: string): AxiosAdapter {
  return async (config) => {
    const response = { status, statusText: '', headers: {}, config, data: { code, message: '' } };
    throw new AxiosError('failed', undefined, config, null, response);
  };
}

/** The adapters answer one request each, and the last answers all further ones. */
function createLoop(...adapters: AxiosAdapter[]) {
  const requestTimeouts: (number | undefined)[] = [];
  const timers: { callback: () => void; delayMs: number }[] = [];
  const adapter: AxiosAdapter = (config) => {
    requestTimeouts.push(config.timeout);
    return (adapters[requestTimeouts.length - 1] ?? adapters.at(-1)!)(config);
  };
  const loop = new SyncLoop({
    api: createApiClient({ baseUrl: '', adapter }),
    store: EMPTY_STORE,
    startTimer(callback, delayMs) {
      timers.push({ callback, delayMs });
      return () => undefined;
    },
  });
  return { loop, requestTimeouts, timers };
}

test.each([
  ['a timeout', 'offline', timeOut],
  ['a 503', 'offline', failWith(503, 'unavailable')],
  ['a 401', 'unauthorized', failWith(401, 'unauthorized')],
  ['a 401 account_deleted', 'accountDeleted', failWith(401, 'account_deleted')],
])('%s is reported as %s', async (_name, failure, adapter) => {
  const { loop } = createLoop(adapter);

  expect(await loop.syncNow()).toEqual({ isSyncing: false, failure });
});

test('calls during a cycle share one later cycle', async () => {
  const laterCycles: Promise<unknown>[] = [];
  const { loop, requestTimeouts } = createLoop((config) => {
    laterCycles.push(loop.syncNow(), loop.syncNow());
    return succeed(config);
  }, succeed);

  await loop.syncNow();
  await Promise.all(laterCycles);

  expect(requestTimeouts).toHaveLength(2);
});

test('the backoff timer resumes syncing', async () => {
  const { loop, timers } = createLoop(timeOut, succeed);
  await loop.syncNow();

  timers[0]!.callback();

  await expect.poll(loop.getStatus).toEqual({ isSyncing: false, failure: null });
});

test('the backoff delay grows with each failure', async () => {
  const { loop, timers } = createLoop(timeOut);

  await loop.syncNow();
  await loop.syncNow();

  expect(timers[1]!.delayMs).toBeGreaterThan(timers[0]!.delayMs);
});

test('a 401 starts no backoff timer', async () => {
  const { loop, timers } = createLoop(failWith(401, 'unauthorized'));

  await loop.syncNow();

  expect(timers).toEqual([]);
});

test('a request after a timeout gets more time', async () => {
  const { loop, requestTimeouts } = createLoop(timeOut);

  await loop.syncNow();
  await loop.syncNow();

  expect(requestTimeouts).toEqual([REQUEST_TIMEOUT_MS, 2 * REQUEST_TIMEOUT_MS]);
});

test('a stopped loop makes no request', async () => {
  const { loop, requestTimeouts } = createLoop(succeed);

  await loop.stop();
  await loop.syncNow();

  expect(requestTimeouts).toEqual([]);
});
