import type { Chat } from '../../../../common/api/types';
import type { ConversationAddress } from '../../../sites';
import type { Library } from '../../../storage/library';

export type ChatStatus =
  | 'saved'
  | 'queued'
  | 'rejected'
  | 'invalid'
  | 'failed'
  | 'deleted'
  | 'temporary'
  | 'siteDisabled'
  | 'unsaved';

export function findChat(library: Library, conversation: ConversationAddress): Chat | undefined {
  return library.chats.find(
    ({ site, conversationId }) =>
      site === conversation.site && conversationId === conversation.conversationId,
  );
}

export function getChatStatus(
  library: Library,
  conversation: ConversationAddress,
  isTemporary: boolean,
): ChatStatus {
  const { site, conversationId, chatId } = conversation;
  if (library.captureFailures[site] === conversationId) return 'failed';

  const entry = library.outbox.findLast(
    ({ kind, recordId }) => kind === 'captureChat' && recordId === chatId,
  );
  if (entry)
    return entry.state === 'rejected' || entry.state === 'invalid' ? entry.state : 'queued';

  const chat = findChat(library, conversation);
  if (chat) return chat.deletedAt ? 'deleted' : 'saved';
  // The server answered a capture without keeping a chat, so the chat has been purged.
  if (library.captures.some((capture) => capture.chatId === chatId)) return 'deleted';
  if (isTemporary) return 'temporary';
  return library.disabledSites.includes(site) ? 'siteDisabled' : 'unsaved';
}
