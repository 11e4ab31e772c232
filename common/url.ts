// The subpath avoids Node's deprecated built-in module of the same name.
import punycode from 'punycode/punycode.js';

import { MAX_URL_LENGTH } from './limits';

const TRACKING_PARAMETER = /^utm_/i;
/** Matches a fragment that holds application state (`#/tickets/41`, `#slide=4`, `#@team`, `#-1207`). */
const ROUTE_FRAGMENT = /[/=!?&@,]|^#-?[\d_]+$/;
const TEXT_FRAGMENT_DIRECTIVE = /:~:.*/;

/** React Native's URL leaves an international host as it is, where browsers convert it. */
function convertHostToAscii(hostname: string): string {
  return punycode.toASCII(hostname.normalize('NFKC').toLowerCase());
}

function parseWebUrl(text: string): URL | null {
  try {
    const url = new URL(text.trim());
    if (url.protocol !== 'http:' && url.protocol !== 'https:') return null;
    url.username = '';
    url.password = '';
    url.hostname = convertHostToAscii(url.hostname);
    return url;
  } catch {
    return null;
  }
}

/**
 * Returns text as an absolute http(s) URL without credentials, or null if it is no such URL or
 * exceeds MAX_URL_LENGTH.
 */
export function sanitizeWebUrl(text: string): string | null {
  const href = parseWebUrl(text)?.href;
  return href !== undefined && href.length <= MAX_URL_LENGTH ? href : null;
}

function formatCanonicalUrl(url: URL): string {
  const query = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => parameter !== '' && !TRACKING_PARAMETER.test(parameter))
    .join('&');
  const path = url.pathname.replace(/\/+$/, '');
  return `${url.protocol}//${url.host}${path}${query === '' ? '' : `?${query}`}`;
}

/** Returns the normUrl: lower case, without fragment, utm_* parameters and trailing slash. */
export function normalizeUrl(text: string): string {
  const url = parseWebUrl(text);
  return (url ? formatCanonicalUrl(url) : text.trim()).toLowerCase();
}

/**
 * Returns a key that is equal for URLs of the same page. Unlike the normUrl it keeps the case of
 * path and query, and a route fragment, because both can select different content.
 */
export function getPageKey(text: string): string {
  const url = parseWebUrl(text);
  if (!url) return text.trim();
  const fragment = url.hash.replace(TEXT_FRAGMENT_DIRECTIVE, '');
  return formatCanonicalUrl(url) + (ROUTE_FRAGMENT.test(fragment) ? fragment : '');
}

export function isSamePage(firstUrl: string, secondUrl: string): boolean {
  return getPageKey(firstUrl) === getPageKey(secondUrl);
}

/**
 * Returns the host without "www.", or '' if text is not a web URL. An international host stays in
 * punycode, so that it cannot imitate another host.
 */
export function getDisplayHost(text: string): string {
  return parseWebUrl(text)?.host.replace(/^www\./, '') ?? '';
}

function decodePath(path: string): string {
  try {
    // Control and direction characters stay escaped, so that they cannot disguise the address.
    return decodeURI(path).replace(/\p{C}/gu, encodeURIComponent);
  } catch {
    return path;
  }
}

/** Returns the URL without scheme, "www." and a lone slash: "example.com/docs?page=2". */
export function formatDisplayUrl(text: string): string {
  const url = parseWebUrl(text);
  if (!url) return text;
  const location = decodePath(url.pathname) + url.search + url.hash;
  return getDisplayHost(text) + (location === '/' ? '' : location);
}
