/**
 * Messages to the content script of one tab. They bypass the messaging library, which leaves
 * runtime.lastError unchecked for a tab that has no content script yet.
 */
import { browser } from 'wxt/browser';

interface TabMessages {
  captureNow(): Promise<void>;
  isChatTemporary(): boolean | Promise<boolean>;
}

/** Rejects when the tab has no content script. */
export function sendTabMessage<Name extends keyof TabMessages>(
  tabId: number,
  name: Name,
): Promise<Awaited<ReturnType<TabMessages[Name]>>> {
  return browser.tabs.sendMessage(tabId, name);
}

export function handleTabMessages(handlers: TabMessages): void {
  browser.runtime.onMessage.addListener((name: keyof TabMessages, _sender, sendResponse) => {
    void Promise.resolve(handlers[name]()).then(sendResponse);
    // Keeps the channel open for the asynchronous response.
    return true;
  });
}
