export type ProductId = 'pro_monthly' | 'pro_annual' | 'credits_100';

export interface Product {
  id: ProductId;
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

/** 'deferred' awaits the store, as for a parent's approval; its receipt arrives by getEntitlement. */
export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'deferred' };

export interface Entitlement {
  /** Receipts that the store holds for this user, renewals included. */
  receipts: string[];
}

/** An app store. It only supplies receipts: the server decides what they grant. */
export interface Billing {
  /** Empty when no store is connected. */
  getProducts(): Promise<Product[]>;
  /** Rejects when the store reports a failure. */
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Like getEntitlement, but may ask the user to sign in to the store. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export const disconnectedBilling: Billing = {
  getProducts: async () => [],
  purchase: (productId) => Promise.reject(new Error(`No store sells productId=${productId}`)),
  restore: async () => ({ receipts: [] }),
  getEntitlement: async () => ({ receipts: [] }),
};
