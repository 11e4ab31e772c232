import type { Account, Context, Item, MutationResult } from '../../common/api/types';
import { patchState, type Transaction } from './database';
import { stripQueuedChats } from './outbox';

export async function saveAccount(transaction: Transaction, account: Account): Promise<void> {
  await patchState(transaction, () => ({ account }));
  if (!account.chatFullTextSync) await stripQueuedChats(transaction);
}

export async function saveContext(transaction: Transaction, context: Context): Promise<void> {
  const contexts = transaction.objectStore('contexts');
  await (context.deletedAt ? contexts.delete(context.id) : contexts.put(context));
}

/** Leaves out favicons and turns: the extension shows neither, and they make reads slow. */
export async function saveItem(transaction: Transaction, item: Item): Promise<void> {
  const items = transaction.objectStore('items');
  if (item.type === 'session') {
    await items.put({ ...item, tabs: item.tabs.map((tab) => ({ ...tab, faviconDataUrl: null })) });
  } else if (item.type === 'chat') {
    await items.put({ ...item, turns: [] });
    // The server ignores captures of a deleted chat, so after a restore it must count as changed.
    if (item.deletedAt) await transaction.objectStore('captures').delete(item.id);
  } else if (item.type === 'bookmark') {
    await items.put(item);
  }
}

/** An extension token can push only item mutations, so each result's record is an item or null. */
export async function saveResultRecord(
  transaction: Transaction,
  record: MutationResult['record'],
): Promise<void> {
  if (record && 'type' in record) await saveItem(transaction, record);
}
