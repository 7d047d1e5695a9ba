import { toTimestamp } from '@wimpel/domain/common/time';
import { getCalendarDay } from '@wimpel/domain/plans/calendarDays';
import { createEntitlement } from '@wimpel/domain/plans/createEntitlement';
import type { Entitlement, Plan, PurchaseRequest, StoreName } from '@wimpel/domain/plans/entitlement';
import { getPurchaseId } from '@wimpel/domain/plans/getPurchaseId';
import { runClubWrite, type ClubWrite } from '../changes/runClubWrite';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { saveSetting } from '../settings/writeSettings';
import { loadClubPlans } from './planQueries';
import { consumePurchaseJob, pollRefundsJob } from './purchaseJobs';
import type { VerifiedPurchase } from './PurchaseVerifier';
import { releaseHeldOrders } from './releaseHeldOrders';

function assertRedeemable(purchase: VerifiedPurchase, plan: Plan, clubId: string): void {
  if (purchase.productId !== plan) {
    throw new HttpError('purchaseInvalid', `plan (${plan}) is not the purchased product (${purchase.productId})`);
  }
  if (purchase.clubId !== clubId) throw new HttpError('purchaseForeign', `purchase was not made for clubId ${clubId}`);
  if (purchase.state === 'pending') throw new HttpError('purchasePending', 'purchase is not paid yet');
  if (purchase.state === 'revoked') throw new HttpError('purchaseRevoked', 'purchase was cancelled or refunded');
}

/** Returns the purchase's id. The row lock makes a concurrent refund wait until the entitlement is committed. */
async function claimPurchase({ db, clubId }: ClubWrite, store: StoreName, purchase: VerifiedPurchase): Promise<string> {
  const { transactionId, isSandbox } = purchase;
  const { id, isRefunded } = await db
    .insertInto('storePurchases')
    .values({ id: getPurchaseId(store, transactionId), store, transactionId, clubId, isSandbox })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ isSandbox }))
    .returning(['id', 'isRefunded'])
    .executeTakeFirstOrThrow();
  // A transaction that Apple signed before the refund still verifies.
  if (isRefunded) throw new HttpError('purchaseRevoked', `purchase ${id} was refunded`);
  return id;
}

/** Verifies a purchase with its store and returns its entitlement. A request may be repeated. */
export async function redeemPurchase(
  context: ServerContext,
  clubId: string,
  { festivalId, ...proof }: PurchaseRequest,
): Promise<Entitlement> {
  const { store, plan } = proof;
  const verifier = context.purchaseVerifiers[store];
  if (!verifier) throw new HttpError('storeUnavailable', `this node has no credentials for store ${store}`);
  const purchase = await verifier.verifyPurchase(proof);
  assertRedeemable(purchase, plan, clubId);

  return runClubWrite(context, { clubId }, async (write) => {
    const id = await claimPurchase(write, store, purchase);
    const { entitlements, timeZone } = await loadClubPlans(write);
    const known = entitlements.find((entitlement) => entitlement.id === id);
    if (known) return known;

    const today = getCalendarDay(context.clock.now(), timeZone);
    const purchasedAt = toTimestamp(purchase.purchasedAtMs);
    const draft = createEntitlement({ id, plan, purchasedAt, festivalId }, entitlements, today);
    if (!draft) throw new HttpError('upgradeUnavailable', `clubId ${clubId} has no running, uncredited ticket`);

    const entitlement = await saveSetting(write, draft);
    await releaseHeldOrders(write);
    if (verifier.consumePurchase) await consumePurchaseJob.enqueue(write.db, proof);
    if (verifier.listRefunds) await pollRefundsJob.enqueue(write.db, { store }, { jobKey: `pollRefunds/${store}` });
    return entitlement;
  });
}
