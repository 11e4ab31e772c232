import { findActiveBranch } from './branches';
import { keepVisibleTurns, parseRole } from './chat';
import { getArray, getString, getTime, getValue, parseEmbeddedJson } from './json';
import { formatAttachment, formatCitation, joinBlocks, transformProse } from './markdown';
import { createIdGetter } from './pageMetadata';
import { requestJson } from './requests';
import type { Conversation, SiteReader } from './types';

const SOURCE_MARKER = /\[(citation|reference):(\d+)\]/g;

/** `[citation:N]` names a search result; `[reference:N]` is an index into the answer's references. */
function findSourceUrl(
  kind: string,
  number: number,
  answer: unknown,
  fragments: unknown[],
): string {
  if (kind === 'citation') {
    const results = fragments.flatMap((fragment) => getArray(fragment, 'results'));
    return getString(
      results.find((result) => getValue(result, 'cite_index') === number),
      'url',
    );
  }
  const fragmentId = getValue(answer, 'references', number, 'id');
  return getString(
    fragments.find((fragment) => getValue(fragment, 'id') === fragmentId),
    'result',
    'url',
  );
}

function formatFragment(fragment: unknown, fragments: unknown[]): string {
  switch (getString(fragment, 'type')) {
    case 'REQUEST':
      return getString(fragment, 'content');
    case 'FILE':
      return joinBlocks(
        getArray(fragment, 'files').map((file) => formatAttachment(getString(file, 'file_name'))),
      );
    case 'RESPONSE':
      return transformProse(getString(fragment, 'content'), (prose) =>
        prose.replace(SOURCE_MARKER, (_marker, kind: string, digits: string) => {
          const number = Number(digits);
          const label = kind === 'citation' ? number : number + 1;
          return formatCitation(label, findSourceUrl(kind, number, fragment, fragments)) ?? '';
        }),
      );
    default:
      return '';
  }
}

/** An error arrives with status 200 and no data, which parses as a conversation without turns. */
function parseConversation(response: unknown): Conversation {
  const data = getValue(response, 'data', 'biz_data');
  const chat = getValue(data, 'chat_session');
  const nodes = getArray(data, 'chat_messages').map((message) => ({
    id: getString(message, 'message_id'),
    parentId: getString(message, 'parent_id'),
    createdAt: getTime(message, 'inserted_at'),
    message,
  }));
  return {
    conversationId: getString(chat, 'id'),
    title: getString(chat, 'title'),
    createdAt: getTime(chat, 'inserted_at'),
    updatedAt: getTime(chat, 'updated_at'),
    modelLabel: getString(chat, 'model_type'),
    isTemporary: false,
    turns: keepVisibleTurns(
      findActiveBranch(nodes, getString(chat, 'current_message_id')).map(
        ({ id, createdAt, message }) => {
          const fragments = getArray(message, 'fragments');
          const markdown = joinBlocks(
            fragments.map((fragment) => formatFragment(fragment, fragments)),
          );
          return {
            id,
            createdAt,
            role: parseRole(getString(message, 'role')),
            markdown,
          };
        },
      ),
    ),
  };
}

/** A message sent since the page loaded has a negative key, which is not its id. */
const getId = createIdGetter('data-virtual-list-item-key', /^(\d+)$/);

export const deepSeekReader: SiteReader = {
  site: 'deepseek',
  hosts: ['chat.deepseek.com'],

  getConversationId: (url) => /^\/a\/chat\/s\/([\w-]+)\/?$/.exec(url.pathname)?.[1] ?? null,

  getConversationUrl: (conversationId) =>
    `https://chat.deepseek.com/a/chat/s/${encodeURIComponent(conversationId)}`,

  async fetchConversation(conversationId, page) {
    const token = getString(parseEmbeddedJson(page.getStoredValue('userToken') ?? ''), 'value');
    const path = `/api/v0/chat/history_messages?chat_session_id=${conversationId}`;
    return parseConversation(
      await requestJson(page, path, { headers: { Authorization: `Bearer ${token}` } }),
    );
  },

  layouts: [
    {
      user: { message: '.ds-collapsible-text', getId },
      assistant: { message: '.ds-assistant-message-main-content', getId },
      streaming: '[data-virtual-list-item-key]:last-child > .ds-message:last-child',
      code: { block: '.md-code-block', language: '.md-code-block-banner-wrap' },
      // The first span of a citation holds an invisible dash.
      excluded:
        '.ds-think-content, [role="tablist"], .ds-markdown-cite > :first-child:not(:last-child)',
    },
  ],
};
