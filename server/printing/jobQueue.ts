import { randomUUID } from 'node:crypto';
import { toTimestamp } from '@wimpel/domain/common/time';
import type { FailureCause, SlipResult } from '@wimpel/domain/printing/slipRecords';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { writeNodeRecords } from '../sync/writeNodeRecords';
import type { QueuedJob, QueueKey } from './tables';

/**
 * Returns the first job of each queue that matches `filter`, unless it is leased or waits for its retry.
 * A deferred job is skipped. A leased job stays first, so that a printer never has two attempts at once.
 */
export async function listAvailableJobs(
  { db, clock }: ServerContext,
  { clubId, festivalId, printerId }: Partial<QueueKey> = {},
): Promise<QueuedJob[]> {
  const now = toTimestamp(clock.now());
  const firstJobs = await db
    .selectFrom('printJobs')
    .distinctOn(['festivalId', 'printerId', 'clubId'])
    .selectAll()
    .where((builder) => builder.and({ clubId, festivalId, printerId }))
    .where((builder) => builder('deferredUntil', 'is', null).or('deferredUntil', '<=', now))
    .orderBy('festivalId')
    .orderBy('printerId')
    .orderBy('clubId')
    .orderBy('leaseId', (order) => order.asc().nullsLast())
    .orderBy('position')
    .execute();
  return firstJobs.filter((job) => job.availableAt <= now);
}

/** Lets the later jobs of the queue pass `job` for `durationMs`, unless someone has claimed it since it was read. */
export async function deferJob({ db, clock }: ServerContext, job: QueuedJob, durationMs: number): Promise<void> {
  const { clubId, slipId, availableAt } = job;
  const deferredUntil = toTimestamp(clock.now() + durationMs);
  await db
    .updateTable('printJobs')
    .set({ deferredUntil, availableAt: deferredUntil })
    .where((builder) => builder.and({ clubId, slipId, availableAt }))
    .execute();
}

/** Restarts the time for which the queue's jobs count as unclaimed. Leases and retry delays stay. */
export async function resetClaimTimeout(
  db: Database,
  { clubId, festivalId, printerId }: QueueKey,
  nowMs: number,
): Promise<void> {
  await db
    .updateTable('printJobs')
    .set({ availableAt: toTimestamp(nowMs) })
    .where((builder) => builder.and({ clubId, festivalId, printerId }))
    .where('availableAt', '<', toTimestamp(nowMs))
    .execute();
}

/** A lease that ended without a report leaves it open whether its holder printed. */
export function mayHavePrinted(job: QueuedJob): boolean {
  return job.mayHavePrinted || job.leaseId !== null || job.takenOverAt !== null;
}

/** Returns the result of a job that ends without paper: failed with `cause`, or skipped if `cause` is `null`. */
export function createUnprintedResult(job: QueuedJob, cause: FailureCause | null): SlipResult {
  return {
    type: 'slipResult',
    id: randomUUID(),
    slipId: job.slipId,
    outcome: cause ? 'failed' : 'skipped',
    cause,
    attempts: job.failureCount,
    mayHavePrinted: mayHavePrinted(job),
  };
}

/** Ends `job` without another attempt, unless someone has claimed or finished it since it was read. */
export function abortJob(context: ServerContext, job: QueuedJob, cause: FailureCause | null): Promise<void> {
  const { clubId, slipId, availableAt } = job;
  return runFestivalWrite(context, job, async (write) => {
    const { numDeletedRows } = await write.db
      .deleteFrom('printJobs')
      .where((builder) => builder.and({ clubId, slipId, availableAt }))
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0) await writeNodeRecords(write, [createUnprintedResult(job, cause)]);
  });
}
