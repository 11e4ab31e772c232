import type { TabSession } from '../../common/api/types';
import { getPageKey, normalizeUrl } from '../../common/url';
import type { QueuedEntry } from '../storage/database';

export type TabStatus =
  | { kind: 'new' | 'saved' | 'queued' | 'rejected' }
  /** The session itemId has a different page with the same normUrl. */
  | { kind: 'similar'; itemId: string };

interface SavedPage {
  url: string;
  itemId: string;
}

/** Returns a function that gives the status of a URL, in time independent of the library's size. */
export function createStatusLookup(
  tabSessions: TabSession[],
  outbox: QueuedEntry[],
): (url: string) => TabStatus {
  // Grouping by the stored normUrl avoids parsing every URL of the library.
  const savedPages = new Map<string, SavedPage[]>();
  for (const { id, tabs } of tabSessions) {
    for (const { url, normUrl } of tabs) {
      const pages = savedPages.get(normUrl) ?? [];
      pages.push({ url, itemId: id });
      savedPages.set(normUrl, pages);
    }
  }

  const queuedKinds = new Map<string, 'queued' | 'rejected'>();
  for (const { state, tabUrls } of outbox) {
    if (state === 'invalid') continue;
    const kind = state === 'rejected' ? 'rejected' : 'queued';
    for (const url of tabUrls) queuedKinds.set(getPageKey(url), kind);
  }

  return (url) => {
    const pageKey = getPageKey(url);
    const similarPages = savedPages.get(normalizeUrl(url)) ?? [];
    if (similarPages.some((page) => getPageKey(page.url) === pageKey)) return { kind: 'saved' };
    const queuedKind = queuedKinds.get(pageKey);
    if (queuedKind) return { kind: queuedKind };
    const [similarPage] = similarPages;
    return similarPage ? { kind: 'similar', itemId: similarPage.itemId } : { kind: 'new' };
  };
}
