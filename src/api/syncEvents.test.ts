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
  const expectChangeCount = (count: number) =>
    vi.waitFor(() => expect(onChange).toHaveBeenCalledTimes(count));
  return { streams, timer, stop, expectChangeCount };
}

test('a changed event that arrives in two chunks requests a sync', async () => {
  const { streams, expectChangeCount } = startListener();
  await expectChangeCount(1);

  streams[0]!.enqueue(new TextEncoder().encode(': ping\n\nevent: chan'));
  streams[0]!.enqueue(new TextEncoder().encode('ged\ndata: {}\n\n'));

  await expectChangeCount(2);
});

test('a stream that ends is opened again', async () => {
  const { streams, timer, expectChangeCount } = startListener();
  streams[0]!.close();
  await expectChangeCount(2);

  timer.callback!();

  expect(streams).toHaveLength(2);
});

test('a silent stream is dropped, which requests a sync', async () => {
  const { timer, expectChangeCount } = startListener();
  await expectChangeCount(1);

  timer.callback!();

  await expectChangeCount(2);
});

test('a 401 ends the reconnecting', async () => {
  const { timer, expectChangeCount } = startListener(401);

  await expectChangeCount(1);

  expect(timer.callback).toBeNull();
});

test('stopping leaves no timer', async () => {
  const { timer, stop, expectChangeCount } = startListener();
  await expectChangeCount(1);

  stop();

  expect(timer.callback).toBeNull();
});
