import { ApiError } from '../../../common/api/errors';
import type { Library } from '../../database/library';
import { countUnsyncedRecords } from '../../database/outbox';

/**
 * Rejects unless the server has this device's changes. An exclusion or a deletion made offline
 * must arrive before the server chooses what the model sees.
 */
export async function pushPendingChanges({ database, syncLoop }: Library): Promise<void> {
  const { unsyncedCount } = await database.read(countUnsyncedRecords);
  if (unsyncedCount === 0) return;
  const { failure } = await syncLoop.syncNow();
  if (failure !== null) {
    const code = failure === 'offline' ? 'unreachable' : 'sync_failed';
    throw new ApiError(code, null, `Pending changes were not pushed: failure=${failure}`);
  }
}
