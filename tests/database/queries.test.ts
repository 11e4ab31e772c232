import { expect } from 'vitest';

import { listContextsWithItemCounts } from '../../src/database/contexts';
import { getDeviceState, setDeviceState } from '../../src/database/deviceState';
import {
  findBookmarkByUrl,
  getItem,
  listItemIds,
  listItems,
  listTrash,
} from '../../src/database/itemQueries';
import { PAGE_SIZE } from '../../src/database/paging';
import { findTurnPageStart, getTurnPage } from '../../src/database/turns';
import { NO_CONTEXT_ID } from '../../src/database/types';
import { buildChat, buildNote, buildTurns } from '../support/records';
import { storeSyncedItems, test } from './fixtures';

test('pages hold items of equal time once each', async ({ client }) => {
  const createdAt = '2026-01-01T00:00:00.000Z';
  const notes = Array.from({ length: PAGE_SIZE + 3 }, () => buildNote({ createdAt }));
  await storeSyncedItems(client, notes);

  const firstPage = await client.read(listItems);
  const lastPage = await client.read((sql) => listItems(sql, {}, firstPage.nextCursor!));

  const listedIds = [...firstPage.rows, ...lastPage.rows].map((row) => row.id);
  expect(listedIds.sort()).toEqual(notes.map((note) => note.id).sort());
  expect(lastPage.nextCursor).toBeNull();
});

test('an old chat that was continued is listed first', async ({ client }) => {
  await storeSyncedItems(client, [
    buildNote({ createdAt: '2026-02-01T00:00:00.000Z' }),
    buildChat({ createdAt: '2026-01-01T00:00:00.000Z', sourceUpdatedAt: '2026-03-01T00:00:00Z' }),
  ]);

  expect((await client.read(listItems)).rows).toMatchObject([{ type: 'chat' }, { type: 'note' }]);
});

test('the list filters by type and context', async ({ client }) => {
  const contextId = await client.createContext({ name: 'Work', colour: 'teal' });
  const id = await client.createNote({ title: '', body: '', contextId });
  await client.createNote({ title: '', body: '' });
  await client.createBookmark({ title: '', url: 'https://example.com', contextId });

  const { rows } = await client.read((sql) => listItems(sql, { type: 'note', contextId }));

  expect(rows).toMatchObject([{ id }]);
});

test("a chat's row previews its first answer as plain text", async ({ client }) => {
  await storeSyncedItems(client, [
    buildChat({ turns: buildTurns(['Which\nplan?', '**This**\none']) }),
  ]);

  expect((await client.read(listItems)).rows).toMatchObject([
    { preview: 'This one', turnCount: 2, site: 'chatgpt', syncState: 'synced' },
  ]);
});

test('a deleted item is listed in Trash only', async ({ client }) => {
  const id = await client.createNote({ title: '', body: '' });

  await client.deleteItems([id]);

  expect((await client.read(listItems)).rows).toEqual([]);
  expect((await client.read(listTrash)).rows).toMatchObject([{ id }]);
});

test('a chat opens at the page of a given turn', async ({ client }) => {
  const chat = buildChat({ turns: buildTurns(Array(2_000).fill('text')) });
  await storeSyncedItems(client, [chat]);

  const page = await client.read(async (sql) =>
    getTurnPage(sql, chat.id, await findTurnPageStart(sql, chat.id, 'turn-1234')),
  );

  expect(page.turns).toContainEqual(chat.turns[1234]);
});

test.for([
  ['shorter', ['a']],
  ['edited', ['a', 'x', 'c']],
] as const)('a %s recapture replaces the stored turns', async ([, texts], { client }) => {
  const chat = buildChat({ turns: buildTurns(['a', 'b', 'c']) });
  await storeSyncedItems(client, [chat]);
  const turns = buildTurns([...texts]);

  await storeSyncedItems(client, [{ ...chat, turns }]);

  expect((await client.read((sql) => getTurnPage(sql, chat.id, 0))).turns).toEqual(turns);
});

test("a context's count leaves out Trash", async ({ client }) => {
  const contextId = await client.createContext({ name: 'Work', colour: 'teal' });
  await client.createNote({ title: '', body: '', contextId });
  await client.deleteItems([await client.createNote({ title: '', body: '', contextId })]);

  expect(await client.read(listContextsWithItemCounts)).toMatchObject([{ itemCount: 1 }]);
});

test('a bookmark is found by another URL of its page', async ({ client }) => {
  const id = await client.createBookmark({ title: '', url: 'https://example.com/a' });

  const found = await client.read((sql) =>
    findBookmarkByUrl(sql, 'https://example.com/a/?utm_id=1'),
  );

  expect(found).toMatchObject({ id });
});

test('device state is stored without an outbox entry', async ({ client }) => {
  await client.library.database.write((sql) => setDeviceState(sql, 'searches', ['heron']));

  expect(await client.read((sql) => getDeviceState(sql, 'searches'))).toEqual(['heron']);
  expect(await client.listEntries()).toEqual([]);
});

test('the "No context" filter lists only the items that are in no context', async ({ client }) => {
  const contextId = await client.createContext({ name: 'Work', colour: 'teal' });
  await client.createNote({ title: '', body: '', contextId });
  const id = await client.createNote({ title: '', body: '' });

  const { rows } = await client.read((sql) => listItems(sql, { contextId: NO_CONTEXT_ID }));

  expect(rows).toMatchObject([{ id }]);
});

test('listItemIds returns the matching items of every page', async ({ client }) => {
  const notes = Array.from({ length: PAGE_SIZE + 3 }, () => buildNote());
  await storeSyncedItems(client, [...notes, buildChat()]);

  const ids = await client.read((sql) => listItemIds(sql, { type: 'note' }));

  expect(ids.sort()).toEqual(notes.map((note) => note.id).sort());
});

test('getItem returns the context of the item', async ({ client }) => {
  const contextId = await client.createContext({ name: 'Work', colour: 'teal' });
  const id = await client.createNote({ title: '', body: '', contextId });

  expect(await client.read((sql) => getItem(sql, id))).toMatchObject({ contextId });
});
