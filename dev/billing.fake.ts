import type { Billing, Product } from '../src/services/billing';

export const BILLING_RESULTS = ['succeed', 'cancel', 'fail', 'defer', 'noStore'] as const;

export type BillingResult = (typeof BILLING_RESULTS)[number];

const PRODUCTS: Product[] = [
  { id: 'pro_annual', price: 59.99, currency: 'USD' },
  { id: 'pro_monthly', price: 7.99, currency: 'USD' },
  { id: 'credits_100', price: 2.99, currency: 'USD' },
];

/** A store with fixed products, whose receipts only the dev API accepts. */
export function createFakeBilling(getResult: () => BillingResult, createId: () => string): Billing {
  const subscriptionReceipts: string[] = [];

  return {
    getProducts: async () => (getResult() === 'noStore' ? [] : PRODUCTS),

    async purchase(productId) {
      const result = getResult();
      if (result === 'cancel') return { status: 'cancelled' };
      if (result === 'defer') return { status: 'deferred' };
      if (result !== 'succeed') throw new Error(`Purchase failed with billingResult=${result}`);
      const receipt = `dev:${productId}:${createId()}`;
      if (productId !== 'credits_100') subscriptionReceipts.push(receipt);
      return { status: 'purchased', receipt };
    },

    async restore() {
      if (getResult() === 'fail') throw new Error('Restore failed with billingResult=fail');
      return { receipts: subscriptionReceipts };
    },

    getEntitlement: async () => ({ receipts: subscriptionReceipts }),
  };
}
