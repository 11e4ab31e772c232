import type { Mutation } from '../../common/api/types';
import { pushMutations } from '../../common/sync/requests';
import type { ImportedItem, ImportStatus } from '../messages';
import { refreshAccount, type Connection } from '../storage/connection';
import { createMutationFields, stripChatText } from '../storage/outbox';

const IMPORT_TIMEOUT_MS = 120_000;

function createImportMutation(item: ImportedItem, isFullTextSyncOn: boolean): Mutation {
  if (item.type !== 'chat') return { ...createMutationFields(), kind: 'createItem', item };
  return {
    ...createMutationFields(),
    kind: 'captureChat',
    item: isFullTextSyncOn ? item : stripChatText(item),
    isUserInitiated: false,
  };
}

/**
 * Pushes one batch and returns a status per item. It bypasses the outbox: the file still holds the
 * items, a second import is harmless, and waiting for the server bounds the importer's memory.
 */
export async function importItems(
  connection: Connection,
  items: ImportedItem[],
): Promise<ImportStatus[]> {
  const { chatFullTextSync } = await refreshAccount(connection);
  const mutations = items.map((item) => createImportMutation(item, chatFullTextSync));
  const results = await pushMutations(connection.api, mutations, { timeout: IMPORT_TIMEOUT_MS });
  return results.map(({ status }) => (status === 'conflict' ? 'applied' : status));
}
