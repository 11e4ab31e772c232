import { parseClaudeConversation } from './claudeParser';
import { getArray, getString } from './json';
import { getCookie, requestJson, SiteRequestError } from './requests';
import type { PageAccess, SiteReader } from './types';

const QUERY = 'tree=True&rendering_mode=messages&render_all_tools=true';
const WRONG_ORGANIZATION_STATUSES = new Set([403, 404]);

/** Yields the active organisation first, and lists the others only if the caller continues. */
async function* listOrganizationIds(page: PageAccess): AsyncGenerator<string> {
  const activeId = getCookie(page, 'lastActiveOrg');
  if (activeId !== '') yield activeId;
  const organizations = getArray(await requestJson(page, '/api/organizations'));
  yield* organizations
    .map((organization) => getString(organization, 'uuid'))
    .filter((id) => id !== activeId);
}

export const claudeReader: SiteReader = {
  site: 'claude',
  hosts: ['claude.ai'],

  getConversationId: (url) =>
    url.searchParams.has('incognito')
      ? null
      : (/^\/chat\/([\w-]+)\/?$/.exec(url.pathname)?.[1] ?? null),

  getConversationUrl: (conversationId) =>
    `https://claude.ai/chat/${encodeURIComponent(conversationId)}`,

  async fetchConversation(conversationId, page) {
    for await (const organizationId of listOrganizationIds(page)) {
      const path = `/api/organizations/${organizationId}/chat_conversations/${conversationId}?${QUERY}`;
      try {
        return parseClaudeConversation(await requestJson(page, path));
      } catch (error) {
        if (!(error instanceof SiteRequestError && WRONG_ORGANIZATION_STATUSES.has(error.status)))
          throw error;
      }
    }
    throw new Error(`No organisation has conversationId=${conversationId}`);
  },

  layouts: [
    {
      user: { message: '[data-testid="user-message"]' },
      assistant: {
        message: '[data-testid="assistant-message"], [data-is-streaming]',
        body: '.standard-markdown, .font-claude-message',
      },
      streaming: '[data-is-streaming="true"]',
      code: { block: '[class*="group/copy"]' },
      excluded: '[data-cds="TurnStatus"]',
    },
  ],
};
