import { AxiosError, type AxiosAdapter } from 'axios';
import { describe, expect } from 'vitest';

import { FREE_ITEM_LIMIT, MAX_NOTE_BODY_LENGTH } from '../../common/limits';
import { listItems } from '../../src/database/itemQueries';
import { saveItems } from '../../src/database/itemStorage';
import { buildNote } from '../support/records';
import type { TestAccount } from '../support/testAccount';
import { sendRequest, type TestClient } from '../support/testClient';
import { syncInOrder, test } from './fixtures';
import { createSharedNote } from './sharedNote';

describe('past the free limit', () => {
  async function createOverLimitNote(account: TestAccount, client: TestClient) {
    const syncedNotes = Array.from({ length: FREE_ITEM_LIMIT }, () => buildNote());
    await account.pushItems(syncedNotes);
    const noteId = await client.createNote({ title: '', body: 'extra' });
    await syncInOrder(client);
    return { noteId, syncedId: syncedNotes[0]!.id };
  }

  test('an item stays local, and blocks no other', async ({ account, clientA }) => {
    const { noteId, syncedId } = await createOverLimitNote(account, clientA);

    await clientA.updateItem(syncedId, { body: 'edited' });
    await syncInOrder(clientA);

    expect(await clientA.getItem(noteId)).toMatchObject({ syncProblem: { kind: 'overLimit' } });
    expect(await clientA.getItem(syncedId)).toMatchObject({ syncState: 'synced' });
  });

  test('an item and its edits sync after an upgrade', async ({ account, clientA, clientB }) => {
    const { noteId } = await createOverLimitNote(account, clientA);
    await clientA.updateItem(noteId, { body: 'extra, edited' });
    await syncInOrder(clientA);

    await account.upgrade();
    await syncInOrder(clientA, clientB);

    expect(await clientB.getItem(noteId)).toMatchObject({ body: 'extra, edited' });
  });

  test('an item syncs when a deletion makes room', async ({ account, clientA }) => {
    const { noteId, syncedId } = await createOverLimitNote(account, clientA);

    await clientA.deleteItems([syncedId]);
    await syncInOrder(clientA);

    expect(await clientA.getItem(noteId)).toMatchObject({ syncState: 'synced' });
  });
});

describe('an invalid entry', () => {
  const longBody = 'x'.repeat(MAX_NOTE_BODY_LENGTH + 1);

  /** A proxy that refuses every request that holds marker. */
  function refuseAsTooLarge(marker: string): AxiosAdapter {
    return async (config) => {
      if (!String(config.data).includes(marker)) return sendRequest(config);
      const response = { status: 413, statusText: '', headers: {}, config, data: '' };
      throw new AxiosError('too large', undefined, config, null, response);
    };
  }

  test('from a 413 stays visible while the rest of its batch syncs', async ({ clientA }) => {
    for (const body of ['a', 'oversized', 'c']) await clientA.createNote({ title: '', body });

    await clientA.sync(refuseAsTooLarge('oversized'));

    const { rows } = await clientA.read(listItems);
    expect(rows.filter((row) => row.syncState !== 'synced')).toMatchObject([
      { preview: 'oversized', syncProblem: { error: { code: 'payload_too_large' } } },
    ]);
  });

  test('is cleared by a correction that was already queued', async ({ clientA, clientB }) => {
    const noteId = await createSharedNote(clientA, clientB);
    await clientA.updateItem(noteId, { body: 'oversized' });
    await clientA.library.syncLoop.syncNow();
    await clientA.updateItem(noteId, { body: 'short' });

    await clientA.sync(refuseAsTooLarge('oversized'));

    expect(await clientA.loadNotes()).toMatchObject([{ body: 'short' }]);
    expect(await clientA.listEntries()).toEqual([]);
  });

  test('for an item that the server has lost creates it again', async ({ clientA, clientB }) => {
    const note = buildNote({ body: 'start' });
    await clientA.library.database.write((transaction) => saveItems(transaction, [note]));

    await clientA.updateItem(note.id, { body: 'edited' });
    await syncInOrder(clientA, clientB);

    expect(await clientB.loadNotes()).toMatchObject([{ id: note.id, body: 'edited' }]);
  });

  test('for a new note is cleared by a corrected edit', async ({ clientA, clientB }) => {
    const noteId = await clientA.createNote({ title: '', body: longBody });
    await syncInOrder(clientA);

    await clientA.updateItem(noteId, { body: 'short' });
    await syncInOrder(clientA, clientB);

    expect(await clientB.loadNotes()).toMatchObject([{ body: 'short' }]);
  });

  test('for an edit is cleared without a conflict copy', async ({ clientA, clientB }) => {
    const noteId = await createSharedNote(clientA, clientB);
    await clientA.updateItem(noteId, { body: longBody });
    await syncInOrder(clientA);

    await clientA.updateItem(noteId, { body: 'short' });
    await syncInOrder(clientA, clientB);

    expect(await clientB.loadNotes()).toMatchObject([{ body: 'short' }]);
  });

  test('for concurrently added tabs is cleared by removing a tab', async ({ clientA, clientB }) => {
    const buildLink = (path: unknown) => ({ url: `https://example.com/${path}` });
    const links = Array.from({ length: 1_999 }, (_, index) => buildLink(index));
    const sessionId = await clientA.createTabSession({ title: '', links });
    await syncInOrder(clientA, clientB);
    await clientA.addTabs(sessionId, [buildLink('a')]);
    await clientB.addTabs(sessionId, [buildLink('b')]);
    await syncInOrder(clientA, clientB);
    expect(await clientB.getItem(sessionId)).toMatchObject({ syncProblem: { kind: 'invalid' } });

    await clientB.removeTab(sessionId, buildLink(0).url);
    await syncInOrder(clientB);

    expect(await clientB.getItem(sessionId)).toMatchObject({
      syncState: 'synced',
      tabs: expect.arrayContaining([expect.objectContaining(buildLink('b'))]),
    });
  });
});
