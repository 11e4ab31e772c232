import { expect, test } from 'vitest';

import { MAX_FAVICON_BYTES, MAX_TITLE_LENGTH } from '../limits';
import { createTabs } from './tabs';

const url = 'https://example.com/a';
const createId = () => 'id';

test('repeated and unusable links take no position', () => {
  const links = [{ url }, { url: 'about:blank' }, { url }, { url: `${url}#/b` }];

  expect(createTabs(links, createId)).toMatchObject([
    { url, position: 0 },
    { url: `${url}#/b`, position: 1 },
  ]);
});

test('a long title is cut between code points', () => {
  const [tab] = createTabs([{ url, title: '📚'.repeat(300) }], createId);

  expect(tab!.title).toBe('📚'.repeat(MAX_TITLE_LENGTH));
});

test.each([
  ['remote', 'https://example.com/favicon.ico'],
  ['oversized', `data:image/png;base64,${'A'.repeat(MAX_FAVICON_BYTES)}`],
])('a %s favicon is left out', (_name, faviconDataUrl) => {
  const [tab] = createTabs([{ url, faviconDataUrl }], createId);

  expect(tab!.faviconDataUrl).toBeNull();
});
