import { expect, test } from 'vitest';

import { findHighlightRanges, getQuotationHighlights, splitByRanges } from './highlights';

test('finds each occurrence whatever its case', () => {
  expect(findHighlightRanges('Seat or seat', ['seat'])).toEqual([
    [0, 4],
    [8, 12],
  ]);
});

test('treats regular expression syntax in a highlight as text', () => {
  expect(findHighlightRanges('C or C++', ['C++'])).toEqual([[5, 8]]);
});

test('overlapping ranges repeat no text', () => {
  const segments = splitByRanges('abcdef', [
    [1, 4],
    [2, 5],
  ]);

  expect(segments.map((segment) => segment.text).join('')).toBe('abcdef');
});

test('splits a quotation at its Markdown syntax', () => {
  expect(getQuotationHighlights('**Per-seat pricing** wins below 40')).toEqual([
    'Per-seat pricing',
    'wins below 40',
  ]);
});
