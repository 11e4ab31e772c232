import { useSyncExternalStore } from 'react';

import type { SyncStatus } from '../../common/sync/loop';
import { getSyncProgress, type SyncProgress } from '../database/syncState';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useLibrary } from './useLibrary';

interface LibrarySyncStatus extends SyncStatus, SyncProgress {
  /** True without a network, and when the server is down or slow. */
  isOffline: boolean;
  syncNow: () => Promise<SyncStatus>;
}

const UNKNOWN_PROGRESS: SyncProgress = {
  isFirstSyncComplete: false,
  unsyncedCount: 0,
  overLimitCount: 0,
  invalidCount: 0,
};

export function useSyncStatus(): LibrarySyncStatus {
  const { syncLoop } = useLibrary();
  const status = useSyncExternalStore(syncLoop.subscribe, syncLoop.getStatus);
  const { data: progress = UNKNOWN_PROGRESS } = useDatabaseQuery(['syncProgress'], getSyncProgress);
  const isOffline = status.failure === 'offline';
  return { ...status, ...progress, isOffline, syncNow: syncLoop.syncNow };
}
