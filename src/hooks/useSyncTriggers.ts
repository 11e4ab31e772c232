import { useEffect, useState } from 'react';

import { listenToSyncEvents } from '../api/syncEvents';
import { useSignOut } from './auth/useOpenLibrary';
import { useAppState } from './useAppState';
import { useLibrary } from './useLibrary';
import { useServices } from './useServices';

/** Syncs on launch, foreground, a network change and a server event. A 401 signs out. */
export function useSyncTriggers(token: string): void {
  const { apiUrl, fetch, networkMonitor } = useServices();
  const { syncLoop } = useLibrary();
  const signOut = useSignOut();
  const [isActive, setIsActive] = useState(true);
  const [networkChangeCount, setNetworkChangeCount] = useState(0);

  useAppState(setIsActive);
  useEffect(
    () => networkMonitor.subscribe(() => setNetworkChangeCount((count) => count + 1)),
    [networkMonitor],
  );

  // A stream does not survive the background or a change of network, so each opens a new one.
  useEffect(() => {
    void syncLoop.syncNow();
    if (!isActive) return;
    return listenToSyncEvents({ fetch, baseUrl: apiUrl, token, onChange: syncLoop.syncNow });
  }, [apiUrl, fetch, isActive, networkChangeCount, syncLoop, token]);

  useEffect(
    () =>
      syncLoop.subscribe(() => {
        const { failure, isSyncing } = syncLoop.getStatus();
        if (!isSyncing && (failure === 'unauthorized' || failure === 'accountDeleted')) {
          signOut({ reason: failure, shouldErase: failure === 'accountDeleted' });
        }
      }),
    [signOut, syncLoop],
  );
}
