import pLimit from 'p-limit';

import { sanitizeWebUrl } from '../../common/url';
import { ExtensionError } from '../errors';
import type { Connection } from '../storage/connection';
import { readState, updateState } from '../storage/database';
import { findBrowserTab, listOpenTabs, type BrowserTab, type TabsApi } from './openTabs';
import { selectNewPages } from './pages';
import { waitFor } from './waitFor';

export const RESTORE_BATCH_SIZE = 10;
const LOAD_TIMEOUT_MS = 3_000;
const LOAD_POLL_INTERVAL_MS = 100;

interface RestoreDependencies {
  connection: Connection;
  tabsApi: TabsApi;
}

export interface RestoreResult {
  openedTabCount: number;
  skippedTabCount: number;
}

interface Page {
  url: string;
  isPinned?: boolean;
}

/** Two restores at once would both find a page missing, and both open it. */
const runExclusively = pLimit(1);

/** The URL that each restored tab was opened with, by tab id, until the tab reports its own. */
const startingTabUrls = new Map<number, string>();

/** Until its page commits, a new tab has an empty URL in Chromium and about:blank in Firefox. */
function isBlank(tab: BrowserTab): boolean {
  return !tab.url || tab.url === 'about:blank';
}

function isLoading(tab: BrowserTab | null): boolean {
  return tab !== null && (tab.status === 'loading' || isBlank(tab));
}

async function listStartingPages(tabsApi: TabsApi): Promise<Page[]> {
  for (const tabId of startingTabUrls.keys()) {
    const tab = await findBrowserTab(tabsApi, tabId);
    if (!tab || !isBlank(tab)) startingTabUrls.delete(tabId);
  }
  return Array.from(startingTabUrls.values(), (url) => ({ url }));
}

async function waitUntilLoaded(tabsApi: TabsApi, tabIds: number[]): Promise<void> {
  const deadline = Date.now() + LOAD_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const tabs = await Promise.all(tabIds.map((tabId) => findBrowserTab(tabsApi, tabId)));
    if (!tabs.some(isLoading)) return;
    await waitFor(LOAD_POLL_INTERVAL_MS);
  }
}

async function openMissingPages(tabsApi: TabsApi, pages: Page[]): Promise<RestoreResult> {
  const startingPages = await listStartingPages(tabsApi);
  const { tabs: openTabs } = await listOpenTabs(tabsApi);
  const missingPages = selectNewPages(
    pages.filter(({ url }) => sanitizeWebUrl(url) !== null),
    [...openTabs, ...startingPages],
  );
  for (let index = 0; index < missingPages.length; index += RESTORE_BATCH_SIZE) {
    const tabIds: number[] = [];
    for (const { url, isPinned } of missingPages.slice(index, index + RESTORE_BATCH_SIZE)) {
      const { id } = await tabsApi.create({ url, active: false, pinned: isPinned });
      if (id === undefined) continue;
      tabIds.push(id);
      startingTabUrls.set(id, url);
    }
    await waitUntilLoaded(tabsApi, tabIds);
  }
  return {
    openedTabCount: missingPages.length,
    skippedTabCount: pages.length - missingPages.length,
  };
}

export async function restoreTabSession(
  { connection: { database }, tabsApi }: RestoreDependencies,
  itemId: string,
): Promise<RestoreResult> {
  const item = await database.get('items', itemId);
  if (item?.type !== 'session' || item.deletedAt !== null) {
    throw new ExtensionError('session_not_found', `No session has id=${itemId}`);
  }
  return runExclusively(() => openMissingPages(tabsApi, item.tabs));
}

export async function reopenClosedTabs({
  connection: { database },
  tabsApi,
}: RestoreDependencies): Promise<void> {
  const { lastClose } = await readState(database);
  if (!lastClose) return;
  await runExclusively(() => openMissingPages(tabsApi, lastClose.tabs));
  await updateState(database, { lastClose: null });
}
