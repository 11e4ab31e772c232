import { expect, test } from 'vitest';

import { MAX_URL_LENGTH } from '../../common/limits';
import { findLinks, hasOversizedUrl } from './links';

const findUrls = (text: string) => findLinks(text).map((link) => link.url);

test('reads one URL a line, with CRLF and blank lines', () => {
  expect(findUrls('https://a.example/1\r\n\r\n  https://b.example/2\r\n')).toEqual([
    'https://a.example/1',
    'https://b.example/2',
  ]);
});

test('leaves sentence punctuation out of a URL in prose', () => {
  expect(findUrls('See https://a.example/1, and then (https://b.example/2).')).toEqual([
    'https://a.example/1',
    'https://b.example/2',
  ]);
});

test('keeps the final punctuation of a URL that fills its line', () => {
  expect(findUrls('https://a.example/wiki/Acme_Inc.')).toEqual([
    'https://a.example/wiki/Acme_Inc.',
  ]);
});

test('takes the title of a Markdown link', () => {
  expect(findLinks('- [Plans [2026]](https://a.example/Go_(game))')).toEqual([
    { url: 'https://a.example/Go_(game)', title: 'Plans [2026]' },
  ]);
});

test('splits "URL | title" at the first separator', () => {
  expect(findLinks('https://a.example/1 | Plans | Contoso')).toEqual([
    { url: 'https://a.example/1', title: 'Plans | Contoso' },
  ]);
});

test('reads an address without a scheme that fills its line', () => {
  expect(findUrls('www.example.com/pricing')).toEqual(['https://www.example.com/pricing']);
});

test('ignores a file name in prose', () => {
  expect(findUrls('edit setup.py first')).toEqual([]);
});

test('ignores schemes other than http and https', () => {
  expect(findUrls('ftp://a.example/1\njavascript:alert(1)\nchrome://settings')).toEqual([]);
});

test('lists a repeated page once', () => {
  expect(findUrls('https://a.example/1\nhttps://a.example/1')).toEqual(['https://a.example/1']);
});

test.each([
  [MAX_URL_LENGTH, false],
  [MAX_URL_LENGTH + 1, true],
])('a URL of %i characters is oversized: %s', (length, expected) => {
  const url = 'https://example.com/'.padEnd(length, 'a');

  expect(hasOversizedUrl(`See ${url} today`)).toBe(expected);
});
