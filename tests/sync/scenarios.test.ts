import { createHash } from 'node:crypto';

import { expect } from 'vitest';

import { listenToSyncEvents } from '../../src/api/syncEvents';
import { listConflictCopies, listItems } from '../../src/database/itemQueries';
import { searchItems } from '../../src/database/search';
import { buildChat, buildTurns } from '../support/records';
import { DAY_MS, dropResponse, HOUR_MS, sendRequest } from '../support/testClient';
import { syncInOrder, test } from './fixtures';

const buildLink = (path: string) => ({ url: `https://example.com/${path}` });

test('check 9: an offline note is local, then syncs to another device', async ({
  clientA,
  clientB,
}) => {
  const noteId = await clientA.createNote({ title: 'Flight', body: 'written offline' });
  expect(await clientA.getItem(noteId)).toMatchObject({ syncState: 'local' });

  await syncInOrder(clientA, clientB);

  expect(await clientA.getItem(noteId)).toMatchObject({ syncState: 'synced' });
  expect(await clientB.getItem(noteId)).toMatchObject({ body: 'written offline' });
});

test('S1: a new client receives 3 sessions and deletes none', async ({ clientA, clientB }) => {
  for (const title of ['a', 'b', 'c'])
    await clientA.createTabSession({ title, links: [buildLink(title)] });

  await syncInOrder(clientA, clientB, clientA);

  expect((await clientA.read(listItems)).rows).toHaveLength(3);
  expect(await clientB.loadItems()).toEqual(await clientA.loadItems());
});

test('S2: an item purged while a client was away for 31 days is not recreated', async ({
  clientA,
  clientB,
}) => {
  const noteId = await clientA.createNote({ title: '', body: 'old' });
  await syncInOrder(clientA, clientB);
  await clientA.purgeItems([noteId]);
  await syncInOrder(clientA);
  clientB.environment.clockOffsetMs = 31 * DAY_MS;

  await syncInOrder(clientB, clientA);

  expect([await clientA.loadItems(), await clientB.loadItems()]).toEqual([[], []]);
});

test('S3: an edit that follows one from a fast clock wins without a copy', async ({
  clientA,
  clientB,
}) => {
  clientA.environment.clockOffsetMs = HOUR_MS;
  const noteId = await clientA.createNote({ title: '', body: 'start' });
  await syncInOrder(clientA);
  await clientA.updateItem(noteId, { body: 'from A' });
  await syncInOrder(clientA, clientB);
  await clientB.updateItem(noteId, { body: 'from B' });

  for (let round = 0; round < 5; round += 1) await syncInOrder(clientB, clientA);

  expect(await clientA.loadNotes()).toMatchObject([{ body: 'from B' }]);
});

test('S4: concurrent edits keep both bodies and both tabs', async ({ clientA, clientB }) => {
  const noteId = await clientA.createNote({ title: '', body: 'start' });
  const sessionId = await clientA.createTabSession({ title: '', links: [] });
  await syncInOrder(clientA, clientB);
  await clientA.updateItem(noteId, { body: 'from A' });
  await clientA.addTabs(sessionId, [buildLink('a')]);
  await clientB.updateItem(noteId, { body: 'from B' });
  await clientB.addTabs(sessionId, [buildLink('b')]);

  await syncInOrder(clientA, clientB, clientA);

  expect((await clientA.loadNotes()).map((note) => note.body).sort()).toEqual(['from A', 'from B']);
  expect(await clientA.getItem(sessionId)).toMatchObject({
    tabs: [buildLink('a'), buildLink('b')],
  });
  expect(await clientA.read(listConflictCopies)).toMatchObject([{ syncState: 'conflict' }]);
});

test('S5: typing after a lost response gives the latest text and no copy', async ({
  clientA,
  clientB,
}) => {
  const noteId = await clientA.createNote({ title: '', body: 'a' });
  await clientA.sync(dropResponse);
  await clientA.updateItem(noteId, { body: 'ab' }, { body: 'a' });
  await syncInOrder(clientA);
  await clientA.updateItem(noteId, { body: 'abc' }, { body: 'ab' });
  await clientA.sync(dropResponse);
  await clientA.updateItem(noteId, { body: 'abcd' }, { body: 'abc' });

  await syncInOrder(clientA, clientB);

  expect(await clientB.loadNotes()).toMatchObject([{ body: 'abcd' }]);
});

test('S6: NUL and half an emoji in one of 3 items block none', async ({ clientA, clientB }) => {
  for (const body of ['a', 'b\0\ud83d!', 'c']) await clientA.createNote({ title: body, body });

  await syncInOrder(clientA, clientB);

  expect((await clientB.loadNotes()).map((note) => note.body).sort()).toEqual(['a', 'b!', 'c']);
});

test('S7: the last word of a chat of 40,000 hashes is found', async ({ account, clientA }) => {
  const hashes = Array.from({ length: 40_000 }, (_, index) =>
    createHash('md5').update(String(index)).digest('hex'),
  );
  await account.pushItems([buildChat({ turns: buildTurns([`${hashes.join(' ')} zebrafish`]) })]);

  await syncInOrder(clientA);

  const { results } = await clientA.read((sql) => searchItems(sql, { query: 'zebrafish' }));
  expect(results).toMatchObject([{ turnId: 'turn-0' }]);
});

test('a write reaches a listening device with no further call', async ({
  baseUrl,
  account,
  clientA,
  clientB,
  onTestFinished,
}) => {
  clientA.environment.adapter = sendRequest;
  clientB.environment.adapter = sendRequest;
  const { syncLoop } = clientB.library;
  const { token } = account.signIn;
  const initialSync = new Promise((resolve) => {
    const onChange = () => void syncLoop.syncNow().then(resolve);
    onTestFinished(listenToSyncEvents({ fetch, baseUrl, token, onChange }));
  });
  await initialSync;

  await clientA.createNote({ title: '', body: 'live' });

  await expect.poll(clientB.loadNotes, { timeout: 30_000 }).toMatchObject([{ body: 'live' }]);
});

test('a purge queued offline does not destroy a tab that another device added', async ({
  clientA,
  clientB,
}) => {
  const itemId = await clientA.createTabSession({
    title: 'Research',
    links: [{ url: 'https://a.example/' }],
  });
  await syncInOrder(clientA, clientB);
  await clientB.addTabs(itemId, [{ url: 'https://b.example/' }]);
  await clientB.sync();

  await clientA.purgeItems([itemId]);
  await clientA.sync();

  expect(await clientA.loadItems()).toMatchObject([{ tabs: [{}, { url: 'https://b.example/' }] }]);
});
