import { defineExtensionMessaging } from '@webext-core/messaging';

import type { Bookmark, Chat, ChatSite, MutationResult, TabSession } from '../common/api/types';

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
  /** Resolves after one push and pull, whether or not the server answered. */
  syncNow(): void;
  /** Resolves with one status per item once the server has answered, and rejects otherwise. */
  importItems(data: { items: ImportedItem[] }): ImportStatus[];
}

/** Sent to the content script of one tab. */
export interface TabMessages {
  captureNow(): void;
}

export const { sendMessage, onMessage } = defineExtensionMessaging<
  ContentScriptMessages & ExtensionPageMessages & TabMessages
>();
