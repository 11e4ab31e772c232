import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Product, ProductId } from '../../services/billing';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useLibrary } from '../useLibrary';
import { useServices } from '../useServices';
import { getPendingReceipts, isReceiptRefusal, queueReceipts, recordReceipt } from './receipts';

/** 'paid' means that the store gave receipts; the server may not have recorded them yet. */
type PurchaseOutcome = 'paid' | 'cancelled' | 'deferred' | 'nothingToRestore';

interface Purchases {
  start: (request: ProductId | 'restore') => void;
  request: ProductId | 'restore' | undefined;
  isRunning: boolean;
  outcome: PurchaseOutcome | undefined;
  error: Error | null;
  /** True while a paid purchase waits for the server. */
  hasPendingReceipt: boolean;
}

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), gcTime: 0 });
}

export function usePurchases(): Purchases {
  const library = useLibrary();
  const { billing } = useServices();
  const pendingReceipts = useDatabaseQuery(['pendingReceipts'], getPendingReceipts);

  async function recordPayment(receipts: string[]): Promise<PurchaseOutcome> {
    await queueReceipts(library, receipts);
    for (const receipt of receipts) {
      await recordReceipt(library, receipt).catch((error: unknown) => {
        if (isReceiptRefusal(error)) throw error;
      });
    }
    await pendingReceipts.refetch();
    return 'paid';
  }

  const { mutate, variables, isPending, data, error } = useMutation({
    async mutationFn(request: ProductId | 'restore'): Promise<PurchaseOutcome> {
      if (request === 'restore') {
        const { receipts } = await billing.restore();
        return receipts.length > 0 ? recordPayment(receipts) : 'nothingToRestore';
      }
      const result = await billing.purchase(request);
      return result.status === 'purchased' ? recordPayment([result.receipt]) : result.status;
    },
  });

  return {
    start: mutate,
    request: variables,
    isRunning: isPending,
    outcome: data,
    error,
    hasPendingReceipt: Boolean(pendingReceipts.data?.length),
  };
}
