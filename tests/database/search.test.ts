import { expect } from 'vitest';

import type { SearchResult } from '../../common/api/types';
import { SEARCH_PAGE_SIZE, searchItems, type LocalSearchRequest } from '../../src/database/search';
import { buildChat, buildNote, buildTurns } from '../support/records';
import type { TestClient } from '../support/testClient';
import { storeSyncedItems, test } from './fixtures';

async function findResults(
  client: TestClient,
  query: string,
  filter: Partial<LocalSearchRequest> = {},
) {
  return (await client.read((sql) => searchItems(sql, { ...filter, query }))).results;
}

function getHighlightedText({ snippet, highlights }: SearchResult) {
  return highlights.map((range) => snippet.slice(...range));
}

test.for([
  ['quarterly forecast', 'foreca', ['forecast']],
  ['quarterly forecast', 'recas', ['recas']],
  ['Поезд в Казань', 'каз', ['Казань']],
  ['Order AB77120 shipped', '77120', ['77120']],
  ['Meeting in Malmö', 'malmo', ['Malmö']],
  ['resume draft', 'résumé', ['resume']],
  ['Malmo\u0308 harbour', 'harbour', ['harbour']],
  ['Поезд в Казань', 'казань', ['Казань']],
  ['Да, согласен', 'да', ['Да']],
  ['明天提交季度预算', '预算 提交季', ['提交季', '预算']],
  ['大阪で打合せ', '大阪', ['大阪']],
  ['พรุ่งนี้ประชุมทีม', 'ประชุม', ['ประชุม']],
  ['call loadUserProfile() once', 'UserProfile', ['UserProfile']],
  ['set max_row_count', 'max_row_count', ['max_row_count']],
  ['https://www.example.org/plans', 'example.org', ['example.org']],
  ['a Map<Key> type', 'key', ['Key']],
  ['ported to C++ and C#', 'c++ c#', ['C++', 'C#']],
  ['HR policy', 'hr', ['HR']],
  ['the green heron', '“green heron”', ['green heron']],
  ["the team's plan", 'team’s', ["team's"]],
  ['the team’s plan', "team's", ['team’s']],
  ['İzmir 📚 office', 'office', ['office']],
  ['heron', 'heron & | ( \' " \\ :*', ['heron']],
  ['this AND that', 'AND', ['AND']],
] as const)('in "%s", the query %s highlights %j', async ([body, query, expected], { client }) => {
  await client.createNote({ title: '', body });

  expect((await findResults(client, query)).map(getHighlightedText)).toEqual([expected]);
});

test.for([
  ['quarterly forecast', 'quarterly budget'],
  ['Plan C is late', 'C++'],
  ['heron, green', '"green heron"'],
  ['really?!', '?!'],
  ['50 percent', '%'],
  ['a-b', 'a_b'],
] as const)('in "%s", the query %s finds nothing', async ([body, query], { client }) => {
  await client.createNote({ title: '', body });

  expect(await findResults(client, query)).toEqual([]);
});

test('terms may be spread over the title and several turns', async ({ client }) => {
  const turns = buildTurns(['about herons', 'and egrets']);
  await storeSyncedItems(client, [buildChat({ title: 'Birds', turns })]);

  expect(await findResults(client, 'birds herons egrets')).toHaveLength(1);
});

test('a chat result names the turn that matches', async ({ client }) => {
  const turns = buildTurns([...Array(70).fill('nothing here'), 'a heron']);
  await storeSyncedItems(client, [buildChat({ turns })]);

  expect(await findResults(client, 'heron')).toMatchObject([
    { turnId: 'turn-70', snippet: 'a heron' },
  ]);
});

test.for([
  ['heron', 'A heron in the guide'],
  ['birds.example', 'A **heron** in [the guide](https://birds.example)'],
] as const)('the chat snippet for %s is "%s"', async ([query, snippet], { client }) => {
  const turns = buildTurns(['A **heron** in [the guide](https://birds.example)']);
  await storeSyncedItems(client, [buildChat({ turns })]);

  expect(await findResults(client, query)).toMatchObject([{ snippet }]);
});

