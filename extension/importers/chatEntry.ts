import { MAX_CHAT_BYTES, MAX_TURN_COUNT } from '../../common/limits';
import { countBytes } from '../../common/text';
import { SITE_READERS } from '../sites';
import { createChat, formatPromptAsTitle, formatTitle } from '../sites/chat';
import type { Conversation } from '../sites/types';
import type { ImportEntry, ImportFormat, ParseOptions, SkipReason } from './types';

export type ChatFormat = Exclude<ImportFormat, 'bookmarks' | 'onetab'>;

const ATTACHMENT_LINE = /^\[Attachment: .*\]$/gm;

export function createSkippedEntry(
  format: ImportFormat | null,
  reason: SkipReason,
  label: string,
): ImportEntry {
  return { format, skipped: { reason, label: formatTitle(label) } };
}

function findSkipReason({ conversationId, isTemporary, turns }: Conversation): SkipReason | null {
  if (conversationId === '') return 'malformed';
  if (isTemporary) return 'temporary';
  if (turns.length === 0) return 'noMessages';
  const byteCount = turns.reduce((sum, turn) => sum + countBytes(turn.markdown), 0);
  return turns.length > MAX_TURN_COUNT || byteCount > MAX_CHAT_BYTES ? 'tooLarge' : null;
}

function createPromptTitle({ turns }: Conversation): string {
  const markdown = turns.find(({ role }) => role === 'user')?.markdown ?? '';
  return formatPromptAsTitle(markdown.replace(ATTACHMENT_LINE, ''));
}

export function createChatEntry(
  site: ChatFormat,
  conversation: Conversation,
  { fallbackTime, canTitleFromPrompt }: ParseOptions,
  sourceUrl?: string,
): ImportEntry {
  const reason = findSkipReason(conversation);
  if (reason) return createSkippedEntry(site, reason, conversation.title);

  const title =
    conversation.title.trim() || (canTitleFromPrompt ? createPromptTitle(conversation) : '');
  const item = createChat(
    { ...conversation, title },
    {
      site,
      // encodeURIComponent throws on an unpaired surrogate.
      sourceUrl:
        sourceUrl ??
        SITE_READERS[site].getConversationUrl(conversation.conversationId.toWellFormed()),
      isPartial: false,
      fallbackTime,
    },
  );
  return { format: site, item };
}
