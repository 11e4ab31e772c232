import type { Turn } from '../../common/api/types';
import { parseGeminiExchanges } from './geminiParser';
import { getArray, getString, parseEmbeddedJson } from './json';
import { removeSiteName } from './pageMetadata';
import { requestSite } from './requests';
import type { PageAccess, SiteReader } from './types';

const CONVERSATION_PATH = /^(?:\/u\/\d+)?\/(?:app|gem\/[^/]+)\/([\da-f]+)\/?$/;
const TEMPORARY_MODE_SELECTOR = '.is-temporary-chat, .temp-chat-on';
const READ_CONVERSATION_RPC = 'hNvQHb';
const EXCHANGES_PER_REQUEST = 1000;
const MAX_REQUEST_COUNT = 10;

/** Reads a WIZ_global_data value from the script text; page globals are in another JS world. */
function readPageValue(document: Document, key: string): string {
  const pattern = new RegExp(`"${key}"\\s*:\\s*"([^"]*)"`);
  const script = Array.from(document.scripts).find(({ text }) => pattern.test(text));
  return pattern.exec(script?.text ?? '')?.[1] ?? '';
}

/** The response is a guard line, then alternating length and JSON lines. */
function parseRpcResponse(text: string): unknown {
  const entry = text
    .split('\n')
    .flatMap((line) => getArray(parseEmbeddedJson(line)))
    .find(
      (candidate) =>
        getString(candidate, 0) === 'wrb.fr' && getString(candidate, 1) === READ_CONVERSATION_RPC,
    );
  return JSON.parse(getString(entry, 2));
}

async function requestExchanges(
  conversationId: string,
  cursor: string,
  page: PageAccess,
): Promise<unknown> {
  const accountPrefix = /^\/u\/\d+/.exec(page.url.pathname)?.[0] ?? '';
  const query = new URLSearchParams({
    rpcids: READ_CONVERSATION_RPC,
    'source-path': page.url.pathname,
    'f.sid': readPageValue(page.document, 'FdrFJe'),
    _reqid: String(Date.now() % 100_000),
    rt: 'c',
  });
  const rpcArguments = [
    `c_${conversationId}`,
    EXCHANGES_PER_REQUEST,
    cursor || null,
    1,
    [1],
    [4],
    null,
    1,
  ];
  const body = new URLSearchParams({
    at: readPageValue(page.document, 'SNlM0e'),
    'f.req': JSON.stringify([
      [[READ_CONVERSATION_RPC, JSON.stringify(rpcArguments), null, 'generic']],
    ]),
  });
  const path = `${accountPrefix}/_/BardChatUi/data/batchexecute?${query}`;
  return parseRpcResponse(await (await requestSite(page, path, { method: 'POST', body })).text());
}

/** Returns every exchange, oldest first. */
async function fetchExchanges(conversationId: string, page: PageAccess): Promise<unknown[]> {
  const exchanges: unknown[] = [];
  let cursor = '';
  for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount += 1) {
    const payload = await requestExchanges(conversationId, cursor, page);
    exchanges.push(...getArray(payload, 0));
    cursor = getString(payload, 1);
    if (cursor === '') return exchanges.reverse();
  }
  throw new Error(`conversationId=${conversationId} has more than ${MAX_REQUEST_COUNT} pages`);
}

function getTurnId(message: Element, role: Turn['role']): string | null {
  const exchangeId = message.closest('.conversation-container')?.id;
  return exchangeId ? `${exchangeId}:${role}` : null;
}

export const geminiReader: SiteReader = {
  site: 'gemini',
  hosts: ['gemini.google.com'],

  getConversationId: (url) => CONVERSATION_PATH.exec(url.pathname)?.[1] ?? null,

  getConversationUrl: (conversationId) =>
    `https://gemini.google.com/app/${encodeURIComponent(conversationId)}`,

  isInTemporaryMode: ({ document }) => document.querySelector(TEMPORARY_MODE_SELECTOR) !== null,

  async fetchConversation(conversationId, page) {
    const exchanges = await fetchExchanges(conversationId, page);
    return {
      conversationId,
      // The response has no title.
      title: removeSiteName(page.title),
      createdAt: null,
      updatedAt: null,
      modelLabel: getString(exchanges.at(-1), 3, 21),
      isTemporary: false,
      turns: parseGeminiExchanges(exchanges),
    };
  },

  layouts: [
    // The Angular page.
    {
      user: { message: 'user-query', getId: (message) => getTurnId(message, 'user') },
      assistant: {
        message: 'model-response',
        body: 'message-content .markdown',
        getId: (message) => getTurnId(message, 'assistant'),
      },
      streaming: '.markdown[aria-busy="true"]',
      code: { block: 'code-block', language: '.code-block-decoration > span' },
      excluded: 'model-thoughts, sources-carousel-inline',
    },
    // The React page.
    {
      user: {
        message: 'section[data-test-id="user-query"]',
        body: '[data-testid="user-prompt-content"]',
      },
      assistant: {
        message: 'section[data-test-id="model-response"]',
        body: '[data-model-response-turn-id]',
      },
      code: { block: '[data-testid="code-block"]' },
      excluded: '[data-hide-from-message-actions]',
    },
  ],
};
