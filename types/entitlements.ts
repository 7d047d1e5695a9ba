import type { Plan, StoreName } from '@wimpel/domain/plans/entitlement';

export interface StorePrice {
  productId: Plan;
  /** As the store formats it for the user's country. */
  displayPrice: string;
  amount: number;
  currency: string;
}

export interface StorePurchase {
  id: string;
  productId: Plan;
  token: string;
}

export type PurchaseOutcome = { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' };

/** The billing of the phone's app store. Only the cloud node turns a purchase into an entitlement. */
export interface Entitlements {
  store: StoreName;
  listPrices: () => Promise<StorePrice[]>;
  /** The store binds the purchase to `clubId`. */
  purchase: (plan: Plan, clubId: string) => Promise<PurchaseOutcome>;
  /** Returns every purchase that the store still knows. It may ask the user to sign in to the store. */
  restore: () => Promise<StorePurchase[]>;
  listUnfinished: () => Promise<StorePurchase[]>;
  finishPurchase: (purchaseId: string) => Promise<void>;
  /** Reports purchases that complete outside `purchase`. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
