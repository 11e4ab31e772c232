import { useEffect } from 'react';

import { useLibrary } from '../useLibrary';
import { useServices } from '../useServices';
import { getPendingReceipts, queueReceipts, recordReceipt } from './receipts';

const RETRY_INTERVAL_MS = 30_000;

/** Sends unrecorded purchases, and the store's renewals, at launch, on reconnect and on a timer. */
export function useReceiptRetry(): void {
  const library = useLibrary();
  const { billing, networkMonitor } = useServices();

  useEffect(() => {
    // Failures are not reported: the receipt stays queued, and the paywall shows it as pending.
    async function retryReceipts(): Promise<void> {
      const receipts = await library.database.read(getPendingReceipts).catch(() => []);
      await Promise.allSettled(receipts.map((receipt) => recordReceipt(library, receipt)));
    }

    async function queueEntitlement(): Promise<void> {
      const { receipts } = await billing.getEntitlement();
      if (receipts.length > 0) await queueReceipts(library, receipts);
    }

    void queueEntitlement().then(retryReceipts, retryReceipts);
    const timer = setInterval(retryReceipts, RETRY_INTERVAL_MS);
    const unsubscribe = networkMonitor.subscribe((isConnected) => isConnected && retryReceipts());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [billing, library, networkMonitor]);
}
