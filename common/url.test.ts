import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { URL as ExpoUrl } from 'whatwg-url-minimum';

import { MAX_URL_LENGTH } from './limits';
import { formatDisplayUrl, getDisplayHost, isSamePage, normalizeUrl, sanitizeWebUrl } from './url';

const SAME_PAGES = [
  ['https://Example.com/Docs/', 'https://example.com/Docs'],
  ['https://example.com/a?utm_source=x&id=1', 'https://example.com/a?id=1'],
  ['https://example.com/a/?UTM_Medium=x', 'https://example.com/a'],
  ['https://example.com/a/?id=1', 'https://example.com/a?id=1'],
  ['https://example.com/a#section-2', 'https://example.com/a'],
  ['https://example.com/a#:~:text=quote', 'https://example.com/a'],
  ['https://example.com:443/', 'https://example.com'],
  ['https://user:secret@example.com/a', 'https://example.com/a'],
  ['https://BÜCHER.example/', 'https://xn--bcher-kva.example'],
];

const SIMILAR_PAGES = [
  ['https://s.example.com/aB3x', 'https://s.example.com/Ab3X'],
  ['https://example.com/watch?v=aB', 'https://example.com/watch?v=Ab'],
  ['https://app.example.com/#/deal/1', 'https://app.example.com/#/deal/2'],
  ['https://mail.example.com/u/0/#inbox/A1', 'https://mail.example.com/u/0/#inbox/B2'],
  ['https://example.com/sheet#gid=1', 'https://example.com/sheet#gid=2'],
];

const DIFFERENT_PAGES = [
  ['https://example.com/a?id=1', 'https://example.com/a?id=2'],
  ['https://example.com/a?autumn=1', 'https://example.com/a'],
];

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const webUrl = fc.webUrl({ withQueryParameters: true, withFragments: true });

describe.each([
  ['the standard URL class', URL],
  ["the phone's URL class", ExpoUrl],
])('with %s', (_name, UrlClass) => {
  beforeAll(() => void vi.stubGlobal('URL', UrlClass));
  afterAll(() => void vi.unstubAllGlobals());

  test.each([...SAME_PAGES, ...SIMILAR_PAGES])('%s has the normUrl of %s', (first, second) => {
    expect(normalizeUrl(first)).toBe(normalizeUrl(second));
  });

  test.each(DIFFERENT_PAGES)('%s has another normUrl than %s', (first, second) => {
    expect(normalizeUrl(first)).not.toBe(normalizeUrl(second));
  });

  test.each(SAME_PAGES)('%s is the same page as %s', (first, second) => {
    expect(isSamePage(first, second)).toBe(true);
  });

  test.each([...SIMILAR_PAGES, ...DIFFERENT_PAGES])(
    '%s is another page than %s',
    (first, second) => {
      expect(isSamePage(first, second)).toBe(false);
    },
  );

  test('sanitizing removes credentials', () => {
    expect(sanitizeWebUrl(' https://user:secret@example.com/A#b ')).toBe('https://example.com/A#b');
  });

  test.each(['javascript:alert(1)', 'file:///notes.txt', 'example.com', 'https://', ''])(
    '"%s" is not a web URL',
    (text) => {
      expect(sanitizeWebUrl(text)).toBeNull();
    },
  );

  test('a URL past the length limit is refused', () => {
    expect(sanitizeWebUrl(`https://example.com/${'a'.repeat(MAX_URL_LENGTH)}`)).toBeNull();
  });

  test('the display host has no "www."', () => {
    expect(getDisplayHost('https://www.example.com/a')).toBe('example.com');
  });

  test('the display URL has no scheme', () => {
    expect(formatDisplayUrl('https://www.example.com/docs?page=2')).toBe('example.com/docs?page=2');
  });

  test.each([
    ['/Z%C3%BCrich', '/Zürich'],
    ['/100%', '/100%'],
    ['/a%E2%80%AEb', '/a%E2%80%AEb'],
  ])('the path %s is displayed as %s', (path, expected) => {
    expect(formatDisplayUrl(`https://example.com${path}`)).toBe(`example.com${expected}`);
  });

  test('normalizing twice equals normalizing once', () => {
    const property = fc.property(webUrl, (url) => {
      expect(normalizeUrl(normalizeUrl(url))).toBe(normalizeUrl(url));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a sanitized URL is the same page as its source', () => {
    const property = fc.property(webUrl, (url) => isSamePage(url, sanitizeWebUrl(url)!));

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('any text after a scheme gives a URL without credentials, or null', () => {
    const property = fc.property(fc.string(), fc.string({ unit: 'binary' }), (first, second) => {
      const url = sanitizeWebUrl(`https://${first}@${second}`);
      expect(url ?? '').not.toMatch(/^https:\/\/[^/]*@/);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
