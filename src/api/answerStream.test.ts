import { expect, test, vi } from 'vitest';

import { streamAnswer, type AnswerStreamOptions } from './answerStream';

const DONE = formatEvent('done', { askId: 'ask-1', creditsUsed: 1 });

function formatEvent(name: string, data: object) {
  return `event: ${name}\r\ndata: ${JSON.stringify(data)}\r\n\r\n`;
}

/** Sends one byte at a time, which splits every event and every multi-byte character. */
function respondWith(...events: string[]) {
  const body = new ReadableStream({
    start(controller) {
      new TextEncoder()
        .encode(events.join(''))
        .forEach((byte) => controller.enqueue(Uint8Array.of(byte)));
      controller.close();
    },
  });
  return async () => new Response(body);
}

function askQuestion(options: Pick<AnswerStreamOptions, 'fetch'> & Partial<AnswerStreamOptions>) {
  return streamAnswer(
    { path: '/ask', body: { askId: 'ask-1', aiConsent: true, question: 'Fee?' } },
    { baseUrl: 'http://localhost', token: 'token', onText: () => undefined, ...options },
  );
}

test('tokens and citations are joined across chunk boundaries', async () => {
  const citation = { citationNumber: 1, itemId: 'item-1', snippet: '料金' };
  const fetch = respondWith(
    formatEvent('token', { text: '料金 ' }),
    ': ping\r\n\r\n',
    formatEvent('token', { text: '€9 [1]' }),
    formatEvent('citation', citation),
    DONE,
  );

  expect(await askQuestion({ fetch })).toEqual({ text: '料金 €9 [1]', citations: [citation] });
});

test('the text is reported before the answer is complete', async () => {
  const onText = vi.fn();
  const tokens = ['The', ' fee'].map((text) => formatEvent('token', { text }));

  await askQuestion({ fetch: respondWith(...tokens, DONE), onText });

  expect(onText).toHaveBeenCalledWith('The');
});

test('an error event rejects with its code', async () => {
  const fetch = respondWith(formatEvent('error', { code: 'model_busy' }));

  await expect(askQuestion({ fetch })).rejects.toMatchObject({ code: 'model_busy' });
});

test('a stream that ends without done is a lost connection', async () => {
  const fetch = respondWith(formatEvent('token', { text: 'The' }));

  await expect(askQuestion({ fetch })).rejects.toMatchObject({ code: 'unreachable' });
});

test("a refusal rejects with the server's code", async () => {
  const fetch = async () => Response.json({ code: 'no_credits', message: '' }, { status: 402 });

  await expect(askQuestion({ fetch })).rejects.toMatchObject({ code: 'no_credits', status: 402 });
});

test('a silent connection is aborted as a timeout', async () => {
  const startTimer = vi.fn<NonNullable<AnswerStreamOptions['startTimer']>>(() => () => undefined);
  const answer = askQuestion({
    fetch: (_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)),
    startTimer,
  });

  startTimer.mock.lastCall![0]();

  await expect(answer).rejects.toMatchObject({ code: 'timeout' });
});
