import type { ChatSite } from '../../common/api/types';
import { findSite } from '../sites';

/** The part of runtime.MessageSender in use. The browser sets it, so a page cannot forge it. */
export interface Sender {
  url?: string;
  frameId?: number;
  tab?: { incognito: boolean };
}

/** True for the content script in the top frame of a non-private tab on site. */
export function isSiteSender({ url, frameId, tab }: Sender, site: ChatSite): boolean {
  if (!url || !tab || tab.incognito || frameId !== 0) return false;
  return findSite(new URL(url)) === site;
}

/** extensionUrl is the extension's root, with its trailing slash. */
export function isExtensionPageSender({ url }: Sender, extensionUrl: string): boolean {
  // Safari varies the case of the extension's UUID.
  return url?.toLowerCase().startsWith(extensionUrl.toLowerCase()) ?? false;
}
