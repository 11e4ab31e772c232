import type { Mutation, Schemas } from '../../common/api/types';
import { createOutboxEntry } from '../../common/sync/outbox';
import { runTransaction, type Database, type Transaction } from './database';

export type CapturedChat = Schemas['ChatRecord-Input'];

export function createMutationFields(): Pick<Mutation, 'mutationId' | 'updatedAt'> {
  return { mutationId: crypto.randomUUID(), updatedAt: new Date().toISOString() };
}

/** Returns what may leave the browser while full-text sync is off. */
export function stripChatText(chat: CapturedChat): CapturedChat {
  return { ...chat, turns: [], modelLabel: null, fullTextStored: false, isPartial: false };
}

export async function addEntry(
  transaction: Transaction,
  mutation: Mutation,
  title: string,
): Promise<void> {
  const content = 'item' in mutation ? mutation.item : mutation;
  await transaction.objectStore('outbox').add({
    ...createOutboxEntry(mutation),
    title,
    tabUrls: 'tabs' in content ? content.tabs.map((tab) => tab.url) : [],
    bookmarkUrl: 'normUrl' in content ? content.url : null,
  });
  await transaction.objectStore('mutations').add(mutation);
}

export async function removeEntry(transaction: Transaction, mutationId: string): Promise<void> {
  const outbox = transaction.objectStore('outbox');
  const key = await outbox.index('mutationId').getKey(mutationId);
  if (key !== undefined) await outbox.delete(key);
  await transaction.objectStore('mutations').delete(mutationId);
}

export async function queueMutations(
  database: Database,
  mutations: Mutation[],
  title: string,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    for (const mutation of mutations) await addEntry(transaction, mutation, title);
  });
}

/** Removes an entry. For a new item it also removes the later entries, which need that item. */
export async function discardEntry(database: Database, mutationId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const outbox = transaction.objectStore('outbox');
    const entry = await outbox.index('mutationId').get(mutationId);
    if (!entry) return;
    const entries =
      entry.kind === 'createItem' ? await outbox.index('recordId').getAll(entry.recordId) : [entry];
    for (const discardedEntry of entries) await removeEntry(transaction, discardedEntry.mutationId);
    if (entry.kind === 'captureChat') {
      await transaction.objectStore('captures').delete(entry.recordId);
    }
  });
}

export async function hasCaptureEntry(database: Database, mutationIds: string[]): Promise<boolean> {
  const entries = await database.getAll('outbox');
  return entries.some(
    (entry) => entry.kind === 'captureChat' && mutationIds.includes(entry.mutationId),
  );
}

/** Also changes sent entries: a retry without turns is harmless, and a retry with them is a leak. */
export async function stripQueuedChats(transaction: Transaction): Promise<void> {
  const mutations = transaction.objectStore('mutations');
  for await (const cursor of transaction.objectStore('outbox')) {
    if (cursor.value.kind !== 'captureChat') continue;
    const mutation = await mutations.get(cursor.value.mutationId);
    if (mutation?.kind !== 'captureChat' || mutation.item.turns.length === 0) continue;
    const strippedMutation = { ...mutation, item: stripChatText(mutation.item) };
    await mutations.put(strippedMutation);
    await cursor.update({ ...cursor.value, ...createOutboxEntry(strippedMutation) });
    await transaction.objectStore('captures').delete(cursor.value.recordId);
  }
}
