import type { TabSession } from '../../common/api/types';
import { getPageKey } from '../../common/url';

interface Page {
  url: string;
}

export function collectPageKeys(pages: Page[]): Set<string> {
  return new Set(pages.map((page) => getPageKey(page.url)));
}

export function collectStoredPageKeys(tabSessions: TabSession[]): Set<string> {
  return collectPageKeys(tabSessions.flatMap((tabSession) => tabSession.tabs));
}

/** Returns the first of pages for each page that is not among knownPages, by isSamePage. */
export function selectNewPages<Entry extends Page>(pages: Entry[], knownPages: Page[]): Entry[] {
  const pageKeys = collectPageKeys(knownPages);
  return pages.filter((page) => {
    const pageKey = getPageKey(page.url);
    if (pageKeys.has(pageKey)) return false;
    pageKeys.add(pageKey);
    return true;
  });
}
