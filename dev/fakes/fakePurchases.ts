import type { Plan, PurchaseProof } from '@wimpel/domain/plans/entitlement';
import type { PurchaseVerifier, VerifiedPurchase } from '@wimpel/server/plans/PurchaseVerifier';
import { v4 as createUuid, validate as isUuid } from 'uuid';

/** The token is the purchase itself, as unsigned JSON. */
export function createFakeProof(plan: Plan, clubId: string, transactionId = createUuid()): PurchaseProof {
  const purchase: VerifiedPurchase = {
    transactionId,
    productId: plan,
    clubId,
    purchasedAtMs: Date.now(),
    state: 'purchased',
    isSandbox: true,
  };
  return { store: 'apple', plan, token: JSON.stringify(purchase) };
}

/** A refund notification is the id of the refunded transaction. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyPurchase: async ({ token }) => JSON.parse(token) as VerifiedPurchase,
  readRefundNotification: async (payload) => (isUuid(payload) ? payload : null),
};
