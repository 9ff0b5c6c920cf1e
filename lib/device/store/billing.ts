import type { Product, ProductId } from '@/domain/purchases/products';

/** What the store's account owns. */
export interface StoreEntitlement {
  /** The end of the latest subscription period; null when the account has none. */
  premiumExpiresAtMs: number | null;
  /** The paid `plan_credit` transactions for which `finishTransaction` has not succeeded. */
  unfinishedTransactionIds: string[];
}

/** An app store. Every method rejects with a `StoreError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves after the store's payment sheet has closed. */
  buy(productId: ProductId): Promise<StoreEntitlement>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<StoreEntitlement>;
  /** Shows nothing. Rejects, instead of reporting no purchases, when the answer is unknown. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Consumes a `plan_credit` transaction. The app calls it after saving the credit. */
  finishTransaction(transactionId: string): Promise<void>;
}
