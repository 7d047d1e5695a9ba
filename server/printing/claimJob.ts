import { MINUTE_MS, SECOND_MS, toTimestamp } from '@wimpel/domain/common/time';
import { SIGNING_TIMEOUT_MS } from '@wimpel/domain/fiscal/signatureStatus';
import { isOrderExpired } from '@wimpel/domain/orders/orderState';
import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import type { Printer } from '@wimpel/domain/printing/printer';
import type { AttemptResult, PrintJob } from '@wimpel/domain/printing/printProtocol';
import { buildCopyBlocks } from '@wimpel/domain/printing/slipBlocks';
import { isSlipServed } from '@wimpel/domain/printing/slipDeliveries';
import { pick } from 'es-toolkit';
import type { ServerContext } from '../context';
import type { FestivalColumns, FestivalScope } from '../database/tables';
import { isOnSiteNodeLinked } from '../nodes/peerQueries';
import { getReceiptLayout } from '../receipts/getReceiptLayout';
import { findSetting } from '../settings/settingQueries';
import { abortJob, deferJob, listAvailableJobs, mayHavePrinted } from './jobQueue';
import { loadSlipBlocks } from './loadSlipBlocks';
import { reportAttempt } from './reportAttempt';
import { findSlipOrder, getSlip } from './slipQueries';
import type { QueuedJob } from './tables';

/** Exceeds a claim's request timeout plus all timeouts of one attempt. */
export const LEASE_DURATION_MS = 25 * SECOND_MS;
const MAX_SLIP_AGE_MS = 10 * MINUTE_MS;
const SIGNATURE_POLL_INTERVAL_MS = SECOND_MS / 2;

const UNPRINTABLE: AttemptResult = { outcome: 'failed', cause: 'unprintable', mayHavePrinted: false };

/** A reprint is requested after it was issued. Someone asked for it, so it prints even if it is served. */
export async function isPaperNeeded(scope: FestivalScope, slip: Slip, nowMs: number): Promise<boolean> {
  const festival = await findSetting(scope, 'festival', scope.festivalId);
  if (!festival?.modules.printing) return false;
  if (slip.requestedAt !== slip.issuedAt) return true;
  const order = await findSlipOrder(scope, slip);
  return order === null || !(isSlipServed(slip.content, order) || isOrderExpired(order, nowMs));
}

async function isAwaitingSignature(
  scope: FestivalScope,
  { content, requestedAt }: Slip,
  { language }: Printer,
  nowMs: number,
): Promise<boolean> {
  if (content.kind !== 'receipt') return false;
  // A receipt from a device whose clock is ahead would otherwise wait for as long as that clock is wrong.
  if (nowMs - Date.parse(requestedAt) > SIGNING_TIMEOUT_MS) return false;
  return (await getReceiptLayout(scope, content.receiptId, language, nowMs)).signatureStatus === 'signing';
}

function getStatusCheck({ content }: Slip, { hasStatusReplies }: Printer): PrintJob['statusCheck'] {
  if (content.kind === 'test') return 'optional';
  return hasStatusReplies ? 'required' : 'none';
}

async function loadJobContent(
  scope: FestivalScope,
  slip: Slip,
  printer: Printer,
  isCopy: boolean,
  nowMs: number,
): Promise<Omit<PrintJob, 'leaseId'>> {
  return {
    ...pick(printer, ['host', 'port', 'columnCount', 'codePage']),
    slipId: slip.id,
    statusCheck: getStatusCheck(slip, printer),
    blocks: [
      ...(isCopy ? buildCopyBlocks(printer.language) : []),
      ...(await loadSlipBlocks(scope, slip, printer, nowMs)),
    ],
  };
}

/** Compare-and-set, so that of several processes and devices exactly one gets the job. */
async function acquireLease({ db, clock }: ServerContext, job: QueuedJob, leaseId: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('printJobs')
    .set({ leaseId, availableAt: toTimestamp(clock.now() + LEASE_DURATION_MS), mayHavePrinted: mayHavePrinted(job) })
    .where((builder) => builder.and(pick(job, ['clubId', 'slipId', 'availableAt'])))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Leases `job` for one attempt. Returns `null` if someone else was faster, or if the job was ended or deferred. */
export async function claimJob(context: ServerContext, job: QueuedJob, leaseId: string): Promise<PrintJob | null> {
  const scope = { db: context.db, clubId: job.clubId, festivalId: job.festivalId };
  const slip = await getSlip(scope, job.slipId);
  const printer = await findSetting(scope, 'printer', job.printerId);

  if (!(await isPaperNeeded(scope, slip, context.clock.now()))) {
    await abortJob(context, job, null);
  } else if (!printer || printer.isArchived) {
    await abortJob(context, job, 'printerRemoved');
  } else if (context.clock.now() - Date.parse(slip.requestedAt) > MAX_SLIP_AGE_MS) {
    await abortJob(context, job, 'expired');
  } else if (await isAwaitingSignature(scope, slip, printer, context.clock.now())) {
    await deferJob(context, job, SIGNATURE_POLL_INTERVAL_MS);
  } else if (await acquireLease(context, job, leaseId)) {
    try {
      const isCopy = slip.isCopy || mayHavePrinted(job);
      return { ...(await loadJobContent(scope, slip, printer, isCopy, context.clock.now())), leaseId };
    } catch (error) {
      // Otherwise the slip would block its queue, unnoticed, until it expires.
      context.log.warn({ reason: String(error), slipId: slip.id }, 'slip layout failed');
      await reportAttempt(context, job, { slipId: slip.id, leaseId, result: UNPRINTABLE });
    }
  }
  return null;
}

/** Like `claimJob`, but continues with the queue's next job if `job` was ended or deferred. */
async function claimFromQueue(context: ServerContext, job: QueuedJob, leaseId: string): Promise<PrintJob | null> {
  const claimed = await claimJob(context, job, leaseId);
  if (claimed) return claimed;
  const [nextJob] = await listAvailableJobs(context, job);
  return nextJob && nextJob.slipId !== job.slipId ? claimFromQueue(context, nextJob, leaseId) : null;
}

/** Leases the next job of any idle printer to a relaying device. */
export async function claimRelayJob(
  context: ServerContext,
  { clubId, festivalId }: FestivalColumns,
  leaseId: string,
): Promise<PrintJob | null> {
  const leasedJob = await context.db
    .selectFrom('printJobs')
    .selectAll()
    .where((builder) => builder.and({ clubId, festivalId, leaseId }))
    .executeTakeFirst();
  // A device repeats a claim only if it got no response, so it has printed nothing under that lease.
  const jobs = leasedJob ? [{ ...leasedJob, leaseId: null }] : await listAvailableJobs(context, { clubId, festivalId });
  if (jobs.length === 0 || (await isOnSiteNodeLinked(context, clubId))) return null;

  for (const job of jobs) {
    const claimed = await claimFromQueue(context, job, leaseId);
    if (claimed) return claimed;
  }
  return null;
}
