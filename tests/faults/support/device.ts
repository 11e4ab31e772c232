import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../../common/api/client';
import type { SyncFailure } from '../../../common/sync/loop';
import { pullPage } from '../../../common/sync/requests';
import { streamAnswer } from '../../../src/api/answerStream';
import { listenToSyncEvents } from '../../../src/api/syncEvents';
import { getItem } from '../../../src/database/itemQueries';
import { openLibrary } from '../../../src/database/library';
import { getSyncProgress } from '../../../src/database/syncState';
import { createMemoryDatabaseFiles } from '../../support/nodeDatabase';
import type { Deployment } from './deployment';
import { waitUntil } from './processes';

const QUESTION = 'Which vendors did I shortlist?';

/**
 * Opens a new account in the app's real client: SQLite, the sync loop with its timers, and the
 * event listener. The account has one synced note, which answers QUESTION. With two replicas, its
 * requests go to one and its event stream to the other.
 */
export async function openDevice(
  { devApi, replicas }: Deployment,
  { creditCount = 20, replicaIndex = 0 } = {},
) {
  const email = `${randomUUID()}@example.com`;
  const { token, account } = await devApi.signIn(email);
  await devApi.updateAccount(email, { aiConsent: true, monthlyCredits: creditCount });
  const baseUrl = replicas[replicaIndex % replicas.length].url;
  const api = createApiClient({ baseUrl, token });
  const library = await openLibrary({
    databaseFiles: createMemoryDatabaseFiles(),
    api,
    account,
    createId: randomUUID,
  });
  const { actions, database, syncLoop } = library;

  const syncFailures = new Set<SyncFailure>();
  syncLoop.subscribe(() => {
    const { failure } = syncLoop.getStatus();
    if (failure) syncFailures.add(failure);
  });
  let streamCount = 0;
  const stopListening = listenToSyncEvents({
    fetch: (url, init) => {
      streamCount += 1;
      return fetch(url, init);
    },
    baseUrl: replicas[(replicaIndex + 1) % replicas.length].url,
    token,
    onChange: syncLoop.syncNow,
  });

  /** Only observes: the client has to recover by itself. */
  const waitUntilSynced = () =>
    waitUntil(async () => {
      const { unsyncedCount } = await database.read(getSyncProgress);
      const { isSyncing, failure } = syncLoop.getStatus();
      return unsyncedCount === 0 && !isSyncing && failure === null;
    });

  const sourceNoteId = await actions.createNote({ title: 'Vendor shortlist', body: 'Contoso' });
  await waitUntilSynced();

  return {
    api,
    baseUrl,
    token,
    library,
    actions,
    creditCount,
    sourceNoteId,
    /** Every failure that the sync status has reported. */
    syncFailures,
    getStreamCount: () => streamCount,
    waitUntilSynced,
    waitUntilOffline: () => waitUntil(() => syncLoop.getStatus().failure === 'offline'),
    getItem: (itemId: string) => database.read((sql) => getItem(sql, itemId)),
    /** Reads the account from the server. No run writes more than one page. */
    pullAll: () => pullPage(api, 0, { timeout: 60_000 }),
    ask: ({ askId = randomUUID(), onText = (_text: string) => undefined } = {}) =>
      streamAnswer(
        { path: '/ask', body: { askId, question: QUESTION, aiConsent: true } },
        { fetch, baseUrl, token, onText },
      ),
    async close() {
      stopListening();
      await library.close();
    },
  };
}

export type Device = Awaited<ReturnType<typeof openDevice>>;
