import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { URL as ExpoUrl } from 'whatwg-url-minimum';

import { MAX_URL_LENGTH } from './limits';
import { formatDisplayUrl, getDisplayHost, isSamePage, normalizeUrl, sanitizeWebUrl } from './url';

const SAME_PAGES = [
  ['https://BIRDS.example/Heron', 'https://birds.example/Heron'],
  ['https://birds.example/heron//', 'https://birds.example/heron'],
  ['https://birds.example/list/?page=3', 'https://birds.example/list?page=3'],
  ['https://birds.example/list?page=3&utm_campaign=spring', 'https://birds.example/list?page=3'],
  ['https://birds.example/list?Utm_Term=waders', 'https://birds.example/list'],
  ['https://birds.example/heron#nesting', 'https://birds.example/heron'],
  ['https://birds.example/heron#:~:text=marsh', 'https://birds.example/heron'],
  ['http://birds.example:80/heron', 'http://birds.example/heron'],
  ['https://user:secret@birds.example/heron', 'https://birds.example/heron'],
  ['https://VÖGEL.example/', 'https://xn--vgel-5qa.example'],
];

const SIMILAR_PAGES = [
  ['https://short.example/kQ7m', 'https://short.example/Kq7M'],
  ['https://photos.example/album?key=zR', 'https://photos.example/album?key=Zr'],
  ['https://tracker.example/#/tickets/41', 'https://tracker.example/#/tickets/42'],
  ['https://wiki.example/#drafts/egret', 'https://wiki.example/#drafts/heron'],
  ['https://slides.example/deck#slide=4', 'https://slides.example/deck#slide=9'],
  ['https://chat.example/k/#@herons', 'https://chat.example/k/#@egrets'],
  ['https://chat.example/k/#-1207', 'https://chat.example/k/#-1208'],
  ['https://map.example/#52.1,4.3', 'https://map.example/#48.8,2.3'],
];

const DIFFERENT_PAGES = [
  ['https://birds.example/list?page=3', 'https://birds.example/list?page=4'],
  ['https://birds.example/list?utmost=yes', 'https://birds.example/list'],
  ['https://birds.example:8443/list', 'https://birds.example/list'],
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
