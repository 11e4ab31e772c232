import type { Mutation, PullResponse } from '../../common/api/types';
import type { PushOutcome, SyncStore } from '../../common/sync/store';
import {
  patchState,
  readState,
  runTransaction,
  type Database,
  type QueuedEntry,
  type Transaction,
} from './database';
import { removeEntry } from './outbox';
import { saveAccount, saveContext, saveItem, saveResultRecord } from './records';

async function updateEntry(
  transaction: Transaction,
  mutationId: string,
  changes: Partial<QueuedEntry>,
): Promise<void> {
  const cursor = await transaction.objectStore('outbox').index('mutationId').openCursor(mutationId);
  await cursor?.update({ ...cursor.value, ...changes });
}

async function markEntriesSent(
  transaction: Transaction,
  mutationIds: string[],
): Promise<Mutation[]> {
  const mutations: Mutation[] = [];
  for (const mutationId of mutationIds) {
    const mutation = await transaction.objectStore('mutations').get(mutationId);
    if (!mutation) continue;
    await updateEntry(transaction, mutationId, { state: 'sent' });
    mutations.push(mutation);
  }
  return mutations;
}

async function savePushOutcomes(transaction: Transaction, outcomes: PushOutcome[]): Promise<void> {
  for (const { entry, remainingEntry, record } of outcomes) {
    if (remainingEntry) {
      const { state, error } = remainingEntry;
      await updateEntry(transaction, entry.mutationId, { state, error });
    } else {
      await removeEntry(transaction, entry.mutationId);
    }
    await saveResultRecord(transaction, record);
  }
}

async function savePullPage(transaction: Transaction, page: PullResponse): Promise<void> {
  const previousState = await patchState(transaction, () => ({ cursor: page.cursor }));
  // A server that was restored from a backup starts again from 0, and may lack stored records.
  if (page.cursor < previousState.cursor) {
    const storeNames = ['items', 'contexts', 'captures'] as const;
    await Promise.all(storeNames.map((name) => transaction.objectStore(name).clear()));
  }
  await Promise.all([
    ...page.items.map((item) => saveItem(transaction, item)),
    ...page.contexts.map((context) => saveContext(transaction, context)),
    ...page.purgedIds.map((itemId) => transaction.objectStore('items').delete(itemId)),
  ]);
  await saveAccount(transaction, page.account);
}

/**
 * Unlike the app's store, this one does not replay the outbox on a record. Closing a tab relies on
 * the stored items being exactly what the server holds.
 */
export function createSyncStore(database: Database): SyncStore {
  return {
    listOutboxEntries: () => database.getAll('outbox'),
    markEntriesSent: (mutationIds) =>
      runTransaction(database, (transaction) => markEntriesSent(transaction, mutationIds)),
    savePushOutcomes: (outcomes) =>
      runTransaction(database, (transaction) => savePushOutcomes(transaction, outcomes)),
    getCursor: async () => (await readState(database)).cursor,
    savePullPage: (page) =>
      runTransaction(database, (transaction) => savePullPage(transaction, page)),
  };
}
