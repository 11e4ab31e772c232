import type { Browser } from 'wxt/browser';

import { sanitizeWebUrl } from '../../common/url';

export type BrowserTab = Pick<
  Browser.tabs.Tab,
  | 'id'
  | 'url'
  | 'pendingUrl'
  | 'title'
  | 'favIconUrl'
  | 'status'
  | 'pinned'
  | 'active'
  | 'incognito'
>;

/** The part of browser.tabs in use. */
export interface TabsApi {
  query(filter: { active?: boolean; currentWindow?: boolean }): Promise<BrowserTab[]>;
  /** Rejects if the tab has been closed. */
  get(tabId: number): Promise<BrowserTab>;
  create(properties: { url?: string; active?: boolean; pinned?: boolean }): Promise<BrowserTab>;
  remove(tabId: number): Promise<void>;
}

export interface OpenTab {
  id: number;
  url: string;
  title: string;
  faviconUrl: string | null;
  isPinned: boolean;
}

export interface OpenTabs {
  tabs: OpenTab[];
  /** Tabs without a URL, which Safari returns until the user grants access to their sites. */
  unreadableTabCount: number;
}

/** Returns null for a private tab, and for one that shows no http(s) page. */
function convertTab(tab: BrowserTab): OpenTab | null {
  if (tab.incognito || tab.id === undefined) return null;
  const url = sanitizeWebUrl(tab.url || (tab.pendingUrl ?? ''));
  if (url === null) return null;
  return {
    id: tab.id,
    url,
    title: tab.title ?? '',
    faviconUrl: tab.favIconUrl || null,
    isPinned: tab.pinned,
  };
}

/** A tab that has only begun to load has no URL either. */
function isUnreadable(tab: BrowserTab): boolean {
  return !tab.incognito && !tab.url && tab.status !== 'loading';
}

export async function listOpenTabs(tabsApi: TabsApi): Promise<OpenTabs> {
  const browserTabs = await tabsApi.query({});
  return {
    tabs: browserTabs.map(convertTab).filter((tab) => tab !== null),
    unreadableTabCount: browserTabs.filter(isUnreadable).length,
  };
}

export async function findActiveTab(tabsApi: TabsApi): Promise<OpenTab | null> {
  const [tab] = await tabsApi.query({ active: true, currentWindow: true });
  return tab ? convertTab(tab) : null;
}

/** Returns null if the tab has been closed. */
export function findBrowserTab(tabsApi: TabsApi, tabId: number): Promise<BrowserTab | null> {
  return tabsApi.get(tabId).catch(() => null);
}
