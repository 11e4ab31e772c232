import { expect } from 'vitest';

import type { TabSession } from '../../common/api/types';
import {
  MAX_NOTE_BODY_LENGTH,
  MAX_TAB_COUNT,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from '../../common/limits';
import { migrateDatabase } from '../../src/database/migrations';
import { loadEntries } from '../../src/database/outbox';
import { createMemoryDatabaseFiles } from '../support/nodeDatabase';
import { buildAccount, buildNote } from '../support/records';
import { createTestClient, DAY_MS, dropRequest, type TestClient } from '../support/testClient';
import { storeSyncedItems, test } from './fixtures';

async function loadMutations(client: TestClient, recordId: string) {
  const entries = await client.read((sql) => loadEntries(sql, [recordId]));
  return entries.map((entry) => entry.mutation);
}

async function storeSyncedNote(client: TestClient, fields = {}) {
  const note = buildNote({ title: 'Title', body: 'a', ...fields });
  await storeSyncedItems(client, [note]);
  return note.id;
}

test('a write that fails leaves neither record nor outbox entry', async ({ client }) => {
  await client.read((sql) => sql.execute('DROP TABLE search_index'));

  await expect(client.createNote({ title: '', body: 'a' })).rejects.toThrow();

  expect([await client.loadItems(), await client.listEntries()]).toEqual([[], []]);
});

test('unsent autosaves merge into one entry with the first base', async ({ client }) => {
  const noteId = await storeSyncedNote(client);

  await client.updateItem(noteId, { body: 'ab' }, { body: 'a' });
  await client.updateItem(noteId, { body: 'abc' }, { body: 'ab' });

  expect(await loadMutations(client, noteId)).toMatchObject([
    { baseValues: { body: 'a' }, changes: { body: 'abc' } },
  ]);
});

test('a sent entry is not changed by a later autosave', async ({ client }) => {
  const noteId = await storeSyncedNote(client);
  await client.updateItem(noteId, { body: 'ab' });
  await client.sync(dropRequest);
  const [sentMutation] = await loadMutations(client, noteId);

  await client.updateItem(noteId, { body: 'abc' });

  expect(await loadMutations(client, noteId)).toMatchObject([
    sentMutation,
    { changes: { body: 'abc' } },
  ]);
});

test('saves from two editors with the same base stay separate', async ({ client }) => {
  const noteId = await storeSyncedNote(client);

  await client.updateItem(noteId, { body: 'a first' }, { body: 'a' });
  await client.updateItem(noteId, { body: 'a second' }, { body: 'a' });

  expect(await loadMutations(client, noteId)).toHaveLength(2);
});

test('a field that the editor did not change is not sent', async ({ client }) => {
  const noteId = await storeSyncedNote(client, { title: 'Renamed elsewhere' });

  await client.updateItem(noteId, { title: 'Title', body: 'ab' }, { title: 'Title', body: 'a' });

  expect(await client.getItem(noteId)).toMatchObject({ title: 'Renamed elsewhere', body: 'ab' });
});

test('creating with the same id again changes nothing', async ({ client }) => {
  const id = await client.createNote({ title: '', body: 'first' });

  await client.createNote({ id, title: '', body: 'second' });

  expect(await client.loadNotes()).toMatchObject([{ body: 'first' }]);
});

test.for([
  ['title_too_long', { title: 'x'.repeat(201) }],
  ['note_too_long', { body: 'x'.repeat(MAX_NOTE_BODY_LENGTH + 1) }],
] as const)(
  'text past its limit is stored, with the reason %s',
  async ([code, changes], { client }) => {
    const noteId = await storeSyncedNote(client);

    await client.updateItem(noteId, changes);

    expect(await client.getItem(noteId)).toMatchObject({
      ...changes,
      syncProblem: { kind: 'invalid', error: { code } },
    });
  },
);

test('one edit corrects two fields that were past their limits', async ({ client }) => {
  const noteId = await storeSyncedNote(client);
  await client.updateItem(noteId, { title: 'x'.repeat(MAX_TITLE_LENGTH + 1) });
  await client.updateItem(noteId, { body: 'x'.repeat(MAX_NOTE_BODY_LENGTH + 1) });

  await client.updateItem(noteId, { title: 'Short', body: 'b' });

  expect(await loadMutations(client, noteId)).toMatchObject([
    { baseValues: { title: 'Title', body: 'a' }, changes: { title: 'Short', body: 'b' } },
  ]);
});

test('limits count code points', async ({ client }) => {
  const noteId = await client.createNote({ title: '📚'.repeat(200), body: '' });

  expect(await client.getItem(noteId)).toMatchObject({ syncProblem: null });
});

test.for([
  ['invalid_url', 'javascript:alert(1)'],
  ['url_too_long', `https://example.com/${'x'.repeat(MAX_URL_LENGTH)}`],
] as const)('a bookmark is refused with %s', async ([code, url], { client }) => {
  await expect(client.createBookmark({ title: '', url })).rejects.toMatchObject({ code });
});

test('a restored tab returns to its position', async ({ client }) => {
  const links = ['a', 'b', 'c'].map((path) => ({ url: `https://example.com/${path}` }));
  const sessionId = await client.createTabSession({ title: '', links });
  const { tabs } = (await client.getItem(sessionId)) as TabSession;
  await client.removeTab(sessionId, tabs[1]!.url);

  await client.restoreTab(sessionId, tabs[1]!);

  expect(await client.getItem(sessionId)).toMatchObject({ tabs });
});

test('adding a tab to a full session names the limit', async ({ client }) => {
  const links = Array.from({ length: MAX_TAB_COUNT }, (_, index) => ({
    url: `https://example.com/${index}`,
  }));
  const sessionId = await client.createTabSession({ title: '', links });

  const addition = client.addTabs(sessionId, [{ url: 'https://example.com/extra' }]);

  await expect(addition).rejects.toMatchObject({ code: 'too_many_tabs', limit: MAX_TAB_COUNT });
});

test.for([
  ['empty_context_name', '  '],
  ['context_name_too_long', 'x'.repeat(41)],
  ['duplicate_context_name', ' WORK '],
] as const)('a context is refused with %s', async ([code, name], { client }) => {
  await client.createContext({ name: 'Work', colour: 'teal' });

  await expect(client.createContext({ name, colour: 'teal' })).rejects.toMatchObject({ code });
});

test("a deleted context's items show no context", async ({ client }) => {
  const contextId = await client.createContext({ name: 'Work', colour: 'teal' });
  const noteId = await client.createNote({ title: '', body: '', contextId });

  await client.deleteContext(contextId);

  expect(await client.getItem(noteId)).toMatchObject({ contextId: null, deletedAt: null });
});

test('only items past 30 days in Trash are purged', async ({ client }) => {
  const [expiredId] = await Promise.all(
    [31, 29].map((dayCount) =>
      storeSyncedNote(client, {
        deletedAt: new Date(Date.now() - dayCount * DAY_MS).toISOString(),
      }),
    ),
  );
  const purgedIds: string[] = [];
  client.library.database.subscribe((change) => purgedIds.push(...change.purgedItemIds));

  await client.purgeExpiredItems();

  expect(purgedIds).toEqual([expiredId]);
});

test('an expired item with unsynced changes is not purged', async ({ client }) => {
  await client.deleteItems([await client.createNote({ title: '', body: 'only copy' })]);
  client.environment.clockOffsetMs = 31 * DAY_MS;

  await client.purgeExpiredItems();

  expect(await client.loadNotes()).toMatchObject([{ body: 'only copy' }]);
});

test('purging an item that never synced leaves none of its text in the outbox', async ({
  client,
}) => {
  const noteId = await client.createNote({ title: '', body: 'secret' });

  await client.purgeItems([noteId]);

  expect(await loadMutations(client, noteId)).toMatchObject([{ kind: 'purgeItem' }]);
});

test('each account has its own database', async () => {
  const databaseFiles = createMemoryDatabaseFiles();
  const firstClient = await createTestClient({ databaseFiles });
  await firstClient.createNote({ title: '', body: 'private' });
  await firstClient.library.close();

  const signIn = { token: '', account: buildAccount({ id: 'other' }) };
  const secondClient = await createTestClient({ databaseFiles, signIn });

  expect([await secondClient.loadItems(), await secondClient.listEntries()]).toEqual([[], []]);
});

test('an erased library opens empty', async () => {
  const databaseFiles = createMemoryDatabaseFiles();
  const client = await createTestClient({ databaseFiles });
  await client.createNote({ title: '', body: '' });

  await client.library.erase();

  expect(await (await createTestClient({ databaseFiles })).loadItems()).toEqual([]);
});

test('a database from a newer app version is refused', async ({ client }) => {
  await client.read((sql) => sql.execute('PRAGMA user_version = 99'));

  await expect(migrateDatabase(client.library.database)).rejects.toThrow('user_version=99');
});
