import type { Link } from '../../common/sync/tabs';
import type { OpenTab } from './openTabs';

/** Returns the tab's icon as a data URL, or null if the browser supplies none. */
export type ReadFavicon = (tab: OpenTab) => Promise<string | null>;

/**
 * Returns an address for the tab's icon that causes no network request. Firefox gives the bytes,
 * Chromium has a cache at cacheUrl, and Safari has neither.
 */
export function getFaviconSource(tab: OpenTab, cacheUrl: string | null): string | null {
  if (tab.faviconUrl === null) return null;
  if (tab.faviconUrl.startsWith('data:image/')) return tab.faviconUrl;
  return cacheUrl && `${cacheUrl}?${new URLSearchParams({ pageUrl: tab.url, size: '32' })}`;
}

export function createFaviconReader(cacheUrl: string | null): ReadFavicon {
  return async (tab) => {
    const source = getFaviconSource(tab, cacheUrl);
    if (source === null || source.startsWith('data:')) return source;
    const response = await fetch(source);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return `data:image/png;base64,${btoa(String.fromCharCode(...bytes))}`;
  };
}

export function createLinks(tabs: OpenTab[], readFavicon: ReadFavicon): Promise<Link[]> {
  return Promise.all(
    tabs.map(async (tab) => ({
      url: tab.url,
      title: tab.title,
      // A missing icon must not fail the save.
      faviconDataUrl: await readFavicon(tab).catch(() => null),
    })),
  );
}
