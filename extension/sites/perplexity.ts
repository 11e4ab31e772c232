import type { Turn } from '../../common/api/types';
import { formatPromptAsTitle, keepVisibleTurns } from './chat';
import { getArray, getString, getTime, getValue } from './json';
import { formatAttachment, formatCitation, joinBlocks, transformProse } from './markdown';
import { getCookie, requestJson } from './requests';
import type { Conversation, PageAccess, SiteReader } from './types';

const CONVERSATION_PATH = /^\/(?:session|search)\/(?!new\b)([\w.%-]+)\/?$/;
const API_VERSION = '2.18';
const ENTRIES_PER_REQUEST = 100;
const MAX_REQUEST_COUNT = 25;
const CITATION_MARKER = /\[(\d+)\](?!\(|\]\()/g;

/** The answer's field differs between API versions, and several blocks can repeat it. */
function findAnswerText(entry: unknown): string {
  const blocks = getArray(entry, 'blocks');
  const workflowTexts = blocks
    .flatMap((block) => getArray(block, 'workflow_block', 'steps'))
    .flatMap((step) => getArray(step, 'items'))
    .map((item) => getValue(item, 'payload', 'text_payload'))
    .filter((payload) => getString(payload, 'variant') === 'answer')
    .map((payload) => getString(payload, 'text'));
  const markdownBlocks = blocks.filter((block) => getValue(block, 'markdown_block'));
  const answerBlock =
    markdownBlocks.find((block) => getString(block, 'intended_usage') === 'ask_text') ??
    markdownBlocks[0];
  const chunks = getArray(answerBlock, 'markdown_block', 'chunks').map((chunk) => getString(chunk));
  return (
    joinBlocks(workflowTexts) ||
    getString(answerBlock, 'markdown_block', 'answer') ||
    chunks.join('') ||
    getString(entry, 'answer')
  );
}

/** Each answer numbers its own sources from 1. */
function formatAnswer(entry: unknown): string {
  const sources = getArray(entry, 'blocks').flatMap((block) =>
    getArray(block, 'web_result_block', 'web_results'),
  );
  return transformProse(findAnswerText(entry), (prose) =>
    prose.replace(
      CITATION_MARKER,
      (marker, number: string) =>
        formatCitation(number, getString(sources[Number(number) - 1], 'url')) ?? marker,
    ),
  );
}

function formatQuestion(entry: unknown): string {
  // An attachment is a signed URL, of which only the file name is kept.
  const fileNames = getArray(entry, 'attachments').map(
    (url) => /([^/?]*)(?:\?|$)/.exec(getString(url))?.[1] ?? '',
  );
  return joinBlocks([
    ...fileNames.map(formatAttachment),
    getString(entry, 'query_str') || getString(entry, 'query'),
  ]);
}

function getEntryId(entry: unknown): string {
  return getString(entry, 'backend_uuid') || getString(entry, 'entry_uuid');
}

function isIncognito(entry: unknown): boolean {
  return getString(entry, 'privacy_state') === 'INCOGNITO';
}

function createTurns(entry: unknown): Turn[] {
  const id = getEntryId(entry);
  const createdAt = getTime(entry, 'entry_created_datetime') ?? getTime(entry, 'created_at');
  return [
    { id: id && `${id}:user`, role: 'user', markdown: formatQuestion(entry), createdAt },
    { id: id && `${id}:assistant`, role: 'assistant', markdown: formatAnswer(entry), createdAt },
  ];
}

/** Parses a thread from an export, or one from the site's JSON with its metadata spread in. */
export function parsePerplexityConversation(thread: unknown): Conversation {
  const entries = getArray(thread, 'entries');
  return {
    // A thread's URL holds the id of its first entry, which differs from context_uuid.
    conversationId: getEntryId(entries[0]) || getString(thread, 'context_uuid'),
    // The site's title is the whole first prompt, and is sent even while full-text sync is off.
    title: formatPromptAsTitle(getString(thread, 'context_title') || getString(thread, 'title')),
    createdAt: getTime(thread, 'created_at'),
    updatedAt: getTime(thread, 'updated_at'),
    modelLabel: getString(entries.at(-1), 'display_model'),
    isTemporary: entries.some(isIncognito),
    turns: keepVisibleTurns(entries.flatMap(createTurns)),
  };
}

function requestThread(conversationId: string, offset: number, page: PageAccess): Promise<unknown> {
  const query = new URLSearchParams({
    with_parent_info: 'true',
    with_schematized_response: 'true',
    version: API_VERSION,
    source: 'default',
    limit: String(ENTRIES_PER_REQUEST),
    offset: String(offset),
    from_first: 'true',
  });
  const headers = { 'x-app-apiclient': 'default', 'x-app-apiversion': API_VERSION };
  return requestJson(page, `/rest/thread/${conversationId}?${query}`, { headers });
}

export const perplexityReader: SiteReader = {
  site: 'perplexity',
  hosts: ['www.perplexity.ai', 'perplexity.ai'],

  getConversationId: (url) => CONVERSATION_PATH.exec(url.pathname)?.[1] ?? null,

  getConversationUrl: (conversationId) =>
    `https://www.perplexity.ai/session/${encodeURIComponent(conversationId)}`,

  isInTemporaryMode: (page) => getCookie(page, 'pplx.is-incognito') === 'true',

  async fetchConversation(conversationId, page) {
    const entries: unknown[] = [];
    for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount += 1) {
      const response = await requestThread(conversationId, entries.length, page);
      const firstId = getEntryId(getValue(response, 'entries', 0));
      // A repeated page means that the site ignored `offset`, and the thread is incomplete.
      if (entries.some((entry) => getEntryId(entry) === firstId)) break;
      entries.push(...getArray(response, 'entries'));
      // If a later request for an incognito thread failed, the thread would be read off the page.
      if (getValue(response, 'has_next_page') !== true || entries.some(isIncognito)) {
        return parsePerplexityConversation({
          ...Object(getValue(response, 'thread_metadata')),
          entries,
        });
      }
    }
    throw new Error(`Paging did not reach the end of conversationId=${conversationId}`);
  },

  layouts: [
    {
      user: { message: '[class*="group/user-bubble"], [data-message-bubble="right"]' },
      assistant: { message: '.prose[data-renderer="lm"]' },
      code: { block: 'pre', language: '[data-testid="code-language-indicator"]' },
    },
    // Before August 2026.
    {
      user: { message: '[class*="group/query"]' },
      assistant: { message: '[id^="markdown-content-"]' },
      code: { block: 'pre', language: '[data-testid="code-language-indicator"]' },
    },
  ],
};
