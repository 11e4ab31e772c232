import { expect, test } from 'vitest';

import { mergeSearchResults } from './searchResults';

function mergeIds(localIds: string[], serverIds: string[]) {
  const toResults = (ids: string[]) =>
    ids.map((itemId) => ({
      itemId,
      type: 'note' as const,
      title: '',
      snippet: '',
      highlights: [],
      turnId: null,
    }));
  return mergeSearchResults(toResults(localIds), toResults(serverIds), 2).map(
    ({ itemId }) => itemId,
  );
}

test('server results join without moving a local row', () => {
  expect(mergeIds(['a', 'b'], ['c', 'a'])).toEqual(['a', 'b', 'c']);
});

test('a second local page does not move the rows of the first server page', () => {
  expect(mergeIds(['a', 'b', 'd', 'c'], ['c', 'a'])).toEqual(['a', 'b', 'c', 'd']);
});
