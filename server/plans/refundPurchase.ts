import type { StoreName } from '@wimpel/domain/plans/entitlement';
import { getPurchaseId } from '@wimpel/domain/plans/getPurchaseId';
import { runClubWrite } from '../changes/runClubWrite';
import type { ServerContext } from '../context';
import { findSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';

/** Ends the entitlement of a refunded purchase, and keeps it from being redeemed later. May be repeated. */
export async function refundPurchase(context: ServerContext, store: StoreName, transactionId: string): Promise<void> {
  const id = getPurchaseId(store, transactionId);
  const { clubId } = await context.db
    .insertInto('storePurchases')
    .values({ id, store, transactionId, isRefunded: true })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ isRefunded: true }))
    .returning('clubId')
    .executeTakeFirstOrThrow();
  if (!clubId) return;

  await runClubWrite(context, { clubId }, async (write) => {
    const entitlement = await findSetting(write, 'entitlement', id);
    if (entitlement && !entitlement.isArchived) await saveSetting(write, { ...entitlement, isArchived: true });
  });
}
