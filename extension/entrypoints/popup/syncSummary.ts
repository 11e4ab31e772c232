import type { Library } from '../../storage/library';

export type SyncSummary = 'synced' | 'syncing' | 'offline' | 'rejected' | 'failed';

export function getSyncSummary({ outbox, syncFailure }: Library): SyncSummary {
  if (syncFailure === 'offline') return 'offline';
  if (outbox.some(({ state }) => state === 'rejected')) return 'rejected';
  if (syncFailure || outbox.some(({ state }) => state === 'invalid')) return 'failed';
  return outbox.length > 0 ? 'syncing' : 'synced';
}