test('a turn that a recapture added is found', async ({ client }) => {
  const chat = buildChat({ turns: buildTurns(['first']) });
  await storeSyncedItems(client, [chat]);

  await storeSyncedItems(client, [{ ...chat, turns: buildTurns(['first', 'a heron']) }]);

  expect(await findResults(client, 'heron')).toHaveLength(1);
});

test.for([
  ['habitat', 'Heron habitats · birds.example/wetlands'],
  ['wetlands', 'Heron habitats · birds.example/wetlands'],
  ['ferry', 'ferry.example/timetable'],
  ['weekend', 'For the weekend'],
  ['https://ferry.example', 'https://ferry.example/timetable'],
] as const)('the session snippet for %s is "%s"', async ([query, snippet], { client }) => {
  const links = [
    { url: 'https://maps.example/coast', title: 'Coast map' },
    { url: 'https://www.birds.example/wetlands', title: 'Heron habitats' },
    { url: 'https://ferry.example/timetable' },
  ];
  await client.createTabSession({ title: 'Trip', note: 'For the weekend', links });

  expect(await findResults(client, query)).toMatchObject([{ snippet }]);
});

test('a match deep in a long text is inside a short snippet', async ({ client }) => {
  await client.createNote({ title: '', body: `${'📚'.repeat(999)}heron${'📚'.repeat(999)}` });

  const [result] = await findResults(client, 'heron');

  expect(result!.snippet).toMatch(/^…(📚){1,30}heron(📚){1,80}…$/u);
});

test('an older title match precedes a newer body match', async ({ client }) => {
  const titleMatch = buildNote({ title: 'Heron', createdAt: '2020-01-01T00:00:00.000Z' });
  await storeSyncedItems(client, [titleMatch, buildNote({ title: 'Other', body: 'heron' })]);

  expect(await findResults(client, 'heron')).toMatchObject([
    { title: 'Heron' },
    { title: 'Other' },
  ]);
});

test('text that an edit removed is not found', async ({ client }) => {
  const noteId = await client.createNote({ title: '', body: 'heron' });

  await client.updateItem(noteId, { body: 'egret' });

  expect(await findResults(client, 'heron')).toEqual([]);
});

test('a deleted item is not found', async ({ client }) => {
  const noteId = await client.createNote({ title: 'heron', body: '' });

  await client.deleteItems([noteId]);

  expect(await findResults(client, 'heron')).toEqual([]);
});

test("a purged item's text does not match the next item", async ({ client }) => {
  await client.purgeItems([await client.createNote({ title: 'heron', body: '' })]);

  await client.createNote({ title: 'egret', body: '' });

  expect(await findResults(client, 'heron')).toEqual([]);
});

test('type and context filters both apply', async ({ client }) => {
  const contextId = await client.createContext({ name: 'Birds', colour: 'teal' });
  const itemId = await client.createNote({ title: 'heron', body: '', contextId });
  await client.createNote({ title: 'heron', body: '' });
  await client.createBookmark({ title: 'heron', url: 'https://example.com', contextId });

  expect(await findResults(client, 'heron', { types: ['note'], contextId })).toMatchObject([
    { itemId },
  ]);
});

test('pages hold every match once', async ({ client }) => {
  const notes = Array.from({ length: SEARCH_PAGE_SIZE + 5 }, (_, index) =>
    buildNote(index % 2 ? { title: 'heron' } : { body: 'heron' }),
  );
  await storeSyncedItems(client, notes);

  const firstPage = await findResults(client, 'heron');
  const secondPage = await findResults(client, 'heron', { offset: SEARCH_PAGE_SIZE });

  const foundIds = [...firstPage, ...secondPage].map((result) => result.itemId);
  expect(foundIds.sort()).toEqual(notes.map((note) => note.id).sort());
});
