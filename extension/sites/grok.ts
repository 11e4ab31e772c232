import type { Turn } from '../../common/api/types';
import { findActiveBranch, type MessageNode } from './branches';
import { keepVisibleTurns, parseRole } from './chat';
import { getArray, getString, getTime, getValue, parseEmbeddedJson } from './json';
import { formatAttachment, formatSourceLink, joinBlocks, replaceArtifactTags } from './markdown';
import { requestJson } from './requests';
import type { Conversation, SiteReader } from './types';

const API_PATH = '/rest/app-chat';
const CARD_TAG = /<grok:render\b([^>]*)>[\s\S]*?<\/grok:render>/g;
const TOOL_CALL_TAG = /<xai:tool_usage_card>[\s\S]*?<\/xai:tool_usage_card>/g;

/** Reads a field that is camelCase in the site's JSON and snake_case in an export. */
function getField(record: unknown, name: string): unknown {
  return (
    getValue(record, name) ??
    getValue(
      record,
      name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
    )
  );
}

/** An export writes some times as MongoDB's `{$date: {$numberLong}}`. */
function getTimeField(record: unknown, name: string): string | null {
  const time = getField(record, name);
  return getTime(time) ?? getTime(time, '$date', '$numberLong') ?? getTime(time, '$date');
}

function formatAnswer(response: unknown): string {
  const cards = getArray(getField(response, 'cardAttachmentsJson')).map((card) =>
    parseEmbeddedJson(getString(card)),
  );
  const text = getString(response, 'message')
    .replace(TOOL_CALL_TAG, '')
    .replace(CARD_TAG, (_tag, attributes: string) => {
      const cardId = /card_id="([^"]*)"/.exec(attributes)?.[1];
      const link = formatSourceLink(
        '',
        getString(
          cards.find((card) => getString(card, 'id') === cardId),
          'url',
        ),
      );
      return link === null ? '' : ` (${link})`;
    });
  const images = getArray(getField(response, 'generatedImageUrls')).map(() =>
    formatAttachment('generated image'),
  );
  return joinBlocks([replaceArtifactTags(text, 'xaiArtifact'), ...images]);
}

function createTurn({ id, createdAt, message }: MessageNode): Turn {
  if (parseRole(getString(message, 'sender')) === 'assistant') {
    return { id, createdAt, role: 'assistant', markdown: formatAnswer(message) };
  }
  const namedFiles = getArray(getField(message, 'fileAttachmentsMetadata'));
  // An export lists only the ids of the files.
  const fileIds = getArray(getField(message, 'fileAttachments'));
  const files = (namedFiles.length > 0 ? namedFiles : fileIds).map((file) =>
    formatAttachment(getString(getField(file, 'fileName'))),
  );
  return {
    id,
    createdAt,
    role: 'user',
    markdown: joinBlocks([...files, getString(message, 'message')]),
  };
}

/** Parses `{conversation, responses}` from the site's JSON or from an export. */
export function parseGrokConversation(record: unknown): Conversation {
  const conversation = getValue(record, 'conversation');
  const nodes = getArray(record, 'responses')
    .map((entry) => getValue(entry, 'response') ?? entry)
    .map((message) => ({
      id: getString(message, 'responseId') || getString(message, '_id'),
      parentId: getString(getField(message, 'parentResponseId')),
      createdAt: getTimeField(message, 'createTime'),
      message,
    }));
  const branch = findActiveBranch(nodes, getString(getField(conversation, 'leafResponseId')));
  return {
    conversationId: getString(conversation, 'conversationId') || getString(conversation, 'id'),
    title: getString(conversation, 'title'),
    createdAt: getTimeField(conversation, 'createTime'),
    updatedAt: getTimeField(conversation, 'modifyTime'),
    modelLabel: getString(branch.at(-1)?.message, 'model'),
    isTemporary: getValue(conversation, 'temporary') === true,
    turns: keepVisibleTurns(branch.map(createTurn)),
  };
}

function getId(message: Element): string | null {
  return message.closest('[id^="response-"]')?.id.replace('response-', '') ?? null;
}

export const grokReader: SiteReader = {
  site: 'grok',
  hosts: ['grok.com'],

  getConversationId(url) {
    if (url.hash === '#private') return null;
    const conversationId =
      /^\/(?:c|chat)\/([^/]+)\/?$/.exec(url.pathname)?.[1] ?? url.searchParams.get('chat') ?? '';
    return /^[\w-]+$/.test(conversationId) ? conversationId : null;
  },

  getConversationUrl: (conversationId) =>
    `https://grok.com/c/${encodeURIComponent(conversationId)}`,

  async fetchConversation(conversationId, page) {
    const conversation = getValue(
      await requestJson(page, `${API_PATH}/conversations_v2/${conversationId}`),
      'conversation',
    );
    // Returning here keeps a later failed request from causing a private chat to be read off the page.
    const header = parseGrokConversation({ conversation });
    if (header.isTemporary) return header;

    const path = `${API_PATH}/conversations/${conversationId}`;
    const tree = await requestJson(page, `${path}/response-node`);
    const responseIds = getArray(tree, 'responseNodes').map((node) =>
      getString(node, 'responseId'),
    );
    const loaded = await requestJson(page, `${path}/load-responses`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ responseIds }),
    });
    const responses = getArray(loaded, 'responses');
    if (responses.length < responseIds.length) {
      throw new Error(`Loaded ${responses.length} of ${responseIds.length} responses`);
    }
    return parseGrokConversation({ conversation, responses });
  },

  layouts: [
    {
      user: { message: '[data-testid="user-message"]', body: '[data-bubble-text]', getId },
      assistant: {
        message: '[data-testid="assistant-message"]',
        // The paragraph is the notice of an interrupted answer.
        body: '[data-response-markdown], [data-testid="assistant-message"] > p',
        getId,
      },
      streaming: '[data-testid="composer-stop"]',
      code: { block: '[data-markdown-code]', language: 'bdi' },
      excluded: '[data-pdf-exclude]',
    },
    // March 2026.
    {
      user: { message: '.items-end[id^="response-"]', body: '.response-content-markdown', getId },
      assistant: {
        message: '.items-start[id^="response-"]',
        body: '.response-content-markdown',
        getId,
      },
    },
  ],
};
