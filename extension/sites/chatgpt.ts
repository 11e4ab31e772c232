import { parseChatGptConversation } from './chatgptParser';
import { getString } from './json';
import { createIdGetter } from './pageMetadata';
import { getCookie, requestJson } from './requests';
import type { PageAccess, SiteReader } from './types';

const CONVERSATION_PATH = /^(?:\/u\/[^/]+)?(?:\/g\/[^/]+)?\/c\/([\w-]+)\/?$/;

async function createHeaders(page: PageAccess): Promise<Record<string, string>> {
  const authSession = await requestJson(page, '/api/auth/session');
  const headers = { Authorization: `Bearer ${getString(authSession, 'accessToken')}` };
  const workspace = getCookie(page, '_account');
  if (workspace === '' || workspace === 'personal') return headers;

  const check = await requestJson(page, '/backend-api/accounts/check/v4-2023-04-27', { headers });
  const accountId = getString(check, 'accounts', workspace, 'account', 'account_id');
  return accountId === '' ? headers : { ...headers, 'Chatgpt-Account-Id': accountId };
}

export const chatGptReader: SiteReader = {
  site: 'chatgpt',
  hosts: ['chatgpt.com', 'chat.openai.com'],

  getConversationId: (url) =>
    url.searchParams.get('temporary-chat') === 'true'
      ? null
      : (CONVERSATION_PATH.exec(url.pathname)?.[1] ?? null),

  getConversationUrl: (conversationId) =>
    `https://chatgpt.com/c/${encodeURIComponent(conversationId)}`,

  async fetchConversation(conversationId, page) {
    const headers = await createHeaders(page);
    return parseChatGptConversation(
      await requestJson(page, `/backend-api/conversation/${conversationId}`, { headers }),
    );
  },

  layouts: [
    {
      exchange: '[data-turn-key]',
      user: {
        message: '[data-content-search-unit-key$=":user"]',
        body: '[data-user-message-bubble]',
        // A `fallback-turn-N` key is renumbered as the page scrolls.
        getId: createIdGetter('data-turn-key', /^(?!fallback-)(.+)$/),
      },
      assistant: {
        message: '[data-content-search-unit-key$=":assistant"]',
        body: '[data-markdown-text-style]',
        getId: createIdGetter('data-chatgpt-selection-message-id'),
      },
      streaming: 'form[data-chatgpt-composer] button[aria-label*="Stop"]',
      code: {
        block: '[data-markdown-copy="code-block"]',
        language: '[data-markdown-copy="exclude"]',
      },
    },
    // Signed out.
    {
      user: {
        message: 'li[data-message-role="user"]',
        body: '[data-user-message-copy]',
        getId: createIdGetter('id'),
      },
      assistant: {
        message: 'li[data-message-role="assistant"]',
        body: '[data-assistant-markdown]',
        getId: createIdGetter('id'),
      },
      streaming: 'li[data-message-role="assistant"]:last-child:not([data-message-complete])',
    },
    // Before September 2026.
    {
      user: {
        message: '[data-message-author-role="user"]',
        getId: createIdGetter('data-message-id'),
      },
      assistant: {
        message: '[data-message-author-role="assistant"]',
        body: '.markdown',
        getId: createIdGetter('data-message-id'),
      },
      streaming: '[data-testid="stop-button"]',
      code: { block: 'pre', language: '.sticky' },
    },
  ],
};
