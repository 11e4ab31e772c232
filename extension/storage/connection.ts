import type { ApiClient } from '../../common/api/client';
import type { Account } from '../../common/api/types';
import { SyncLoop, type SyncFailure } from '../../common/sync/loop';
import type { SyncStore } from '../../common/sync/store';
import { runTransaction, updateState, type Database } from './database';
import { hasCaptureEntry } from './outbox';
import { saveAccount } from './records';
import { createSyncStore } from './syncStore';

/** One account's database, and the means to sync it. */
export interface Connection {
  database: Database;
  api: ApiClient;
  /** Pushes and pulls. Resolves with null on success, and never rejects. */
  sync(): Promise<SyncFailure | null>;
  stop(): Promise<void>;
}

export async function refreshAccount({
  api,
  database,
}: Pick<Connection, 'api' | 'database'>): Promise<Account> {
  const { data: account } = await api.get<Account>('/account');
  await runTransaction(database, (transaction) => saveAccount(transaction, account));
  return account;
}

/**
 * The loop pushes before it pulls, so it would learn too late that full-text sync was switched off
 * in the app. This store reads the account first, which strips the queued chats.
 */
function createGuardedStore(database: Database, api: ApiClient): SyncStore {
  const store = createSyncStore(database);
  return {
    ...store,
    async markEntriesSent(mutationIds) {
      if (await hasCaptureEntry(database, mutationIds)) await refreshAccount({ api, database });
      return store.markEntriesSent(mutationIds);
    },
  };
}

export function createConnection(
  database: Database,
  api: ApiClient,
  onFailure: (failure: SyncFailure) => void,
): Connection {
  const loop = new SyncLoop({ api, store: createGuardedStore(database, api) });
  let lastStatusWrite = Promise.resolve();
  const unsubscribe = loop.subscribe(() => {
    const { isSyncing, failure } = loop.getStatus();
    if (isSyncing) return;
    lastStatusWrite = updateState(database, { syncFailure: failure });
    if (failure) onFailure(failure);
  });

  let isStopped = false;
  return {
    database,
    api,
    async sync() {
      const { failure } = await loop.syncNow();
      await lastStatusWrite;
      // A stopped loop keeps its last status, which is no proof that the server answered.
      return isStopped ? (failure ?? 'unauthorized') : failure;
    },
    async stop() {
      isStopped = true;
      unsubscribe();
      await loop.stop();
    },
  };
}
