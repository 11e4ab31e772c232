/** The background script imports this module, so it must not depend on a DOM. */
import type { ChatSite } from '../../common/api/types';
import { chatGptReader } from './chatgpt';
import { claudeReader } from './claude';
import { deepSeekReader } from './deepseek';
import { geminiReader } from './gemini';
import { grokReader } from './grok';
import { createChatId } from './ids';
import { perplexityReader } from './perplexity';
import type { SiteReader } from './types';

export interface ConversationAddress {
  site: ChatSite;
  conversationId: string;
  /** The id of the chat item that a capture or an import of this conversation creates. */
  chatId: string;
}

export const SITE_READERS: Record<ChatSite, SiteReader> = {
  chatgpt: chatGptReader,
  claude: claudeReader,
  gemini: geminiReader,
  perplexity: perplexityReader,
  deepseek: deepSeekReader,
  grok: grokReader,
};

export const CHAT_SITE_MATCHES = Object.values(SITE_READERS).flatMap(({ hosts }) =>
  hosts.map((host) => `https://${host}/*`),
);

export function findSite(url: URL): ChatSite | null {
  return (
    Object.values(SITE_READERS).find(({ hosts }) => hosts.includes(url.hostname))?.site ?? null
  );
}

/** Returns the conversation that url shows, or null for any other page and for a temporary chat. */
export function findConversation(url: URL): ConversationAddress | null {
  const site = findSite(url);
  const conversationId = site && SITE_READERS[site].getConversationId(url);
  if (!site || !conversationId) return null;
  return { site, conversationId, chatId: createChatId(site, conversationId) };
}
