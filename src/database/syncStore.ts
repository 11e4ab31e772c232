import type { Context, Item, PullResponse } from '../../common/api/types';
import type { OutboxEntry } from '../../common/sync/outbox';
import { replayContextMutations, replayItemMutations } from '../../common/sync/replay';
import type { PushOutcome, SyncStore } from '../../common/sync/store';
import type { SqlExecutor } from '../services/database';
import { removeAskQueries, saveAskQueries } from './askQueries';
import { resolveContextAliases, saveContext, saveContextAlias } from './contexts';
import type { Database, Transaction } from './database';
import { enqueueMutation, requeuePendingEntries } from './enqueue';
import { loadItem, removeItems, saveItems } from './itemStorage';
import {
  deleteEntries,
  listEntries,
  loadEntries,
  loadMutationsByRecord,
  markEntriesSent,
  updateEntryState,
} from './outbox';
import { getSyncState, saveAccount, saveCursor } from './syncState';

async function saveServerItems(sql: SqlExecutor, items: Item[]): Promise<void> {
  const mutationsByItem = await loadMutationsByRecord(
    sql,
    items.map((item) => item.id),
  );
  const localItems = items.flatMap(
    (item) => replayItemMutations(item, mutationsByItem.get(item.id) ?? []) ?? [],
  );
  await saveItems(sql, await resolveContextAliases(sql, localItems));
}

async function saveServerContexts(sql: SqlExecutor, contexts: Context[]): Promise<void> {
  const mutationsByContext = await loadMutationsByRecord(
    sql,
    contexts.map((context) => context.id),
  );
  for (const context of contexts) {
    const mutations = mutationsByContext.get(context.id) ?? [];
    await saveContext(sql, replayContextMutations(context, mutations));
  }
}

/** An item with outbox entries stays until the last of them has its result. */
async function removePurgedItems(transaction: Transaction, itemIds: string[]): Promise<void> {
  const mutationsByItem = await loadMutationsByRecord(transaction, itemIds);
  await removeItems(
    transaction,
    itemIds.filter((itemId) => !mutationsByItem.has(itemId)),
  );
}

/** The server has neither the item nor its tombstone, as after a restore from a backup. */
async function recreateItem(
  sql: SqlExecutor,
  itemId: string,
  createId: () => string,
): Promise<void> {
  await deleteEntries(sql, await loadEntries(sql, [itemId]));
  const item = await loadItem(sql, itemId);
  if (!item) return;
  const envelope = { mutationId: createId(), updatedAt: item.updatedAt };
  await enqueueMutation(sql, { ...envelope, kind: 'createItem', item }, createId);
}

async function saveRefusal(
  sql: SqlExecutor,
  entry: OutboxEntry,
  createId: () => string,
): Promise<void> {
  if (entry.error?.code === 'not_found' && entry.kind !== 'updateContext') {
    return recreateItem(sql, entry.recordId, createId);
  }
  await updateEntryState(sql, entry);
  const entries = await loadEntries(sql, [entry.recordId]);
  // Queueing the purge again drops the refused entry that it would otherwise wait behind.
  if (entry.state === 'invalid' || entries.some(({ kind }) => kind === 'purgeItem')) {
    await requeuePendingEntries(sql, entry.recordId, createId);
  }
}

async function savePushOutcomes(
  transaction: Transaction,
  outcomes: PushOutcome[],
  createId: () => string,
): Promise<void> {
  const resolvedOutcomes = outcomes.filter((outcome) => !outcome.remainingEntry);
  await deleteEntries(
    transaction,
    resolvedOutcomes.map((outcome) => outcome.entry),
  );

  // Null marks an item that the server no longer has. A record's last result is its newest state.
  const items = new Map<string, Item | null>();
  const contexts = new Map<string, Context>();
  for (const { entry, remainingEntry, record } of outcomes) {
    if (remainingEntry) await saveRefusal(transaction, remainingEntry, createId);
    if (record === null) {
      if (!remainingEntry) items.set(entry.recordId, null);
    } else if ('type' in record) {
      items.set(record.id, record);
    } else if ('plan' in record) {
      await saveAccount(transaction, record);
    } else {
      if (record.id !== entry.recordId) {
        await saveContextAlias(transaction, entry.recordId, record.id);
        contexts.delete(entry.recordId);
      }
      contexts.set(record.id, record);
    }
  }
  await saveServerContexts(transaction, [...contexts.values()]);
  await saveServerItems(
    transaction,
    [...items.values()].filter((item) => item !== null),
  );
  await removePurgedItems(
    transaction,
    [...items.keys()].filter((itemId) => items.get(itemId) === null),
  );
}

async function savePullPage(transaction: Transaction, page: PullResponse): Promise<void> {
  await saveServerContexts(transaction, page.contexts);
  await saveServerItems(transaction, page.items);
  await saveAskQueries(transaction, page.askQueries);
  await removePurgedItems(transaction, page.purgedIds);
  await removeAskQueries(transaction, page.purgedIds);
  await saveAccount(transaction, page.account);
  await saveCursor(transaction, page.cursor, page.hasMore);
}

async function isPageUnchanged(sql: SqlExecutor, page: PullResponse): Promise<boolean> {
  const { cursor, isFirstSyncComplete, account } = await getSyncState(sql);
  return (
    isFirstSyncComplete &&
    cursor === page.cursor &&
    JSON.stringify(account) === JSON.stringify(page.account)
  );
}

export function createSyncStore(database: Database, createId: () => string): SyncStore {
  return {
    listOutboxEntries: () => database.read(listEntries),
    markEntriesSent: (mutationIds) =>
      database.writeSilently((sql) => markEntriesSent(sql, mutationIds)),
    savePushOutcomes: (outcomes) =>
      database.write((transaction) => savePushOutcomes(transaction, outcomes, createId)),
    getCursor: async () => (await database.read(getSyncState)).cursor,
    async savePullPage(page) {
      if (await database.read((sql) => isPageUnchanged(sql, page))) return;
      await database.write((transaction) => savePullPage(transaction, page));
    },
  };
}
