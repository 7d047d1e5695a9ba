import type { PurchaseProof, StoreName } from '@wimpel/domain/plans/entitlement';

/** What a store confirms about a purchase. */
export interface VerifiedPurchase {
  transactionId: string;
  productId: string;
  /** The account id that the app attached to the purchase. */
  clubId: string | null;
  purchasedAtMs: number;
  state: 'purchased' | 'pending' | 'revoked';
  isSandbox: boolean;
}

export interface PurchaseVerifier {
  /** Throws `purchaseInvalid` for a proof that the store did not issue, and `storeUnavailable` if it cannot tell. */
  verifyPurchase: (proof: PurchaseProof) => Promise<VerifiedPurchase>;
  /** For a store that refunds a purchase unless the server consumes it. May be repeated. */
  consumePurchase?: (proof: PurchaseProof) => Promise<void>;
  /** For a store that is polled. Returns transaction ids. */
  listRefunds?: () => Promise<string[]>;
  /** For a store that sends notifications. Returns the transaction id if `signedPayload` reports a refund. */
  readRefundNotification?: (signedPayload: string) => Promise<string | null>;
}

export type PurchaseVerifiers = Partial<Record<StoreName, PurchaseVerifier>>;
