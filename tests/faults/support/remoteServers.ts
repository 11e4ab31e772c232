/** Loopback servers in place of the model provider and the SMTP server. */
import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { listenOnLoopback } from './processes';

const TOKENS = ['You ', 'chose ', 'Contoso ', '[1].'];
const TOKEN_DELAY_MS = 50;

export const MODEL_ANSWER = TOKENS.join('');

function formatChunk(content: string, finishReason: string | null = null) {
  const choices = [{ index: 0, delta: { content }, finish_reason: finishReason }];
  return `data: ${JSON.stringify({ choices })}\n\n`;
}

/** Speaks the wire format of OpenAI's chat completions. */
export async function startModelServer() {
  const server = createHttpServer(async (request, response) => {
    request.resume();
    const { hangAfterTokenCount } = model;
    response.setHeader('Content-Type', 'text/event-stream');
    for (const token of TOKENS.slice(0, hangAfterTokenCount ?? TOKENS.length)) {
      response.write(formatChunk(token));
      await delay(TOKEN_DELAY_MS);
    }
    if (hangAfterTokenCount === null) response.end(`${formatChunk('', 'stop')}data: [DONE]\n\n`);
  });
  const model = {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}/v1`,
    /** With 0, not even the response headers are sent. */
    hangAfterTokenCount: null as number | null,
    stop: () => server.close().closeAllConnections(),
  };
  return model;
}

/** Accepts connections and never sends a greeting. */
export async function startHangingSmtpServer() {
  const server = createTcpServer((socket) => socket.on('error', () => undefined).resume());
  return { port: await listenOnLoopback(server), stop: () => server.close() };
}
