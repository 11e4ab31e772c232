import type { AxiosAdapter } from 'axios';
import { describe, expect } from 'vitest';

import { listConflictCopies, listItems } from '../../src/database/itemQueries';
import { getSyncProgress } from '../../src/database/syncState';
import { createMemoryDatabaseFiles } from '../support/nodeDatabase';
import { buildNote } from '../support/records';
import { HOUR_MS, sendRequest } from '../support/testClient';
import { syncInOrder, test } from './fixtures';
import { createSharedNote } from './sharedNote';

/** Runs write once, after the server answered a pull and before the client receives that answer. */
function writeDuringPull(write: () => Promise<unknown>): AxiosAdapter {
  let hasWritten = false;
  return async (config) => {
    const response = await sendRequest(config);
    if (!hasWritten) await write();
    hasWritten = true;
    return response;
  };
}

describe('a pull', () => {
  test('keeps an unsynced edit, and takes the other fields', async ({ clientA, clientB }) => {
    const noteId = await createSharedNote(clientA, clientB);
    await clientA.updateItem(noteId, { title: 'from A' });
    await syncInOrder(clientA);

    await clientB.sync(writeDuringPull(() => clientB.updateItem(noteId, { body: 'typed' })));

    expect(await clientB.getItem(noteId)).toMatchObject({ title: 'from A', body: 'typed' });
  });

  test('keeps an unsynced setting', async ({ clientA }) => {
    await clientA.sync(writeDuringPull(() => clientA.updateAccount({ chatFullTextSync: false })));

    expect(await clientA.getAccount()).toMatchObject({ chatFullTextSync: false });
  });

  test('that fails to be stored is repeated', async ({ account, clientA }) => {
    await account.pushItems([buildNote()]);
    const renameTable = (from: string, to: string) =>
      clientA.read((sql) => sql.execute(`ALTER TABLE ${from} RENAME TO ${to}`));
    await renameTable('ask_queries', 'hidden');
    expect(await clientA.sync()).toMatchObject({ failure: 'error' });
    await renameTable('hidden', 'ask_queries');

    await syncInOrder(clientA);

    expect(await clientA.loadNotes()).toHaveLength(1);
  });

  test('with no changes notifies nobody', async ({ clientA }) => {
    await syncInOrder(clientA);
    const changes: unknown[] = [];
    clientA.library.database.subscribe((change) => changes.push(change));

    await syncInOrder(clientA);

    expect(changes).toEqual([]);
  });
});

describe('a conflict', () => {
  test('arises from an editor that was open during a pull', async ({ clientA, clientB }) => {
    const noteId = await createSharedNote(clientA, clientB);
    await clientA.updateItem(noteId, { body: 'from A' });
    await syncInOrder(clientA, clientB);

    await clientB.updateItem(noteId, { body: 'from B' }, { body: 'start' });
    await syncInOrder(clientB);

    expect(await clientB.read(listConflictCopies)).toMatchObject([{ preview: 'from A' }]);
  });

  test('keeps an edit of a note that was purged under the editor', async ({ clientA, clientB }) => {
    const noteId = await createSharedNote(clientA, clientB);
    await clientA.purgeItems([noteId]);
    await syncInOrder(clientA, clientB);

    await clientB.updateItem(noteId, { body: 'still typing' }, { body: 'start' });
    await syncInOrder(clientB);

    expect(await clientB.loadNotes()).toMatchObject([{ body: 'still typing' }]);
  });

  test.for([
    ['original', ['from B']],
    ['copy', ['from A']],
    ['both', ['from A', 'from B']],
  ] as const)('resolved with %s leaves %j', async ([choice, expected], { clientA, clientB }) => {
    const noteId = await createSharedNote(clientA, clientB);
    await clientA.updateItem(noteId, { body: 'from A' });
    await clientB.updateItem(noteId, { body: 'from B' });
    await syncInOrder(clientA, clientB);
    const [copy] = await clientB.read(listConflictCopies);

    await clientB.resolveConflict(copy!.id, choice);
    await syncInOrder(clientB, clientA);

    const { rows } = await clientA.read(listItems);
    expect(rows.map((row) => row.preview).sort()).toEqual(expected);
    expect(await clientA.read(listConflictCopies)).toEqual([]);
  });

  test('does not arise when a slow clock deletes an item', async ({ clientA, clientB }) => {
    const noteId = await createSharedNote(clientA, clientB);
    await clientA.updateItem(noteId, { body: 'edited' });
    await syncInOrder(clientA, clientB);
    clientB.environment.clockOffsetMs = -HOUR_MS;

    await clientB.deleteItems([noteId]);
    await syncInOrder(clientB, clientA);

    expect((await clientA.read(listItems)).rows).toEqual([]);
  });
});

describe('contexts', () => {
  test('of one name merge, and the old id still filters', async ({ clientA, clientB }) => {
    const contextId = await clientA.createContext({ name: 'Work', colour: 'teal' });
    const aliasId = await clientB.createContext({ name: 'work', colour: 'teal' });
    await clientB.createNote({ title: '', body: '', contextId: aliasId });

    await syncInOrder(clientA, clientB);

    const { rows } = await clientB.read((sql) => listItems(sql, { contextId: aliasId }));
    expect(await clientB.listContexts()).toMatchObject([{ id: contextId }]);
    expect(rows).toMatchObject([{ contextId }]);
  });

  test('keep their items when the server refuses a deletion', async ({ clientA, clientB }) => {
    const contextId = await clientA.createContext({ name: 'Work', colour: 'teal' });
    const noteId = await clientA.createNote({ title: '', body: '', contextId });
    await syncInOrder(clientA, clientB);
    await clientA.updateContext(contextId, { isExcludedFromAi: true });
    await clientB.deleteContext(contextId);

    await syncInOrder(clientA, clientB);

    expect(await clientB.getItem(noteId)).toMatchObject({ contextId });
  });
});

describe('the account', () => {
  test('gets no consent later from an attempt made offline', async ({ clientA }) => {
    await expect(clientA.grantAiConsent()).rejects.toMatchObject({ code: 'unreachable' });

    await syncInOrder(clientA);

    expect(await clientA.getAccount()).toMatchObject({ aiConsent: false });
  });

  test('keeps consent that follows an unsynced withdrawal', async ({ clientA }) => {
    await clientA.updateAccount({ aiConsent: false });
    await clientA.library.syncLoop.syncNow();
    clientA.environment.adapter = sendRequest;

    await clientA.grantAiConsent();
    await syncInOrder(clientA);

    expect(await clientA.getAccount()).toMatchObject({ aiConsent: true });
  });

  test('keeps unsynced items through a 401 until the next sign-in', async ({ account }) => {
    const databaseFiles = createMemoryDatabaseFiles();
    const client = await account.createClient({ databaseFiles });
    const noteId = await client.createNote({ title: '', body: 'unsynced' });
    await account.api.delete('/auth/sessions/current');
    expect(await client.sync()).toMatchObject({ failure: 'unauthorized' });
    expect(await client.read(getSyncProgress)).toMatchObject({ unsyncedCount: 1 });
    await client.library.close();

    const signIn = await account.signInAgain();
    const reopenedClient = await account.createClient({ databaseFiles, signIn });
    await syncInOrder(reopenedClient);

    expect(await reopenedClient.getItem(noteId)).toMatchObject({ syncState: 'synced' });
  });

  test('is reported as deleted after its deletion', async ({ account, clientA }) => {
    await account.api.delete('/account');

    expect(await clientA.sync()).toMatchObject({ failure: 'accountDeleted' });
  });
});
