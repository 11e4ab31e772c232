import { TRASH_RETENTION_DAYS } from '../../../common/limits';
import { getItem, getItemSummaries, selectItemIds } from '../itemQueries';
import { removeItems } from '../itemStorage';
import type { StoredItem } from '../types';
import { mutateItem, type Writer } from './writer';

const RETENTION_MS = TRASH_RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** Moves the items to Trash. */
export async function deleteItems(writer: Writer, itemIds: string[]): Promise<void> {
  for (const itemId of itemIds) {
    const item = await getItem(writer.transaction, itemId);
    if (!item || item.deletedAt !== null) continue;
    await mutateItem(writer, { kind: 'deleteItem', itemId, baseUpdatedAt: item.updatedAt });
  }
}

export async function restoreItems(writer: Writer, itemIds: string[]): Promise<void> {
  for (const { id, deletedAt } of await getItemSummaries(writer.transaction, itemIds)) {
    if (deletedAt !== null) await mutateItem(writer, { kind: 'restoreItem', itemId: id });
  }
}

/** What users wrote in item. The server purges it only if it holds nothing else. */
function listUserContent(item: StoredItem): string[] {
  switch (item.type) {
    case 'note':
      return [item.body];
    case 'voice':
      return [item.transcript];
    case 'bookmark':
      return [item.description ?? ''];
    case 'session':
      return [item.note, ...item.tabs.map((tab) => tab.url)];
    case 'chat':
      return [];
  }
}

/** Deletes the items for good, in Trash or not, with their unsynced changes. */
export async function purgeItems(writer: Writer, itemIds: string[]): Promise<void> {
  await deleteItems(writer, itemIds);
  for (const itemId of itemIds) {
    const item = await getItem(writer.transaction, itemId);
    const seenContent = item ? listUserContent(item) : undefined;
    await mutateItem(writer, { kind: 'purgeItem', itemId, seenContent });
  }
}

export async function emptyTrash(writer: Writer): Promise<void> {
  await purgeItems(writer, await selectItemIds(writer.transaction, 'deleted_at IS NOT NULL'));
}

/**
 * Removes this device's copies of expired items. It sends nothing, so a wrong clock destroys nothing
 * on the server, and it skips an item with unsynced changes, of which the server has no copy.
 */
export async function purgeExpiredItems({ transaction, now }: Writer): Promise<void> {
  const expiredIds = await selectItemIds(
    transaction,
    'deleted_at < ? AND id NOT IN (SELECT record_id FROM outbox)',
    [Date.parse(now) - RETENTION_MS],
  );
  await removeItems(transaction, expiredIds);
}
