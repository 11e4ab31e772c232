import type { Chat } from '../../common/api/types';
import { createChat } from './chat';
import { removeSiteName } from './pageMetadata';
import { readPageTurns } from './pageReader';
import { SiteRequestError } from './requests';
import type { Conversation, PageAccess, SiteReader } from './types';

interface ReadRequest {
  reader: SiteReader;
  conversationId: string;
  page: PageAccess;
  /** Returns false once the page may be showing another conversation. */
  isOnScreen: () => boolean;
}

export type ReadResult = { retryDelayMs: number } & (
  { status: 'read'; chat: Chat } | { status: 'temporary' | 'failed' }
);

function createCapturedChat(
  conversation: Conversation,
  request: ReadRequest,
  isPartial: boolean,
): Chat {
  const { reader, conversationId, page } = request;
  // The page's path keeps the account and project; its query can hold a prompt or a token.
  const pageUrl = new URL(page.url.pathname, page.url.origin);
  const isPathSufficient = reader.getConversationId(pageUrl) === conversationId;
  return createChat(
    { ...conversation, conversationId },
    {
      site: reader.site,
      sourceUrl: isPathSufficient ? pageUrl.href : reader.getConversationUrl(conversationId),
      isPartial,
      fallbackTime: new Date().toISOString(),
    },
  );
}

function readPageConversation({ reader, conversationId, page }: ReadRequest): Conversation {
  return {
    conversationId,
    title: removeSiteName(page.title),
    createdAt: null,
    updatedAt: null,
    modelLabel: null,
    isTemporary: false,
    turns: readPageTurns(page.document, reader.layouts),
  };
}

/** Reads the whole chat from the site's JSON or, failing that, the part that is on screen. */
export async function readChat(request: ReadRequest): Promise<ReadResult> {
  let retryDelayMs = 0;
  try {
    const conversation = await request.reader.fetchConversation(
      request.conversationId,
      request.page,
    );
    if (conversation.isTemporary) return { status: 'temporary', retryDelayMs };
    if (conversation.turns.length > 0) {
      return {
        status: 'read',
        chat: createCapturedChat(conversation, request, false),
        retryDelayMs,
      };
    }
  } catch (error) {
    if (error instanceof SiteRequestError) retryDelayMs = error.retryDelayMs;
  }

  const visiblePart = request.isOnScreen() ? readPageConversation(request) : null;
  if (!visiblePart?.turns.length) return { status: 'failed', retryDelayMs };
  return { status: 'read', chat: createCapturedChat(visiblePart, request, true), retryDelayMs };
}
