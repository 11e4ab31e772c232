import { defineExtensionMessaging } from '@webext-core/messaging';

import type { Bookmark, Chat, ChatSite, MutationResult, TabSession } from '../common/api/types';
import type { CloseResult } from './tabs/closeTabs';
import type { OpenTab } from './tabs/openTabs';
import type { RestoreResult } from './tabs/restoreTabs';
import type { SaveRequest, SaveResult, SaveStatus } from './tabs/saveTabs';

export type ImportedItem = Chat | Bookmark | TabSession;
export type ImportStatus = Exclude<MutationResult['status'], 'conflict'>;

/** Accepted only from the top frame of a normal window's tab on the named site. */
export interface ContentScriptMessages {
  /** False while the browser is unpaired, or the site is switched off. */
  canCapture(data: { site: ChatSite; isUserInitiated?: boolean }): boolean;
  reportCapture(data: { chat: Chat; isUserInitiated: boolean }): void;
  reportCaptureFailure(data: { site: ChatSite; conversationId: string }): void;
}

/** Accepted only from the extension's own pages. */
export interface ExtensionPageMessages {
  pair(data: { code: string }): void;
  disconnect(data: { shouldKeepOutbox: boolean }): void;
  /** Resolves after one push and pull, whether or not the server answered. */
  syncNow(): void;
  discardEntry(data: { mutationId: string }): void;

  createTabSession(data: SaveRequest): SaveResult;
  addNewTabs(data: SaveRequest & { itemId: string }): SaveResult;
  addSimilarTab(data: { itemId: string; tab: OpenTab }): SaveResult;
  createBookmark(data: { tab: OpenTab; note: string; contextId: string | null }): SaveStatus;
  closeSavedTabs(data: { tabs: OpenTab[] }): CloseResult;
  reopenClosedTabs(): void;
  restoreTabSession(data: { itemId: string }): RestoreResult;

  setSiteEnabled(data: { site: ChatSite; isEnabled: boolean }): void;
  setChatContext(data: {
    chat: Pick<Chat, 'id' | 'title' | 'contextId'>;
    contextId: string | null;
  }): void;
  /** Resolves with one status per item once the server has answered, and rejects otherwise. */
  importItems(data: { items: ImportedItem[] }): ImportStatus[];
}

export type Messages = ContentScriptMessages & ExtensionPageMessages;

export const { sendMessage, onMessage } = defineExtensionMessaging<Messages>();
