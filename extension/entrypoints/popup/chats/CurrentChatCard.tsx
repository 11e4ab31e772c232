import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Chat } from '../../../../common/api/types';
import { getRecordId } from '../../../../common/sync/outbox';
import { replayItemMutations } from '../../../../common/sync/replay';
import { formatCount } from '../../../../common/text';
import { sendTabMessage } from '../../../tabMessages';
import type { ConversationAddress } from '../../../sites';
import type { Library } from '../../../storage/library';
import type { OpenTab } from '../../../tabs/openTabs';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ContextSelect } from '../../../ui/ContextSelect';
import { Icon } from '../../../ui/Icon';
import { TypeTile } from '../../../ui/TypeTile';
import { ErrorBanner } from '../ErrorBanner';
import { formatTime } from '../formatTime';
import { useCommand } from '../useCommand';
import { findChat, getChatStatus, type ChatStatus } from './chatStatus';

const TEMPORARY_CHECK_INTERVAL_MS = 1_000;

const STATUS_TEXTS: Record<Exclude<ChatStatus, 'saved'>, { text: string; action?: string }> = {
  queued: { text: 'Waiting to sync' },
  rejected: { text: 'Not synced – upgrade' },
  invalid: { text: 'Too large to save, or not accepted' },
  failed: { text: 'Could not read this chat', action: 'Try again' },
  deleted: { text: 'You deleted this chat', action: 'Save again' },
  temporary: { text: 'Temporary chats are never saved' },
  siteDisabled: { text: 'Saving is off for this site', action: 'Save' },
  unsaved: { text: 'Not saved yet', action: 'Save' },
};

function describeSavedChat(chat: Chat, library: Library): string {
  if (!library.account.chatFullTextSync) return 'Saved · title and link only';
  const capture = library.captures.find(({ chatId }) => chatId === chat.id);
  return [
    chat.isPartial ? 'Partly saved' : 'Saved',
    capture?.turnCount && !chat.isPartial && formatCount(capture.turnCount, 'message'),
    formatTime(capture?.capturedAt ?? chat.updatedAt),
  ]
    .filter(Boolean)
    .join(' · ');
}

function getContextId(chat: Chat, library: Library): string | null {
  const mutations = library.queuedMutations.filter((mutation) => getRecordId(mutation) === chat.id);
  return replayItemMutations(chat, mutations)?.contextId ?? null;
}

interface CurrentChatCardProps {
  library: Library;
  tab: OpenTab;
  conversation: ConversationAddress;
}

export function CurrentChatCard({
  library,
  tab,
  conversation,
}: CurrentChatCardProps): ReactElement {
  const capture = useMutation({ mutationFn: () => sendTabMessage(tab.id, 'captureNow') });
  const setChatContext = useCommand('setChatContext');
  const chat = findChat(library, conversation);
  // The id of a temporary chat is never stored, so only the tab's content script knows of it.
  const { data: isTemporary = false } = useQuery({
    queryKey: ['isChatTemporary', tab.id, conversation.chatId],
    queryFn: () => sendTabMessage(tab.id, 'isChatTemporary'),
    enabled: !chat,
    refetchInterval: TEMPORARY_CHECK_INTERVAL_MS,
  });
  const status = getChatStatus(library, conversation, isTemporary);
  const { text, action } = status === 'saved' ? { text: null, action: null } : STATUS_TEXTS[status];
  const isProblem = status === 'failed' || status === 'invalid';
  const contextId = chat ? getContextId(chat, library) : null;

  return (
    <>
      <section className="card" aria-label="This chat">
        <div className="item-card">
          <TypeTile type="chat" />
          <div className="row-text">
            <h2 className="card-title truncated" dir="auto">
              {chat?.title ?? (tab.title || 'This chat')}
            </h2>
            <p className={`metadata inline-row ${isProblem ? 'error-text' : ''}`} role="status">
              {status === 'saved' && chat && (
                <>
                  <span className="inline-row success-text">
                    <Icon name="checkmark-circle" size={13} />
                  </span>
                  {describeSavedChat(chat, library)}
                </>
              )}
              {text}
            </p>
          </div>
          {action && (
            <Button variant="pill" isBusy={capture.isPending} onClick={() => capture.mutate()}>
              {action}
            </Button>
          )}
        </div>
        {chat && !chat.deletedAt && library.contexts.length > 0 && (
          <div className="card-footer">
            <span className="secondary-text">Context</span>
            <ContextSelect
              contexts={library.contexts}
              contextId={contextId}
              onChange={(newContextId) =>
                setChatContext.mutate({ chat: { ...chat, contextId }, contextId: newContextId })
              }
            />
          </div>
        )}
      </section>
      {status === 'failed' && (
        <Banner>The site may have changed. Anything saved earlier is safe.</Banner>
      )}
      {capture.isError && <Banner tone="error">Reload the chat’s page, then try again.</Banner>}
      <ErrorBanner error={setChatContext.error} />
    </>
  );
}
