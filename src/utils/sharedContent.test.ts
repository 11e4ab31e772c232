import { expect, test } from 'vitest';

import { parseSharedText } from './sharedContent';

test('T8: a URL followed by words is a bookmark with that title', () => {
  expect(parseSharedText('https://example.com/q3 Q3 outlook')).toEqual({
    type: 'bookmark',
    url: 'https://example.com/q3',
    title: 'Q3 outlook',
  });
});

test('a title on the line before a URL names the bookmark', () => {
  expect(parseSharedText('Q3 outlook\nhttps://example.com/q3').title).toBe('Q3 outlook');
});

test('a URL alone is titled with its host', () => {
  expect(parseSharedText('https://www.example.com/q3').title).toBe('example.com');
});

test('paragraphs around a link are kept whole as a note', () => {
  const text = 'First thought\nSecond thought\nhttps://example.com/q3';

  expect(parseSharedText(text)).toEqual({ type: 'note', title: 'First thought', body: text });
});

test('two links are kept as a note', () => {
  expect(parseSharedText('https://a.example https://b.example').type).toBe('note');
});
