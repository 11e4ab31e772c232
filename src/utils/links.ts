import LinkifyIt, { type Match } from 'linkify-it';

import type { Link } from '../../common/sync/tabs';
import { MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '../../common/limits';
import { formatCount, truncateText } from '../../common/text';
import { getDisplayHost, getPageKey, sanitizeWebUrl } from '../../common/url';

const linkify = new LinkifyIt({ fuzzyEmail: false });

const LIST_MARKER = /^\s*(?:[-*•]|\d+[.)])\s+/;
const MARKDOWN_LABEL = /\[((?:[^[\]]|\[[^[\]]*\])*)\]\(<?$/;
const TITLE_SEPARATOR = ' | ';

/** An address without a scheme counts only alone on its line: in prose, "setup.py" is a file. */
function getMatchUrl(match: Match, line: string): string | null {
  if (match.schema !== '') return sanitizeWebUrl(match.url);
  return match.raw === line ? sanitizeWebUrl(`https://${match.raw}`) : null;
}

function findLinksInLine(line: string): Link[] {
  // Punctuation ends a URL in prose, but belongs to one that fills its line or its column.
  const [firstColumn = '', ...titleParts] = line.split(TITLE_SEPARATOR);
  const columnUrl = /^https?:\/\/\S+$/i.test(firstColumn) && sanitizeWebUrl(firstColumn);
  if (columnUrl) {
    return [{ url: columnUrl, title: titleParts.join(TITLE_SEPARATOR).trim() || undefined }];
  }

  return (linkify.match(line) ?? []).flatMap((match) => {
    const url = getMatchUrl(match, line);
    const title = MARKDOWN_LABEL.exec(line.slice(0, match.index))?.[1]?.trim() || undefined;
    return url ? [{ url, title }] : [];
  });
}

/** Finds the web pages in pasted text, each once: lists, prose, Markdown links, `URL | title`. */
export function findLinks(text: string): Link[] {
  const linksByPage = new Map<string, Link>();
  for (const line of text.split(/[\r\n]+/)) {
    for (const link of findLinksInLine(line.replace(LIST_MARKER, '').trim())) {
      const pageKey = getPageKey(link.url);
      if (!linksByPage.get(pageKey)?.title) linksByPage.set(pageKey, link);
    }
  }
  return [...linksByPage.values()];
}

/** True if text has a URL that findLinks leaves out for exceeding MAX_URL_LENGTH. */
export function hasOversizedUrl(text: string): boolean {
  return text.match(/https?:\/\/\S+/gi)?.some((url) => url.length > MAX_URL_LENGTH) ?? false;
}

/** A title for a session that was given none, such as "example.com and 2 more sites". */
export function summariseHosts(links: Link[]): string {
  const [firstHost = '', ...otherHosts] = new Set(links.map(({ url }) => getDisplayHost(url)));
  const suffix = otherHosts.length > 0 ? ` and ${formatCount(otherHosts.length, 'more site')}` : '';
  return truncateText(firstHost + suffix, MAX_TITLE_LENGTH);
}
