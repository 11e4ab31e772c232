import { expect, test, vi } from 'vitest';

import { listenToSyncEvents } from './syncEvents';

function startListener(status = 200) {
  const streams: ReadableStreamDefaultController<Uint8Array>[] = [];
  const timer: { callback: (() => void) | null } = { callback: null };
  const onChange = vi.fn();
  const stop = listenToSyncEvents({
    baseUrl: '',
    token: 'token',
    onChange,
    async fetch(_url, { signal }) {
      const body = new ReadableStream<Uint8Array>({
        start(controller) {
          streams.push(controller);
          signal.addEventListener('abort', () => controller.error(signal.reason));
        },
      });
      return { status, body };
    },
    startTimer(callback) {
      timer.callback = callback;
      return () => (timer.callback = null);
    },
  });
  const waitForChangeCount = (count: number) =>
    vi.waitFor(() => expect(onChange).toHaveBeenCalledTimes(count));
  return { streams, timer, stop, waitForChangeCount };
}

test('a changed event that arrives in two chunks requests a sync', async () => {
  const { streams, waitForChangeCount } = startListener();
  await waitForChangeCount(1);

  streams[0]!.enqueue(new TextEncoder().encode(': ping\n\nevent: chan'));
  streams[0]!.enqueue(new TextEncoder().encode('ged\ndata: {}\n\n'));

  await waitForChangeCount(2);
});

test('a stream that ends is opened again', async () => {
  const { streams, timer, waitForChangeCount } = startListener();
  streams[0]!.close();
  await waitForChangeCount(2);

  timer.callback!();

  expect(streams).toHaveLength(2);
});

test('a silent stream is dropped, which requests a sync', async () => {
  const { timer, waitForChangeCount } = startListener();
  await waitForChangeCount(1);

  timer.callback!();

  await waitForChangeCount(2);
});

test('a 401 ends the reconnecting', async () => {
  const { timer, waitForChangeCount } = startListener(401);

  await waitForChangeCount(1);

  expect(timer.callback).toBeNull();
});

test('stopping leaves no timer', async () => {
  const { timer, stop, waitForChangeCount } = startListener();
  await waitForChangeCount(1);

  stop();

  expect(timer.callback).toBeNull();
});
