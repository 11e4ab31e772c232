import type { Chat, ChatSite, Turn } from '../../common/api/types';
import { CHAT_SITE_NAMES } from '../../common/chatSites';
import { MAX_TITLE_LENGTH } from '../../common/limits';
import { truncateText } from '../../common/text';
import { createChatId } from './ids';
import { collapseWhitespace } from './markdown';
import type { Conversation } from './types';

const CONTROL_CHARACTER = /\p{Cc}/gu;
const MAX_PROMPT_TITLE_LENGTH = 80;

interface ChatOptions {
  site: ChatSite;
  sourceUrl: string;
  isPartial: boolean;
  /** Dates a conversation that has no time of its own. */
  fallbackTime: string;
}

export function formatTitle(text: string): string {
  return truncateText(
    collapseWhitespace(text.replace(CONTROL_CHARACTER, ' ')),
    MAX_TITLE_LENGTH,
  ).trimEnd();
}

export function formatPromptAsTitle(prompt: string): string {
  const fullTitle = formatTitle(prompt);
  const title = truncateText(fullTitle, MAX_PROMPT_TITLE_LENGTH);
  return title === fullTitle ? title : `${title.trimEnd()}…`;
}

/** The sites write the user as "human" or "user", in either case. */
export function parseRole(sender: string): Turn['role'] {
  return /^\s*(?:human|user)\b/i.test(sender) ? 'user' : 'assistant';
}

/** Drops turns without text, and gives a turn without an id its index as one. */
export function keepVisibleTurns(turns: Turn[]): Turn[] {
  return turns
    .map((turn, index) => ({
      ...turn,
      id: turn.id || `index:${index}`,
      markdown: turn.markdown.trim(),
    }))
    .filter((turn) => turn.markdown !== '');
}

export function createChat(
  conversation: Conversation,
  { site, sourceUrl, isPartial, fallbackTime }: ChatOptions,
): Chat {
  const { conversationId, turns } = conversation;
  const times = [
    conversation.createdAt,
    conversation.updatedAt,
    ...turns.map((turn) => turn.createdAt),
  ]
    .filter((time) => typeof time === 'string')
    .sort();
  return {
    id: createChatId(site, conversationId),
    type: 'chat',
    // Not the first prompt: the title leaves the browser even while full-text sync is off.
    title: formatTitle(conversation.title) || `Untitled ${CHAT_SITE_NAMES[site]} chat`,
    contextId: null,
    createdAt: conversation.createdAt ?? times[0] ?? fallbackTime,
    updatedAt: times.at(-1) ?? fallbackTime,
    deletedAt: null,
    site,
    conversationId,
    sourceUrl,
    sourceUpdatedAt: times.at(-1) ?? null,
    modelLabel: formatTitle(conversation.modelLabel ?? '') || null,
    fullTextStored: true,
    isPartial,
    turns,
  };
}
