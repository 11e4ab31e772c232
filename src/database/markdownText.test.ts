import { expect, test } from 'vitest';

import { getFirstParagraph, removeMarkdown } from './markdownText';

test.each([
  ['## Plan', 'Plan'],
  ['- **Fast** and `cheap`', 'Fast and cheap'],
  ['See [the docs](https://example.com/docs)', 'See the docs'],
  ['```sql\nSELECT * FROM t\n```', '\nSELECT * FROM t\n'],
  ['| Plan | Price |', 'Plan · Price'],
  ['max_row_count in List<String> is 2 ** 8', 'max_row_count in List<String> is 2 ** 8'],
])('%j becomes %j', (markdown, expected) => {
  expect(removeMarkdown(markdown)).toBe(expected);
});

test('the first paragraph excludes the heading before it and the table after it', () => {
  const markdown = '## Plans\n\n**Flat** is cheaper.\n\n| Plan | Price |';

  expect(getFirstParagraph(markdown)).toBe('Flat is cheaper.');
});
