import { createParser, type EventSourceMessage } from 'eventsource-parser';

import { ApiError, createResponseError } from '../../common/api/errors';
import type { Citation, Schemas } from '../../common/api/types';
import { startTimeout, type StartTimer } from '../../common/sync/backoff';

/** The server pings every 15 s while the model is silent. */
const IDLE_TIMEOUT_MS = 45_000;

export type GenerationRequest =
  | { path: '/ask'; body: Schemas['AskRequest'] }
  | { path: '/summarise'; body: Schemas['SummariseRequest'] };

/** The text is empty when the server found nothing to give to the model. */
export interface StreamedAnswer {
  text: string;
  citations: Citation[];
}

type StreamResponse = Pick<Response, 'status' | 'body' | 'json'>;

export interface AnswerStreamOptions {
  /** On a phone it is expo/fetch, because axios cannot stream there. */
  fetch: (
    url: string,
    init: { method: string; headers: Record<string, string>; body: string; signal: AbortSignal },
  ) => Promise<StreamResponse>;
  baseUrl: string;
  token: string;
  /** Receives the whole text so far. */
  onText: (text: string) => void;
  startTimer?: StartTimer;
}

/** Resolves at the `done` event. Rejects with ApiError for every other ending. */
export async function streamAnswer(
  { path, body }: GenerationRequest,
  { fetch, baseUrl, token, onText, startTimer = startTimeout }: AnswerStreamOptions,
): Promise<StreamedAnswer> {
  const connection = new AbortController();
  const startIdleTimer = (): (() => void) => startTimer(() => connection.abort(), IDLE_TIMEOUT_MS);
  let cancelIdleTimer = startIdleTimer();
  function restartIdleTimer(): void {
    cancelIdleTimer();
    cancelIdleTimer = startIdleTimer();
  }

  try {
    const response = await fetch(`${baseUrl}${path}`, {
      method: 'POST',
      headers: {
        Accept: 'text/event-stream',
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
      signal: connection.signal,
    });
    if (response.status !== 200 || !response.body) {
      throw createResponseError(response.status, await response.json().catch(() => null));
    }
    return await readAnswer(response.body, { onText, onChunk: restartIdleTimer });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(connection.signal.aborted ? 'timeout' : 'unreachable', null, String(error));
  } finally {
    cancelIdleTimer();
  }
}

async function readAnswer(
  body: ReadableStream<Uint8Array>,
  { onText, onChunk }: { onText: (text: string) => void; onChunk: () => void },
): Promise<StreamedAnswer> {
  const answer: StreamedAnswer = { text: '', citations: [] };
  const events: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (event) => events.push(event) });
  const decoder = new TextDecoder();
  const reader = body.getReader();

  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onChunk();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    for (const { event, data } of events.splice(0)) {
      if (event === 'token') answer.text += (JSON.parse(data) as Schemas['TokenEvent']).text;
      if (event === 'citation') answer.citations.push(JSON.parse(data) as Citation);
      if (event === 'done') return answer;
      if (event === 'error') {
        const { code } = JSON.parse(data) as Schemas['ErrorEvent'];
        throw new ApiError(code, 200, `The stream reported code=${code}`);
      }
    }
    onText(answer.text);
  }
  throw new ApiError('unreachable', null, 'The stream ended before its done event');
}
