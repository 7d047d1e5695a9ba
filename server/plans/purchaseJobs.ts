import { HOUR_MS } from '@wimpel/domain/common/time';
import { purchaseProofSchema, type PurchaseProof } from '@wimpel/domain/plans/entitlement';
import { defineJob, type EnqueueableJob } from '../jobs/defineJob';
import { refundPurchase } from './refundPurchase';

const REFUND_POLL_INTERVAL_MS = 6 * HOUR_MS;

/** Google refunds a purchase that is not consumed within three days. The attempts span longer than that. */
export const consumePurchaseJob = defineJob({
  name: 'consumePurchase',
  payloadSchema: purchaseProofSchema,
  maxAttempts: 25,
  async run({ purchaseVerifiers }, proof) {
    await purchaseVerifiers[proof.store]?.consumePurchase?.(proof);
  },
});

/** Starts with a store's first purchase. It schedules its next run first, so that a failure never ends the series. */
export const pollRefundsJob: EnqueueableJob<Pick<PurchaseProof, 'store'>> = defineJob({
  name: 'pollRefunds',
  payloadSchema: purchaseProofSchema.pick({ store: true }),
  maxAttempts: 25,
  async run(context, { store }) {
    const options = { jobKey: `pollRefunds/${store}`, delayMs: REFUND_POLL_INTERVAL_MS };
    await pollRefundsJob.enqueue(context.db, { store }, options);
    const transactionIds = (await context.purchaseVerifiers[store]?.listRefunds?.()) ?? [];
    for (const transactionId of transactionIds) await refundPurchase(context, store, transactionId);
  },
});
