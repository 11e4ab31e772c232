import { expect, test } from 'vitest';

import { removeMarkdown } from './markdownText';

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
