import type { Tab } from '../api/types';
import { MAX_FAVICON_BYTES, MAX_TITLE_LENGTH } from '../limits';
import { truncateText } from '../text';
import { normalizeUrl, sanitizeWebUrl } from '../url';

export interface Link {
  url: string;
  title?: string;
  faviconDataUrl?: string | null;
}

function selectFavicon({ faviconDataUrl }: Link): string | null {
  const isAllowed =
    faviconDataUrl?.startsWith('data:image/') && faviconDataUrl.length <= MAX_FAVICON_BYTES;
  return isAllowed ? (faviconDataUrl ?? null) : null;
}

/**
 * Builds tabs that the server accepts: credentials removed, titles cut, an oversized favicon left
 * out. Skips a repeated URL, and a link for which sanitizeWebUrl returns null.
 */
export function createTabs(links: Link[], createId: () => string): Tab[] {
  const tabsByUrl = new Map<string, Tab>();
  for (const link of links) {
    const url = sanitizeWebUrl(link.url);
    if (url === null || tabsByUrl.has(url)) continue;
    tabsByUrl.set(url, {
      id: createId(),
      url,
      normUrl: normalizeUrl(url),
      title: truncateText(link.title?.trim() ?? '', MAX_TITLE_LENGTH),
      position: tabsByUrl.size,
      faviconDataUrl: selectFavicon(link),
    });
  }
  return [...tabsByUrl.values()];
}
