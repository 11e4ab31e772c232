import { getPageKey, isSamePage } from '../../common/url';
import { ExtensionError } from '../errors';
import type { Connection } from '../storage/connection';
import { updateState } from '../storage/database';
import { listTabSessions } from '../storage/library';
import { findBrowserTab, type BrowserTab, type OpenTab, type TabsApi } from './openTabs';
import { collectStoredPageKeys } from './pages';
import { waitFor } from './waitFor';

/** A page's "Leave site?" dialog keeps tabs.remove pending, and must not block the other tabs. */
const REMOVE_TIMEOUT_MS = 3_000;

export interface CloseResult {
  closedTabCount: number;
  keptTabCount: number;
}

/** False also while the tab is on its way to another page. */
function isShowingPage(tab: BrowserTab, url: string): boolean {
  const tabUrls = [tab.url, tab.pendingUrl].filter((tabUrl): tabUrl is string => Boolean(tabUrl));
  return !tab.incognito && tabUrls.length > 0 && tabUrls.every((tabUrl) => isSamePage(tabUrl, url));
}

/** Returns whether it closed the tab. */
async function closeUnchangedTab(tabsApi: TabsApi, { id, url }: OpenTab): Promise<boolean> {
  const tab = await findBrowserTab(tabsApi, id);
  if (!tab || !isShowingPage(tab, url)) return false;
  const removal = tabsApi.remove(id).then(
    () => true,
    () => false,
  );
  return Promise.race([removal, waitFor(REMOVE_TIMEOUT_MS).then(() => false)]);
}

/** Closes each of tabs whose page is in a live session on the server, and that still shows it. */
export async function closeSavedTabs(
  { connection, tabsApi }: { connection: Connection; tabsApi: TabsApi },
  tabs: OpenTab[],
): Promise<CloseResult> {
  // Another device may have deleted the session since the save.
  const failure = await connection.sync();
  if (failure)
    throw new ExtensionError('storage_unconfirmed', `Sync ended with failure=${failure}`);
  const storedPageKeys = collectStoredPageKeys(await listTabSessions(connection.database));
  const storedTabs = tabs.filter((tab) => storedPageKeys.has(getPageKey(tab.url)));

  const browserTabs = await tabsApi.query({});
  const storedTabIds = new Set<number | undefined>(storedTabs.map((tab) => tab.id));
  // Closing its last tab would quit the browser.
  if (browserTabs.every((tab) => storedTabIds.has(tab.id))) await tabsApi.create({ active: false });

  // The popup closes with the active tab, so that one goes last.
  const activeTabIds = new Set(browserTabs.filter((tab) => tab.active).map((tab) => tab.id));
  const closingOrder = storedTabs.toSorted(
    (first, second) => Number(activeTabIds.has(first.id)) - Number(activeTabIds.has(second.id)),
  );
  const closedTabIds = new Set<number>();
  for (const tab of closingOrder) {
    if (await closeUnchangedTab(tabsApi, tab)) closedTabIds.add(tab.id);
  }

  const closedTabs = storedTabs
    .filter((tab) => closedTabIds.has(tab.id))
    .map(({ url, isPinned }) => ({ url, isPinned }));
  if (closedTabs.length > 0) {
    const lastClose = { tabs: closedTabs, closedAt: new Date().toISOString() };
    await updateState(connection.database, { lastClose });
  }
  return { closedTabCount: closedTabs.length, keptTabCount: tabs.length - closedTabs.length };
}
