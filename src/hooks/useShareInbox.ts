import { useEffect, useEffectEvent } from 'react';

import type { Services } from '../services';
import { useShareStore, type PendingShare } from '../stores/shareStore';
import { showError } from '../stores/snackbarStore';
import { useAppState } from './useAppState';
import { useServices } from './useServices';

// Kept for the device and not for an account, because a share can arrive before sign-in.
const PREFERENCE_KEY = 'pendingShares';

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Applies update to the stored shares, after any update in progress. */
function updateShares(
  { preferences }: Services,
  update: (shares: PendingShare[]) => PendingShare[],
): Promise<void> {
  const currentUpdate = lastUpdate.then(async () => {
    const pendingShares = update(JSON.parse((await preferences.get(PREFERENCE_KEY)) ?? '[]'));
    await preferences.set(PREFERENCE_KEY, JSON.stringify(pendingShares));
    useShareStore.setState({ pendingShares });
  });
  lastUpdate = currentUpdate.catch(() => undefined);
  return currentUpdate;
}

async function collectShare(services: Services): Promise<void> {
  const { shareReceiver, createId } = services;
  const text = shareReceiver.getSharedText();
  await updateShares(services, (shares) =>
    text === null || shares.some((share) => share.text === text)
      ? shares
      : [...shares, { id: createId(), text }],
  );
  if (text !== null && shareReceiver.getSharedText() === text) shareReceiver.clear();
}

/** Stores what another app shared, at launch and whenever the app is opened again. */
export function useShareCollector(): void {
  const services = useServices();
  const storeShare = (): Promise<void> => collectShare(services).catch(showError);
  const storeShareInEffect = useEffectEvent(storeShare);

  useAppState((isActive) => isActive && storeShare());
  useEffect(() => {
    void storeShareInEffect();
    return services.device.subscribeToLinks(() => storeShareInEffect());
  }, [services]);
}

interface ShareInbox {
  share: PendingShare | undefined;
  removeShare: (shareId: string) => Promise<void>;
}

export function useShareInbox(): ShareInbox {
  const services = useServices();
  return {
    share: useShareStore(({ pendingShares }) => pendingShares[0]),
    removeShare: (shareId) =>
      updateShares(services, (shares) => shares.filter(({ id }) => id !== shareId)),
  };
}
